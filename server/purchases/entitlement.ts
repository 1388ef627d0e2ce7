import { HOUR_MS } from '@core/units/time';

const RENEWAL_MARGIN_MS = HOUR_MS;

/**
 * Reconciles a store's status with its expiry time. A revoked purchase can keep a future expiry,
 * and an active one can have a past expiry while its renewal is being charged.
 */
export function getEntitlementEnd(isEntitled: boolean, expiryMs: number): Date {
  const nowMs = Date.now();
  if (!isEntitled) return new Date(Math.min(expiryMs, nowMs));
  return new Date(expiryMs > nowMs ? expiryMs : nowMs + RENEWAL_MARGIN_MS);
}
