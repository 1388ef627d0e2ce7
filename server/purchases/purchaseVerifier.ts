import type { Store } from '@core/wire/purchase';
import { RefusalError } from '@core/wire/refusal';

/** A subscription to the premium product, as its store reports it now. */
export interface VerifiedPurchase {
  /** Stays the same across renewals. */
  purchaseId: string;
  /** An earlier purchase that this one has ended. */
  replacedPurchaseId?: string;
  /** The user id that the app attached when buying. Null for a purchase made outside the app. */
  accountId: string | null;
  /** The end of the entitlement. In the past for an expired or revoked purchase. */
  expiresAt: Date;
}

/**
 * Each method rejects with the refusal `invalid_purchase` if the store does not know the purchase
 * as one of the premium product. Any other rejection counts as an outage of the store.
 */
export interface PurchaseVerifier {
  verifyReceipt(receipt: string): Promise<VerifiedPurchase>;
  fetchPurchase(purchaseId: string): Promise<VerifiedPurchase>;
}

/** The server refuses purchases from a store that has no verifier. */
export type PurchaseVerifiers = Partial<Record<Store, PurchaseVerifier>>;

export function refusePurchase(): never {
  throw new RefusalError('invalid_purchase');
}
