import { z } from 'zod';

import { ALARM_KINDS, alarmSchema } from '../alarms/alarm';
import { anchorSetupSchema } from '../anchor/anchorSetup';
import { positionSchema } from '../geo/position';
import { MOTIONS } from '../watch/detectionSelectors';
import {
  batteryPctSchema,
  countSchema,
  idSchema,
  lengthSchema,
  sequenceSchema,
  timestampSchema,
} from './fields';
import { rollCallSchema } from './rollCall';

/** Age of a status from which it no longer shows that the boat is watched. */
export const LINK_LOST_AGE_MS = 60_000;

const { lat: latSchema, lon: lonSchema } = positionSchema.shape;

export const sessionStateSchema = z.enum(['idle', 'armed', 'alarm', 'stale', 'ended']);

/** What the primary writes. */
export const liveStatusSchema = z.object({
  sessionId: idSchema,
  state: sessionStateSchema,
  /** These four describe the newest accepted fix, and are null until there is one. */
  lat: latSchema.nullable(),
  lon: lonSchema.nullable(),
  accuracyM: lengthSchema.nullable(),
  distanceM: lengthSchema.nullable(),
  anchorLat: latSchema,
  anchorLon: lonSchema,
  radiusM: lengthSchema,
  bufferM: lengthSchema,
  batteryPct: batteryPctSchema.nullable(),
  /** Orders writes that have no `sequence`. It is never used to measure age. */
  updatedAt: timestampSchema.optional(),
  sequence: sequenceSchema.optional(),
  /** The primary's watch time, to which `fixTimeMs` and the times in `alarms` are relative. */
  watchTimeMs: z.number().optional(),
  fixTimeMs: z.number().optional(),
  fixAgeMs: z.number().optional(),
  /** Accuracy of the newest fix, accepted or not. */
  latestAccuracyM: lengthSchema.nullable().optional(),
  /** Marks a `stale` watch that is waiting for its first fix. */
  isStarting: z.boolean().optional(),
  setup: anchorSetupSchema.optional(),
  alarms: z
    .array(alarmSchema.extend({ id: idSchema }))
    .max(ALARM_KINDS.length)
    .optional(),
  isDragAlertOff: z.boolean().optional(),
  motion: z.enum(MOTIONS).optional(),
  driftSpeedMPerS: z.number().nullable().optional(),
  steadyMarginM: z.number().nullable().optional(),
});

export const liveWriteResultSchema = z.object({
  /** False if the server holds a newer status, or the session has ended or been deleted. */
  isApplied: z.boolean(),
  /** The highest sequence that the server holds. The next write must exceed it. */
  sequence: sequenceSchema.nullable(),
});

/** Identifies one ring of an alarm or a roll call. */
export const ringSchema = z.object({ alarmId: idSchema, ringCount: countSchema });

const acknowledgementSchema = ringSchema.extend({ deviceId: idSchema, deviceName: z.string() });

const boatActivitySchema = z.object({
  boatId: idSchema,
  boatName: z.string(),
  primaryDeviceId: idSchema.nullable(),
  /** Increases with each change of the status. A reader discards a view with a lower value. */
  revision: z.number(),
  /** Those of the open alarms and the running roll call, oldest first. */
  acknowledgements: z.array(acknowledgementSchema),
  rollCall: rollCallSchema.nullable(),
});

/** What members read. `sessionId` is null before the first watch and after its deletion. */
export const liveViewSchema = z.union([
  boatActivitySchema.extend({
    ...liveStatusSchema.shape,
    /** Arrival time and age of the status, both on the server's clock. */
    updatedAt: timestampSchema,
    ageMs: z.number(),
  }),
  boatActivitySchema.extend({ sessionId: z.null(), state: z.literal('idle') }),
]);

export type LiveStatus = z.infer<typeof liveStatusSchema>;
export type LiveWriteResult = z.infer<typeof liveWriteResultSchema>;
export type Ring = z.infer<typeof ringSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
export type BoatActivity = z.infer<typeof boatActivitySchema>;
export type LiveView = z.infer<typeof liveViewSchema>;

/** The value that orders `status` among the writes of one primary. */
export function getWriteSequence(status: LiveStatus, arrivalTimeMs: number): number {
  return status.sequence ?? (status.updatedAt ? Date.parse(status.updatedAt) : arrivalTimeMs);
}

export function markStatusEnded(status: LiveStatus): LiveStatus {
  return { ...status, state: 'ended', isStarting: false, alarms: [] };
}
