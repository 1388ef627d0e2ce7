import { createStore, type StoreApi } from 'zustand/vanilla';

import { Emitter } from '@core/runtime/emitter';
import { runGuarded } from '@core/runtime/runGuarded';
import { Throttle } from '@core/runtime/throttle';
import type { RawFix } from '@core/watch/fix';
import type { AlarmAction, BatteryReading, WatchEvent } from '@core/watch/watchEvent';
import type { Ports } from '@ports/ports';

/** Android removes battery listeners in the background, so battery and provider are polled. */
const BATTERY_POLL_INTERVAL_MS = 30_000;
const PROVIDER_POLL_INTERVAL_MS = 5000;

export type InputEvent =
  Extract<WatchEvent, { type: 'tick' | 'fix' | 'battery' | 'provider' }> | AlarmAction;

interface DeviceState {
  isForeground: boolean;
  isProviderOn: boolean;
  battery: BatteryReading;
}

export function isAlarmAction(event: InputEvent): event is AlarmAction {
  return event.type === 'silence' || event.type === 'acknowledge';
}

/** The app's event loop: merges the ports into one stream that every service subscribes to. */
export class DeviceInputs {
  readonly store: StoreApi<DeviceState>;
  private readonly events = new Emitter<InputEvent>();
  readonly subscribe = this.events.subscribe;
  private readonly batteryPoll = new Throttle(BATTERY_POLL_INTERVAL_MS);
  private readonly providerPoll = new Throttle(PROVIDER_POLL_INTERVAL_MS);
  /** Events received before `start`, while the stored watch is still loading. */
  private bufferedEvents: InputEvent[] | null = [];

  constructor(private readonly ports: Ports) {
    this.store = createStore<DeviceState>(() => ({
      isForeground: ports.lifecycle.isForeground(),
      isProviderOn: true,
      battery: { pct: null, isCharging: false },
    }));
    ports.ticker.subscribe(() => this.dispatch({ type: 'tick' }));
    ports.location.subscribe((fixes) => this.dispatchFixes(fixes));
    ports.alarmNotifier.subscribe((action) => this.dispatch(action));
    ports.lifecycle.subscribe((isForeground) => {
      this.store.setState({ isForeground });
      this.dispatch({ type: 'tick' });
    });
  }

  start(): void {
    const bufferedEvents = this.bufferedEvents ?? [];
    this.bufferedEvents = null;
    for (const event of bufferedEvents) this.dispatch(event);
    this.dispatch({ type: 'tick' });
  }

  /** Screens call this with Silence and Acknowledge, which every alarm source receives. */
  dispatch(event: InputEvent): void {
    if (this.bufferedEvents) {
      this.bufferedEvents.push(event);
      return;
    }
    this.events.emit(event);
    if (event.type === 'tick' || event.type === 'fix') this.pollSensors();
  }

  private dispatchFixes(fixes: RawFix[]): void {
    const sortedFixes = [...fixes].sort((first, second) => (first.t ?? 0) - (second.t ?? 0));
    for (const fix of sortedFixes) this.dispatch({ type: 'fix', fix });
  }

  private pollSensors(): void {
    const { monotonicMs } = this.ports.clock.read();
    if (!this.providerPoll.tryAcquire(monotonicMs)) return;
    void runGuarded('location.isProviderOn', () => this.pollProvider());
    // On screen, plugging in a charger has to show within seconds.
    if (this.store.getState().isForeground || this.batteryPoll.tryAcquire(monotonicMs)) {
      void runGuarded('device.readBattery', () => this.pollBattery());
    }
  }

  private async pollProvider(): Promise<void> {
    const isProviderOn = await this.ports.location.isProviderOn();
    this.store.setState({ isProviderOn });
    this.dispatch({ type: 'provider', isOn: isProviderOn });
  }

  private async pollBattery(): Promise<void> {
    const battery = await this.ports.device.readBattery();
    this.store.setState({ battery });
    this.dispatch({ type: 'battery', reading: battery });
  }
}
