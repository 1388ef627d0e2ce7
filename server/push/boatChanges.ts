import type { AlarmEvent } from '@core/wire/alarmEvent';

import type { Queryable } from '../database/database';

/** The `publish_live_change` trigger notifies on this channel too. */
export const BOAT_CHANGES_CHANNEL = 'boat_changes';

/** Carries no status, because a NOTIFY payload is limited to 8,000 bytes. */
export interface BoatChange {
  boatId: string;
  alarm?: AlarmEvent;
}

/** Reaches every server process when `transaction` commits. */
export async function publishBoatChange(transaction: Queryable, change: BoatChange) {
  await transaction.query('SELECT pg_notify($1, $2)', [
    BOAT_CHANGES_CHANNEL,
    JSON.stringify(change),
  ]);
}
