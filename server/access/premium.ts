import { RefusalError } from '@core/wire/refusal';

import { hasPremium } from '../account/accountQueries';
import type { ServerContext } from '../context';
import { refreshPlan } from '../purchases/refreshPlan';

/** The only source of a 402. Call it for a user whose recorded plan is absent or has expired. */
export async function requireRenewal(context: ServerContext, userId: string): Promise<void> {
  await refreshPlan(context, userId);
  if (!(await hasPremium(context.database, userId))) throw new RefusalError('premium_required');
}
