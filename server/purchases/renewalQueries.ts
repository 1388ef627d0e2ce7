import type { Store } from '@core/wire/purchase';

import type { Queryable } from '../database/database';

/** The shortest time between two lookups of an expired purchase. */
const RENEWAL_CHECK_INTERVAL = '5 minutes';
/** The same for a running purchase, which may have been refunded. */
const REVOCATION_CHECK_INTERVAL = '1 day';
/** How long a store may fail to answer before a plan is treated as lapsed. */
const MAX_OUTAGE_DURATION = '48 hours';

export interface PurchaseKey {
  store: Store;
  purchaseId: string;
}

/** Returns the purchases that are due for a lookup. Of concurrent callers, one gets each row. */
export function claimDuePurchases(database: Queryable, userId: string) {
  return database.query<PurchaseKey>(
    `UPDATE purchases SET checked_at = now(),
       unanswered_since = CASE WHEN expires_at <= now() THEN coalesce(unanswered_since, now()) END
     WHERE user_id = $1 AND checked_at < CASE
       WHEN expires_at <= now() THEN greatest(expires_at, now() - $2::interval)
       ELSE now() - $3::interval
     END
     RETURNING store, id AS "purchaseId"`,
    [userId, RENEWAL_CHECK_INTERVAL, REVOCATION_CHECK_INTERVAL],
  );
}

/**
 * Extends the plan until the next lookup if a purchase was running when its store last answered,
 * and the lookups since its expiry have failed or are still in progress.
 */
export async function extendUnansweredPlan(database: Queryable, userId: string) {
  await database.query(
    `UPDATE users SET premium_until = greatest(premium_until, now() + $2::interval)
     WHERE id = $1 AND EXISTS (
       SELECT 1 FROM purchases
       WHERE user_id = $1 AND expires_at > verified_at AND unanswered_since > now() - $3::interval
     )`,
    [userId, RENEWAL_CHECK_INTERVAL, MAX_OUTAGE_DURATION],
  );
}
