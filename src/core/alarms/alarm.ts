import { z } from 'zod';

import { boundarySchema } from '../anchor/boundaries';
import { MINUTE_MS } from '../units/time';

/** Kinds raised by the watch, in descending priority. */
export const ALARM_KINDS = [
  'drag',
  'gps_lost',
  'stale',
  'drag_warning',
  'battery_critical',
  'battery_low',
] as const;

/** Everything that can sound on a phone, in descending priority. */
export const ALERT_KINDS = [...ALARM_KINDS, 'link_lost', 'test'] as const;

export const SNOOZE_DURATION_MS = 60_000;

/** Delay before an acknowledged alarm whose cause remains sounds again. Other kinds never do. */
export const REPEAT_DELAY_MS: Partial<Record<AlertKind, number>> = {
  drag: 2 * MINUTE_MS,
  stale: 10 * MINUTE_MS,
  gps_lost: 10 * MINUTE_MS,
};

/** An acknowledged drag alarm sounds again once the boat is this much further out. */
export const DRAG_REPEAT_DISTANCE_M = 15;

export const alarmKindSchema = z.enum(ALARM_KINDS);

/**
 * - `sounding`: audible and on screen.
 * - `silenced`: on screen, inaudible until `resumeAt`.
 * - `latched`: on screen and inaudible. The cause has ended but nobody has acknowledged it.
 * - `acknowledged`: off screen. The cause remains, so it sounds again at `resumeAt`.
 * - `closed`: finished.
 */
const alarmPhaseSchema = z.enum(['sounding', 'silenced', 'latched', 'acknowledged', 'closed']);

export const alarmSchema = z.object({
  /** A UUID. */
  id: z.string(),
  kind: alarmKindSchema,
  phase: alarmPhaseSchema,
  /** False once the boat is back inside, GPS has returned or the battery is charging. */
  isCauseActive: z.boolean(),
  /** Number of transitions into `sounding`. `id` and `ringCount` together identify one ring. */
  ringCount: z.number().int(),
  firedAt: z.number(),
  /** Time of the latest acknowledgement. */
  ackAt: z.number().nullable(),
  resumeAt: z.number().nullable(),
  /** Distance from the anchor at `firedAt`. */
  distanceM: z.number().nullable(),
  /** The boundary that was crossed. Null for every kind but `drag`. */
  boundary: boundarySchema.nullable(),
});

export type AlarmKind = z.infer<typeof alarmKindSchema>;
export type AlertKind = (typeof ALERT_KINDS)[number];
export type Alarm = z.infer<typeof alarmSchema>;

export function isAwaitingAcknowledgement({ phase }: Pick<Alarm, 'phase'>): boolean {
  return phase === 'sounding' || phase === 'silenced' || phase === 'latched';
}

export function isActiveGpsAlarm({ kind, isCauseActive }: Alarm): boolean {
  return isCauseActive && (kind === 'stale' || kind === 'gps_lost');
}
