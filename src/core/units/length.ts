import { z } from 'zod';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_NAUTICAL_MILE = 1852;

export const unitSystemSchema = z.enum(['metric', 'imperial']);

export type UnitSystem = z.infer<typeof unitSystemSchema>;

export function getLengthUnit(units: UnitSystem): 'm' | 'ft' {
  return units === 'metric' ? 'm' : 'ft';
}

export function convertFromMetres(lengthM: number, units: UnitSystem): number {
  return units === 'metric' ? lengthM : lengthM / METRES_PER_FOOT;
}

export function convertToMetres(length: number, units: UnitSystem): number {
  return units === 'metric' ? length : length * METRES_PER_FOOT;
}

/** Formats a measured distance in whole metres or feet, or in nautical miles from one mile up. */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  if (distanceM >= METRES_PER_NAUTICAL_MILE) {
    return `${(distanceM / METRES_PER_NAUTICAL_MILE).toFixed(1)} NM`;
  }
  return `${Math.round(convertFromMetres(distanceM, units))} ${getLengthUnit(units)}`;
}

/** Formats a radius, buffer or rode length to the nearest 0.5 m or whole foot. */
export function formatRadius(radiusM: number, units: UnitSystem): string {
  const step = units === 'metric' ? 0.5 : 1;
  const rounded = Math.round(convertFromMetres(radiusM, units) / step) * step;
  return `${rounded} ${getLengthUnit(units)}`;
}

/** Joins each length in `text` to its unit with a no-break space, so that a line cannot split them. */
export function keepUnitsWithValues(text: string): string {
  return text.replace(/(\d) (m|ft|NM)\b/g, '$1\u00a0$2');
}
