import { ALARM_KINDS, type Alarm } from '../alarms/alarm';
import { exceedsFixError } from '../anchor/boundaries';
import { getStaleTimeoutMs } from '../settings/settings';
import { findOpenAlarm } from './alarmTransitions';
import type { WatchState } from './watchState';

const WATCHDOG_MARGIN_MS = 15_000;

/** `starting` is a running watch that has not had a fresh accepted fix yet. */
export const WATCH_STATUSES = ['starting', 'armed', 'alarm', 'stale', 'ended'] as const;

export type WatchStatus = (typeof WATCH_STATUSES)[number];

/** Open alarms in descending priority. */
export function getOpenAlarms(state: WatchState): Alarm[] {
  return ALARM_KINDS.map((kind) => findOpenAlarm(state, kind)).filter((alarm) => !!alarm);
}

/** Time since the last fresh accepted fix arrived, or since arming. */
export function getFixAgeMs(state: WatchState): number {
  return state.clock.nowMs - state.gps.lastAcceptedAt;
}

export function isPositionStale(state: WatchState): boolean {
  return !state.gps.isProviderOn || getFixAgeMs(state) >= getStaleTimeoutMs(state.settings);
}

export function isPositionKnown(state: WatchState): boolean {
  return state.gps.isConfirmed && !isPositionStale(state);
}

/** The drag rule: two consecutive fixes outside, or one outside by over twice its accuracy. */
export function isBreachConfirmed(state: WatchState): boolean {
  const { breach, acceptedFix, consecutiveBreachCount } = state;
  if (!breach || !acceptedFix) return false;
  return consecutiveBreachCount >= 2 || exceedsFixError(breach.excessM, acceptedFix.accuracyM);
}

/** Reflects the boat and the GPS even when their alerts are switched off. */
export function getWatchStatus(state: WatchState): WatchStatus {
  if (state.endedAt !== null) return 'ended';
  if (findOpenAlarm(state, 'drag') || isBreachConfirmed(state)) return 'alarm';
  if (isPositionStale(state)) return 'stale';
  return state.gps.isConfirmed ? 'armed' : 'starting';
}

/** Delay after which the system must ring if the app processes no further event. */
export function getWatchdogDelayMs(state: WatchState): number {
  const snoozeDelaysMs = getOpenAlarms(state).flatMap(({ phase, resumeAt }) =>
    phase === 'silenced' && resumeAt !== null ? [resumeAt - state.clock.nowMs] : [],
  );
  return Math.min(getStaleTimeoutMs(state.settings), ...snoozeDelaysMs) + WATCHDOG_MARGIN_MS;
}
