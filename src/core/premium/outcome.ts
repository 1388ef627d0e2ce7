/**
 * How a purchase or a restore ended.
 * - `confirmed`: the server has recorded a running plan.
 * - `unconfirmed`: the store has the purchase, and the server has not accepted it yet.
 * - `in_use`: the purchase serves another account.
 * - `not_found`: the store account has no running subscription.
 * - `offline`: the server did not answer or cannot verify this store, so no payment was started.
 *
 * The other four are the failures of the store.
 */
export type PurchaseOutcome =
  | 'confirmed'
  | 'unconfirmed'
  | 'in_use'
  | 'not_found'
  | 'offline'
  | 'cancelled'
  | 'pending'
  | 'unreachable'
  | 'failed';
