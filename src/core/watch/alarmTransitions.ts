import type { Alarm, AlarmKind } from '../alarms/alarm';
import type { WatchState } from './watchState';

const SEQUENCE_DIGIT_COUNT = 6;

/** Derives a UUID from the session's UUID, which keeps the reducer deterministic. */
function createAlarmId(sessionId: string, sequenceNumber: number): string {
  const suffix = sequenceNumber.toString(16).padStart(SEQUENCE_DIGIT_COUNT, '0');
  return sessionId.slice(0, -SEQUENCE_DIGIT_COUNT) + suffix;
}

export function findOpenAlarm(state: WatchState, kind: AlarmKind): Alarm | undefined {
  const alarm = state.alarms[kind];
  return alarm?.phase === 'closed' ? undefined : alarm;
}

export function isResumeDue(state: WatchState, alarm: Alarm): boolean {
  return alarm.resumeAt !== null && state.clock.nowMs >= alarm.resumeAt;
}

export function updateAlarm(state: WatchState, kind: AlarmKind, patch: Partial<Alarm>): WatchState {
  const alarm = findOpenAlarm(state, kind);
  if (!alarm) return state;
  return { ...state, alarms: { ...state.alarms, [kind]: { ...alarm, ...patch } } };
}

/** Creates a sounding alarm. It replaces any earlier alarm of `kind`. */
export function openAlarm(state: WatchState, kind: AlarmKind, patch?: Partial<Alarm>): WatchState {
  const alarmCount = state.alarmCount + 1;
  const alarm: Alarm = {
    id: createAlarmId(state.sessionId, alarmCount),
    kind,
    phase: 'sounding',
    isCauseActive: true,
    ringCount: 1,
    firedAt: state.clock.nowMs,
    ackAt: null,
    resumeAt: null,
    distanceM: state.acceptedFix?.distanceM ?? null,
    boundary: null,
    ...patch,
  };
  return { ...state, alarmCount, alarms: { ...state.alarms, [kind]: alarm } };
}

/** Sounds an open alarm again. */
export function resumeAlarm(state: WatchState, alarm: Alarm): WatchState {
  const ringCount = alarm.ringCount + 1;
  return updateAlarm(state, alarm.kind, { phase: 'sounding', ringCount, resumeAt: null });
}

export function closeAlarm(state: WatchState, kind: AlarmKind, patch?: Partial<Alarm>): WatchState {
  return updateAlarm(state, kind, { phase: 'closed', resumeAt: null, ...patch });
}

export function setCauseActive(state: WatchState, kind: AlarmKind, isActive: boolean): WatchState {
  if (state.alarms[kind]?.isCauseActive === isActive) return state;
  return updateAlarm(state, kind, { isCauseActive: isActive });
}
