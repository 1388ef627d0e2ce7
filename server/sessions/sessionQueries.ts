import { markStatusEnded, type LiveStatus } from '@core/wire/live';
import { RefusalError } from '@core/wire/refusal';
import type { AnchorSession, SessionEnd, StoredSession } from '@core/wire/session';

import { listAlarmEvents } from '../alarms/alarmQueries';
import { getOnlyRow, type Queryable } from '../database/database';
import { closeLiveStatus } from '../live/liveQueries';

interface SessionKey {
  boatId: string;
  sessionId: string;
}

interface SessionRow extends Pick<StoredSession, 'endedAt' | 'finalStatus'> {
  details: AnchorSession | null;
  isDeleted: boolean;
}

async function getSessionRow(database: Queryable, { boatId, sessionId }: SessionKey) {
  const [row] = await database.query<SessionRow>(
    `SELECT details, ended_at AS "endedAt", final_status AS "finalStatus", is_deleted AS "isDeleted"
     FROM sessions WHERE boat_id = $1 AND id = $2`,
    [boatId, sessionId],
  );
  if (!row) throw new RefusalError('not_found');
  if (row.isDeleted) throw new RefusalError('session_deleted');
  return row;
}

/** Creates the row if it is missing, as writes arrive in any order. Refuses a deleted session. */
export async function ensureSession(transaction: Queryable, key: SessionKey) {
  await transaction.query(
    'INSERT INTO sessions (boat_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [key.boatId, key.sessionId],
  );
  const { endedAt } = await getSessionRow(transaction, key);
  return { isEnded: endedAt !== null };
}

export async function getSession(database: Queryable, key: SessionKey): Promise<StoredSession> {
  const { details, endedAt, finalStatus } = await getSessionRow(database, key);
  const alarms = await listAlarmEvents(database, key.boatId, key.sessionId);
  const state = endedAt ? 'ended' : details?.state;
  return { ...details, id: key.sessionId, boatId: key.boatId, state, endedAt, finalStatus, alarms };
}

/** Ignores a lower sequence, and a running session's details once those of its end are stored. */
export async function saveSessionDetails(
  database: Queryable,
  key: SessionKey,
  details: AnchorSession,
) {
  await database.query(
    `UPDATE sessions SET details = $3, sequence = $4
     WHERE boat_id = $1 AND id = $2 AND sequence <= $4
       AND ($5 = 'ended' OR details ->> 'state' IS DISTINCT FROM 'ended')`,
    [key.boatId, key.sessionId, details, details.sequence ?? 0, details.state],
  );
}

async function findLastStatus(database: Queryable, { boatId, sessionId }: SessionKey) {
  const rows = await database.query<{ status: LiveStatus | null }>(
    `SELECT CASE WHEN live_session_id = $2 THEN live_status ELSE final_status END AS status
     FROM sessions JOIN boats ON boats.id = boat_id WHERE boat_id = $1 AND sessions.id = $2`,
    [boatId, sessionId],
  );
  return getOnlyRow(rows).status;
}

/** Only the first end of a session has an effect. */
export async function endSession(transaction: Queryable, key: SessionKey, end: SessionEnd) {
  const { isEnded } = await ensureSession(transaction, key);
  if (isEnded) return;
  const lastStatus = end.finalStatus ?? (await findLastStatus(transaction, key));
  const finalStatus = lastStatus && markStatusEnded({ ...lastStatus, sessionId: key.sessionId });
  await transaction.query(
    `UPDATE sessions SET ended_at = coalesce($3, now()), final_status = $4,
       final_status_at = coalesce(final_status_at, least($3, now()))
     WHERE boat_id = $1 AND id = $2`,
    [key.boatId, key.sessionId, end.endedAt, finalStatus],
  );
  await closeLiveStatus(transaction, key, finalStatus);
}

/** Leaves a tombstone, also for a session that the server has not seen yet. */
export async function deleteSession(transaction: Queryable, key: SessionKey) {
  const values = [key.boatId, key.sessionId];
  await closeLiveStatus(transaction, key, null);
  await transaction.query(
    'DELETE FROM acknowledgements WHERE boat_id = $1 AND session_id = $2',
    values,
  );
  await transaction.query('DELETE FROM sessions WHERE boat_id = $1 AND id = $2', values);
  await transaction.query(
    'INSERT INTO sessions (boat_id, id, is_deleted) VALUES ($1, $2, true)',
    values,
  );
}
