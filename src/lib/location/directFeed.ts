import { watchPositionAsync, type LocationSubscription } from 'expo-location';

import type { RawFix } from '@core/watch/fix';
import type { LocationRequest } from '@ports/location';

import { createLocationOptions } from './locationOptions';
import { convertToRawFix } from './rawFix';

/** Fixes from a direct callback. Both systems suspend it when the app leaves the foreground. */
export class DirectFeed {
  private subscription: LocationSubscription | null = null;
  /** Identifies the current subscription, since an earlier one can finish opening after `close`. */
  private generation = 0;

  constructor(private readonly onFixes: (fixes: RawFix[]) => void) {}

  /** Replaces any open subscription. */
  async open(request: LocationRequest): Promise<void> {
    this.close();
    const { generation } = this;
    const subscription = await watchPositionAsync(createLocationOptions(request), (location) => {
      if (generation === this.generation) this.onFixes([convertToRawFix(location)]);
    });
    if (generation === this.generation) this.subscription = subscription;
    else subscription.remove();
  }

  close(): void {
    this.generation += 1;
    this.subscription?.remove();
    this.subscription = null;
  }
}
