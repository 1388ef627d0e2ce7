import { z } from 'zod';

import { formatTimestamp } from '../units/time';

const MAX_NAME_LENGTH = 60;
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0);

export const idSchema = z.guid().toLowerCase();

/** ISO 8601 with any offset, normalized to UTC. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => Date.parse(text))
  .pipe(z.number().min(0).max(MAX_TIMESTAMP_MS))
  .transform(formatTimestamp);

/** A counter that one device increases with each write. It orders writes without a clock. */
export const sequenceSchema = z.int().nonnegative();

export const countSchema = z.int32().nonnegative();
export const lengthSchema = z.number().nonnegative();
export const batteryPctSchema = z.number().min(0).max(100);

export const nameSchema = z
  .string('Enter a name.')
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`)
  .refine((name) => !name.includes('\0'), 'The name has a character that can’t be saved.');

/** Removes the spaces and dashes that people type or paste inside a code. */
export function stripSeparators(code: string): string {
  return code.replace(/[\s\u2010-\u2015-]/g, '');
}
