import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createAlarmAlerts } from '@core/alarms/alarmAlerts';
import type { AnchorSetup } from '@core/anchor/anchorSetup';
import { Emitter } from '@core/runtime/emitter';
import { Throttle } from '@core/runtime/throttle';
import { expireUndatedState } from '@core/session/expireUndatedState';
import {
  getStaleTimeoutMs,
  watchSettingsSchema,
  type WatchSettings,
} from '@core/settings/settings';
import { reduceWatch } from '@core/watch/reduceWatch';
import type { WatchEvent } from '@core/watch/watchEvent';
import { getWatchdogDelayMs } from '@core/watch/watchSelectors';
import { createWatchSnapshot, type WatchSnapshot } from '@core/watch/watchSnapshot';
import { createWatchState, WATCH_SAVE_INTERVAL_MS, type WatchState } from '@core/watch/watchState';
import type { DocumentStore } from '@data/documentStore';
import { settingsDocument } from '@data/settingsDocument';
import { watchDocument } from '@data/watchDocument';
import type { Ports } from '@ports/ports';

import type { OutputService } from '../alarms/outputService';
import type { DeviceInputs } from '../device/deviceInputs';
import type { PositionService } from '../device/positionService';
import type { SettingsService } from '../settings/settingsService';

interface Dependencies {
  ports: Ports;
  documents: DocumentStore;
  settings: SettingsService;
  inputs: DeviceInputs;
  outputs: OutputService;
  position: PositionService;
}

/** Both fields are null while no watch runs on this phone. */
interface WatchStoreState {
  state: WatchState | null;
  snapshot: WatchSnapshot | null;
}

export interface WatchTransition {
  /** Null when the watch has just been armed or resumed from storage. */
  previous: WatchState | null;
  /** `next.endedAt` is set in the last transition of a watch. */
  next: WatchState;
}

function restartsSaveInterval({ previous, next }: WatchTransition): boolean {
  return previous === null || previous.setup !== next.setup || previous.alarms !== next.alarms;
}

/** These decide the GPS timeouts after a restart. */
function requiresExtraSave({ previous, next }: WatchTransition): boolean {
  return (
    previous?.gps.isConfirmed !== next.gps.isConfirmed || !shallow(previous.settings, next.settings)
  );
}

/** Runs this phone's anchor watch outside React. */
export class WatchService {
  readonly store = createStore<WatchStoreState>(() => ({ state: null, snapshot: null }));
  private readonly transitions = new Emitter<WatchTransition>();
  /** Listeners run after the outputs were updated and the save was started. */
  readonly subscribeToTransitions = this.transitions.subscribe;
  private readonly periodicSave = new Throttle(WATCH_SAVE_INTERVAL_MS);

  constructor(private readonly dependencies: Dependencies) {
    dependencies.inputs.subscribe((event) => {
      if (this.store.getState().state) this.dispatch(event);
      else this.handleIdleEvent();
    });
    dependencies.settings.store.subscribe(() => {
      this.dispatch({ type: 'settings', settings: this.getWatchSettings() });
    });
  }

  /** Resumes the stored watch, if there is one. */
  async load(): Promise<void> {
    const { documents, ports, settings } = this.dependencies;
    const storedState = await documents.read(watchDocument);
    if (!storedState || this.store.getState().state) return;
    // Defaults would not match the location task, which cannot be changed from the background.
    if (documents.isUnreadable(settingsDocument.key)) settings.update(storedState.settings);
    const reading = ports.clock.read();
    const state = expireUndatedState(
      { ...storedState, settings: this.getWatchSettings() },
      reading,
    );
    const next = reduceWatch(state, { type: 'restart' }, reading);
    this.commitTransition({ previous: null, next });
  }

  /** Null while no watch runs on this phone. */
  getSessionId(): string | null {
    return this.store.getState().state?.sessionId ?? null;
  }

  isRunning(sessionId: string): boolean {
    return this.getSessionId() === sessionId;
  }

  arm(setup: AnchorSetup): void {
    const { ports, position } = this.dependencies;
    if (this.store.getState().state) return;
    const reading = ports.clock.read();
    const settings = this.getWatchSettings();
    const staleTimestamp = reading.wallMs - getStaleTimeoutMs(settings);
    const options = {
      sessionId: ports.device.createUuid(),
      setup,
      settings,
      previousFixTimestamp: position.store.getState().fix?.t ?? staleTimestamp,
    };
    const state = createWatchState(options, reading);
    // Measuring the offset again takes three fixes, which can exceed the stale timeout.
    const timeline = { ...state.timeline, offsetMs: position.getClockOffsetMs() };
    this.commitTransition({ previous: null, next: { ...state, timeline } });
    this.dispatch({ type: 'battery', reading: this.dependencies.inputs.store.getState().battery });
  }

  adjust(patch: Partial<AnchorSetup>): void {
    const { state } = this.store.getState();
    if (state) this.dispatch({ type: 'adjust', setup: { ...state.setup, ...patch } });
  }

  stop(): void {
    this.dispatch({ type: 'stop' });
  }

  private getWatchSettings(): WatchSettings {
    return watchSettingsSchema.parse(this.dependencies.settings.store.getState());
  }

  private handleIdleEvent(): void {
    const { documents, inputs, outputs } = this.dependencies;
    const mayHaveStoredWatch = documents.hasReadFailed(watchDocument.key);
    if (mayHaveStoredWatch) void this.load();
    // A watch that could not be read keeps its watchdog until the user can see that it is idle.
    if (!mayHaveStoredWatch || inputs.store.getState().isForeground) {
      outputs.setRequest('watch', null);
    }
  }

  private dispatch(event: WatchEvent): void {
    const previous = this.store.getState().state;
    if (!previous) return;
    const next = reduceWatch(previous, event, this.dependencies.ports.clock.read());
    this.commitTransition({ previous, next });
  }

  /** Order matters: sound, then save, then notify the listeners that record and send. */
  private commitTransition(transition: WatchTransition): void {
    if (transition.next.endedAt === null) this.commitRunningState(transition);
    else this.commitEndedState();
    this.transitions.emit(transition);
  }

  private commitRunningState(transition: WatchTransition): void {
    const { outputs, settings, documents } = this.dependencies;
    const state = transition.next;
    const snapshot = createWatchSnapshot(state);
    outputs.setRequest('watch', {
      alerts: createAlarmAlerts(snapshot, settings.store.getState().units),
      location: { mode: 'watch', intervalS: state.settings.intervalS },
      watchdogDelayMs: getWatchdogDelayMs(state),
    });
    if (restartsSaveInterval(transition)) this.periodicSave.reset();
    if (this.periodicSave.tryAcquire(state.clock.nowMs) || requiresExtraSave(transition)) {
      void documents.write(watchDocument, state);
    }
    this.store.setState({ state, snapshot });
  }

  private commitEndedState(): void {
    this.dependencies.outputs.setRequest('watch', null);
    void this.dependencies.documents.remove(watchDocument.key);
    this.store.setState({ state: null, snapshot: null });
  }
}
