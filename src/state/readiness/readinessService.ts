import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { DeviceCheck, DeviceCheckResults } from '@core/readiness/deviceChecks';
import { createReadinessLines, type ReadinessLine } from '@core/readiness/readinessLines';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';

import type { CoreServices } from '../coreServices';
import { SteadyGpsAdvisor } from './steadyGpsAdvisor';

const POLL_INTERVAL_MS = 3000;

/** Tracks the permissions and system settings that the alarm depends on. */
export class ReadinessService {
  /** `results` is null until the first read. */
  readonly store = createStore<{ results: DeviceCheckResults | null }>(() => ({ results: null }));
  readonly steadyGps: SteadyGpsAdvisor;
  private readonly poll = new Throttle(POLL_INTERVAL_MS);

  constructor(private readonly services: CoreServices) {
    const { inputs, ports } = services;
    this.steadyGps = new SteadyGpsAdvisor(services);
    inputs.subscribe(() => {
      if (!inputs.store.getState().isForeground) return;
      if (this.poll.tryAcquire(ports.clock.read().monotonicMs)) void this.refreshResults();
    });
  }

  async refreshResults(): Promise<void> {
    await runGuarded('deviceChecks.readResults', async () => {
      const results = await this.services.ports.deviceChecks.readResults();
      if (!shallow(results, this.store.getState().results)) this.store.setState({ results });
    });
  }

  /** Reads the checks again, because the polled results can predate a change in system settings. */
  async readLines(): Promise<ReadinessLine[]> {
    const { position, inputs, settings } = this.services;
    await this.refreshResults();
    return createReadinessLines({
      results: this.store.getState().results ?? {},
      accuracyM: position.store.getState().fix?.accuracyM ?? null,
      isGpsJumpy: this.steadyGps.store.getState().isGpsJumpy,
      battery: inputs.store.getState().battery,
      settings: settings.store.getState(),
    });
  }

  async resolveCheck(check: DeviceCheck): Promise<void> {
    const { deviceChecks } = this.services.ports;
    await runGuarded(`deviceChecks.resolveCheck(${check})`, () => deviceChecks.resolveCheck(check));
    await this.refreshResults();
  }

  /** Resolves each failing check in order, and stops at the first that still fails. */
  async resolveChecks(checks: readonly DeviceCheck[]): Promise<void> {
    const isFailing = (check: DeviceCheck) => this.store.getState().results?.[check] !== true;
    for (const check of checks) {
      if (isFailing(check)) await this.resolveCheck(check);
      if (isFailing(check)) return;
    }
  }
}
