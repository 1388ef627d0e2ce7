import type { JoinRequest } from '@core/wire/boat';
import {
  DEFAULT_DEVICE_NAME,
  getWakeState,
  PRESENCE_INTERVAL_MS,
  type Member,
  type Presence,
} from '@core/wire/member';

import { getOnlyRow, type Queryable } from '../database/database';
import { hashSecret } from '../secrets';

/** The primary's status writes count as its presence. */
export async function listMembers(database: Queryable, boatId: string): Promise<Member[]> {
  const members = await database.query<Member>(
    `SELECT devices.id, devices.name, user_id IS NOT NULL AS "isOwner",
       CASE WHEN devices.id = boats.primary_device_id THEN 'primary' ELSE 'secondary' END AS role,
       greatest(last_seen_at, live.updated_at) AS "lastSeenAt",
       get_age_ms(greatest(last_seen_at, live.updated_at)) AS "lastSeenAgeMs",
       CASE WHEN live.updated_at > last_seen_at THEN live.battery_pct ELSE devices.battery_pct END
         AS "batteryPct",
       CASE WHEN live.is_running THEN 'ready' ELSE wake_state END AS "wakeState"
     FROM devices
     JOIN boats ON boats.id = devices.boat_id
     LEFT JOIN LATERAL (
       SELECT live_updated_at AS updated_at, NOT live_is_ended AS is_running,
         (live_status ->> 'batteryPct')::float8 AS battery_pct
     ) AS live ON devices.id = boats.primary_device_id AND live_sequence IS NOT NULL
     WHERE boats.id = $1 ORDER BY devices.created_at`,
    [boatId],
  );
  return members.map((member) => ({
    ...member,
    wakeState: getWakeState(member.wakeState, member.lastSeenAgeMs),
  }));
}

/** Returns the device's id. A repeated `idempotencyKey` replaces that device's token. */
export async function upsertCrewDevice(
  database: Queryable,
  boatId: string,
  { deviceName = DEFAULT_DEVICE_NAME, idempotencyKey }: JoinRequest,
  token: string,
) {
  const rows = await database.query<{ id: string }>(
    `INSERT INTO devices (boat_id, token_hash, name, join_key_hash) VALUES ($1, $2, $3, $4)
     ON CONFLICT (boat_id, join_key_hash) DO UPDATE SET token_hash = $2, name = $3
     RETURNING id`,
    [boatId, hashSecret(token), deviceName, idempotencyKey && hashSecret(idempotencyKey)],
  );
  return getOnlyRow(rows).id;
}

export async function attachDevice(database: Queryable, boatId: string, deviceId: string) {
  await database.query(
    'UPDATE devices SET boat_id = $1, departure_reason = NULL, last_seen_at = now() WHERE id = $2',
    [boatId, deviceId],
  );
}

/** Returns whether the device was a member. A detached primary leaves the boat without one. */
export async function detachDevice(transaction: Queryable, boatId: string, deviceId: string) {
  await transaction.query(
    'UPDATE boats SET primary_device_id = NULL WHERE id = $1 AND primary_device_id = $2',
    [boatId, deviceId],
  );
  const detachedRows = await transaction.query(
    `UPDATE devices SET boat_id = NULL, departure_reason = 'removed', wake_state = 'off_watch',
       battery_pct = NULL, name = CASE WHEN user_id IS NULL THEN '' ELSE name END
     WHERE boat_id = $1 AND id = $2 RETURNING id`,
    [boatId, deviceId],
  );
  return detachedRows.length > 0;
}

/** A lower sequence is ignored for one interval only, so a device that lost its counter recovers. */
export async function savePresence(database: Queryable, deviceId: string, presence: Presence) {
  const { wakeState, batteryPct, deviceName, sequence } = presence;
  await database.query(
    {
      name: 'save_presence',
      text: `UPDATE devices SET wake_state = $2, battery_pct = $3, name = coalesce($4, name),
          presence_sequence = $5, last_seen_at = now()
        WHERE id = $1 AND ((presence_sequence > $5) IS NOT TRUE OR get_age_ms(last_seen_at) > $6)`,
    },
    [deviceId, wakeState, batteryPct, deviceName, sequence, PRESENCE_INTERVAL_MS],
  );
}
