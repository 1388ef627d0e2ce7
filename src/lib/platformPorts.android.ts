import type { AppLifecycle, Clock } from '@ports/time';

import { createAndroidAlarmNotifier, createAndroidWatchdog } from './android/alarmNotifications';
import { ensureReminderChannel } from './android/channels';
import { androidDeviceChecks } from './android/deviceChecks';
import { AndroidLocationSource } from './android/locationSource';
import { registerNotificationEvents } from './android/notificationEvents';
import { createAndroidTicker } from './android/ticker';
import { createVolumeStreams } from './android/volume';
import { createAudioSiren } from './audio/audioSiren';
import { createVolumeControl } from './audio/volumeStream';
import { createReminders } from './notifications/reminders';
import type { PlatformPorts } from './platformPorts';

export function createPlatformPorts(clock: Clock, lifecycle: AppLifecycle): PlatformPorts {
  const { subscribeToActions, subscribeToDeliveries } = registerNotificationEvents();
  const ticker = createAndroidTicker(clock, subscribeToDeliveries);
  return {
    ticker,
    location: new AndroidLocationSource({ clock, ticker, lifecycle }),
    siren: createAudioSiren(createVolumeControl(createVolumeStreams())),
    alarmNotifier: createAndroidAlarmNotifier(clock, subscribeToActions),
    watchdog: createAndroidWatchdog(lifecycle),
    reminders: createReminders(ensureReminderChannel),
    deviceChecks: androidDeviceChecks,
  };
}
