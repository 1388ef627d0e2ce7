import type { RawFix } from '@core/watch/fix';

import type { Unsubscribe } from './subscription';

export interface LocationRequest {
  /**
   * - `watch`: best accuracy, continues in the background.
   * - `crew`: low power, continues in the background so that a crew phone stays running.
   * - `test`: like `watch`, for the duration of a test alarm.
   * - `preview`: best accuracy, foreground only.
   */
  mode: 'watch' | 'crew' | 'test' | 'preview';
  intervalS: number;
}

export interface LocationSource {
  /** Starts, changes or (with null) stops updates. Repeating a request renews it. */
  setRequest(request: LocationRequest | null): Promise<void>;
  /** A batch can hold old, repeated, unordered or invalid fixes. */
  subscribe(listener: (fixes: RawFix[]) => void): Unsubscribe;
  isProviderOn(): Promise<boolean>;
}

export interface Compass {
  /** Reports the heading of the phone's top edge in degrees true, or null when unavailable. */
  subscribe(listener: (headingDeg: number | null) => void): Unsubscribe;
}
