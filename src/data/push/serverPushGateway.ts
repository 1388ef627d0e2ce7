import { Emitter } from '@core/runtime/emitter';
import { getBackoffMs } from '@core/sync/backoff';
import type { AlarmReport } from '@core/wire/alarmEvent';
import {
  getPushUrl,
  PUSH_HEARTBEAT_INTERVAL_MS,
  pushMessageSchema,
  type PushMessage,
} from '@core/wire/push';
import { TransportError, type Backend } from '@ports/backend';
import type { PushCredentials, PushGateway } from '@ports/pushGateway';

const CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 2.5 * PUSH_HEARTBEAT_INTERVAL_MS;
const MAX_RECONNECT_DELAY_MS = 30_000;

function parseMessage(text: string): PushMessage | null {
  try {
    return pushMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Sends alarms to our own server, and receives its pushes over a WebSocket. It uses no timers. */
export class ServerPushGateway implements PushGateway {
  private readonly messages = new Emitter<PushMessage>();
  readonly subscribe = this.messages.subscribe;
  private credentials: PushCredentials | null = null;
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private elapsedMs = 0;
  /** When an open socket counts as dead, or a closed one is reopened. */
  private deadlineMs = -Infinity;

  constructor(
    private readonly baseUrl: string,
    private readonly backend: Backend,
    private readonly createSocket = (url: string) => new WebSocket(url),
  ) {}

  /** The server derives the device from the token. */
  registerDevice(_deviceId: string, credentials: PushCredentials): void {
    this.unregisterDevice();
    this.credentials = credentials;
  }

  unregisterDevice(): void {
    this.credentials = null;
    this.failureCount = 0;
    this.deadlineMs = -Infinity;
    this.closeSocket();
  }

  async notifyCrew(boatId: string, alarmEvent: AlarmReport, signal?: AbortSignal): Promise<void> {
    if (!this.credentials) throw new TransportError('network');
    await this.backend.reportAlarm({ boatId, token: this.credentials.token, signal }, alarmEvent);
  }

  maintainConnection(elapsedMs: number): void {
    this.elapsedMs = elapsedMs;
    if (!this.baseUrl || !this.credentials || elapsedMs < this.deadlineMs) return;
    if (this.socket) this.scheduleReconnect();
    else this.openSocket(this.credentials);
  }

  private openSocket({ boatId, token }: PushCredentials): void {
    try {
      const socket = this.createSocket(getPushUrl(this.baseUrl, boatId));
      this.socket = socket;
      this.deadlineMs = this.elapsedMs + CONNECT_TIMEOUT_MS;
      socket.onopen = () => socket.send(JSON.stringify({ token }));
      socket.onmessage = ({ data }) => {
        if (this.socket === socket) this.handleMessage(String(data));
      };
      socket.onerror = socket.onclose = () => {
        if (this.socket === socket) this.scheduleReconnect();
      };
    } catch {
      this.scheduleReconnect();
    }
  }

  private handleMessage(text: string): void {
    const message = parseMessage(text);
    if (!message) return;
    if (message.type !== 'refused') this.failureCount = 0;
    this.deadlineMs = this.elapsedMs + IDLE_TIMEOUT_MS;
    this.messages.emit(message);
  }

  private scheduleReconnect(): void {
    this.failureCount += 1;
    this.deadlineMs = this.elapsedMs + getBackoffMs(this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.closeSocket();
  }

  private closeSocket(): void {
    const { socket } = this;
    this.socket = null;
    socket?.close();
  }
}
