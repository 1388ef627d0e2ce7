import escapeHtml from 'escape-html';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  TriggerType,
  type Notification,
} from 'react-native-notify-kit';

import type { AlarmNotification, AlarmNotifier, Watchdog } from '@ports/alarmOutput';
import type { AppLifecycle, Clock } from '@ports/time';

import {
  ALARM_BUTTONS,
  ALARM_NOTIFICATION_ID,
  createAlarmData,
} from '../notifications/alarmActions';
import { createRepeatingNotifier } from '../notifications/repeatingNotifier';
import { createWatchdogSeries } from '../notifications/watchdogSeries';
import { ensureAlarmChannel } from './channels';

const OPEN_APP_ACTION = { id: 'default', launchActivity: 'default' };

async function createLoopingNotification(
  id: string,
  alarm: AlarmNotification,
): Promise<Notification> {
  return {
    id,
    // notify-kit renders both as HTML.
    title: escapeHtml(alarm.title),
    body: escapeHtml(alarm.body),
    android: {
      channelId: await ensureAlarmChannel(alarm),
      category: AndroidCategory.ALARM,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      // The drawable that the expo-notifications config plugin generates.
      smallIcon: 'notification_icon',
      loopSound: true,
      lightUpScreen: true,
      ongoing: true,
      pressAction: OPEN_APP_ACTION,
    },
  };
}

async function postAlarm(alarm: AlarmNotification, alarmIds: string[]): Promise<void> {
  const notification = await createLoopingNotification(ALARM_NOTIFICATION_ID, alarm);
  await notifee.displayNotification({
    ...notification,
    data: createAlarmData(alarmIds),
    android: {
      ...notification.android,
      fullScreenAction: OPEN_APP_ACTION,
      actions: ALARM_BUTTONS.map(({ type, title }) => ({ title, pressAction: { id: type } })),
    },
  });
}

/** It has no full-screen action: that would open the app, and so dismiss it, with nobody awake. */
async function scheduleWatchdog(
  id: string,
  alarm: AlarmNotification,
  delayMs: number,
): Promise<void> {
  await notifee.createTriggerNotification(await createLoopingNotification(id, alarm), {
    type: TriggerType.TIMESTAMP,
    timestamp: Date.now() + delayMs,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
}

export function createAndroidAlarmNotifier(
  clock: Clock,
  subscribe: AlarmNotifier['subscribe'],
): AlarmNotifier {
  return createRepeatingNotifier({
    clock,
    // Opening the notification shade ends a looping sound.
    repeatIntervalMs: 10_000,
    post: postAlarm,
    dismiss: () => notifee.cancelDisplayedNotification(ALARM_NOTIFICATION_ID),
    subscribe,
  });
}

export function createAndroidWatchdog(lifecycle: AppLifecycle): Watchdog {
  return createWatchdogSeries({
    lifecycle,
    // The second one rings if another notification's sound has replaced the first one's loop.
    notificationCount: 2,
    spacingMs: 60_000,
    schedulePending: scheduleWatchdog,
    cancelPending: (id) => notifee.cancelTriggerNotification(id),
    dismissDelivered: (id) => notifee.cancelDisplayedNotification(id),
  });
}
