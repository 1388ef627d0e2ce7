import { DatabaseError, Pool, TypeOverrides, types, type PoolClient } from 'pg';
import type { Logger } from 'pino';

import { RefusalError } from '@core/wire/refusal';

import { describeError } from '../logging';

export const CONNECTION_OPTIONS = { connectionTimeoutMillis: 5000, query_timeout: 10_000 };

/**
 * SQLSTATEs that a retry resolves: lost connection, deadlock, exhausted resources, shutdown, and a
 * foreign key whose target was deleted concurrently.
 */
const TRANSIENT_SQL_STATE = /^(08|40|53|55|57|23503)/;

/** SQL text, or a named statement that each connection prepares once. */
export type Statement = string | { name: string; text: string };

export interface Queryable {
  query<Row>(statement: Statement, values?: unknown[]): Promise<Row[]>;
}

/** Returns timestamps as ISO 8601 text and bigints as numbers, as the wire format has them. */
function createTypeParsers(): TypeOverrides {
  const parsers = new TypeOverrides();
  const parseDate = types.getTypeParser(types.builtins.TIMESTAMPTZ);
  parsers.setTypeParser(types.builtins.TIMESTAMPTZ, (text) => parseDate(text).toISOString());
  parsers.setTypeParser(types.builtins.INT8, Number);
  return parsers;
}

/** A connection pool that reports transient failures as the `unavailable` refusal. */
export class Database implements Queryable {
  private readonly pool: Pool;

  constructor(
    connectionString: string,
    private readonly logger: Logger,
  ) {
    this.pool = new Pool({ connectionString, types: createTypeParsers(), ...CONNECTION_OPTIONS });
    this.pool.on('error', (error) => logger.warn(describeError(error), 'Idle connection lost'));
    // An unhandled event from a checked-out client would end the process. Its query also rejects.
    this.pool.on('connect', (client) => client.on('error', () => {}));
  }

  query<Row>(statement: Statement, values?: unknown[]): Promise<Row[]> {
    return this.runStatement(this.pool, statement, values);
  }

  async runTransaction<Result>(run: (transaction: Queryable) => Promise<Result>): Promise<Result> {
    const client = await this.pool.connect().catch(this.translateError);
    const transaction: Queryable = {
      query: (statement, values) => this.runStatement(client, statement, values),
    };
    let isBroken = false;
    try {
      await transaction.query('BEGIN');
      const result = await run(transaction);
      await transaction.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isBroken = true));
      throw error;
    } finally {
      client.release(isBroken);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private async runStatement<Row>(
    client: Pool | PoolClient,
    statement: Statement,
    values?: unknown[],
  ): Promise<Row[]> {
    const config = typeof statement === 'string' ? { text: statement } : statement;
    const result = await client.query({ values, ...config }).catch(this.translateError);
    return result.rows;
  }

  private readonly translateError = (error: unknown): never => {
    if (error instanceof DatabaseError && !TRANSIENT_SQL_STATE.test(error.code ?? '')) throw error;
    this.logger.warn(describeError(error), 'Database unavailable');
    throw new RefusalError('unavailable');
  };
}

/** The row of a statement that always returns one. */
export function getOnlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Expected the statement to return one row, but it returned none');
  return row;
}
