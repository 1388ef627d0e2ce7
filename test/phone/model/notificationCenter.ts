import { IS_ANDROID, type PhoneState } from './phoneState';

export const ALARM_AUDIO_USAGE = 4;
export const AndroidImportance = { NONE: 2, DEFAULT: 5, HIGH: 6 };

const SINGLE_SOUND_DURATION_S = 12;

export interface PostedNotification {
  id: string;
  title: string;
  body: string;
  channelId?: string;
  hasSound: boolean;
  loopsSound?: boolean;
  isCritical?: boolean;
  buttons: { title: string; opensApp: boolean; press(): void }[];
  onDelivered?(): void;
}

/** The system's notifications, which outlive the process. */
export class NotificationCenter {
  readonly channels = new Map();
  readonly delivered = new Map<string, PostedNotification>();
  readonly pending = new Map<string, { notification: PostedNotification; isDue(): boolean }>();
  /** The system plays one notification sound at a time. */
  private sound: { notification: PostedNotification; endsAtS: number } | null = null;

  constructor(private readonly state: PhoneState) {}

  isAudible() {
    if (!this.sound || this.state.elapsedS >= this.sound.endsAtS) return false;
    const { channelId, isCritical } = this.sound.notification;
    const { isMuted, alarmVolume, allowsCriticalAlerts } = this.state.conditions;
    const usage = this.channels.get(channelId)?.audioAttributes?.usage;
    if (usage === ALARM_AUDIO_USAGE) return alarmVolume > 0;
    return !isMuted || (isCritical === true && allowsCriticalAlerts);
  }

  /** As opening Android's notification shade does. */
  stopSound() {
    this.sound = null;
  }

  deliverNotification(notification: PostedNotification) {
    if (this.isBlocked(notification)) return;
    this.delivered.set(notification.id, notification);
    if (notification.hasSound) {
      const durationS = notification.loopsSound ? Infinity : SINGLE_SOUND_DURATION_S;
      this.sound = { notification, endsAtS: this.state.elapsedS + durationS };
    }
    // The event reaches the app after the call that posted the notification has returned.
    void Promise.resolve().then(notification.onDelivered);
  }

  dismissNotification(id: string) {
    this.delivered.delete(id);
    if (this.sound?.notification.id === id) this.stopSound();
  }

  advanceSecond() {
    for (const [id, { notification, isDue }] of this.pending) {
      if (!isDue()) continue;
      this.pending.delete(id);
      this.deliverNotification(notification);
    }
  }

  private isBlocked({ channelId }: PostedNotification) {
    if (this.state.conditions.notificationPermission !== 'granted') return true;
    const importance = this.channels.get(channelId)?.importance ?? AndroidImportance.NONE;
    return IS_ANDROID && importance === AndroidImportance.NONE;
  }
}
