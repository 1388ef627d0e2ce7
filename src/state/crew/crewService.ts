import { createStore, type StoreApi } from 'zustand/vanilla';

import { getCrewAlerts } from '@core/crew/crewAlerts';
import { describeCrewNotice, type CrewNotice } from '@core/crew/crewNotice';
import { createCrewState, resumeCrewState, type CrewState } from '@core/crew/crewState';
import { summarizeCrew, type CrewSummary } from '@core/crew/crewSummary';
import { reduceCrew, type CrewEvent } from '@core/crew/reduceCrew';
import { requiresImmediateSave } from '@core/crew/requiresImmediateSave';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import { createWatchClock } from '@core/watch/watchClock';
import { crewDocument } from '@data/sync/syncDocuments';
import type { LocationRequest } from '@ports/location';

import type { NetworkServices } from '../account/networkServices';
import { isAlarmAction } from '../device/deviceInputs';
import { readDocumentWithRetry } from '../readDocumentWithRetry';
import { CrewReporter } from './crewReporter';
import type { LiveFeed } from './liveFeed';

const CREW_LOCATION: LocationRequest = { mode: 'crew', intervalS: 10 };
const WATCHDOG_DELAY_MS = 60_000;
const SAVE_INTERVAL_MS = 30_000;
const REMINDER_ID = 'crew-notice';

/** Follows the boat's watch outside React, and sounds its alarms on this phone. */
export class CrewService {
  readonly store: StoreApi<CrewSummary>;
  private readonly reporter: CrewReporter;
  private readonly periodicSave = new Throttle(SAVE_INTERVAL_MS);
  private state: CrewState;
  private hasOutputRequest = false;

  constructor(
    private readonly services: NetworkServices,
    private readonly feed: LiveFeed,
  ) {
    const { ports, inputs, identity } = services;
    this.state = createCrewState(createWatchClock(ports.clock.read()), null);
    this.store = createStore(() => summarizeCrew(this.state, null));
    this.reporter = new CrewReporter(services);
    feed.subscribe((event) => this.dispatch(event));
    identity.subscribeToDepartures((notice) => this.dispatch({ type: 'departure', notice }));
    identity.store.subscribe(() => this.dispatchIfMember({ type: 'tick' }));
    inputs.subscribe((event) => {
      this.dispatchIfMember(isAlarmAction(event) ? event : { type: 'tick' });
    });
    inputs.store.subscribe(({ isForeground }, previous) => {
      if (!isForeground || previous.isForeground) return;
      void runGuarded('Crew resume', () => this.dispatchIfMember({ type: 'go_on_watch' }));
    });
  }

  /** Resumes the stored crew watch. The identity loads with it, as each refers to the other. */
  async load(): Promise<void> {
    const { identity } = this.services;
    const [storedState, storedIdentity] = await Promise.all([
      readDocumentWithRetry(this.services, crewDocument),
      identity.readStoredIdentity(),
    ]);
    if (storedState && !this.state.boatId) {
      const { ports, inputs } = this.services;
      const { isForeground } = inputs.store.getState();
      this.state = resumeCrewState(storedState, ports.clock.read(), isForeground);
    }
    identity.restoreIdentity(storedIdentity);
    this.dispatch({ type: 'tick' });
  }

  /** Stops this phone from ringing until `goOnWatch`, or until the app is next opened. */
  goOffWatch(): void {
    this.dispatch({ type: 'go_off_watch' });
  }

  goOnWatch(): void {
    this.dispatch({ type: 'go_on_watch' });
  }

  dismissNotice(): void {
    this.dispatch({ type: 'dismiss_notice' });
  }

  private dispatchIfMember(event: CrewEvent): void {
    if (this.state.boatId || this.services.identity.getMembership()) this.dispatch(event);
  }

  /** Order matters: sound, then save, then send. */
  private dispatch(event: CrewEvent): void {
    const { ports, identity, settings, inputs, watch, readiness } = this.services;
    const previous = this.state;
    const state = reduceCrew(previous, event, {
      reading: ports.clock.read(),
      membership: identity.getMembership(),
      settings: settings.store.getState(),
      isForeground: inputs.store.getState().isForeground,
      localSessionId: watch.getSessionId(),
    });
    this.state = state;
    // Stopping location lets the system suspend the app, so the notice is posted first.
    if (state.notice !== previous.notice) this.postNotice(state.notice);
    this.updateOutputs(state);
    this.saveState(previous, state);
    this.store.setState(summarizeCrew(state, readiness.store.getState().results));
    this.reporter.sendDueReports(previous, state);
    this.feed.maintainFeed(state);
  }

  private updateOutputs(state: CrewState): void {
    const { outputs, settings } = this.services;
    const alerts = getCrewAlerts(state, settings.store.getState());
    const hadOutputRequest = this.hasOutputRequest;
    this.hasOutputRequest = state.isOnWatch || alerts.length > 0;
    if (this.hasOutputRequest) {
      outputs.setRequest('crew', {
        alerts,
        location: state.isOnWatch ? CREW_LOCATION : null,
        watchdogDelayMs: state.isOnWatch ? WATCHDOG_DELAY_MS : null,
      });
    } else if (hadOutputRequest) {
      outputs.setRequest('crew', null);
    }
  }

  private saveState(previous: CrewState, state: CrewState): void {
    const isPeriodicSaveDue =
      state.isOnWatch && this.periodicSave.tryAcquire(state.clock.monotonicMs);
    if (isPeriodicSaveDue || requiresImmediateSave(previous, state)) {
      void this.services.documents.write(crewDocument, state, { isRewrittenOften: true });
    }
  }

  private postNotice(notice: CrewNotice | null): void {
    const { reminders } = this.services.ports;
    void runGuarded('Crew notice', () =>
      notice
        ? reminders.schedule(REMINDER_ID, describeCrewNotice(notice), 0)
        : reminders.cancel(REMINDER_ID),
    );
  }
}
