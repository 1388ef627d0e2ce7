import { getStaleTimeoutMs } from '../settings/settings';
import type { ClockReading } from '../watch/watchClock';
import { WATCH_SAVE_INTERVAL_MS, type WatchState } from '../watch/watchState';

/**
 * A state saved before the clock was set back has an unknown age, so it counts as too old to trust.
 * Otherwise a crash loop with failing writes would resume the same recent fix indefinitely.
 */
export function expireUndatedState(state: WatchState, { wallMs }: ClockReading): WatchState {
  if (wallMs >= state.clock.wallMs) return state;
  const expiredAgeMs = WATCH_SAVE_INTERVAL_MS + getStaleTimeoutMs(state.settings);
  return { ...state, clock: { ...state.clock, wallMs: wallMs - expiredAgeMs } };
}
