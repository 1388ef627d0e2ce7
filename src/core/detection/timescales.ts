import { z } from 'zod';

export interface Timescale {
  /** Smoothing of the distance from the anchor. */
  timeConstantS: number;
  /** The smoothed distance changes no faster, so it follows such a drag but not a GPS excursion. */
  maxSpeedMPerS: number;
  /** Range of ages, in minutes, that shows where the boat lay before such a drag began. */
  baselineMinutes: readonly [number, number];
  /** Clear-sky GPS error and surge that remain after smoothing. */
  marginM: number;
  /** Multiple of the noise margin that covers an excursion after smoothing. */
  noiseMarginRatio: number;
}

/** The early warning runs once for each. A slower drag leaves more time to average out the noise. */
const TIMESCALES = {
  /** A boat length in a minute. The margin also covers the error of the look-ahead. */
  fast: {
    timeConstantS: 3,
    maxSpeedMPerS: 0.8,
    baselineMinutes: [1, 40],
    marginM: 8.5,
    noiseMarginRatio: 1.5,
  },
  /** A boat length in five minutes. */
  medium: {
    timeConstantS: 15,
    maxSpeedMPerS: 0.2,
    baselineMinutes: [4, 24],
    marginM: 5.7,
    noiseMarginRatio: 0.9,
  },
  /** A boat length in half an hour or more. */
  slow: {
    timeConstantS: 90,
    maxSpeedMPerS: 0.05,
    baselineMinutes: [45, 150],
    marginM: 4.5,
    noiseMarginRatio: 0.5,
  },
} satisfies Record<string, Timescale>;

export const HISTORY_MINUTES = TIMESCALES.slow.baselineMinutes[1];

/** A distance from the anchor, in metres, for each timescale. */
export const timescaleDistancesSchema = z.object({
  fast: z.number(),
  medium: z.number(),
  slow: z.number(),
});

export type TimescaleDistances = z.infer<typeof timescaleDistancesSchema>;

export function mapTimescales(
  getDistanceM: (timescale: Timescale, name: keyof TimescaleDistances) => number,
): TimescaleDistances {
  return {
    fast: getDistanceM(TIMESCALES.fast, 'fast'),
    medium: getDistanceM(TIMESCALES.medium, 'medium'),
    slow: getDistanceM(TIMESCALES.slow, 'slow'),
  };
}

export function exceedsAnyLimit(
  distancesM: TimescaleDistances,
  limitsM: TimescaleDistances,
): boolean {
  return (
    distancesM.fast > limitsM.fast ||
    distancesM.medium > limitsM.medium ||
    distancesM.slow > limitsM.slow
  );
}
