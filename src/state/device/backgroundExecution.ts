import { shallow } from 'zustand/vanilla/shallow';

import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { LocationRequest } from '@ports/location';
import type { Ports } from '@ports/ports';

const LOCATION_RETRY_INTERVAL_MS = 10_000;
const PREVIEW_REQUEST: LocationRequest = { mode: 'preview', intervalS: 1 };

/** Keeps location updates, the background tick and the screen wake lock in the required state. */
export class BackgroundExecution {
  /** Undefined forces the next update to apply its request. */
  private appliedRequest: LocationRequest | null | undefined;
  private hasLocationFailed = false;
  private readonly locationRetry = new Throttle(LOCATION_RETRY_INTERVAL_MS);

  constructor(private readonly ports: Ports) {}

  /** Android silently drops a request made with location off, so some transitions renew it. */
  invalidateRequest(): void {
    this.appliedRequest = undefined;
  }

  update(backgroundRequest: LocationRequest | null, isForeground: boolean): void {
    const { ticker, device, clock } = this.ports;
    const isMonitoring = backgroundRequest !== null;
    void runGuarded('ticker.setBackgroundEnabled', () => ticker.setBackgroundEnabled(isMonitoring));

    const request = backgroundRequest ?? (isForeground ? PREVIEW_REQUEST : null);
    const isRetryDue =
      this.hasLocationFailed && this.locationRetry.tryAcquire(clock.read().monotonicMs);
    if (shallow(request, this.appliedRequest) && !isRetryDue) return;

    this.appliedRequest = request;
    void this.applyRequest(request);
    void runGuarded('device.setKeepAwake', () => device.setKeepAwake(isMonitoring));
  }

  private async applyRequest(request: LocationRequest | null): Promise<void> {
    const { location } = this.ports;
    const isApplied = await runGuarded('location.setRequest', () => location.setRequest(request));
    this.hasLocationFailed = !isApplied;
  }
}
