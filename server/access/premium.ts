import { RefusalError } from '@core/wire/refusal';

import { extendPremium } from '../account/accountQueries';
import type { ServerContext } from '../context';

/** The only source of a 402. Call it for a user whose recorded plan is absent or has expired. */
export async function requireRenewal(context: ServerContext, userId: string): Promise<void> {
  const renewedUntil = await context.findRenewal?.(userId, context.database);
  const isPremium = renewedUntil && (await extendPremium(context.database, userId, renewedUntil));
  if (!isPremium) throw new RefusalError('premium_required');
}
