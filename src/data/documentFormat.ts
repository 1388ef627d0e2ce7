import { z } from 'zod';

export interface DocumentFormat<Value> {
  schema: z.ZodType<Value>;
  /** `migrations[0]` converts version 1 to version 2, and so on. */
  migrations?: ((data: unknown) => unknown)[];
}

const envelopeSchema = z.object({ version: z.number().int().positive(), data: z.unknown() });

function getCurrentVersion({ migrations = [] }: DocumentFormat<unknown>): number {
  return migrations.length + 1;
}

export function serializeDocument<Value>(format: DocumentFormat<Value>, data: Value): string {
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
