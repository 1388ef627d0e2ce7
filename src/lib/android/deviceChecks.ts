import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';
import { getRingerMode, RINGER_MODE } from 'react-native-volume-manager';

import type { DeviceCheckResults } from '@core/readiness/deviceChecks';

import { FULL_VOLUME, MIN_AUDIBLE_VOLUME } from '../audio/volumeLevels';
import { createDeviceChecks } from '../system/deviceChecks';
import {
  LOCATION_RESOLVERS,
  readLocationChecks,
  requestOrOpenSettings,
} from '../system/permissions';
import { ensureReminderChannel, findMutedAlarmChannelId } from './channels';
import { readLowestStreamVolume, setStreamVolumes } from './volume';

/** `NotificationManager.INTERRUPTION_FILTER_ALL`. Each greater value is a Do Not Disturb mode. */
const INTERRUPTION_FILTER_ALL = 1;

async function readNotificationChecks(): Promise<DeviceCheckResults> {
  // Unlike `granted`, `status` also reflects the app's main notification switch.
  const { status, android } = await getPermissionsAsync();
  const filter = android?.interruptionFilter ?? INTERRUPTION_FILTER_ALL;
  return { notifications: status === 'granted', doNotDisturb: filter <= INTERRUPTION_FILTER_ALL };
}

async function readAlarmChecks(): Promise<DeviceCheckResults> {
  const { android } = await notifee.getNotificationSettings();
  return {
    exactAlarms: android.alarm !== AndroidNotificationSetting.DISABLED,
    fullScreenAlarm: android.fullScreenIntent !== AndroidNotificationSetting.DISABLED,
  };
}

async function resolveNotifications(): Promise<void> {
  // Android 13 shows its prompt only to an app that has a channel.
  await ensureReminderChannel();
  await requestOrOpenSettings(getPermissionsAsync, requestPermissionsAsync);
}

function openPackageSetting(action: ActivityAction) {
  return startActivityAsync(action, { data: `package:${Constants.expoConfig?.android?.package}` });
}

export const androidDeviceChecks = createDeviceChecks({
  readers: [
    readLocationChecks,
    readNotificationChecks,
    readAlarmChecks,
    async () => ({ alarmChannel: (await findMutedAlarmChannelId()) === undefined }),
    async () => ({ batteryExemption: !(await isBatteryOptimizationEnabledAsync()) }),
    async () => ({ powerSaving: !(await isLowPowerModeEnabledAsync()) }),
    async () => ({ ringer: (await getRingerMode()) === RINGER_MODE.normal }),
    async () => ({ volume: (await readLowestStreamVolume()) >= MIN_AUDIBLE_VOLUME }),
  ],
  resolvers: {
    ...LOCATION_RESOLVERS,
    locationServices: () => startActivityAsync(ActivityAction.LOCATION_SOURCE_SETTINGS),
    notifications: resolveNotifications,
    alarmChannel: async () => notifee.openNotificationSettings(await findMutedAlarmChannelId()),
    exactAlarms: () => openPackageSetting(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM),
    fullScreenAlarm: () => openPackageSetting(ActivityAction.MANAGE_APP_USE_FULL_SCREEN_INTENT),
    batteryExemption: () => openPackageSetting(ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS),
    powerSaving: () => startActivityAsync(ActivityAction.BATTERY_SAVER_SETTINGS),
    ringer: () => startActivityAsync(ActivityAction.SOUND_SETTINGS),
    doNotDisturb: () => startActivityAsync(ActivityAction.ZEN_MODE_SETTINGS),
    volume: () => setStreamVolumes(FULL_VOLUME),
  },
});
