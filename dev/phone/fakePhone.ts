import { createStore } from 'zustand/vanilla';

import type { AlertText } from '@core/alarms/alert';
import type { DeviceCheckResults } from '@core/readiness/deviceChecks';
import { Emitter } from '@core/runtime/emitter';
import type { RawFix } from '@core/watch/fix';
import type { AlarmAction, BatteryReading } from '@core/watch/watchEvent';
import type { AlarmNotification, SoundOptions } from '@ports/alarmOutput';
import type { LocationRequest } from '@ports/location';

/** What the phone reports to the app. */
interface PhoneConditions {
  isForeground: boolean;
  isOnline: boolean;
  battery: BatteryReading;
  headingDeg: number | null;
  checks: DeviceCheckResults;
  /** Makes every permission prompt end in a refusal. */
  deniesRequests: boolean;
}

/** What the app has asked the phone to do. Deadlines are wall times. */
interface PhoneOutputs {
  siren: SoundOptions | null;
  isVibrating: boolean;
  notification: (AlarmNotification & { alarmIds: string[] }) | null;
  watchdog: (AlertText & { dueAt: number }) | null;
  reminders: (AlertText & { id: string; dueAt: number })[];
  locationRequest: LocationRequest | null;
  isBackgroundTickEnabled: boolean;
  isKeptAwake: boolean;
  sharedText: string | null;
}

const DEFAULT_PHONE_CONDITIONS: PhoneConditions = {
  isForeground: true,
  isOnline: true,
  battery: { pct: 86, isCharging: true },
  headingDeg: 240,
  checks: {
    location: true,
    preciseLocation: true,
    backgroundLocation: true,
    locationServices: true,
    notifications: true,
    alarmChannel: true,
    exactAlarms: true,
    fullScreenAlarm: true,
    batteryExemption: true,
    powerSaving: true,
    ringer: true,
    doNotDisturb: true,
    volume: true,
  },
  deniesRequests: false,
};

/** The state behind the fake ports. The dev panel and tests write its inputs and read its outputs. */
export class FakePhone {
  readonly conditions = createStore(() => DEFAULT_PHONE_CONDITIONS);
  readonly outputs = createStore<PhoneOutputs>(() => ({
    siren: null,
    isVibrating: false,
    notification: null,
    watchdog: null,
    reminders: [],
    locationRequest: null,
    isBackgroundTickEnabled: false,
    isKeptAwake: false,
    sharedText: null,
  }));
  readonly ticks = new Emitter();
  readonly fixes = new Emitter<RawFix[]>();
  readonly notificationActions = new Emitter<AlarmAction>();

  setChecks(patch: DeviceCheckResults): void {
    this.conditions.setState(({ checks }) => ({ checks: { ...checks, ...patch } }));
  }
}
