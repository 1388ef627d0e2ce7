/** Without these the watch cannot run on a locked phone, so arming is blocked. */
export const REQUIRED_CHECKS = ['location', 'preciseLocation', 'backgroundLocation'] as const;

/** A permission or system setting that the alarm depends on. */
export type DeviceCheck =
  | (typeof REQUIRED_CHECKS)[number]
  | 'locationServices'
  | 'notifications'
  | 'alarmChannel'
  | 'exactAlarms'
  | 'fullScreenAlarm'
  | 'batteryExemption'
  | 'powerSaving'
  | 'ringer'
  | 'doNotDisturb'
  | 'volume';

/** True means the check passes. A check that the platform lacks or cannot read is absent. */
export type DeviceCheckResults = Partial<Record<DeviceCheck, boolean>>;

export function findBlockingCheck(results: DeviceCheckResults) {
  return REQUIRED_CHECKS.find((check) => results[check] !== true);
}
