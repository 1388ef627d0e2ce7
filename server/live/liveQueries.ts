import {
  getWriteSequence,
  type BoatActivity,
  type LiveStatus,
  type LiveWriteResult,
} from '@core/wire/live';
import { ROLL_CALL_DURATION_MS } from '@core/wire/rollCall';

import {
  BOAT_ACCESS_COLUMNS,
  BOAT_ACCESS_TABLES,
  type BoatAccess,
  type BoatCredentials,
} from '../access/accessQueries';
import type { Queryable } from '../database/database';

export interface LiveRow extends BoatAccess, BoatActivity {
  status: LiveStatus | null;
  updatedAt: string;
  ageMs: number;
}

const READ_LIVE = {
  name: 'read_live',
  text: `
    SELECT ${BOAT_ACCESS_COLUMNS}, boats.name AS "boatName",
      primary_device_id AS "primaryDeviceId", live_revision AS revision, live_status AS status,
      live_updated_at AS "updatedAt", get_age_ms(live_updated_at) AS "ageMs",
      to_json(roll_call) AS "rollCall",
      array_to_json(ARRAY(
        SELECT json_build_object('alarmId', alarm_id, 'ringCount', ring_count,
          'deviceId', device_id, 'deviceName', device_name)
        FROM acknowledgements
        WHERE boat_id = $2 AND alarm_id = ANY (live_alarm_ids || roll_call.id)
        ORDER BY created_at
      )) AS acknowledgements
    FROM ${BOAT_ACCESS_TABLES}
    LEFT JOIN (
      SELECT id, started_by_device_id AS "startedByDeviceId", get_age_ms(started_at) AS "ageMs"
      FROM roll_calls
      WHERE boat_id = $2 AND get_age_ms(started_at) < ${ROLL_CALL_DURATION_MS}
      ORDER BY started_at DESC LIMIT 1
    ) AS roll_call ON true`,
};

// The conditions on "boats" are re-evaluated after a wait for its row lock. They therefore hold
// against a concurrent change of primary, a newer write, and the end or deletion of the session.
const WRITE_LIVE = {
  name: 'write_live',
  text: `
    WITH access AS (
      SELECT ${BOAT_ACCESS_COLUMNS}, live_sequence AS "storedSequence" FROM ${BOAT_ACCESS_TABLES}
    ), written AS (
      UPDATE boats SET live_status = $3, live_session_id = $4, live_sequence = $5,
        live_is_ended = $6, live_alarm_ids = $7, live_push_key = $8,
        live_revision = live_revision + 1, live_updated_at = now()
      FROM access
      WHERE boats.id = $2 AND primary_device_id = access."deviceId" AND access."isPremium"
        AND (live_sequence IS NULL OR live_sequence < $5)
        AND CASE WHEN live_session_id = $4 THEN NOT live_is_ended ELSE $9 END
      RETURNING live_sequence
    )
    SELECT access.*, written.live_sequence IS NOT NULL AS "isApplied",
      coalesce(written.live_sequence, access."storedSequence") AS sequence
    FROM access LEFT JOIN written ON true`,
};

/** A status is pushed only if this key changes. Positions travel by poll. */
function getPushKey({ sessionId, state, alarms = [] }: LiveStatus): string {
  const rings = alarms.map(({ id, phase, ringCount }) => `${id}:${phase}:${ringCount}`);
  return [sessionId, state, ...rings].join(' ');
}

/** Reads access and status in one statement. The caller must authorize the returned row. */
export async function readLiveRow(database: Queryable, { tokenHash, boatId }: BoatCredentials) {
  const [row] = await database.query<LiveRow>(READ_LIVE, [tokenHash, boatId]);
  return row;
}

/** Writes `status` only for the primary of a premium boat, and returns the access it found. */
export async function writeLiveStatus(
  database: Queryable,
  credentials: BoatCredentials,
  status: LiveStatus,
  { canReplaceSession } = { canReplaceSession: false },
) {
  const [row] = await database.query<BoatAccess & LiveWriteResult>(WRITE_LIVE, [
    credentials.tokenHash,
    credentials.boatId,
    JSON.stringify(status),
    status.sessionId,
    getWriteSequence(status, Date.now()),
    status.state === 'ended',
    status.alarms?.map((alarm) => alarm.id) ?? [],
    getPushKey(status),
    canReplaceSession,
  ]);
  return row;
}

/**
 * Like `writeLiveStatus`, and also accepts the first status of a session. `transaction` must hold
 * the boat's lock, so that the session cannot end or be deleted between the check and the write.
 */
export async function writeLiveStatusUnderLock(
  transaction: Queryable,
  credentials: BoatCredentials,
  status: LiveStatus,
) {
  const closedSessions = await transaction.query(
    'SELECT 1 FROM sessions WHERE boat_id = $1 AND id = $2 AND (is_deleted OR ended_at IS NOT NULL)',
    [credentials.boatId, status.sessionId],
  );
  const canReplaceSession = closedSessions.length === 0;
  return writeLiveStatus(transaction, credentials, status, { canReplaceSession });
}

/** Ends the live status if it belongs to `sessionId`. A null `finalStatus` erases it. */
export async function closeLiveStatus(
  database: Queryable,
  { boatId, sessionId }: { boatId: string; sessionId: string },
  finalStatus: LiveStatus | null,
) {
  await database.query(
    `UPDATE boats SET live_status = $3, live_push_key = $4, live_is_ended = true,
       live_alarm_ids = '{}', live_revision = live_revision + 1
     WHERE id = $1 AND live_session_id = $2`,
    [boatId, sessionId, finalStatus, finalStatus && getPushKey(finalStatus)],
  );
}
