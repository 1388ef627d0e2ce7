import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';

import type { BatteryReading } from '@core/watch/watchEvent';
import { DEFAULT_DEVICE_NAME } from '@core/wire/member';
import type { Device } from '@ports/device';
import type { AppLifecycle } from '@ports/time';

const KEEP_AWAKE_TAG = 'anchor-watch';

async function readBattery(): Promise<BatteryReading> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  return {
    // The level is a 32-bit fraction, or -1 when unknown.
    pct: level < 0 ? null : Math.round(level * 100),
    isCharging: state === BatteryState.CHARGING || state === BatteryState.FULL,
  };
}

export function createDevice(lifecycle: AppLifecycle): Device {
  return {
    name: modelName ?? DEFAULT_DEVICE_NAME,
    localeUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    createUuid: randomUUID,
    readBattery,
    async setKeepAwake(isEnabled) {
      // Android rejects without an activity. The caller repeats this on return to the foreground.
      if (!lifecycle.isForeground()) return;
      if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      else await deactivateKeepAwake(KEEP_AWAKE_TAG);
    },
  };
}
