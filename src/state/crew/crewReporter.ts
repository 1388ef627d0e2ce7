import { getUnreportedRings } from '@core/crew/crewAlerts';
import type { CrewState } from '@core/crew/crewState';
import { getOwnWakeState } from '@core/crew/wakeState';
import { Throttle } from '@core/runtime/throttle';
import { SequenceCounter } from '@core/sync/sequenceCounter';
import { PRESENCE_INTERVAL_MS, type Presence } from '@core/wire/member';

import { SYNC_TIMEOUT_MS } from '../account/apiClient';
import type { NetworkServices } from '../account/networkServices';
import { PeriodicRequest } from '../sync/periodicRequest';

const RETRY_INTERVAL_MS = 5000;

/** Tells the boat whether this phone can be woken, and which rings it has acknowledged. */
export class CrewReporter {
  private readonly sequence = new SequenceCounter();
  private readonly checkRefresh = new Throttle(PRESENCE_INTERVAL_MS);
  private readonly presenceRequest: PeriodicRequest;
  private readonly acknowledgementRequest: PeriodicRequest;
  private report: { wakeState: Presence['wakeState']; isDelivered: boolean } | null = null;

  constructor(private readonly services: NetworkServices) {
    this.presenceRequest = new PeriodicRequest(services.ports.clock);
    this.acknowledgementRequest = new PeriodicRequest(services.ports.clock);
    services.identity.store.subscribe(() => {
      this.report = null;
    });
  }

  /** Call it on each input event. */
  sendDueReports(previous: CrewState, state: CrewState): void {
    if (!state.boatId) return;
    this.reportAcknowledgements(previous, state);
    this.reportPresence(state);
  }

  private reportAcknowledgements(previous: CrewState, state: CrewState): void {
    const rings = getUnreportedRings(state);
    if (rings.length === 0) return;
    if (rings.length > getUnreportedRings(previous).length) this.acknowledgementRequest.reset();
    this.acknowledgementRequest.runIfDue(RETRY_INTERVAL_MS, () =>
      this.services.api.callAsMember(
        (backend, call) => Promise.all(rings.map((ring) => backend.acknowledgeRing(call, ring))),
        SYNC_TIMEOUT_MS,
      ),
    );
  }

  private reportPresence(state: CrewState): void {
    const { api, inputs, readiness } = this.services;
    // `ReadinessService` polls only on screen, and a setting can change while the phone is locked.
    if (this.checkRefresh.tryAcquire(state.clock.monotonicMs)) void readiness.refreshResults();
    const { results } = readiness.store.getState();
    if (!results) return;

    const wakeState = getOwnWakeState(state, results);
    if (wakeState !== this.report?.wakeState) {
      this.report = { wakeState, isDelivered: false };
      this.presenceRequest.reset();
    }
    const { report } = this;
    const intervalMs = report.isDelivered ? PRESENCE_INTERVAL_MS : RETRY_INTERVAL_MS;
    this.presenceRequest.runIfDue(intervalMs, async () => {
      const batteryPct = inputs.store.getState().battery.pct;
      const presence = {
        wakeState,
        batteryPct,
        sequence: this.sequence.getNext(state.clock.nowMs),
      };
      report.isDelivered = false;
      await api.callAsMember(
        (backend, call) => backend.putPresence(call, presence),
        SYNC_TIMEOUT_MS,
      );
      report.isDelivered = true;
    });
  }
}
