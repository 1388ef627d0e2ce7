import { getStaleTimeoutMs } from '../settings/settings';
import { recordGap } from './gaps';
import { resumeClock, type ClockReading } from './watchClock';
import { WATCH_SAVE_INTERVAL_MS, type WatchState } from './watchState';

const MAX_RESTART_GRACE_MS = 15_000;

/**
 * Resumes a stored state. It can be a save interval older than the last fix, so after a short
 * downtime the GPS timeouts get a grace period instead of firing on outdated values. The grace
 * requires a confirmed fix since the previous restart, so a crash loop cannot extend it.
 */
export function applyRestart(state: WatchState, reading: ClockReading): WatchState {
  const savedAt = state.clock.nowMs;
  const clock = resumeClock(state.clock, reading);
  const downtimeMs = clock.nowMs - savedAt;
  const isShortDowntime = downtimeMs < WATCH_SAVE_INTERVAL_MS + getStaleTimeoutMs(state.settings);
  const hasGrace = isShortDowntime && state.gps.isConfirmed;
  const graceUntil = clock.nowMs + (hasGrace ? Math.min(downtimeMs, MAX_RESTART_GRACE_MS) : 0);
  const gps = { ...state.gps, isConfirmed: false, graceUntil };
  return recordGap({ ...state, clock, gps }, 'app_stopped', savedAt);
}
