import { convertFromMetres, getLengthUnit, type UnitSystem } from '../units/length';

const KNOTS_PER_M_PER_S = 3600 / 1852;
/** A slower drift would round to one or two tenths of a knot, or to zero. */
const MIN_KNOTS = 0.3;

/** Formats in knots, or as a length per minute when the anchor only creeps. */
export function formatDriftSpeed(speedMPerS: number, units: UnitSystem): string {
  const knots = speedMPerS * KNOTS_PER_M_PER_S;
  if (knots >= MIN_KNOTS) return `${knots.toFixed(1)} kn`;
  const lengthPerMinute = convertFromMetres(speedMPerS * 60, units);
  return `${lengthPerMinute.toFixed(lengthPerMinute < 0.95 ? 1 : 0)} ${getLengthUnit(units)}/min`;
}
