import { Accuracy, type LocationOptions } from 'expo-location';

import type { LocationRequest } from '@ports/location';

export function getAccuracy({ mode }: LocationRequest): Accuracy {
  return mode === 'crew' ? Accuracy.Balanced : Accuracy.BestForNavigation;
}

export function createLocationOptions(request: LocationRequest): LocationOptions {
  return {
    accuracy: getAccuracy(request),
    timeInterval: request.intervalS * 1000,
    // Android's default of up to 100 m would report nothing from a boat at anchor.
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  };
}
