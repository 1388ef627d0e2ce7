import { z } from 'zod';

import { alarmKindSchema, type Alarm } from '../alarms/alarm';
import { formatTimestamp } from '../units/time';
import { countSchema, idSchema, lengthSchema, timestampSchema } from './fields';
import { liveStatusSchema } from './live';

export const alarmEventSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  kind: alarmKindSchema,
  firedAt: timestampSchema,
  ackAt: timestampSchema.nullish(),
  /** Set by the server to the primary that reported `ackAt`. */
  ackDeviceId: idSchema.nullish(),
  distanceM: lengthSchema.nullish(),
  ringCount: countSchema.optional(),
});

export const alarmReportSchema = alarmEventSchema.extend({
  /** The status at the time of sending. It is stored with the event, so push and poll agree. */
  live: liveStatusSchema.optional(),
});

export type AlarmEvent = z.infer<typeof alarmEventSchema>;
export type AlarmReport = z.infer<typeof alarmReportSchema>;

export function createAlarmEvent(sessionId: string, alarm: Alarm): AlarmEvent {
  return {
    id: alarm.id,
    sessionId,
    kind: alarm.kind,
    firedAt: formatTimestamp(alarm.firedAt),
    ackAt: alarm.ackAt === null ? null : formatTimestamp(alarm.ackAt),
    distanceM: alarm.distanceM,
    ringCount: alarm.ringCount,
  };
}
