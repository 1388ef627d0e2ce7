import { z } from 'zod';

import { alarmKindSchema, alarmSchema } from '../alarms/alarm';
import { anchorSetupSchema, type AnchorSetup } from '../anchor/anchorSetup';
import { breachSchema } from '../anchor/boundaries';
import { createDetection, detectionSchema } from '../detection/detection';
import { watchSettingsSchema, type WatchSettings } from '../settings/settings';
import { fixSchema } from './fix';
import { createFixTimeline, fixTimelineSchema } from './fixTimeline';
import { createWatchClock, watchClockSchema, type ClockReading } from './watchClock';

/** Longest time between two saves of a running watch. */
export const WATCH_SAVE_INTERVAL_MS = 60_000;

/** A usable fix, with `t` in watch time and its distance from the anchor. */
export const watchFixSchema = fixSchema.extend({ distanceM: z.number() });

/** A period in which the boat was not monitored. */
export const gapSchema = z.object({
  cause: z.enum(['app_stopped', 'no_gps']),
  startedAt: z.number(),
  endedAt: z.number(),
});

export const watchStateSchema = z.object({
  /** A UUID. */
  sessionId: z.string(),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  setup: anchorSetupSchema,
  settings: watchSettingsSchema,
  clock: watchClockSchema,
  timeline: fixTimelineSchema,
  /** Newest usable fix of any accuracy. */
  latestFix: watchFixSchema.nullable(),
  /** Newest fix within the accuracy threshold. */
  acceptedFix: watchFixSchema.nullable(),
  /** An implausible jump that the next fix has to confirm. */
  unconfirmedFix: watchFixSchema.nullable(),
  maxDistanceM: z.number(),
  /** Null while `acceptedFix` is inside the safe zone. */
  breach: breachSchema.nullable(),
  consecutiveBreachCount: z.number(),
  /** `breach.excessM` when the drag alarm was last acknowledged. */
  acknowledgedExcessM: z.number(),
  detection: detectionSchema,
  /** The movement behind the latest ring of the drag alarm. */
  excursion: z
    .object({
      startedAt: z.number(),
      originDistanceM: z.number(),
      peakDistanceM: z.number(),
      isJump: z.boolean(),
    })
    .nullable(),
  gps: z.object({
    isProviderOn: z.boolean(),
    /** Whether a fresh accepted fix has arrived since arming, a restart or a provider outage. */
    isConfirmed: z.boolean(),
    lastFixAt: z.number(),
    lastAcceptedAt: z.number(),
    /** No GPS timeout opens an alarm before this time. Set after a restart. */
    graceUntil: z.number(),
  }),
  battery: z.object({
    pct: z.number().nullable(),
    isCharging: z.boolean(),
    isFallingOnCharge: z.boolean(),
    firedKinds: z.array(alarmKindSchema),
  }),
  /** The most recent alarm of each kind, closed ones included. */
  alarms: z.partialRecord(alarmKindSchema, alarmSchema),
  alarmCount: z.number(),
  /** The most recently finished gap. */
  latestGap: gapSchema.nullable(),
});

export type WatchFix = z.infer<typeof watchFixSchema>;
export type Gap = z.infer<typeof gapSchema>;

/**
 * Bounded in size and JSON-serializable. The reducer keeps the identity of every part that it
 * does not change, so observers detect changes by reference.
 */
export type WatchState = z.infer<typeof watchStateSchema>;

interface WatchOptions {
  sessionId: string;
  setup: AnchorSetup;
  settings: WatchSettings;
  /** Provider timestamp of the last fix before arming. Cached fixes up to it are not judged. */
  previousFixTimestamp?: number;
}

export function createWatchState(options: WatchOptions, reading: ClockReading): WatchState {
  const startedAt = reading.wallMs;
  return {
    sessionId: options.sessionId,
    startedAt,
    endedAt: null,
    setup: options.setup,
    settings: options.settings,
    clock: createWatchClock(reading),
    timeline: createFixTimeline(options.previousFixTimestamp),
    latestFix: null,
    acceptedFix: null,
    unconfirmedFix: null,
    maxDistanceM: 0,
    breach: null,
    consecutiveBreachCount: 0,
    acknowledgedExcessM: 0,
    detection: createDetection(),
    excursion: null,
    gps: {
      isProviderOn: true,
      isConfirmed: false,
      lastFixAt: startedAt,
      lastAcceptedAt: startedAt,
      graceUntil: startedAt,
    },
    battery: { pct: null, isCharging: false, isFallingOnCharge: false, firedKinds: [] },
    alarms: {},
    alarmCount: 0,
    latestGap: null,
  };
}
