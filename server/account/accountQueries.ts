import type { Account, User } from '@core/wire/account';
import { RefusalError } from '@core/wire/refusal';

import { findOwnedBoat } from '../boats/boatQueries';
import type { Queryable } from '../database/database';

export async function getAccount(
  database: Queryable,
  userId: string,
  deviceId: string,
): Promise<Account> {
  const [user] = await database.query<User>(
    `SELECT id, email, premium_until AS "premiumUntil", created_at AS "createdAt"
     FROM users WHERE id = $1`,
    [userId],
  );
  if (!user) throw new RefusalError('unauthorized');
  return { user, deviceId, boat: await findOwnedBoat(database, userId) };
}

export async function deleteUser(database: Queryable, userId: string) {
  await database.query(
    `WITH deleted AS (DELETE FROM users WHERE id = $1 RETURNING email)
     DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM deleted)`,
    [userId],
  );
}

export async function hasPremium(database: Queryable, userId: string) {
  const rows = await database.query('SELECT 1 FROM users WHERE id = $1 AND premium_until > now()', [
    userId,
  ]);
  return rows.length > 0;
}
