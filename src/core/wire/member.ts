import { z } from 'zod';

import { batteryPctSchema, idSchema, nameSchema, sequenceSchema, timestampSchema } from './fields';

/** Interval at which a phone on watch reports its presence. */
export const PRESENCE_INTERVAL_MS = 30_000;
const PRESENCE_TIMEOUT_MS = 3 * PRESENCE_INTERVAL_MS;

export const DEFAULT_DEVICE_NAME = 'Phone';

/** `not_permitted`: a permission or system setting keeps the phone from ringing while locked. */
const reportedWakeStateSchema = z.enum(['ready', 'off_watch', 'not_permitted']);

export const presenceSchema = z.object({
  wakeState: reportedWakeStateSchema,
  batteryPct: batteryPctSchema.nullable(),
  deviceName: nameSchema.optional(),
  sequence: sequenceSchema.optional(),
});

export const memberSchema = z.object({
  /** The device's id. */
  id: idSchema,
  name: z.string(),
  role: z.enum(['primary', 'secondary']),
  isOwner: z.boolean(),
  lastSeenAt: timestampSchema,
  /** Measured on the server's clock. */
  lastSeenAgeMs: z.number(),
  batteryPct: batteryPctSchema.nullable(),
  /** Only a `ready` phone can be woken. */
  wakeState: z.enum([...reportedWakeStateSchema.options, 'unreachable']),
});

export type Presence = z.infer<typeof presenceSchema>;
export type Member = z.infer<typeof memberSchema>;
export type WakeState = Member['wakeState'];

/** A `ready` report expires, because a dead phone cannot withdraw it. */
export function getWakeState(reportedState: WakeState, lastSeenAgeMs: number): WakeState {
  const hasExpired = reportedState === 'ready' && lastSeenAgeMs > PRESENCE_TIMEOUT_MS;
  return hasExpired ? 'unreachable' : reportedState;
}
