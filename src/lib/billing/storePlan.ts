import type { Purchase, PurchaseIOS } from 'expo-iap';

import { PREMIUM_PRODUCT_ID } from '@core/wire/purchase';
import type { Plan } from '@ports/billing';

const NO_PLAN: Plan = { active: false, until: null, transaction: null };

export function isPremiumPurchase(purchase: Purchase | null): purchase is Purchase {
  return purchase?.productId === PREMIUM_PRODUCT_ID;
}

/** An expired or revoked purchase keeps its transaction, so that the server learns of it. */
export function convertToPlan(purchase: Purchase | undefined): Plan {
  if (purchase?.purchaseState !== 'purchased' || !purchase.purchaseToken) return NO_PLAN;
  // Google Play omits these fields, and lists only the purchases that are active.
  const { revocationDateIOS, renewalInfoIOS, expirationDateIOS } = purchase as PurchaseIOS;
  const until =
    revocationDateIOS ?? renewalInfoIOS?.gracePeriodExpirationDate ?? expirationDateIOS ?? null;
  return {
    active: until === null || until > Date.now(),
    until,
    transaction: { id: purchase.id, receipt: purchase.purchaseToken },
  };
}
