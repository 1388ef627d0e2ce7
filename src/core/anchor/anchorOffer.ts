import type { Position } from '../geo/position';
import { getAnchorEstimate } from '../watch/detectionSelectors';
import { judgeFix } from '../watch/judgeFix';
import { getWatchStatus } from '../watch/watchSelectors';
import type { WatchState } from '../watch/watchState';
import { findBreach } from './boundaries';

/** The anchor estimate, provided that the boat is known to be inside the zone around it. */
export function getOfferedAnchor(state: WatchState): Position | null {
  const anchor = getAnchorEstimate(state);
  const fix = state.acceptedFix;
  if (!anchor || !fix || getWatchStatus(state) !== 'armed') return null;
  const setup = { ...state.setup, anchor };
  // With Steady GPS on, `judgeFix` checks the filtered position and `findBreach` the raw one.
  return findBreach(setup, fix) || judgeFix(fix, { ...state, setup }) ? null : anchor;
}
