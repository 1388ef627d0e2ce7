import { z } from 'zod';

import { positionSchema } from '../geo/position';

export const fixSchema = positionSchema.extend({
  /** Epoch milliseconds. */
  t: z.number(),
  accuracyM: z.number().positive(),
});

export type Fix = z.infer<typeof fixSchema>;

/** A fix as the location provider reported it, before validation. */
export type RawFix = { [Field in keyof Fix]: number | null };

/** Providers report an unknown accuracy as null, 0 or a negative number. */
export function isValidFix(rawFix: RawFix): rawFix is Fix {
  return fixSchema.safeParse(rawFix).success;
}
