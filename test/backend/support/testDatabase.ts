import { randomBytes } from 'node:crypto';

import {
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from '../../../dev/server/localDatabase';

/** Creates an empty database on the PostgreSQL server at TEST_DATABASE_URL, or on localhost. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL || getLocalDatabaseUrl('postgres');
  const name = `riding_light_test_${randomBytes(8).toString('hex')}`;
  try {
    await runStatement(adminUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(
      `These tests need PostgreSQL (${(error as Error).message}). Start it on 127.0.0.1:5432, ` +
        'or set TEST_DATABASE_URL to a role that may create databases.',
    );
  }
  return {
    url: replaceDatabaseName(adminUrl, name),
    drop: () => runStatement(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`),
    /** Ends every connection and refuses new ones until `endOutage`. */
    async startOutage() {
      await runStatement(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      await runStatement(
        adminUrl,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '${name}'`,
      );
    },
    endOutage: () => runStatement(adminUrl, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`),
  };
}
