import { z } from 'zod';

import { positionSchema } from '../geo/position';
import { alarmEventSchema } from './alarmEvent';
import { countSchema, idSchema, lengthSchema, sequenceSchema, timestampSchema } from './fields';
import { liveStatusSchema, sessionStateSchema } from './live';

/** `lat` and `lon` are the anchor's position. */
export const anchorSessionSchema = positionSchema.extend({
  depthM: lengthSchema,
  bowHeightM: lengthSchema,
  scope: z.number().nonnegative(),
  rodeM: lengthSchema,
  radiusM: lengthSchema,
  radiusManual: z.boolean(),
  bufferM: lengthSchema,
  state: sessionStateSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullish(),
  maxDistanceM: lengthSchema,
  alarmCount: countSchema,
  sequence: sequenceSchema.optional(),
});

export const sessionEndSchema = z.object({
  /** Defaults to the time of arrival. */
  endedAt: timestampSchema.nullish(),
  /** Defaults to the last status that the server received for the session. */
  finalStatus: liveStatusSchema.optional(),
});

/** A status, alarm or share may create the row before the session's own fields arrive. */
export const storedSessionSchema = anchorSessionSchema.partial().extend({
  id: idSchema,
  boatId: idSchema,
  endedAt: timestampSchema.nullable(),
  /** The last status, once the session has ended or another one has replaced it. */
  finalStatus: liveStatusSchema.nullable(),
  alarms: z.array(alarmEventSchema),
});

export type AnchorSession = z.infer<typeof anchorSessionSchema>;
export type SessionEnd = z.infer<typeof sessionEndSchema>;
export type StoredSession = z.infer<typeof storedSessionSchema>;
