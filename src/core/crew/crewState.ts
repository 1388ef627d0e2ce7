import { z } from 'zod';

import {
  resumeClock,
  watchClockSchema,
  type ClockReading,
  type WatchClock,
} from '../watch/watchClock';
import { LINK_LOST_AGE_MS, liveViewSchema, ringSchema } from '../wire/live';
import { crewNoticeSchema } from './crewNotice';
import type { Membership } from './identity';

/** The conditions on which an acknowledged ring sounds again. */
const ringRepeatSchema = z.object({
  /** Null once the cause has ended. Its return then sounds without delay. */
  dueAt: z.number().nullable(),
  /** Distance past the boundary at the acknowledgement. */
  excessM: z.number(),
});

/** This phone's own Silence or Acknowledge of one ring. */
const ringResponseSchema = ringSchema.extend({
  /** Not always a UUID: the link-lost alert has a fixed id. */
  alarmId: z.string(),
  /** End of the snooze, or null for an acknowledgement. */
  resumeAt: z.number().nullable(),
  /** Null for a snooze, and for an alert of a kind that does not repeat. */
  repeat: ringRepeatSchema.nullable(),
});

/** All times are `clock.nowMs` values of this phone. */
export const crewStateSchema = z.object({
  clock: watchClockSchema,
  /** The membership that the state belongs to. Both are null on a solo phone. */
  boatId: z.string().nullable(),
  deviceId: z.string().nullable(),
  view: liveViewSchema.nullable(),
  viewReceivedAt: z.number(),
  /** Whether `view` describes this phone's own watch, which needs no second alarm. */
  isOwnWatch: z.boolean(),
  /** Whether the phone receives the boat's status. */
  isListening: z.boolean(),
  /** Whether the phone keeps running in the background for the boat's watch. */
  isOnWatch: z.boolean(),
  /** Set by the user, until the app is next opened. */
  isOffWatch: z.boolean(),
  isLapsed: z.boolean(),
  /** An outdated `view` sounds nothing before this time, so that a poll can replace it first. */
  graceUntil: z.number(),
  responses: z.array(ringResponseSchema),
  notice: crewNoticeSchema.nullable(),
});

export type RingRepeat = z.infer<typeof ringRepeatSchema>;
export type RingResponse = z.infer<typeof ringResponseSchema>;
export type CrewState = z.infer<typeof crewStateSchema>;

export function createCrewState(clock: WatchClock, membership: Membership | null): CrewState {
  return {
    clock,
    boatId: membership?.boat.id ?? null,
    deviceId: membership?.deviceId ?? null,
    view: null,
    viewReceivedAt: clock.nowMs,
    isOwnWatch: false,
    isListening: false,
    isOnWatch: false,
    isOffWatch: false,
    isLapsed: false,
    graceUntil: 0,
    responses: [],
    notice: null,
  };
}

/** Adapts a stored state to a new process. A start on screen counts as opening the app. */
export function resumeCrewState(
  state: CrewState,
  reading: ClockReading,
  isForeground: boolean,
): CrewState {
  const isOffWatch = state.isOffWatch && !isForeground;
  const clock = resumeClock(state.clock, reading);
  // A view saved before the wall clock was set back has an unknown age, so it counts as outdated.
  const isAgeUnknown = reading.wallMs < state.clock.wallMs;
  const viewReceivedAt = state.viewReceivedAt - (isAgeUnknown ? LINK_LOST_AGE_MS : 0);
  return { ...state, clock, viewReceivedAt, isListening: false, isOffWatch };
}
