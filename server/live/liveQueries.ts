import {
  getWriteSequence,
  type BoatActivity,
  type LiveStatus,
  type LiveWriteResult,
} from '@core/wire/live';
import { ROLL_CALL_DURATION_MS } from '@core/wire/rollCall';

import { ACCESS_COLUMNS, getAccessTables, queryAccessBatch } from '../access/accessBatch';
import type { BoatAccess, BoatCredentials } from '../access/accessQueries';
import type { Queryable } from '../database/database';

interface LiveRow extends BoatAccess, BoatActivity {
  status: LiveStatus | null;
  updatedAt: string;
  ageMs: number;
}

interface LiveWrite extends BoatCredentials {
  status: LiveStatus;
  canReplaceSession: boolean;
}

const READ_LIVE = {
  name: 'read_live',
  text: `
    SELECT ${ACCESS_COLUMNS}, boats.name AS "boatName",
      primary_device_id AS "primaryDeviceId", live_revision AS revision, live_status AS status,
      live_updated_at AS "updatedAt", get_age_ms(live_updated_at) AS "ageMs",
      to_json(roll_call) AS "rollCall",
      array_to_json(ARRAY(
        SELECT json_build_object('alarmId', alarm_id, 'ringCount', ring_count,
          'deviceId', device_id, 'deviceName', device_name)
        FROM acknowledgements
        WHERE boat_id = boats.id AND alarm_id = ANY (live_alarm_ids || roll_call.id)
        ORDER BY created_at
      )) AS acknowledgements
    FROM ${getAccessTables()}
    LEFT JOIN LATERAL (
      SELECT id, started_by_device_id AS "startedByDeviceId", get_age_ms(started_at) AS "ageMs"
      FROM roll_calls
      WHERE boat_id = boats.id AND get_age_ms(started_at) < ${ROLL_CALL_DURATION_MS}
      ORDER BY started_at DESC LIMIT 1
    ) AS roll_call ON true`,
};

const WRITE_REQUEST_COLUMNS = [
  'status json',
  '"sessionId" uuid',
  'sequence bigint',
  '"isEnded" boolean',
  '"alarmIds" uuid[]',
  '"pushKey" text',
  '"canReplaceSession" boolean',
];

// Taking the row lock re-evaluates the conditions on "boats". They therefore hold against a
// concurrent change of primary, a newer write, and the end or deletion of the session. A boat that
// another transaction has locked is skipped, so a batch neither waits nor deadlocks.
const WRITE_LIVE = {
  name: 'write_live',
  text: `
    WITH access AS (
      SELECT ${ACCESS_COLUMNS}, live_sequence AS "storedSequence", status, "sessionId", sequence,
        "isEnded", "alarmIds", "pushKey", "canReplaceSession"
      FROM ${getAccessTables(WRITE_REQUEST_COLUMNS)}
    ), permitted AS (
      SELECT access.* FROM access, LATERAL (
        SELECT FROM boats
        WHERE id = "boatId" AND primary_device_id = "deviceId" AND "isPremium"
          AND (live_sequence IS NULL OR live_sequence < sequence)
          AND CASE WHEN live_session_id = "sessionId" THEN NOT live_is_ended
            ELSE "canReplaceSession" END
        FOR NO KEY UPDATE SKIP LOCKED
      ) AS locked_boat
    ), written AS (
      UPDATE boats SET live_status = status, live_session_id = "sessionId",
        live_sequence = sequence, live_is_ended = "isEnded", live_alarm_ids = "alarmIds",
        live_push_key = "pushKey", live_revision = live_revision + 1, live_updated_at = now()
      FROM permitted
      WHERE id = "boatId" AND id = ANY (ARRAY(SELECT "boatId" FROM permitted)) -- Uses the index.
      RETURNING "requestIndex", live_sequence
    )
    SELECT "requestIndex", "deviceId", "departureReason", "boatId", "ownerId", "isMember",
      "isOwner", "isPrimary", "isPremium", live_sequence IS NOT NULL AS "isApplied",
      coalesce(live_sequence, "storedSequence") AS sequence
    FROM access LEFT JOIN written USING ("requestIndex")`,
};

/** A status is pushed only if this key changes. Positions travel by poll. */
function getPushKey({ sessionId, state, alarms = [] }: LiveStatus): string {
  const rings = alarms.map(({ id, phase, ringCount }) => `${id}:${phase}:${ringCount}`);
  return [sessionId, state, ...rings].join(' ');
}

/** Reads access and status in one statement. The caller must authorize each returned row. */
export function readLiveRows(database: Queryable, requests: readonly BoatCredentials[]) {
  return queryAccessBatch<LiveRow>(database, READ_LIVE, requests);
}

/** Applies only the `writes` of a premium boat's primary, and returns the access of each. */
export function writeLiveStatuses(database: Queryable, writes: readonly LiveWrite[]) {
  const requests = writes.map(({ status, ...write }) => ({
    ...write,
    status,
    sessionId: status.sessionId,
    sequence: getWriteSequence(status, Date.now()),
    isEnded: status.state === 'ended',
    alarmIds: status.alarms?.map((alarm) => alarm.id) ?? [],
    pushKey: getPushKey(status),
  }));
  return queryAccessBatch<BoatAccess & LiveWriteResult>(database, WRITE_LIVE, requests);
}

/**
 * Writes `status` even if it is the first of its session. `transaction` must hold the boat's lock,
 * so that the session cannot end or be deleted between the check and the write.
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
  const [row] = await writeLiveStatuses(transaction, [
    { ...credentials, status, canReplaceSession },
  ]);
  return row;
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
