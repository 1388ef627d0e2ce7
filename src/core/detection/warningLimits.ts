import { z } from 'zod';

import type { AnchorSetup } from '../anchor/anchorSetup';
import { getNoiseMarginM, type GpsNoise } from './gpsNoise';
import { getMean, getStandardDeviation } from './statistics';
import type { SwingHistory } from './swingHistory';
import { getTautRadiusM } from './tautRadius';

const SETTLING_MINUTES = 20;

interface Timescale {
  /** The boat's usual distance is the mean between these ages, in minutes. */
  usualMinutes: [number, number];
  /** Minutes that may already belong to the drag, and so do not count towards the furthest swing. */
  excludedMinutes: number;
  /** Covers clear-sky GPS error and surge after smoothing. */
  marginM: number;
  /** Multiple of the noise margin that an excursion reaches after smoothing. */
  noiseMarginRatio: number;
}

const FAST_TIMESCALE: Timescale = {
  usualMinutes: [1, 10],
  excludedMinutes: 4,
  marginM: 5,
  noiseMarginRatio: 1.3,
};

const SLOW_TIMESCALE: Timescale = {
  usualMinutes: [15, Infinity],
  excludedMinutes: 15,
  marginM: 4,
  noiseMarginRatio: 0.5,
};

/** The learnt swing lies this far from the usual distance towards the furthest. */
const FURTHEST_WEIGHT = 0.5;
const DEVIATION_RATIO = 0.4;
/** Share of the rode's unused reach that an ordinary gust takes up. */
const STRETCH_RATIO = 0.2;
/** On a new bearing the pin's error and the lie of the chain change the distance. */
const TURN_MARGIN_M = 4;
const FULL_TURN_DEG = 60;

/** No warning is given this far inside the taut radius, where any holding boat may lie. */
const TAUT_RADIUS_TOLERANCE_M = 3;
/** The rode is slack when the boat lies this far inside its reach. */
const SLACK_M = 3;
const BEYOND_M = 2;
/** The history needs this long to learn the phone's new position on board. */
const STEP_MEMORY_MS = 20 * 60_000;

/** Distances from the anchor beyond which the smoothed distances suggest a drag. */
export const warningLimitsSchema = z.object({ fastM: z.number(), slowM: z.number() });

export type WarningLimits = z.infer<typeof warningLimitsSchema>;

/** A slack rode or a carried phone explains any movement up to the taut radius. */
function getMinLimitM(history: SwingHistory, setup: AnchorSetup, usualM: number): number {
  const tautRadiusM = getTautRadiusM(setup);
  const isRodeSlack = usualM < tautRadiusM - setup.boatLengthM - SLACK_M;
  const hasStepped = history.steppedAt !== null && history.t - history.steppedAt < STEP_MEMORY_MS;
  return tautRadiusM + (isRodeSlack || hasStepped ? BEYOND_M : -TAUT_RADIUS_TOLERANCE_M);
}

function getLimitM(
  history: SwingHistory,
  setup: AnchorSetup,
  noise: GpsNoise,
  timescale: Timescale,
): number {
  const usualM = getMean(history.minuteDistancesM.slice(...timescale.usualMinutes));
  const learntDistancesM = history.minuteDistancesM.slice(timescale.excludedMinutes);
  const swingM = usualM + FURTHEST_WEIGHT * (Math.max(...learntDistancesM) - usualM);
  const spreadM = DEVIATION_RATIO * getStandardDeviation(learntDistancesM.slice(0, 30));
  const stretchM = STRETCH_RATIO * Math.max(0, getTautRadiusM(setup) - swingM);
  const turnM = TURN_MARGIN_M * Math.min(1, history.turnDeg / FULL_TURN_DEG);
  const limitM = swingM + timescale.marginM + spreadM + stretchM + turnM;
  return (
    Math.max(limitM, getMinLimitM(history, setup, usualM)) +
    timescale.noiseMarginRatio * getNoiseMarginM(noise)
  );
}

/** Null until the swing has been learnt. */
export function getWarningLimits(
  history: SwingHistory,
  setup: AnchorSetup,
  noise: GpsNoise,
): WarningLimits | null {
  if (history.minuteDistancesM.length < SETTLING_MINUTES) return null;
  return {
    fastM: getLimitM(history, setup, noise, FAST_TIMESCALE),
    slowM: getLimitM(history, setup, noise, SLOW_TIMESCALE),
  };
}

export function isBeyondLimits(history: SwingHistory, limits: WarningLimits): boolean {
  return history.fastDistanceM > limits.fastM || history.slowDistanceM > limits.slowM;
}
