import { z } from 'zod';

import { SIREN_IDS, TONE_IDS, type ToneId } from '../alarms/sounds';
import { scopePresetSchema } from '../anchor/anchorSetup';
import { unitSystemSchema, type UnitSystem } from '../units/length';

/** Inclusive bounds of each numeric setting. */
export const SETTING_RANGES = {
  intervalS: { min: 1, max: 60 },
  accuracyThresholdM: { min: 5, max: 30 },
  staleTimeoutS: { min: 5, max: 600 },
  /** The minimum keeps the alarm audible. */
  volume: { min: 0.3, max: 1 },
  batteryWarnPct: { min: 10, max: 50 },
  batteryCriticalPct: { min: 5, max: 30 },
} as const;

const MIN_AUTO_STALE_TIMEOUT_S = 30;

function createRangeSchema(field: keyof typeof SETTING_RANGES) {
  return z.number().min(SETTING_RANGES[field].min).max(SETTING_RANGES[field].max);
}

/** A missing or unknown tone becomes `defaultTone`. */
function createToneSchema(defaultTone: ToneId) {
  return z.enum(TONE_IDS).catch(defaultTone).default(defaultTone);
}

/** The settings that the watch reducer reads. Missing fields take their defaults. */
export const watchSettingsSchema = z.object({
  intervalS: createRangeSchema('intervalS').int().default(2),
  accuracyThresholdM: createRangeSchema('accuracyThresholdM').int().default(20),
  /** Null derives the timeout from `intervalS`. */
  staleTimeoutS: createRangeSchema('staleTimeoutS').int().nullable().default(null),
  alertDrag: z.boolean().default(true),
  alertDragWarning: z.boolean().default(true),
  alertGps: z.boolean().default(true),
  alertBattery: z.boolean().default(true),
  batteryWarnPct: createRangeSchema('batteryWarnPct').int().default(20),
  batteryCriticalPct: createRangeSchema('batteryCriticalPct').int().default(10),
  steadyGps: z.boolean().default(false),
});

export const settingsSchema = watchSettingsSchema.extend({
  units: unitSystemSchema.default('metric'),
  /** The drag alarm's sound. */
  sound: z.enum(SIREN_IDS).catch('siren'),
  tones: z
    .object({
      drag_warning: createToneSchema('chime'),
      stale: createToneSchema('sonar'),
      gps_lost: createToneSchema('warble'),
      battery_low: createToneSchema('descent'),
      battery_critical: createToneSchema('triplet'),
      link_lost: createToneSchema('knock'),
    })
    .prefault({}),
  volume: z
    .number()
    .min(0)
    .max(SETTING_RANGES.volume.max)
    .overwrite((volume) => Math.max(volume, SETTING_RANGES.volume.min))
    .default(1),
  vibrate: z.boolean().default(true),
  alertLinkLost: z.boolean().default(true),
  defaultScope: scopePresetSchema.default(5),
  mapView: z.enum(['standard', 'satellite']).default('standard'),
  theme: z.enum(['system', 'day', 'dark', 'night']).default('system'),
  hasCompletedWelcome: z.boolean().default(false),
});

export type WatchSettings = z.infer<typeof watchSettingsSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type MapView = Settings['mapView'];

export function createDefaultSettings(units: UnitSystem): Settings {
  return settingsSchema.parse({ units });
}

/** A manual timeout that is not longer than the interval would expire between fixes, so it is ignored. */
export function getStaleTimeoutMs({ staleTimeoutS, intervalS }: WatchSettings): number {
  if (staleTimeoutS !== null && staleTimeoutS > intervalS) return staleTimeoutS * 1000;
  return Math.max(3 * intervalS, MIN_AUTO_STALE_TIMEOUT_S) * 1000;
}
