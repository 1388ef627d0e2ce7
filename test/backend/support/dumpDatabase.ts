import type { Database } from '../../../server/database/database';

/** The rows of every table but the migration log, by table name. */
export async function dumpDatabase(database: Database): Promise<Record<string, object[]>> {
  const tables = await database.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'pgmigrations'",
  );
  const dump: Record<string, object[]> = {};
  for (const { name } of tables) {
    dump[name] = await database.query(`SELECT * FROM ${name} ORDER BY ${name}::text`);
  }
  return dump;
}
