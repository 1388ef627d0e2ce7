import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '..', 'migrations');

/**
 * Applies pending migrations. Processes that start together wait on an advisory lock.
 * node-pg-migrate is ESM only, so it runs through its CLI, which CommonJS callers can use too.
 */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const cliPath = require.resolve('node-pg-migrate/bin/node-pg-migrate');
  await promisify(execFile)(
    process.execPath,
    [cliPath, 'up', '--migrations-dir', MIGRATIONS_DIRECTORY, '--advisory-lock-mode', 'wait'],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}
