import { shallow } from 'zustand/vanilla/shallow';

import { runGuarded } from '@core/runtime/runGuarded';
import type { LocationRequest } from '@ports/location';
import type { Ports } from '@ports/ports';

import { RetriedCall } from './retriedCall';

const RETRY_INTERVAL_MS = 5000;
const PREVIEW_REQUEST: LocationRequest = { mode: 'preview', intervalS: 1 };

/** Keeps location updates, the background tick and the screen wake lock in the required state. */
export class BackgroundExecution {
  private request: LocationRequest | null = null;
  private readonly locationCall: RetriedCall;
  private readonly keepAwakeCall: RetriedCall;

  constructor(private readonly ports: Ports) {
    this.locationCall = new RetriedCall('location.setRequest', ports.clock, RETRY_INTERVAL_MS);
    this.keepAwakeCall = new RetriedCall('device.setKeepAwake', ports.clock, RETRY_INTERVAL_MS);
  }

  /** Android silently drops a request made with location off, so some transitions renew it. */
  invalidateRequest(): void {
    this.locationCall.invalidate();
    this.keepAwakeCall.invalidate();
  }

  applyRequest(backgroundRequest: LocationRequest | null, isForeground: boolean): void {
    const { ticker, device, location } = this.ports;
    const isMonitoring = backgroundRequest !== null;
    void runGuarded('ticker.setBackgroundEnabled', () => ticker.setBackgroundEnabled(isMonitoring));

    const request = backgroundRequest ?? (isForeground ? PREVIEW_REQUEST : null);
    if (!shallow(request, this.request)) this.invalidateRequest();
    this.request = request;
    this.locationCall.runIfDue(() => location.setRequest(request));
    this.keepAwakeCall.runIfDue(() => device.setKeepAwake(isMonitoring));
  }
}
