import type { LiveView } from '@core/wire/live';

import type { BoatCredentials } from '../access/accessQueries';
import { authorizeQuery } from '../access/authorize';
import type { ServerContext } from '../context';

/** The authorized view that both the poll and the push deliver. */
export async function readLiveView(
  context: ServerContext,
  credentials: BoatCredentials,
): Promise<LiveView> {
  const row = await authorizeQuery(context, 'member', 'premium', () =>
    context.batchedQueries.readLiveRow(credentials),
  );
  const { boatId, boatName, primaryDeviceId, revision, acknowledgements, rollCall } = row;
  const activity = { boatId, boatName, primaryDeviceId, revision, acknowledgements, rollCall };
  if (!row.status) return { ...activity, sessionId: null, state: 'idle' };
  return Object.assign(row.status, activity, { updatedAt: row.updatedAt, ageMs: row.ageMs });
}
