import { getAlarmTitle } from '@core/alarms/alarmAlerts';
import { Emitter } from '@core/runtime/emitter';
import type { AlarmReport } from '@core/wire/alarmEvent';
import type { PushMessage } from '@core/wire/push';
import type { Reminders } from '@ports/alarmOutput';
import { TransportError, type Backend } from '@ports/backend';
import type { PushCredentials, PushGateway } from '@ports/pushGateway';

/** Raises each alarm as a notification on the same phone, and records the calls. */
export class LocalPushGateway implements PushGateway {
  readonly registeredDeviceIds: string[] = [];
  readonly notifications: { boatId: string; alarmEvent: AlarmReport }[] = [];
  /** Emit on it to simulate a push from the server. */
  readonly messages = new Emitter<PushMessage>();
  readonly subscribe = this.messages.subscribe;
  private credentials: PushCredentials | null = null;

  constructor(
    private readonly backend: Backend,
    private readonly reminders: Reminders,
  ) {}

  registerDevice(deviceId: string, credentials: PushCredentials): void {
    this.registeredDeviceIds.push(deviceId);
    this.credentials = credentials;
  }

  unregisterDevice(): void {
    this.credentials = null;
  }

  async notifyCrew(boatId: string, alarmEvent: AlarmReport, signal?: AbortSignal): Promise<void> {
    if (!this.credentials) throw new TransportError('network');
    await this.backend.reportAlarm({ boatId, token: this.credentials.token, signal }, alarmEvent);
    this.notifications.push({ boatId, alarmEvent });
    const title = getAlarmTitle({ kind: alarmEvent.kind, boundary: null });
    await this.reminders.schedule('local-push', { title, body: 'Sent to the crew.' }, 0);
  }

  maintainConnection(): void {}
}
