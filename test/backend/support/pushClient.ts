import { on, once } from 'node:events';

import { WebSocket } from 'ws';

import { getPushUrl, pushMessageSchema, type PushMessage } from '@core/wire/push';
import type { BoatCall } from '@ports/backend';

/** Opens the push socket and sends the token. */
export async function connectPush(baseUrl: string, { boatId, token }: BoatCall) {
  const socket = new WebSocket(getPushUrl(baseUrl, boatId));
  const messages = on(socket, 'message');
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));

  /** The next message other than a heartbeat. */
  async function readMessage(): Promise<PushMessage> {
    const { value } = await messages.next();
    const message = pushMessageSchema.parse(JSON.parse(value[0].toString()));
    return message.type === 'heartbeat' ? readMessage() : message;
  }

  return { socket, closeCode, readMessage, firstMessage: await readMessage() };
}
