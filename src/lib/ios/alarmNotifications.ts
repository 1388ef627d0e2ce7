import * as Notifications from 'expo-notifications';

import { runGuarded } from '@core/runtime/runGuarded';
import type { AlarmAction } from '@core/watch/watchEvent';
import type { AlarmNotification, AlarmNotifier, Watchdog } from '@ports/alarmOutput';
import type { Unsubscribe } from '@ports/subscription';
import type { AppLifecycle, Clock } from '@ports/time';

import {
  ALARM_BUTTONS,
  ALARM_NOTIFICATION_ID,
  createAlarmData,
  parseAlarmAction,
} from '../notifications/alarmActions';
import { createRepeatingNotifier } from '../notifications/repeatingNotifier';
import { createWatchdogSeries } from '../notifications/watchdogSeries';
import type { CriticalAlertPermission } from './criticalAlerts';

const ALARM_CATEGORY_ID = 'alarm';

/** Only a critical alert passes the mute switch, and the library offers one sound for it. */
function createContent(
  { title, body, sound }: AlarmNotification,
  criticalAlerts: CriticalAlertPermission,
): Notifications.NotificationContentInput {
  return criticalAlerts.isGranted
    ? { title, body, sound: 'defaultCritical', interruptionLevel: 'critical' }
    : { title, body, sound: `${sound}.wav`, interruptionLevel: 'timeSensitive' };
}

/** The buttons open the app, because a press that does not is lost when the process has ended. */
function registerAlarmCategory() {
  const actions = ALARM_BUTTONS.map(({ type, title }) => ({
    identifier: type,
    buttonTitle: title,
    options: { opensAppToForeground: true },
  }));
  return Notifications.setNotificationCategoryAsync(ALARM_CATEGORY_ID, actions);
}

function subscribeToActions(listener: (action: AlarmAction) => void): Unsubscribe {
  function handleResponse({ actionIdentifier, notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    const action = parseAlarmAction(actionIdentifier, notification.request.content.data);
    if (action) listener(action);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createIosAlarmNotifier(
  clock: Clock,
  criticalAlerts: CriticalAlertPermission,
): AlarmNotifier {
  void runGuarded('registerAlarmCategory', registerAlarmCategory);
  return createRepeatingNotifier({
    clock,
    // iOS plays a notification's sound once.
    repeatIntervalMs: 25_000,
    post: (alarm, alarmIds) =>
      Notifications.scheduleNotificationAsync({
        identifier: ALARM_NOTIFICATION_ID,
        content: {
          ...createContent(alarm, criticalAlerts),
          categoryIdentifier: ALARM_CATEGORY_ID,
          data: createAlarmData(alarmIds),
        },
        trigger: null,
      }),
    dismiss: () => Notifications.dismissNotificationAsync(ALARM_NOTIFICATION_ID),
    subscribe: subscribeToActions,
  });
}

export function createIosWatchdog(
  lifecycle: AppLifecycle,
  criticalAlerts: CriticalAlertPermission,
): Watchdog {
  return createWatchdogSeries({
    lifecycle,
    notificationCount: 10,
    spacingMs: 30_000,
    schedulePending: (identifier, alarm, delayMs) =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: createContent(alarm, criticalAlerts),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: Math.ceil(delayMs / 1000),
        },
      }),
    cancelPending: Notifications.cancelScheduledNotificationAsync,
    dismissDelivered: Notifications.dismissNotificationAsync,
  });
}
