import { getStaleTimeoutMs } from '../settings/settings';
import { recordGap } from './gaps';
import { advanceClock, resumeClock, type ClockReading, type WatchClock } from './watchClock';
import { WATCH_SAVE_INTERVAL_MS, type WatchState } from './watchState';

const MAX_GRACE_MS = 15_000;

/**
 * Continues at `clock` after a period without events, and gives the GPS `graceMs` to report. The
 * grace requires a confirmed fix since the previous interruption, so a crash loop cannot extend it.
 */
function resumeWatch(state: WatchState, clock: WatchClock, graceMs: number): WatchState {
  const graceUntil = clock.nowMs + (state.gps.isConfirmed ? graceMs : 0);
  const gps = { ...state.gps, isConfirmed: false, graceUntil };
  return recordGap({ ...state, clock, gps }, 'app_stopped', state.clock.nowMs);
}

/**
 * Events arrive every second, so a long interval is a suspension. A device clock that was set
 * forward looks the same, and must not ring while fixes keep arriving.
 */
export function advanceTime(state: WatchState, reading: ClockReading): WatchState {
  const clock = advanceClock(state.clock, reading);
  const wasSuspended = clock.nowMs - state.clock.nowMs >= getStaleTimeoutMs(state.settings);
  return wasSuspended ? resumeWatch(state, clock, MAX_GRACE_MS) : { ...state, clock };
}

/** A stored state can be a save interval older than the last fix, so a short downtime gets a grace. */
export function applyRestart(state: WatchState, reading: ClockReading): WatchState {
  const clock = resumeClock(state.clock, reading);
  const downtimeMs = clock.nowMs - state.clock.nowMs;
  const isShortDowntime = downtimeMs < WATCH_SAVE_INTERVAL_MS + getStaleTimeoutMs(state.settings);
  return resumeWatch(state, clock, isShortDowntime ? Math.min(downtimeMs, MAX_GRACE_MS) : 0);
}
