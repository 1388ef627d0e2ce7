import type { AlarmReport } from '@core/wire/alarmEvent';
import type { PushMessage } from '@core/wire/push';

import type { Unsubscribe } from './subscription';

export interface PushCredentials {
  boatId: string;
  token: string;
}

export interface PushGateway {
  /** Starts to send and receive as `deviceId`. It replaces any earlier registration. */
  registerDevice(deviceId: string, credentials: PushCredentials): void;
  unregisterDevice(): void;
  /** Delivers an alarm to every member at once. Rejects like a `Backend` method. */
  notifyCrew(boatId: string, alarmEvent: AlarmReport, signal?: AbortSignal): Promise<void>;
  subscribe(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reopens a closed or silent connection when due. Call it on each tick with monotonic time. */
  maintainConnection(elapsedMs: number): void;
}
