import { SETUP_RANGES } from '@core/anchor/anchorSetup';
import type { Position } from '@core/geo/position';
import { SETTING_RANGES } from '@core/settings/settings';
import type { Fix } from '@core/watch/fix';

import { parseNight, type Night } from './night';

/** A track records no rode. The minimum lengths give zero reach, which the watch treats as unknown. */
const UNKNOWN_RODE = {
  depthM: SETUP_RANGES.depthM.min,
  bowHeightM: SETUP_RANGES.bowHeightM.min,
  rodeM: SETUP_RANGES.rodeM.min,
  boatLengthM: SETUP_RANGES.boatLengthM.min,
};

interface TrackOptions {
  name: string;
  anchor: Position;
  radiusM: number;
}

/** Matches the settings to the logger's median interval, so that a sparse log is not stale. */
function inferSettings(fixes: Fix[]) {
  const intervalsMs = fixes.map((fix, index) => fix.t - (fixes[index - 1] ?? fix).t);
  const medianMs = intervalsMs.sort((a, b) => a - b)[Math.floor(fixes.length / 2)] ?? 0;
  const { min, max } = SETTING_RANGES.intervalS;
  const intervalS = Math.max(min, Math.round(medianMs / 1000));
  if (intervalS <= max) return { intervalS };
  return { intervalS: max, staleTimeoutS: SETTING_RANGES.staleTimeoutS.max };
}

/** A night that is armed at the first fix and ends at the last. */
export function createTrackNight(fixes: Fix[], options: TrackOptions): Night {
  return parseNight({
    ...options,
    ...UNKNOWN_RODE,
    startT: fixes[0]?.t,
    endT: fixes.at(-1)?.t,
    settings: inferSettings(fixes),
    events: fixes.map((fix) => ({ type: 'fix', ...fix })),
  });
}
