import { DAY_MS } from '../units/time';
import type { Fix } from '../watch/fix';

export const TRACK_INTERVAL_MS = 10_000;
export const LIVE_TRACK_WINDOW_MS = DAY_MS;

/**
 * A track keeps the first fix of each 10 s interval. The intervals are fixed, because a minimum
 * spacing would drop every second fix of a 10 s feed with jitter.
 */
export function isTrackFixDue(previousFix: Fix | undefined, fix: Fix): boolean {
  if (!previousFix) return true;
  return Math.floor(fix.t / TRACK_INTERVAL_MS) > Math.floor(previousFix.t / TRACK_INTERVAL_MS);
}

/** Also drops fixes that go back in time, which a restart with a changed clock can produce. */
export function thinTrack<AnyFix extends Fix>(fixes: AnyFix[]): AnyFix[] {
  const thinnedFixes: AnyFix[] = [];
  for (const fix of fixes) {
    if (isTrackFixDue(thinnedFixes.at(-1), fix)) thinnedFixes.push(fix);
  }
  return thinnedFixes;
}

/** The fixes within `LIVE_TRACK_WINDOW_MS` of the newest one. `fixes` ascend in time. */
export function trimToLiveWindow(fixes: Fix[]): Fix[] {
  const windowStart = (fixes.at(-1)?.t ?? 0) - LIVE_TRACK_WINDOW_MS;
  const firstIndex = fixes.findIndex(({ t }) => t > windowStart);
  return firstIndex > 0 ? fixes.slice(firstIndex) : fixes;
}

/** Adds `fix` to a live track. Returns `fixes` itself when thinning drops `fix`. */
export function appendToLiveTrack(fixes: Fix[], fix: Fix): Fix[] {
  return isTrackFixDue(fixes.at(-1), fix) ? trimToLiveWindow([...fixes, fix]) : fixes;
}

/** Puts the fixes stored before a restart in front of those received since. */
export function prependToLiveTrack(storedFixes: Fix[], fixes: Fix[]): Fix[] {
  return trimToLiveWindow(thinTrack([...storedFixes, ...fixes]));
}
