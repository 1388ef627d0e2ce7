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

type OutputSource = (typeof OUTPUT_SOURCES)[number];

/** What one source needs from the phone right now. */
interface OutputRequest {
  alerts: Alert[];
  /** Background location, which also keeps the process running. */
  location: LocationRequest | null;
  watchdogDelayMs: number | null;
}

interface TimedRequest extends OutputRequest {
  /** Monotonic time, from which `watchdogDelayMs` counts. */
  requestedAt: number;
}

export interface SourcedAlert extends Alert {
  source: OutputSource;
}

/** Merges the requests of all alarm sources and applies the result to the output ports. */
export class OutputService {
  /** Alerts that await acknowledgement, in descending priority. */
  readonly store = createStore<{ alerts: SourcedAlert[] }>(() => ({ alerts: [] }));
  private readonly requests: Partial<Record<OutputSource, TimedRequest | null>> = {};
  private readonly presenter: AlertPresenter;
  private readonly watchdog: WatchdogScheduler;
  private readonly background: BackgroundExecution;
  private preparedSound: SoundOptions | null = null;
  private isStarted = false;
  /**
   * A process that starts in the background and finds nothing to resume leaves the previous one's
   * notifications alone: the watch may have been running without ever being saved.
   */
  private ownsNotifications = false;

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
    this.requests[source] = request && {
      ...request,
      requestedAt: this.ports.clock.read().monotonicMs,
    };
    if (this.isStarted) this.applyRequests();
  }

  private applyRequests(): void {
    const settings = this.settings.store.getState();
    const alerts = this.collectAlerts();
    const requests = OUTPUT_SOURCES.flatMap((source) => this.requests[source] ?? []);
    const { isForeground } = this.inputs.store.getState();

    this.ownsNotifications ||= isForeground || requests.length > 0;
    if (this.ownsNotifications) {
      this.presenter.presentAlerts(alerts, settings);
      this.updateWatchdog(requests);
    }

    const location = requests.find((request) => request.location)?.location ?? null;
    // Location cannot restart in the background, so it runs on while the stored watch is unread.
    const isWatchUnread = this.requests.watch === undefined;
    if (location || !isWatchUnread) this.background.applyRequest(location, isForeground);
    this.prepareSiren(location && { sound: settings.sound, volume: settings.volume });

    const hadAlerts = this.store.getState().alerts.length > 0;
    if (hadAlerts || alerts.length > 0) this.store.setState({ alerts });
  }

  /** Each source has its own deadline, so one that has stalled is not covered by the others. */
  private updateWatchdog(requests: TimedRequest[]): void {
    const deadlines = requests.flatMap(({ requestedAt, watchdogDelayMs }) =>
      watchdogDelayMs === null ? [] : [requestedAt + watchdogDelayMs],
    );
    if (deadlines.length === 0) this.watchdog.cancel();
    else this.watchdog.setDeadline(Math.min(...deadlines), this.settings.store.getState());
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
