import { getDestination } from '@core/geo/geodesy';

import { ANCHOR } from '../../support/fixtures';
import { IS_ANDROID, type PhoneState } from './phoneState';

export const Accuracy = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };

const ANDROID_DEFAULT_DISTANCES_M = { 3: 100, 4: 50, 5: 25, 6: 0 };
const BALANCED_ACCURACY_M = 100;

export function createLocation(distanceM: number, accuracy: number, timestamp: number) {
  const { lat, lon } = getDestination(ANCHOR, 0, distanceM);
  return { timestamp, coords: { latitude: lat, longitude: lon, accuracy } };
}

/** One request for location updates, with the native defaults for the options that it omits. */
export class LocationReceiver {
  isPaused = false;
  private previousFix: { elapsedS: number; distanceM: number } | null = null;

  constructor(
    private readonly state: PhoneState,
    readonly options,
  ) {}

  /** The fix that is due in this second, or null. */
  takeFix() {
    const { conditions, elapsedS, wallMs } = this.state;
    if (this.isPaused || !conditions.isLocationOn || !conditions.hasGpsSignal) return null;
    if (!this.isFixDue()) return null;

    this.previousFix = { elapsedS, distanceM: conditions.distanceM };
    const usesGps = this.options.accuracy > Accuracy.Balanced;
    return createLocation(
      conditions.distanceM,
      usesGps ? conditions.accuracyM : BALANCED_ACCURACY_M,
      wallMs,
    );
  }

  private isFixDue() {
    if (!this.previousFix) return true;
    const { accuracy = Accuracy.Balanced, timeInterval = 0, distanceInterval } = this.options;
    const minDistanceM =
      distanceInterval ?? (IS_ANDROID ? ANDROID_DEFAULT_DISTANCES_M[accuracy] : 0);
    const minIntervalS = IS_ANDROID ? timeInterval / 1000 : 0;
    return (
      this.state.elapsedS - this.previousFix.elapsedS >= minIntervalS &&
      Math.abs(this.state.conditions.distanceM - this.previousFix.distanceM) >= minDistanceM
    );
  }
}
