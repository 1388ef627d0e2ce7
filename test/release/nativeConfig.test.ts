import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { SIREN_IDS, TONE_IDS } from '@core/alarms/sounds';

import { runJsonCli } from './runCli';

const TIME_SENSITIVE_ENTITLEMENT = 'com.apple.developer.usernotifications.time-sensitive';
const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_FULL_SCREEN_INTENT',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  'com.android.vending.BILLING',
];

const manifestParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tagName) => ['uses-permission', 'service'].includes(tagName),
});

function introspectConfig(criticalAlerts: string) {
  return runJsonCli(['expo', 'config', '--type', 'introspect'], {
    EXPO_PUBLIC_IOS_CRITICAL_ALERTS: criticalAlerts,
  });
}

function runAutolinking(command: string, platform: string) {
  return runJsonCli(['expo-modules-autolinking', command, '--platform', platform]);
}

/** The manifests of the linked npm packages, which Gradle merges into the app's. */
async function readLibraryManifests() {
  const { modules } = await runAutolinking('resolve', 'android');
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => manifestParser.parse(readFileSync(manifestPath, 'utf8')).manifest);
}

let config;
let libraryManifests;

beforeAll(async () => {
  config = await introspectConfig('');
  libraryManifests = await readLibraryManifests();
}, 300_000);

describe('Android', () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;

  test('the merged manifest has exactly the permissions that the app uses', () => {
    const entries = [
      ...getManifest()['uses-permission'].map((element) => element.$),
      ...libraryManifests.flatMap((manifest) => manifest['uses-permission'] ?? []),
    ];
    const names = new Set(entries.map((entry) => entry['android:name']));
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
    }

    expect([...names].sort()).toEqual(EXPECTED_ANDROID_PERMISSIONS);
  });

  test('the only foreground service type is location', () => {
    const services = [
      ...(getManifest().application[0].service ?? []).map((element) => element.$),
      ...libraryManifests.flatMap((manifest) => manifest.application?.service ?? []),
    ];

    expect(services.flatMap((service) => service['android:foregroundServiceType'] ?? [])).toEqual([
      'location',
    ]);
  });

  test('the app cannot be used over the lock screen', () => {
    expect(getManifest().application[0].activity[0].$).not.toHaveProperty('android:showWhenLocked');
  });

  test('the AsyncStorage limit is raised', () => {
    expect(config._internal.modResults.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });
});

describe('iOS', () => {
  const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

  test('the background modes are location and audio', () => {
    expect(getInfoPlist().UIBackgroundModes).toEqual(['location', 'audio']);
  });

  test('the property list has exactly the usage descriptions that the build needs', () => {
    const keys = Object.keys(getInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      // expo-dev-client adds this one, and a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('time-sensitive notifications are the only default entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({
      [TIME_SENSITIVE_ENTITLEMENT]: true,
    });
  });

  test('the build setting adds the critical alerts entitlement', async () => {
    const criticalConfig = await introspectConfig('true');

    expect(criticalConfig._internal.modResults.ios.entitlements).toEqual({
      [TIME_SENSITIVE_ENTITLEMENT]: true,
      [CRITICAL_ALERTS_ENTITLEMENT]: true,
    });
  });

  test('notify-kit is not linked, since it would take over the notification delegate', async () => {
    const { dependencies } = await runAutolinking('react-native-config', 'ios');

    expect(dependencies).toHaveProperty('react-native-volume-manager');
    expect(dependencies).not.toHaveProperty('react-native-notify-kit');
  });
});

test('every alarm sound is installed as a notification sound', () => {
  const [, { sounds }] = config.plugins.find(([name]) => name === 'expo-notifications');
  const soundIds = sounds.map((soundPath) => path.basename(soundPath, '.wav'));

  expect(soundIds.sort()).toEqual([...SIREN_IDS, ...TONE_IDS].sort());
});
