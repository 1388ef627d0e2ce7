import { userInfo } from 'node:os';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_SQL_STATE = '3D000';

/** A database on localhost, for the role that psql would use. */
export function getLocalDatabaseUrl(databaseName: string): string {
  const role = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${role}@127.0.0.1:5432/${databaseName}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on a connection of its own. */
export async function runStatement(connectionString: string, sql: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_SQL_STATE) throw error;
    const name = escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
    await runStatement(replaceDatabaseName(databaseUrl, 'postgres'), `CREATE DATABASE ${name}`);
  }
}
