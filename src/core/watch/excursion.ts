import type { WatchState } from './watchState';

/** A boat on a taut rode cannot move this far outward and come back within this time. */
const MIN_JUMP_M = 6;
const MAX_JUMP_DURATION_MS = 3 * 60_000;

/** Records where the boat is, and where it had been lying, as the drag alarm rings. */
export function startExcursion(state: WatchState): WatchState {
  const { acceptedFix, detection, clock } = state;
  if (!acceptedFix || !detection.swing) return { ...state, excursion: null };
  const excursion = {
    startedAt: clock.nowMs,
    originDistanceM: detection.swing.smoothedDistancesM.slow,
    peakDistanceM: acceptedFix.distanceM,
    isJump: false,
  };
  return { ...state, excursion };
}

/** Classifies the excursion as a GPS jump once the position is more than halfway back. */
export function updateExcursion(state: WatchState, distanceM: number): WatchState['excursion'] {
  const { excursion, clock } = state;
  if (!excursion || excursion.isJump) return excursion;
  if (clock.nowMs - excursion.startedAt > MAX_JUMP_DURATION_MS) return excursion;
  const peakDistanceM = Math.max(excursion.peakDistanceM, distanceM);
  const sizeM = peakDistanceM - excursion.originDistanceM;
  const isJump = sizeM >= MIN_JUMP_M && distanceM < peakDistanceM - sizeM / 2;
  return { ...excursion, peakDistanceM, isJump };
}
