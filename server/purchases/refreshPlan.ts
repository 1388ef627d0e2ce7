import { setTimeout as delay } from 'node:timers/promises';

import { RefusalError } from '@core/wire/refusal';

import type { ServerContext } from '../context';
import { callStore } from './callStore';
import { deletePurchase, savePurchase } from './purchaseQueries';
import { claimDuePurchases, extendUnansweredPlan, type PurchaseKey } from './renewalQueries';

/** The waiting request may carry an alarm. A slower lookup completes in the background. */
const MAX_WAIT_MS = 2000;

async function refreshPurchase(context: ServerContext, userId: string, key: PurchaseKey) {
  const { store, purchaseId } = key;
  try {
    const purchase = await callStore(context, store, (verifier) =>
      verifier.fetchPurchase(purchaseId),
    );
    await savePurchase(context.database, store, purchase, userId);
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    if (error.code === 'invalid_purchase') {
      await deletePurchase(context.database, store, purchaseId);
    }
  }
}

/** Asks the stores about the user's purchases that are due, and updates the recorded plan. */
export async function refreshPlan(context: ServerContext, userId: string): Promise<void> {
  const duePurchases = await claimDuePurchases(context.database, userId);
  const lookups = duePurchases.map((key) => refreshPurchase(context, userId, key));
  await Promise.race([Promise.all(lookups), delay(MAX_WAIT_MS, null, { ref: false })]);
  await extendUnansweredPlan(context.database, userId);
}
