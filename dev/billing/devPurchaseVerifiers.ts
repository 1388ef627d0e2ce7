import type {
  PurchaseVerifier,
  PurchaseVerifiers,
  VerifiedPurchase,
} from '../../server/purchases/purchaseVerifier';
import { parseDevReceipt } from './devReceipt';

/** Verifiers that accept the unsigned receipts of the settable plan. */
export function createDevPurchaseVerifiers(): PurchaseVerifiers {
  const purchases = new Map<string, VerifiedPurchase>();
  const verifier: PurchaseVerifier = {
    async verifyReceipt(receipt) {
      const { until, ...ids } = parseDevReceipt(receipt);
      const purchase = { ...ids, expiresAt: new Date(until) };
      purchases.set(purchase.purchaseId, purchase);
      return purchase;
    },
    async fetchPurchase(purchaseId) {
      const purchase = purchases.get(purchaseId);
      // After a restart of the server this counts as an outage, which keeps the recorded plan.
      if (!purchase) throw new Error(`No receipt was submitted for purchase ${purchaseId}`);
      return purchase;
    },
  };
  return { apple: verifier, google: verifier };
}
