import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'app.ridinglight';
const BACKGROUND_COLOR = '#07131F';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';
const SOUND_DIRECTORY = './assets/sounds';

const ANDROID_PERMISSIONS = [
  'ACCESS_FINE_LOCATION', // The boat's position.
  'ACCESS_COARSE_LOCATION', // Android grants fine location only together with this.
  'ACCESS_BACKGROUND_LOCATION', // Fixes after the system has restarted the app without a screen.
  'FOREGROUND_SERVICE', // The service that keeps the watch running.
  'FOREGROUND_SERVICE_LOCATION', // That service's type.
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS', // The prompt that exempts the watch from Doze.
  'WAKE_LOCK', // The background tick, and lighting the screen for an alarm.
  'RECEIVE_BOOT_COMPLETED', // Persisted location jobs, and the watchdog after a reboot.
  'POST_NOTIFICATIONS', // Alarms and reminders.
  'SCHEDULE_EXACT_ALARM', // A watchdog that rings on time.
  'USE_FULL_SCREEN_INTENT', // An alarm that wakes the screen.
  'MODIFY_AUDIO_SETTINGS', // The siren's audio route and volume.
  'VIBRATE', // Alarms and touch feedback.
  'INTERNET', // Chart tiles and the server.
  'ACCESS_NETWORK_STATE', // The map's offline detection.
  'com.android.vending.BILLING', // The subscription.
];

/** Added by Expo's template or a library, and not used. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

function listAlarmSounds(projectRoot: string): string[] {
  return readdirSync(path.join(projectRoot, SOUND_DIRECTORY))
    .filter((fileName) => fileName.endsWith('.wav') && fileName !== 'silence.wav')
    .map((fileName) => `${SOUND_DIRECTORY}/${fileName}`);
}

export default ({ projectRoot }: ConfigContext): ExpoConfig => ({
  name: 'Riding Light',
  slug: 'riding-light',
  version,
  scheme: 'ridinglight',
  platforms: ['android', 'ios'],
  icon: './assets/images/icon.png',
  backgroundColor: BACKGROUND_COLOR,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // `location` keeps the watch running, and `audio` lets the siren start on a locked phone.
      UIBackgroundModes: ['location', 'audio'],
    },
    entitlements: {
      // Lets an alarm through a Focus.
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Lets an alarm through the mute switch. Signing fails until Apple has granted it.
      ...(process.env.EXPO_PUBLIC_IOS_CRITICAL_ALERTS === 'true' && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    ['./plugins/withAsyncStorageSize', { sizeMb: 1024 }],
    // An app built with the iOS 27 SDK does not launch without the scene lifecycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Riding Light uses your position to mark the anchor and show how the boat is lying.',
        locationAlwaysAndWhenInUsePermission:
          'Riding Light follows the boat while the phone is locked, to wake you if the anchor drags.',
        locationAlwaysPermission: false,
        // Never requested. The library links Core Motion, so the App Store rejects a build without it.
        motionUsagePermission: 'Riding Light does not read motion or fitness data.',
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    // Background playback would add a media service on Android, which the siren does not use.
    [
      'expo-audio',
      { enableBackgroundPlayback: false, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, sounds: listAlarmSounds(projectRoot) }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@maplibre/maplibre-react-native',
    'expo-iap',
  ],
});
