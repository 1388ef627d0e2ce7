import type { LiveStatus, LiveWriteResult } from '@core/wire/live';

import type { BoatCredentials } from '../access/accessQueries';
import { authorizeQuery } from '../access/authorize';
import { lockBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { writeLiveStatusUnderLock } from './liveQueries';

/**
 * Authorizes and stores `status`. A newer status of the running session takes one statement, unless
 * the boat is locked or the batch holds another write to it.
 */
export async function saveLiveStatus(
  context: ServerContext,
  credentials: BoatCredentials,
  status: LiveStatus,
): Promise<LiveWriteResult> {
  const { database, batchedQueries } = context;
  const result = await authorizeQuery(context, 'primary', 'premium', () =>
    batchedQueries.writeLiveStatus({ ...credentials, status, canReplaceSession: false }),
  );
  if (result.isApplied) return result;

  return authorizeQuery(context, 'primary', 'premium', () =>
    lockBoat(database, credentials.boatId, (transaction) =>
      writeLiveStatusUnderLock(transaction, credentials, status),
    ),
  );
}
