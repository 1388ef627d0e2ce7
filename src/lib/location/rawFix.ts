import type { LocationObject } from 'expo-location';

import type { RawFix } from '@core/watch/fix';

export function convertToRawFix({ timestamp, coords }: LocationObject): RawFix {
  return {
    // iOS reports fractions of a millisecond.
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
  };
}
