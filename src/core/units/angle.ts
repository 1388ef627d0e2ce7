import { normalizeBearing } from '../geo/geodesy';
import type { Position } from '../geo/position';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const MILLIMINUTES_PER_DEGREE = 60_000;

/** Formats a true bearing, for example `045°T`. */
export function formatBearing(bearingDeg: number): string {
  return `${String(normalizeBearing(Math.round(bearingDeg))).padStart(3, '0')}°T`;
}

export function getCompassPoint(bearingDeg: number): string {
  const index = Math.round(normalizeBearing(bearingDeg) / 45) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'N';
}

function formatDegreesAndMinutes(angleDeg: number, degreeDigitCount: number): string {
  // Rounding precedes the split so that the minutes never read 60.000.
  const milliminutes = Math.round(Math.abs(angleDeg) * MILLIMINUTES_PER_DEGREE);
  const degrees = String(Math.floor(milliminutes / MILLIMINUTES_PER_DEGREE));
  const minutes = ((milliminutes % MILLIMINUTES_PER_DEGREE) / 1000).toFixed(3);
  return `${degrees.padStart(degreeDigitCount, '0')}°${minutes.padStart(6, '0')}'`;
}

/** Formats degrees and decimal minutes, for example `50°09.120'N 005°01.500'W`. */
export function formatPosition({ lat, lon }: Position): string {
  const latitude = formatDegreesAndMinutes(lat, 2) + (lat < 0 ? 'S' : 'N');
  const longitude = formatDegreesAndMinutes(lon, 3) + (lon < 0 ? 'W' : 'E');
  return `${latitude} ${longitude}`;
}
