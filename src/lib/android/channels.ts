import * as Notifications from 'expo-notifications';

import type { AlarmNotification } from '@ports/alarmOutput';

import { ALARM_VIBRATION_PATTERN_MS } from '../system/vibrator';

/** A channel's sound and vibration are immutable. Increment the version to change them. */
const ALARM_CHANNEL_PREFIX = 'alarm-v1-';
const REMINDER_CHANNEL_ID = 'reminders-v1';

const createdChannelIds = new Set<string>();

async function ensureChannel(
  id: string,
  channel: Notifications.NotificationChannelInput,
): Promise<string> {
  if (!createdChannelIds.has(id)) await Notifications.setNotificationChannelAsync(id, channel);
  createdChannelIds.add(id);
  return id;
}

/** Resolves to the channel's ID. notify-kit posts to it but cannot create one with alarm usage. */
export function ensureAlarmChannel({ sound, vibrate }: AlarmNotification): Promise<string> {
  return ensureChannel(`${ALARM_CHANNEL_PREFIX}${sound}${vibrate ? '-vibrate' : ''}`, {
    name: `Alarm: ${sound}${vibrate ? ' with vibration' : ''}`,
    importance: Notifications.AndroidImportance.HIGH,
    sound: `${sound}.wav`,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: vibrate,
    ...(vibrate && { vibrationPattern: ALARM_VIBRATION_PATTERN_MS }),
  });
}

export function ensureReminderChannel(): Promise<string> {
  return ensureChannel(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** The ID of an alarm channel that the user has disabled or muted, if there is one. */
export async function findMutedAlarmChannelId(): Promise<string | undefined> {
  const channels = await Notifications.getNotificationChannelsAsync();
  return channels
    .filter(({ id }) => id.startsWith(ALARM_CHANNEL_PREFIX))
    .find(({ importance, sound }) => importance < Notifications.AndroidImportance.DEFAULT || !sound)
    ?.id;
}
