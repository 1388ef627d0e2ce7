import { normalizeLongitude } from '../geo/geodesy';
import type { Position } from '../geo/position';

/** Weight of a new sample in an exponential moving average with irregular sample times. */
export function getSmoothingWeight(elapsedS: number, timeConstantS: number): number {
  return 1 - Math.exp(-elapsedS / timeConstantS);
}

export function getElapsedS(from: { t: number }, to: { t: number }): number {
  return Math.max(0, to.t - from.t) / 1000;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return {
    lat: from.lat + fraction * (to.lat - from.lat),
    lon: normalizeLongitude(from.lon + fraction * normalizeLongitude(to.lon - from.lon)),
  };
}
