import { z } from 'zod';

import { alarmSchema, type Alarm } from '../alarms/alarm';
import { anchorSetupSchema } from '../anchor/anchorSetup';
import { fixSchema } from '../watch/fix';
import { gapSchema, type Gap, type WatchState } from '../watch/watchState';
import { findGpsGap } from './sessionSummary';

const setupEventSchema = z.object({
  type: z.literal('setup'),
  appliedAt: z.number(),
  setup: anchorSetupSchema,
});

const loggedAlarmSchema = alarmSchema
  .pick({ id: true, kind: true, firedAt: true, ackAt: true, distanceM: true, boundary: true })
  .extend({
    type: z.literal('alarm'),
    /** The last accepted fix at `firedAt`, which thinning may have left out of the track. */
    fix: fixSchema.nullable(),
  });

export const sessionEventSchema = z.discriminatedUnion('type', [
  setupEventSchema,
  loggedAlarmSchema,
  gapSchema.extend({ type: z.literal('gap') }),
]);

export type SetupEvent = z.infer<typeof setupEventSchema>;
export type LoggedAlarm = z.infer<typeof loggedAlarmSchema>;
export type SessionEvent = z.infer<typeof sessionEventSchema>;

/** An alarm is logged when it fires and again when it is first acknowledged. */
function isAlarmEventDue(previousAlarm: Alarm | undefined, alarm: Alarm): boolean {
  if (previousAlarm?.id !== alarm.id) return true;
  return previousAlarm.ackAt === null && alarm.ackAt !== null;
}

function getAlarmEvents(previous: WatchState | null, next: WatchState): LoggedAlarm[] {
  if (previous?.alarms === next.alarms) return [];
  return Object.values(next.alarms)
    .filter((alarm) => isAlarmEventDue(previous?.alarms[alarm.kind], alarm))
    .map((alarm) => {
      const fix = alarm.firedAt === next.clock.nowMs ? next.acceptedFix : null;
      return loggedAlarmSchema.parse({ ...alarm, type: 'alarm', fix });
    });
}

function getFinishedGaps(previous: WatchState | null, next: WatchState): Gap[] {
  const gap = next.latestGap;
  if (!gap || gap === previous?.latestGap) return [];
  // The watch reports only the downtime when the app stopped in the middle of a GPS outage.
  const precedingGap = findGpsGap(previous ?? next, gap.startedAt);
  return gap.cause === 'app_stopped' && precedingGap ? [precedingGap, gap] : [gap];
}

/**
 * What a transition of the watch adds to its session's log. With no `previous` state it logs all
 * that `next` holds, which restores any event that a kill kept from being saved.
 */
export function getSessionEvents(previous: WatchState | null, next: WatchState): SessionEvent[] {
  const events: SessionEvent[] = getAlarmEvents(previous, next);
  for (const gap of getFinishedGaps(previous, next)) events.push({ type: 'gap', ...gap });
  if (previous?.setup !== next.setup) {
    events.push({ type: 'setup', appliedAt: next.clock.nowMs, setup: next.setup });
  }
  return events;
}
