import type { Store } from '@core/wire/purchase';
import { RefusalError } from '@core/wire/refusal';

import type { ServerContext } from '../context';
import { describeError } from '../logging';
import type { PurchaseVerifier, VerifiedPurchase } from './purchaseVerifier';

export const STORE_TIMEOUT_MS = 8000;

/** Runs `call` on the verifier of `store`. Rejects only with a `RefusalError`. */
export async function callStore(
  { purchaseVerifiers, logger }: ServerContext,
  store: Store,
  call: (verifier: PurchaseVerifier) => Promise<VerifiedPurchase>,
): Promise<VerifiedPurchase> {
  const verifier = purchaseVerifiers?.[store];
  if (!verifier) throw new RefusalError('store_not_configured');

  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(reject, STORE_TIMEOUT_MS, new DOMException(store, 'TimeoutError'));
  });
  try {
    return await Promise.race([call(verifier), timeout]);
  } catch (error) {
    if (error instanceof RefusalError) throw error;
    logger.warn({ store, ...describeError(error) }, 'Store unavailable');
    throw new RefusalError('unavailable');
  } finally {
    clearTimeout(timer);
  }
}
