import { settingsSchema, type Settings } from './settings';

export const BATTERY_STEP_PCT = 5;
export const STALE_TIMEOUT_STEP_S = 5;

/** The shortest selectable timeout that one missed fix does not exceed. */
export function getMinStaleTimeoutS(intervalS: number): number {
  return Math.ceil((2 * intervalS + 1) / STALE_TIMEOUT_STEP_S) * STALE_TIMEOUT_STEP_S;
}

function reconcileStaleTimeout(settings: Settings): Settings {
  const { staleTimeoutS, intervalS } = settings;
  const isTooShort = staleTimeoutS !== null && staleTimeoutS < getMinStaleTimeoutS(intervalS);
  return isTooShort ? { ...settings, staleTimeoutS: null } : settings;
}

function reconcileBatteryLevels(settings: Settings, patch: Partial<Settings>): Settings {
  const { batteryWarnPct, batteryCriticalPct } = settings;
  if (batteryCriticalPct < batteryWarnPct) return settings;
  return patch.batteryWarnPct === undefined
    ? { ...settings, batteryWarnPct: batteryCriticalPct + BATTERY_STEP_PCT }
    : { ...settings, batteryCriticalPct: batteryWarnPct - BATTERY_STEP_PCT };
}

/**
 * Validates `patch` and adjusts the settings that it would contradict: the critical battery level
 * stays below the warning level, and a stale timeout too short for the interval becomes automatic.
 */
export function applySettingsPatch(settings: Settings, patch: Partial<Settings>): Settings {
  const patchedSettings = settingsSchema.parse({ ...settings, ...patch });
  return reconcileBatteryLevels(reconcileStaleTimeout(patchedSettings), patch);
}
