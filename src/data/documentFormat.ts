import { z } from 'zod';

export interface DocumentFormat<Value> {
  schema: z.ZodType<Value>;
  /** Converts a value to the JSON that `schema` parses. Omitted when they are the same. */
  encode?: (value: Value) => unknown;
  /** `migrations[0]` converts version 1 to version 2, and so on. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

function getCurrentVersion<Value>({ migrations = [] }: DocumentFormat<Value>): number {
  return migrations.length + 1;
}

export function serializeDocument<Value>(format: DocumentFormat<Value>, value: Value): string {
  const data = format.encode ? format.encode(value) : value;
  return JSON.stringify({ version: getCurrentVersion(format), data });
}

/** Throws when `text` is corrupt or was written by a newer release. */
export function parseDocument<Value>(format: DocumentFormat<Value>, text: string): Value {
  const { version, data } = envelopeSchema.parse(JSON.parse(text));
  const currentVersion = getCurrentVersion(format);
  if (version > currentVersion) {
    throw new Error(
      `Document version ${version} is newer than supported version ${currentVersion}`,
    );
  }
  let migratedData = data;
  for (const migrate of format.migrations?.slice(version - 1) ?? []) {
    migratedData = migrate(migratedData);
  }
  return format.schema.parse(migratedData);
}
