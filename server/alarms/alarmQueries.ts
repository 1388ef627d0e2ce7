import type { AlarmEvent } from '@core/wire/alarmEvent';
import type { Ring } from '@core/wire/live';

import type { BoatAccess } from '../access/accessQueries';
import { getOnlyRow, type Queryable } from '../database/database';

/** Merges `event` into its row, in any order of arrival. Returns whether it is a new ring. */
export async function saveAlarmEvent(database: Queryable, access: BoatAccess, event: AlarmEvent) {
  const rows = await database.query<{ isNewRing: boolean }>(
    `WITH previous AS (
       SELECT ring_count FROM alarm_events WHERE boat_id = $1 AND session_id = $2 AND id = $3
     )
     INSERT INTO alarm_events AS stored
       (boat_id, session_id, id, kind, fired_at, ack_at, ack_device_id, distance_m, ring_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (boat_id, session_id, id) DO UPDATE SET
       ack_at = greatest(stored.ack_at, excluded.ack_at),
       ack_device_id = coalesce(stored.ack_device_id, excluded.ack_device_id),
       ring_count = greatest(stored.ring_count, excluded.ring_count)
     RETURNING NOT EXISTS (SELECT FROM previous WHERE ring_count >= $9) AS "isNewRing"`,
    [
      access.boatId,
      event.sessionId,
      event.id,
      event.kind,
      event.firedAt,
      event.ackAt,
      event.ackAt ? access.deviceId : null,
      event.distanceM,
      event.ringCount ?? 1,
    ],
  );
  return getOnlyRow(rows).isNewRing;
}

export function listAlarmEvents(database: Queryable, boatId: string, sessionId: string) {
  return database.query<AlarmEvent>(
    `SELECT id, session_id AS "sessionId", kind, fired_at AS "firedAt", ack_at AS "ackAt",
       ack_device_id AS "ackDeviceId", distance_m AS "distanceM", ring_count AS "ringCount"
     FROM alarm_events WHERE boat_id = $1 AND session_id = $2 ORDER BY fired_at`,
    [boatId, sessionId],
  );
}

export async function saveAcknowledgement(database: Queryable, access: BoatAccess, ring: Ring) {
  await database.query(
    `INSERT INTO acknowledgements
       (boat_id, session_id, device_id, device_name, alarm_id, ring_count)
     SELECT boats.id, boats.live_session_id, devices.id, devices.name, $3, $4
     FROM boats, devices WHERE boats.id = $1 AND devices.id = $2
     ON CONFLICT DO NOTHING`,
    [access.boatId, access.deviceId, ring.alarmId, ring.ringCount],
  );
}
