import type { Offer } from '@core/premium/offer';
import type { Store } from '@core/wire/purchase';

import type { Unsubscribe } from './subscription';

export interface Transaction {
  id: string;
  /** The proof of purchase that the server verifies. */
  receipt: string;
}

/** The subscription of the phone's store account. The server decides what it entitles to. */
export interface Plan {
  active: boolean;
  /** Wall time of expiry. Null if unknown: Google Play reports it only to the server. */
  until: number | null;
  transaction: Transaction | null;
}

/**
 * - `cancelled`: the user closed the store's sheet.
 * - `pending`: the payment awaits approval. `subscribe` reports it if it completes.
 * - `unreachable`: the store did not answer.
 * - `failed`: the store refused.
 */
export type BillingFailure = 'cancelled' | 'pending' | 'unreachable' | 'failed';

export class BillingError extends Error {
  override readonly name = 'BillingError';

  constructor(readonly reason: BillingFailure) {
    super(`Billing request failed: ${reason}`);
  }
}

/** The app store's billing. Each async method rejects with a `BillingError`. */
export interface Billing {
  readonly store: Store;
  getOffer(): Promise<Offer>;
  /** Never shows a prompt. */
  getPlan(): Promise<Plan>;
  /** Shows the store's payment sheet, and ties the purchase to the user id `accountId`. */
  purchase(accountId: string): Promise<Plan>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<Plan>;
  /** Call it once the server has the purchase. Google refunds one that stays unfinished. */
  finishTransaction(transaction: Transaction): Promise<void>;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagement(): Promise<void>;
  /** Reports changes outside `purchase`, such as a renewal or an approved pending payment. */
  subscribe(listener: (plan: Plan) => void): Unsubscribe;
}
