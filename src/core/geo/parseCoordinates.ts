import { convert } from 'geo-coordinates-parser';

import type { Position } from './position';

export const MAX_COORDINATES_LENGTH = 80;
const DECIMAL_PLACE_COUNT = 7;

const DECIMAL_DEGREES_PATTERN = /^[^\d]*\d+[.,]\d+[^\d]+\d+[.,]\d+[^\d]*$/;
const HEMISPHERE_PATTERN = /[NSEW]/i;

/** Rewrites the notations that the parser library rejects or misreads. */
function normalizeNotation(text: string): string {
  const normalizedText = text
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[()]/g, '')
    .replace(/(\d)-(?=\d)/g, '$1 ');
  if (!DECIMAL_DEGREES_PATTERN.test(normalizedText)) return normalizedText;
  // With fewer than three decimals, the library reads `50.15` as 50°15'.
  return normalizedText.replace(
    /(\d+)[.,](\d+)/g,
    (_, degrees: string, fraction: string) => `${degrees}.${fraction.padEnd(3, '0')}`,
  );
}

/** Reads latitude then longitude in degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): Position | null {
  if (text.length > MAX_COORDINATES_LENGTH) return null;
  const normalizedText = normalizeNotation(text);
  try {
    const { decimalLatitude, decimalLongitude } = convert(normalizedText, DECIMAL_PLACE_COUNT);
    if (HEMISPHERE_PATTERN.test(normalizedText)) {
      return { lat: decimalLatitude, lon: decimalLongitude };
    }
    // The library drops the sign of `-0° 30'`, so the signs are read from the text.
    return {
      lat: Math.abs(decimalLatitude) * (normalizedText.startsWith('-') ? -1 : 1),
      lon: Math.abs(decimalLongitude) * (normalizedText.includes('-', 1) ? -1 : 1),
    };
  } catch {
    return null;
  }
}
