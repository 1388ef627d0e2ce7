import { isNoiseJumpy } from '../detection/gpsNoise';
import { getOutwardSpeedMPerS } from '../detection/swingHistory';
import type { Position } from '../geo/position';
import { isBreachConfirmed } from './watchSelectors';
import type { WatchState } from './watchState';

/** Bridges the moments in which yaw or GPS error puts a dragging boat back within its limits. */
const DRIFT_HOLD_MS = 3 * 60_000;

/** `settling` lasts until the swing has been learnt. There is no early warning before then. */
export const MOTIONS = ['settling', 'holding', 'moving'] as const;

export type Motion = (typeof MOTIONS)[number];

export function isDriftSuspected({ detection, clock }: WatchState): boolean {
  const { driftDetectedAt } = detection;
  return driftDetectedAt !== null && clock.nowMs - driftDetectedAt < DRIFT_HOLD_MS;
}

export function getMotion(state: WatchState): Motion {
  const isOutsideCircle = state.breach?.boundary === 'circle' && isBreachConfirmed(state);
  if (isOutsideCircle || isDriftSuspected(state)) return 'moving';
  return state.detection.warningLimitsM ? 'holding' : 'settling';
}

/** Speed away from the anchor. Null unless the boat is moving and has gone far enough to time. */
export function getDriftSpeedMPerS(state: WatchState): number | null {
  const { swing } = state.detection;
  return swing && getMotion(state) === 'moving' ? getOutwardSpeedMPerS(swing) : null;
}

/** Distance that Steady GPS adds to the circle's limit. Null while it is off. */
export function getSteadyMarginM({ settings, detection }: WatchState): number | null {
  return settings.steadyGps ? (detection.steadyFilter?.marginM ?? 0) : null;
}

/** The position to offer as the anchor's true one, or null. */
export function getAnchorEstimate(state: WatchState): Position | null {
  return isDriftSuspected(state) ? null : state.detection.survey.estimate;
}

export function isGpsJumpy(state: WatchState): boolean {
  return isNoiseJumpy(state.detection.noise);
}

/** Whether the open or latest drag alarm looks like a GPS jump. Never true while outside. */
export function isDragAlarmLikelyJump({ excursion, breach }: WatchState): boolean {
  return breach === null && excursion !== null && excursion.isJump;
}
