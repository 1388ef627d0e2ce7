import { getOnlyRow, type Queryable } from '../database/database';

/** Counts one attempt in a fixed window that starts with the first attempt. */
export async function incrementAttemptCount(database: Queryable, keyHash: Buffer, windowS: number) {
  const rows = await database.query<{ attemptCount: number; remainingS: number }>(
    `INSERT INTO rate_limits AS stored (key_hash, attempt_count, expires_at)
     VALUES ($1, 1, now() + $2 * interval '1 second')
     ON CONFLICT (key_hash) DO UPDATE SET
       attempt_count = CASE WHEN stored.expires_at > now() THEN stored.attempt_count + 1 ELSE 1 END,
       expires_at =
         CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING attempt_count AS "attemptCount",
       ceil(date_part('epoch', expires_at - now())) AS "remainingS"`,
    [keyHash, windowS],
  );
  return getOnlyRow(rows);
}

export async function decrementAttemptCount(database: Queryable, keyHash: Buffer) {
  await database.query(
    'UPDATE rate_limits SET attempt_count = greatest(0, attempt_count - 1) WHERE key_hash = $1',
    [keyHash],
  );
}
