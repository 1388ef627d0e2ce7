import type { AppProcess } from './appProcess';
import type { NotificationCenter, PostedNotification } from './notificationCenter';
import type { PhoneState } from './phoneState';

const EventType = { ACTION_PRESS: 2, DELIVERED: 3 };
const AlarmType = { SET_ALARM_CLOCK: 4 };
const INEXACT_ALARM_DELAY_MS = 10 * 60_000;

function convertNotification(state: PhoneState, notification): PostedNotification {
  function emitEvent(type: number, pressAction?) {
    const eventName = state.isForeground ? 'notifyKitForeground' : 'notifyKitBackground';
    state
      .wakeProcess('notification')
      ?.emitEvent(eventName, { type, detail: { notification, pressAction } });
  }

  const { id, title, body, android } = notification;
  return {
    id,
    title,
    body,
    channelId: android.channelId,
    hasSound: true,
    loopsSound: android.loopSound,
    buttons: (android.actions ?? []).map((action) => ({
      title: action.title,
      opensApp: action.pressAction.launchActivity !== undefined,
      press: () => emitEvent(EventType.ACTION_PRESS, action.pressAction),
    })),
    onDelivered: () => emitEvent(EventType.DELIVERED),
  };
}

/** The double of react-native-notify-kit, which is linked on Android only. */
export function createNotifyKitModule(
  state: PhoneState,
  center: NotificationCenter,
  process: AppProcess,
) {
  function createTriggerNotification(notification, { timestamp, alarmManager }) {
    if (timestamp <= state.wallMs) throw new Error(`timestamp ${timestamp} is not in the future`);
    const isExact =
      state.conditions.allowsExactAlarms && alarmManager?.type === AlarmType.SET_ALARM_CLOCK;
    const dueWallMs = timestamp + (isExact ? 0 : INEXACT_ALARM_DELAY_MS);
    center.pending.set(notification.id, {
      notification: convertNotification(state, notification),
      isDue: () => state.wallMs >= dueWallMs,
    });
  }

  return {
    EventType,
    AlarmType,
    TriggerType: { TIMESTAMP: 0 },
    AndroidCategory: { ALARM: 'alarm' },
    AndroidImportance: { HIGH: 4 },
    AndroidVisibility: { PUBLIC: 1 },
    AndroidNotificationSetting: { DISABLED: 0, ENABLED: 1 },
    default: {
      onForegroundEvent: (listener) => process.addListener('notifyKitForeground', listener).remove,
      onBackgroundEvent: (listener) => process.addListener('notifyKitBackground', listener),
      ...process.createNativeCalls({
        createTriggerNotification,
        displayNotification: (notification) =>
          center.deliverNotification(convertNotification(state, notification)),
        cancelTriggerNotification: (id) => center.pending.delete(id),
        cancelDisplayedNotification: (id) => center.dismissNotification(id),
        openNotificationSettings: (channelId) =>
          state.openedSettingsPages.push(`channel ${channelId}`),
        getNotificationSettings: () => ({
          android: { alarm: Number(state.conditions.allowsExactAlarms), fullScreenIntent: 1 },
        }),
      }),
    },
  };
}
