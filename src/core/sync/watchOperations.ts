import { getSwingCircle } from '../anchor/swingCircle';
import { formatTimestamp } from '../units/time';
import { getWatchStatus } from '../watch/watchSelectors';
import type { WatchState } from '../watch/watchState';
import { createAlarmEvent } from '../wire/alarmEvent';
import type { AnchorSession } from '../wire/session';
import type { SyncOperation } from './syncOperation';

function createSessionRow(state: WatchState, sequence: number): AnchorSession {
  const { anchor, depthM, bowHeightM, rodeM, scopePreset, manualRadiusM } = state.setup;
  const { radiusM, bufferM } = getSwingCircle(state.setup);
  const status = getWatchStatus(state);
  return {
    ...anchor,
    depthM,
    bowHeightM,
    scope: scopePreset ?? rodeM / depthM,
    rodeM,
    radiusM,
    radiusManual: manualRadiusM !== null,
    bufferM,
    state: status === 'starting' ? 'armed' : status,
    startedAt: formatTimestamp(state.startedAt),
    endedAt: state.endedAt === null ? null : formatTimestamp(state.endedAt),
    maxDistanceM: state.maxDistanceM,
    alarmCount: state.alarmCount,
    sequence,
  };
}

export function haveRowsChanged(previous: WatchState | null, next: WatchState): boolean {
  return (
    previous?.setup !== next.setup ||
    previous.alarms !== next.alarms ||
    previous.endedAt !== next.endedAt
  );
}

/** The writes that bring the server's alarm and session rows from `previous` to `next`. */
export function createRowOperations(
  previous: WatchState | null,
  next: WatchState,
  sequence: number,
): SyncOperation[] {
  const { sessionId } = next;
  const alarmOperations = Object.values(next.alarms)
    .filter((alarm) => alarm !== previous?.alarms[alarm.kind])
    .map((alarm) => createAlarmEvent(sessionId, alarm))
    .map((alarm): SyncOperation => ({ type: 'reportAlarm', sessionId, alarm }));
  const session = createSessionRow(next, sequence);
  return [...alarmOperations, { type: 'putSession', sessionId, session }];
}
