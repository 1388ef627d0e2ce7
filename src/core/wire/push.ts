import { z } from 'zod';

import { alarmEventSchema } from './alarmEvent';
import { liveViewSchema } from './live';
import { refusalSchema } from './refusal';

export const PUSH_HEARTBEAT_INTERVAL_MS = 20_000;

/** The only message that a client sends. It keeps the token out of the URL and of proxy logs. */
export const pushAuthenticationSchema = z.object({ token: z.string() });

export const pushMessageSchema = z.discriminatedUnion('type', [
  /** Sent after authentication, and when state, alarms, acknowledgements or the boat change. */
  z.object({ type: z.literal('live'), live: liveViewSchema }),
  /** Sent once for each ring. `live.alarms` says whether the alarm is still sounding. */
  z.object({ type: z.literal('alarm'), alarm: alarmEventSchema, live: liveViewSchema }),
  /** Sent before the server closes the socket of a device that has no access. */
  refusalSchema.extend({ type: z.literal('refused') }),
  /** Lets a client detect a dead socket, as WebSocket pings are invisible to JavaScript. */
  z.object({ type: z.literal('heartbeat') }),
]);

export type PushMessage = z.infer<typeof pushMessageSchema>;

export function getPushUrl(baseUrl: string, boatId: string): string {
  return `${baseUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/boats/${boatId}/push`;
}
