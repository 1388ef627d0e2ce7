import { clamp } from '../math/clamp';
import { getScatterM, type GpsNoise } from './gpsNoise';

/** Receivers with a clear sky stay below the first scatter, and obstructed ones above the second. */
const CLEAR_SCATTER_M = 3;
const POOR_SCATTER_M = 3.8;

/** With poor reception, filtered excursions stay within this base plus this multiple of the scatter. */
const BASE_MARGIN_M = 8;
const MARGIN_SCATTER_RATIO = 1.4;

/** A short measurement often misses the excursions. Its relative error is this over √samples. */
const SCATTER_UNCERTAINTY = 2;

interface NoiseAllowance {
  /** 0 under a clear sky, rising to 1 with poor reception. */
  level: number;
  /** Covers the multipath excursions that come with poor reception. Zero under a clear sky. */
  marginM: number;
}

function createAllowance(noise: GpsNoise, relativeError: number): NoiseAllowance {
  const scatterM = getScatterM(noise);
  const excessM = scatterM * (1 + relativeError) - CLEAR_SCATTER_M;
  const level = clamp(excessM / (POOR_SCATTER_M - CLEAR_SCATTER_M), 0, 1);
  return { level, marginM: level * (BASE_MARGIN_M + MARGIN_SCATTER_RATIO * scatterM) };
}

/** Takes the scatter as measured. */
export function getMeasuredAllowance(noise: GpsNoise): NoiseAllowance {
  return createAllowance(noise, 0);
}

/** For Steady GPS: treats reception as poor until the measurement rules that out. */
export function getSteadyAllowance(noise: GpsNoise): NoiseAllowance {
  return createAllowance(noise, SCATTER_UNCERTAINTY / Math.sqrt(noise.sampleCount));
}
