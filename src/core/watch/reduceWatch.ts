import { ALARM_KINDS } from '../alarms/alarm';
import { getStaleTimeoutMs, type WatchSettings } from '../settings/settings';
import { closeAlarm } from './alarmTransitions';
import { applyAdjustment } from './applyAdjustment';
import { applyAlarmAction } from './applyAlarmAction';
import { applyFix } from './applyFix';
import { applyBatteryReading, evaluateBatteryAlarm } from './batteryAlarm';
import { evaluateDragAlarm } from './dragAlarm';
import { evaluateDragWarning } from './dragWarning';
import { recordGap } from './gaps';
import { evaluateGpsAlarm } from './gpsAlarm';
import { advanceTime, applyRestart } from './interruptions';
import type { ClockReading } from './watchClock';
import type { WatchEvent } from './watchEvent';
import type { WatchState } from './watchState';

function applyProviderState(state: WatchState, isProviderOn: boolean): WatchState {
  if (isProviderOn === state.gps.isProviderOn) return state;
  return { ...state, gps: { ...state.gps, isProviderOn, isConfirmed: false } };
}

/** A shorter stale timeout counts from now, but never ends later than the previous one. */
function applySettings(state: WatchState, settings: WatchSettings): WatchState {
  const { gps, clock } = state;
  const deadline = Math.min(
    gps.lastAcceptedAt + getStaleTimeoutMs(state.settings),
    clock.nowMs + getStaleTimeoutMs(settings),
  );
  return { ...state, settings, gps: { ...gps, graceUntil: Math.max(gps.graceUntil, deadline) } };
}

function stopWatch(state: WatchState): WatchState {
  let next = recordGap(state, 'no_gps', state.gps.lastAcceptedAt);
  for (const kind of ALARM_KINDS) next = closeAlarm(next, kind);
  return { ...next, endedAt: state.clock.nowMs };
}

function applyEvent(state: WatchState, event: WatchEvent): WatchState {
  switch (event.type) {
    case 'tick':
    case 'restart':
      return state;
    case 'fix':
      return applyFix(state, event.fix);
    case 'battery':
      return applyBatteryReading(state, event.reading);
    case 'provider':
      return applyProviderState(state, event.isOn);
    case 'adjust':
      return applyAdjustment(state, event.setup);
    case 'settings':
      return applySettings(state, event.settings);
    case 'silence':
    case 'acknowledge':
      return applyAlarmAction(state, event);
    case 'stop':
      return stopWatch(state);
  }
}

function evaluateAlarms(state: WatchState): WatchState {
  let next = evaluateDragAlarm(state);
  next = evaluateDragWarning(next);
  next = evaluateGpsAlarm(next);
  next = evaluateBatteryAlarm(next, 'battery_critical');
  return evaluateBatteryAlarm(next, 'battery_low');
}

/** The whole watch: returns the state that follows `event`, which occurred at `reading`. */
export function reduceWatch(
  state: WatchState,
  event: WatchEvent,
  reading: ClockReading,
): WatchState {
  if (state.endedAt !== null) return state;
  const current =
    event.type === 'restart' ? applyRestart(state, reading) : advanceTime(state, reading);
  const next = applyEvent(current, event);
  return next.endedAt === null ? evaluateAlarms(next) : next;
}
