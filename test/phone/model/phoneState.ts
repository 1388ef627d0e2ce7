import { START_TIME_MS } from '../../support/fixtures';
import type { AppProcess } from './appProcess';

/** Set by the Jest project. */
export const PLATFORM: 'android' | 'ios' = globalThis.PHONE_PLATFORM;
export const IS_ANDROID = PLATFORM === 'android';

/** What a test can change about the boat and the phone's settings. The defaults are ideal. */
export function createConditions() {
  return {
    /** Distance of the boat north of `ANCHOR`. */
    distanceM: 10,
    accuracyM: 5,
    hasGpsSignal: true,
    isLocationOn: true,
    locationPermission: 'always' as 'undetermined' | 'denied' | 'whileUsing' | 'always',
    isLocationPrecise: true,
    /** Android's job scheduler holds task fixes this long, then delivers them as one batch. */
    taskDelayS: 0,
    notificationPermission: 'granted' as 'undetermined' | 'denied' | 'granted',
    allowsCriticalAlerts: false,
    allowsExactAlarms: true,
    isMuted: false,
    isDoNotDisturbOn: false,
    isInCall: false,
    mediaVolume: 1,
    alarmVolume: 1,
    /** Null is an unknown level. */
    batteryPct: 80 as number | null,
    isCharging: false,
    isPowerSavingOn: false,
    isBatteryExempt: true,
  };
}

export type Conditions = ReturnType<typeof createConditions>;

/** The state that the modelled system services share. */
export class PhoneState {
  elapsedS = 0;
  wallMs = START_TIME_MS;
  isForeground = false;
  process: AppProcess | null = null;
  readonly openedSettingsPages: string[] = [];

  /** `wakeProcess` starts or resumes the process for a system event. It is null when frozen. */
  constructor(
    readonly conditions: Conditions,
    readonly wakeProcess: (cause: 'task' | 'notification') => AppProcess | null,
  ) {}
}
