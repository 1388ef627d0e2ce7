import { shallow } from 'zustand/vanilla/shallow';

import type { AlarmReport } from '@core/wire/alarmEvent';
import type { BoatCall } from '@ports/backend';
import type { Ports } from '@ports/ports';
import type { PushCredentials } from '@ports/pushGateway';

import type { IdentityService } from '../account/identityService';

/** Keeps the push gateway registered for the boat of which this phone is a member. */
export class PushChannel {
  private credentials: PushCredentials | null = null;

  constructor(
    private readonly ports: Ports,
    private readonly identity: IdentityService,
  ) {}

  /** Call it on each input event. */
  maintainRegistration(isListening: boolean): void {
    const { pushGateway, clock } = this.ports;
    const membership = isListening ? this.identity.getMembership() : null;
    const token = membership && this.identity.getToken(membership.tokenKind);
    if (!membership || !token) {
      if (this.credentials) pushGateway.unregisterDevice();
      this.credentials = null;
      return;
    }
    const credentials = { boatId: membership.boat.id, token };
    if (!shallow(credentials, this.credentials)) {
      pushGateway.registerDevice(membership.deviceId, credentials);
      this.credentials = credentials;
    }
    pushGateway.maintainConnection(clock.read().monotonicMs);
  }

  notifyCrew(call: BoatCall, report: AlarmReport): Promise<void> {
    const { pushGateway, backend } = this.ports;
    // A primary that has also joined another boat is registered for that one.
    if (this.credentials?.token !== call.token) return backend.reportAlarm(call, report);
    return pushGateway.notifyCrew(call.boatId, report, call.signal);
  }
}
