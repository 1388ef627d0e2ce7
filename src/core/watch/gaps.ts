import { getStaleTimeoutMs } from '../settings/settings';
import type { Gap, WatchState } from './watchState';

/** Records a gap that ends now, if the part not yet recorded lasted at least the stale timeout. */
export function recordGap(state: WatchState, cause: Gap['cause'], sinceMs: number): WatchState {
  const startedAt = Math.max(sinceMs, state.latestGap?.endedAt ?? sinceMs);
  const endedAt = state.clock.nowMs;
  if (endedAt - startedAt < getStaleTimeoutMs(state.settings)) return state;
  return { ...state, latestGap: { cause, startedAt, endedAt } };
}
