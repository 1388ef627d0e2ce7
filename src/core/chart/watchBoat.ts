import { isActiveGpsAlarm } from '../alarms/alarm';
import type { WatchSnapshot } from '../watch/watchSnapshot';
import type { ChartBoat } from './scene';

/** `status` alone is not sufficient, because `alarm` outranks `stale`. */
export function isFixCurrent(snapshot: WatchSnapshot, staleTimeoutMs: number): boolean {
  if (snapshot.status !== 'alarm') return snapshot.status === 'armed';
  return !snapshot.alarms.some(isActiveGpsAlarm) && snapshot.fixAgeMs < staleTimeoutMs;
}

export function createWatchBoat(snapshot: WatchSnapshot, staleTimeoutMs: number): ChartBoat | null {
  const { fix, status } = snapshot;
  if (!fix) return null;
  return {
    position: fix,
    accuracyM: fix.accuracyM,
    isStale: !isFixCurrent(snapshot, staleTimeoutMs),
    isInAlarm: status === 'alarm',
  };
}
