// Loading this module selects an audio category that obeys the mute switch, so it must be loaded
// at startup, before the siren sets its own.
import { getVolume, setVolume } from 'react-native-volume-manager';

import type { AppLifecycle, Clock } from '@ports/time';

import { createAudioSiren } from './audio/audioSiren';
import { createVolumeControl, VolumeStream } from './audio/volumeStream';
import { createIosAlarmNotifier, createIosWatchdog } from './ios/alarmNotifications';
import { trackCriticalAlertPermission } from './ios/criticalAlerts';
import { iosDeviceChecks } from './ios/deviceChecks';
import { createIosLocationSource } from './ios/locationSource';
import { createIosTicker } from './ios/ticker';
import { createReminders } from './notifications/reminders';
import type { PlatformPorts } from './platformPorts';

export function createPlatformPorts(clock: Clock, lifecycle: AppLifecycle): PlatformPorts {
  const criticalAlerts = trackCriticalAlertPermission(lifecycle);
  const volumeStream = new VolumeStream({
    readVolume: async () => (await getVolume()).volume,
    writeVolume: setVolume,
  });
  return {
    ticker: createIosTicker(),
    location: createIosLocationSource(),
    siren: createAudioSiren(createVolumeControl([volumeStream])),
    alarmNotifier: createIosAlarmNotifier(clock, criticalAlerts),
    watchdog: createIosWatchdog(lifecycle, criticalAlerts),
    reminders: createReminders(),
    deviceChecks: iosDeviceChecks,
  };
}
