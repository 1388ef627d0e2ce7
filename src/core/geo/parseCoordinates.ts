import { convert } from 'geo-coordinates-parser';

import type { Position } from './position';

export const MAX_COORDINATES_LENGTH = 80;
const DECIMAL_PLACE_COUNT = 7;

const HEMISPHERE_PATTERN = /[NSEW]/i;
const NUMBER_PATTERN = /\d+([.,]\d+)?/g;
const DECIMAL_NUMBER_PATTERN = /(\d+)[.,](\d+)/g;
/** Two numbers that a hemisphere, a sign or punctuation separates. `50 09` could be one latitude. */
const DEGREE_PAIR_PATTERN = /^\D*\d+([.,]\d+)?\D*([NSEW;-]|, )\D*\d+([.,]\d+)?\D*$/i;
const WHOLE_DEGREES_PATTERN = /^\d{1,3}$/;
/** Degrees and minutes for each of latitude and longitude. */
const MAX_NUMBER_COUNT_WITHOUT_SECONDS = 4;

function normalizePunctuation(text: string): string {
  return text
    .replace(/[−–]/g, '-')
    .replace(/[‘’′´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[()]/g, '')
    .replace(/(\d)-(?=\d.*[EW])/gi, '$1 ')
    .trim();
}

/** The library needs a fraction on degrees that no minutes follow. */
function addMissingFractions(text: string): string {
  if (!DEGREE_PAIR_PATTERN.test(text)) return text;
  return text.replace(NUMBER_PATTERN, (number) => number.replace(WHOLE_DEGREES_PATTERN, '$&.0'));
}

/**
 * The library rejects `50.000` and reads `50.15` as 50°15'. A ninth decimal prevents both, and is
 * removed again by rounding to `DECIMAL_PLACE_COUNT`. Seconds need no padding and allow none.
 */
function padFractions(text: string): string {
  const numberCount = text.match(NUMBER_PATTERN)?.length ?? 0;
  if (numberCount > MAX_NUMBER_COUNT_WITHOUT_SECONDS) return text;
  return text.replace(
    DECIMAL_NUMBER_PATTERN,
    (_, integer: string, fraction: string) => `${integer}.${fraction.padEnd(8, '0')}1`,
  );
}

function convertCoordinates(text: string): Position | null {
  const normalizedText = padFractions(addMissingFractions(normalizePunctuation(text)));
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

/** The library rejects a longitude of 180°, so it is parsed as 179° and then restored. */
function convertAntimeridianCoordinates(text: string): Position | null {
  const shiftedText = text.replace(NUMBER_PATTERN, (number) => number.replace(/^180\b/, '179'));
  const position = convertCoordinates(shiftedText);
  if (!position || Math.abs(position.lon) !== 179) return null;
  return { lat: position.lat, lon: Math.sign(position.lon) * 180 };
}

/** Reads latitude then longitude in degrees, degrees and minutes, or degrees, minutes and seconds. */
export function parseCoordinates(text: string): Position | null {
  if (text.length > MAX_COORDINATES_LENGTH) return null;
  return convertCoordinates(text) ?? convertAntimeridianCoordinates(text);
}
