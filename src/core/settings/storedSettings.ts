import { z } from 'zod';

/** Parses stored settings. An invalid field takes its default, so that it loses no other data. */
export function createStoredSettingsSchema<Value>(schema: z.ZodType<Value>) {
  return z.record(z.string(), z.unknown()).transform((fields) => {
    const invalidNames = schema.safeParse(fields).error?.issues.map(({ path }) => path[0]) ?? [];
    const validFields = Object.entries(fields).filter(([name]) => !invalidNames.includes(name));
    return schema.parse(Object.fromEntries(validFields));
  });
}
