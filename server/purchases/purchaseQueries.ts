import type { Store } from '@core/wire/purchase';

import { getOnlyRow, type Database, type Queryable } from '../database/database';
import type { VerifiedPurchase } from './purchaseVerifier';

/**
 * Stores a purchase and returns the id of the one user that it serves: the user it was bought for
 * if that account exists, otherwise the user who holds it already, otherwise `claimantId`.
 */
export async function savePurchase(
  database: Database,
  store: Store,
  { purchaseId, replacedPurchaseId, accountId, expiresAt }: VerifiedPurchase,
  claimantId: string,
): Promise<string> {
  const holderId = await database.runTransaction(async (transaction) => {
    const rows = await transaction.query<{ userId: string; previousUserId: string | null }>(
      `WITH buyer AS (SELECT id FROM users WHERE id = $3),
         previous AS (SELECT user_id FROM purchases WHERE store = $1 AND id = $2)
       INSERT INTO purchases AS stored (store, id, user_id, expires_at)
       VALUES ($1, $2, coalesce((SELECT id FROM buyer), $4), $5)
       ON CONFLICT (store, id) DO UPDATE SET
         user_id = coalesce((SELECT id FROM buyer), stored.user_id),
         expires_at = excluded.expires_at,
         verified_at = now(), checked_at = now(), unanswered_since = NULL
       RETURNING user_id AS "userId", (SELECT user_id FROM previous) AS "previousUserId"`,
      [store, purchaseId, accountId, claimantId, expiresAt],
    );
    const { userId, previousUserId } = getOnlyRow(rows);
    await updatePremiumUntil(transaction, [userId, previousUserId ?? userId]);
    return userId;
  });
  if (replacedPurchaseId) await deletePurchase(database, store, replacedPurchaseId);
  return holderId;
}

export function deletePurchase(database: Database, store: Store, purchaseId: string) {
  return database.runTransaction(async (transaction) => {
    const [row] = await transaction.query<{ userId: string }>(
      'DELETE FROM purchases WHERE store = $1 AND id = $2 RETURNING user_id AS "userId"',
      [store, purchaseId],
    );
    if (row) await updatePremiumUntil(transaction, [row.userId]);
  });
}

async function updatePremiumUntil(transaction: Queryable, userIds: string[]) {
  // The lock comes first, so that the update sees a purchase that is saved concurrently.
  await transaction.query('SELECT 1 FROM users WHERE id = ANY($1) FOR NO KEY UPDATE', [userIds]);
  await transaction.query(
    `UPDATE users
     SET premium_until = (SELECT max(expires_at) FROM purchases WHERE user_id = users.id)
     WHERE id = ANY($1)`,
    [userIds],
  );
}
