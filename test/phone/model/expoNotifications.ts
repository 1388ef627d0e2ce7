import type { AppProcess } from './appProcess';
import {
  ALARM_AUDIO_USAGE,
  AndroidImportance,
  type NotificationCenter,
} from './notificationCenter';
import type { PhoneState } from './phoneState';

/** The double of expo-notifications. Categories and the last response outlive the process. */
export class ExpoNotifications {
  private readonly categories = new Map();
  private lastResponse = null;

  constructor(
    private readonly state: PhoneState,
    private readonly center: NotificationCenter,
  ) {}

  createModule(process: AppProcess) {
    const { center } = this;
    return {
      AndroidImportance,
      AndroidAudioUsage: { ALARM: ALARM_AUDIO_USAGE },
      AndroidAudioContentType: { SONIFICATION: 4 },
      SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
      setNotificationHandler: () => {},
      addNotificationResponseReceivedListener: (listener) =>
        process.addListener('notificationResponse', listener),
      getLastNotificationResponse: () => this.lastResponse,
      clearLastNotificationResponse: () => {
        this.lastResponse = null;
      },
      ...process.createNativeCalls({
        // An existing channel keeps its settings.
        setNotificationChannelAsync: (id, channel) =>
          center.channels.set(id, { id, sound: 'default', ...channel, ...center.channels.get(id) }),
        getNotificationChannelsAsync: () => [...center.channels.values()],
        setNotificationCategoryAsync: (id, actions) => this.categories.set(id, actions),
        scheduleNotificationAsync: (request) => this.scheduleRequest(request),
        cancelScheduledNotificationAsync: (id) => center.pending.delete(id),
        dismissNotificationAsync: (id) => center.dismissNotification(id),
      }),
    };
  }

  private scheduleRequest(request) {
    const { identifier, content, trigger } = request;
    const actions = this.categories.get(content.categoryIdentifier) ?? [];
    const notification = {
      id: identifier,
      title: content.title,
      body: content.body,
      channelId: trigger?.channelId,
      hasSound: content.sound !== false,
      isCritical: content.interruptionLevel === 'critical' && content.sound === 'defaultCritical',
      buttons: actions.map((action) => this.createButton(action, request)),
    };
    if (trigger?.seconds === undefined) return this.center.deliverNotification(notification);
    if (trigger.seconds <= 0) throw new Error(`seconds must be positive, got ${trigger.seconds}`);

    const dueAtS = this.state.elapsedS + trigger.seconds;
    this.center.pending.set(identifier, {
      notification,
      isDue: () => this.state.elapsedS >= dueAtS,
    });
  }

  private createButton({ identifier, buttonTitle, options }, request) {
    return {
      title: buttonTitle,
      opensApp: options.opensAppToForeground,
      press: () => {
        this.lastResponse = { actionIdentifier: identifier, notification: { request } };
        this.state.process?.emitEvent('notificationResponse', this.lastResponse);
      },
    };
  }
}
