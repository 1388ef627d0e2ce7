import { createStore } from 'zustand/vanilla';

import {
  applyTestAlarmAction,
  createTestAlert,
  TEST_ALARM_DELAY_MS,
  type TestAlarm,
} from '@core/readiness/testAlarm';

import type { CoreServices } from '../coreServices';
import { isAlarmAction, type InputEvent } from '../device/deviceInputs';
import { SoundPreview } from '../settings/soundPreview';

/** Rings a delayed alarm through the same outputs as a real one. */
export class TestAlarmService {
  /** `countdownMs` is the time until the first ring, and null outside the countdown. */
  readonly store = createStore<{ countdownMs: number | null }>(() => ({ countdownMs: null }));
  readonly preview: SoundPreview;
  private alarm: TestAlarm | null = null;

  constructor(private readonly services: CoreServices) {
    this.preview = new SoundPreview(services);
    services.inputs.subscribe((event) => this.handleEvent(event));
  }

  /** Replaces any test alarm in progress. */
  scheduleAlarm(): void {
    const { clock, device } = this.services.ports;
    const { wallMs, monotonicMs } = clock.read();
    this.commitAlarm({
      id: device.createUuid(),
      firedAt: wallMs + TEST_ALARM_DELAY_MS,
      soundsAt: monotonicMs + TEST_ALARM_DELAY_MS,
      silenceCount: 0,
    });
  }

  cancelAlarm(): void {
    this.alarm = null;
    this.services.outputs.setRequest('test', null);
    this.store.setState({ countdownMs: null });
  }

  private handleEvent(event: InputEvent): void {
    if (!this.alarm) return;
    const { monotonicMs } = this.services.ports.clock.read();
    const next = isAlarmAction(event)
      ? applyTestAlarmAction(this.alarm, event, monotonicMs)
      : this.alarm;
    if (next) this.commitAlarm(next);
    else this.cancelAlarm();
  }

  private commitAlarm(alarm: TestAlarm): void {
    const { outputs, ports, settings } = this.services;
    const { monotonicMs } = ports.clock.read();
    const alert = createTestAlert(alarm, monotonicMs);
    this.alarm = alarm;
    outputs.setRequest('test', {
      alerts: alert ? [alert] : [],
      // Background location keeps the process and its ticks running on a locked phone.
      location: { mode: 'test', intervalS: settings.store.getState().intervalS },
      watchdogDelayMs: null,
    });
    this.store.setState({ countdownMs: alert ? null : alarm.soundsAt - monotonicMs });
  }
}
