import type { WebSocket } from 'ws';

import type { AlarmEvent } from '@core/wire/alarmEvent';
import type { PushMessage } from '@core/wire/push';
import { RefusalError } from '@core/wire/refusal';

import type { BoatCredentials } from '../access/accessQueries';
import type { ServerContext } from '../context';
import { readLiveView } from '../live/liveView';
import { describeError } from '../logging';
import type { BoatChange } from './boatChanges';

export const CLOSE_CODES = { goingAway: 1001, policyViolation: 1008, tryAgainLater: 1013 };

/** Leaves room for sockets that a reconnecting phone has abandoned. */
const MAX_SOCKET_COUNT_PER_DEVICE = 3;

interface Subscription extends BoatCredentials {
  socket: WebSocket;
  /** Deliveries are chained, so that a socket receives its views in order. */
  lastDelivery: Promise<void>;
}

export function sendMessage(socket: WebSocket, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}

/** The sockets of this process, by boat. Each delivery checks the device's access afresh. */
export class Subscriptions {
  private readonly byBoatId = new Map<string, Set<Subscription>>();

  constructor(private readonly context: ServerContext) {}

  addSocket(socket: WebSocket, credentials: BoatCredentials): void {
    const { boatId, tokenHash } = credentials;
    const subscription = { ...credentials, socket, lastDelivery: Promise.resolve() };
    const subscriptions = this.byBoatId.get(boatId) ?? new Set();
    this.byBoatId.set(boatId, subscriptions.add(subscription));
    socket.once('close', () => {
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) this.byBoatId.delete(boatId);
    });

    const sameDevice = [...subscriptions].filter((other) => other.tokenHash.equals(tokenHash));
    for (const excess of sameDevice.slice(0, -MAX_SOCKET_COUNT_PER_DEVICE)) {
      excess.socket.terminate();
    }
    this.queueDelivery(subscription);
  }

  handleChange({ boatId, alarm }: BoatChange): void {
    this.byBoatId.get(boatId)?.forEach((subscription) => this.queueDelivery(subscription, alarm));
  }

  refreshAll(): void {
    for (const boatId of this.byBoatId.keys()) this.handleChange({ boatId });
  }

  private queueDelivery(subscription: Subscription, alarm?: AlarmEvent): void {
    subscription.lastDelivery = subscription.lastDelivery.then(() =>
      this.deliverView(subscription, alarm),
    );
  }

  private async deliverView(subscription: Subscription, alarm?: AlarmEvent): Promise<void> {
    const { socket } = subscription;
    if (socket.readyState !== socket.OPEN) return;
    try {
      const live = await readLiveView(this.context, subscription);
      sendMessage(socket, alarm ? { type: 'alarm', alarm, live } : { type: 'live', live });
    } catch (error) {
      if (error instanceof RefusalError && error.status < 500) {
        sendMessage(socket, { type: 'refused', ...error.toJSON() });
        socket.close(CLOSE_CODES.policyViolation);
      } else {
        // The client reconnects and then receives the view that it missed.
        this.context.logger.warn(describeError(error), 'Push delivery failed');
        socket.close(CLOSE_CODES.tryAgainLater);
      }
    }
  }
}
