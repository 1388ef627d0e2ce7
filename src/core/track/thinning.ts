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

/** A copy of the `fixes` within `LIVE_TRACK_WINDOW_MS` of `endMs`. `fixes` ascend in time. */
function sliceLiveWindow(fixes: Fix[], endMs: number): Fix[] {
  const firstIndex = fixes.findIndex(({ t }) => t > endMs - LIVE_TRACK_WINDOW_MS);
  return firstIndex === -1 ? [] : fixes.slice(firstIndex);
}

/** Adds `fix` to a live track. Returns `fixes` itself when thinning drops `fix`. */
export function appendToLiveTrack(fixes: Fix[], fix: Fix): Fix[] {
  if (!isTrackFixDue(fixes.at(-1), fix)) return fixes;
  const track = sliceLiveWindow(fixes, fix.t);
  track.push(fix);
  return track;
}

/** Puts the fixes stored before a restart in front of those received since. */
export function prependToLiveTrack(storedFixes: Fix[], fixes: Fix[]): Fix[] {
  const track = thinTrack([...storedFixes, ...fixes]);
  return sliceLiveWindow(track, track.at(-1)?.t ?? 0);
}
