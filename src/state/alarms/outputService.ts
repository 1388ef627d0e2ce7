import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { compareAlertPriority, type Alert } from '@core/alarms/alert';
import { runGuarded } from '@core/runtime/runGuarded';
import type { SoundOptions } from '@ports/alarmOutput';
import type { LocationRequest } from '@ports/location';
import type { Ports } from '@ports/ports';

import { BackgroundExecution } from '../device/backgroundExecution';
import type { DeviceInputs } from '../device/deviceInputs';
import type { SettingsService } from '../settings/settingsService';
import { AlertPresenter } from './alertPresenter';
import { WatchdogScheduler } from './watchdogScheduler';

/** In descending priority of their location requests. */
const OUTPUT_SOURCES = ['watch', 'crew', 'test'] as const;

export type OutputSource = (typeof OUTPUT_SOURCES)[number];

/** What one source needs from the phone right now. */
export interface OutputRequest {
  alerts: Alert[];
  /** Background location, which also keeps the process running. */
  location: LocationRequest | null;
  watchdogDelayMs: number | null;
}

export interface SourcedAlert extends Alert {
  source: OutputSource;
}

/** Merges the requests of all alarm sources and applies the result to the output ports. */
export class OutputService {
  /** Alerts that await acknowledgement, in descending priority. */
  readonly store = createStore<{ alerts: SourcedAlert[] }>(() => ({ alerts: [] }));
  private readonly requests: Partial<Record<OutputSource, OutputRequest | null>> = {};
  private readonly presenter: AlertPresenter;
  private readonly watchdog: WatchdogScheduler;
  private readonly background: BackgroundExecution;
  private preparedSound: SoundOptions | null = null;
  private isStarted = false;

  constructor(
    private readonly ports: Ports,
    private readonly settings: SettingsService,
    private readonly inputs: DeviceInputs,
  ) {
    this.presenter = new AlertPresenter(ports);
    this.watchdog = new WatchdogScheduler(ports);
    this.background = new BackgroundExecution(ports);
    inputs.store.subscribe((current, previous) => {
      const hasResumed = current.isForeground && !previous.isForeground;
      const hasProviderReturned = current.isProviderOn && !previous.isProviderOn;
      if (hasResumed || hasProviderReturned) this.background.invalidateRequest();
    });
  }

  /** Call once every source has loaded its state. Until then a missing request means nothing. */
  start(): void {
    this.isStarted = true;
  }

  /** A source calls this after each input event. Null withdraws its request. */
  setRequest(source: OutputSource, request: OutputRequest | null): void {
    this.requests[source] = request;
    if (this.isStarted) this.applyRequests();
  }

  private applyRequests(): void {
    const settings = this.settings.store.getState();
    const alerts = this.collectAlerts();
    this.presenter.update(alerts, settings);

    const requests = OUTPUT_SOURCES.flatMap((source) => this.requests[source] ?? []);
    const delaysMs = requests.flatMap((request) => request.watchdogDelayMs ?? []);
    if (delaysMs.length > 0) void this.watchdog.postpone(Math.min(...delaysMs), settings);
    else void this.watchdog.cancel();

    const location = requests.find((request) => request.location)?.location ?? null;
    this.background.update(location, this.inputs.store.getState().isForeground);
    this.prepareSiren(location && { sound: settings.sound, volume: settings.volume });

    const hadAlerts = this.store.getState().alerts.length > 0;
    if (hadAlerts || alerts.length > 0) this.store.setState({ alerts });
  }

  private collectAlerts(): SourcedAlert[] {
    return OUTPUT_SOURCES.flatMap((source) =>
      (this.requests[source]?.alerts ?? []).map((alert) => ({ ...alert, source })),
    ).sort(compareAlertPriority);
  }

  private prepareSiren(options: SoundOptions | null): void {
    if (shallow(options, this.preparedSound)) return;
    this.preparedSound = options;
    if (options) void runGuarded('siren.prepare', () => this.ports.siren.prepare(options));
  }
}
