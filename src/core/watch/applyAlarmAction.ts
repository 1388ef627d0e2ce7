import {
  isAwaitingAcknowledgement,
  REPEAT_DELAY_MS,
  SNOOZE_DURATION_MS,
  type Alarm,
} from '../alarms/alarm';
import { closeAlarm, updateAlarm } from './alarmTransitions';
import type { AlarmAction } from './watchEvent';
import { getOpenAlarms } from './watchSelectors';
import type { WatchState } from './watchState';

function silenceAlarm(state: WatchState, { kind }: Alarm): WatchState {
  const resumeAt = state.clock.nowMs + SNOOZE_DURATION_MS;
  return updateAlarm(state, kind, { phase: 'silenced', resumeAt });
}

function acknowledgeAlarm(state: WatchState, { kind, isCauseActive }: Alarm): WatchState {
  const ackAt = state.clock.nowMs;
  const repeatDelayMs = REPEAT_DELAY_MS[kind];
  if (!isCauseActive || repeatDelayMs === undefined) return closeAlarm(state, kind, { ackAt });

  const resumeAt = ackAt + repeatDelayMs;
  const next = updateAlarm(state, kind, { phase: 'acknowledged', ackAt, resumeAt });
  return kind === 'drag' ? { ...next, acknowledgedExcessM: state.breach?.excessM ?? 0 } : next;
}

/** Acts on the sounding alarms. With none sounding, Acknowledge acts on those still on screen. */
export function applyAlarmAction(state: WatchState, { type, alarmIds }: AlarmAction): WatchState {
  const visibleAlarms = getOpenAlarms(state)
    .filter(isAwaitingAcknowledgement)
    .filter((alarm) => alarmIds?.includes(alarm.id) ?? true);
  const soundingAlarms = visibleAlarms.filter((alarm) => alarm.phase === 'sounding');
  if (type === 'silence') return soundingAlarms.reduce(silenceAlarm, state);
  const targetAlarms = soundingAlarms.length > 0 ? soundingAlarms : visibleAlarms;
  return targetAlarms.reduce(acknowledgeAlarm, state);
}
