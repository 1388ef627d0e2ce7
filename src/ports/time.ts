import type { ClockReading } from '@core/watch/watchClock';

import type { Unsubscribe } from './subscription';

export interface Clock {
  read(): ClockReading;
}

/** A tick about once a second. Use it instead of timers, which stop on a locked Android phone. */
export interface Ticker {
  subscribe(listener: () => void): Unsubscribe;
  /** While enabled, ticks continue in the background. Repeated calls restart a stalled source. */
  setBackgroundEnabled(isEnabled: boolean): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
