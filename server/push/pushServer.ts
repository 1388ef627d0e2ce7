import type { Server } from 'node:http';

import { WebSocketServer, type RawData, type WebSocket } from 'ws';

import { idSchema } from '@core/wire/fields';
import { PUSH_HEARTBEAT_INTERVAL_MS, pushAuthenticationSchema } from '@core/wire/push';

import type { BoatCredentials } from '../access/accessQueries';
import type { ServerContext } from '../context';
import { hashSecret } from '../secrets';
import { ChangeListener } from './changeListener';
import { CLOSE_CODES, sendMessage, Subscriptions } from './subscriptions';

const PUSH_PATH = /^\/boats\/([^/]+)\/push$/;
const MAX_PAYLOAD_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

function parseCredentials(url: string, message: RawData): BoatCredentials | null {
  try {
    const { token } = pushAuthenticationSchema.parse(JSON.parse(message.toString()));
    return { tokenHash: hashSecret(token), boatId: idSchema.parse(PUSH_PATH.exec(url)?.[1]) };
  } catch {
    return null;
  }
}

/** Terminates `socket` when a ping stays unanswered for one interval. */
function startHeartbeat(socket: WebSocket): void {
  let isAwaitingPong = false;
  const timer = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
    sendMessage(socket, { type: 'heartbeat' });
  }, PUSH_HEARTBEAT_INTERVAL_MS);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(timer));
}

function acceptSocket(socket: WebSocket, url: string, subscriptions: Subscriptions): void {
  const timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
  // ws closes the socket itself after a protocol error, but throws if the event has no listener.
  socket.on('error', () => {});
  socket.once('close', () => clearTimeout(timeout));
  socket.once('message', (message) => {
    clearTimeout(timeout);
    const credentials = parseCredentials(url, message);
    if (!credentials) return socket.close(CLOSE_CODES.policyViolation);
    subscriptions.addSocket(socket, credentials);
    startHeartbeat(socket);
  });
}

export async function startPushServer(httpServer: Server, context: ServerContext) {
  const subscriptions = new Subscriptions(context);
  const listener = new ChangeListener(context, subscriptions);
  await listener.connect();

  const socketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_PAYLOAD_BYTES });
  httpServer.on('upgrade', (request, stream, head) => {
    socketServer.handleUpgrade(request, stream, head, (socket) =>
      acceptSocket(socket, request.url ?? '', subscriptions),
    );
  });

  return {
    async close(): Promise<void> {
      socketServer.close();
      socketServer.clients.forEach((socket) => socket.close(CLOSE_CODES.goingAway));
      await listener.close();
    },
    terminateSockets: () => socketServer.clients.forEach((socket) => socket.terminate()),
  };
}
