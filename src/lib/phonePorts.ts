import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ports } from '@ports/ports';
import type { Ticker } from '@ports/time';

import type { AudioSiren } from './audio/audioSiren';
import { compass } from './location/compass';
import { registerForegroundHandler } from './notifications/foregroundHandler';
import { createPlatformPorts } from './platformPorts';
import { createClock } from './system/clock';
import { createDevice } from './system/device';
import { lifecycle } from './system/lifecycle';
import { secretStore } from './system/secretStore';
import { sharing } from './system/sharing';
import { createVibrator } from './system/vibrator';

/** Background ticks are disabled exactly when no alarm can be due, so the volume is then free. */
function restoreVolumeWhenIdle(ticker: Ticker, siren: AudioSiren): Ticker {
  return {
    subscribe: ticker.subscribe,
    async setBackgroundEnabled(isEnabled) {
      await Promise.all([
        ticker.setBackgroundEnabled(isEnabled),
        !isEnabled && siren.restoreVolume(),
      ]);
    },
  };
}

/** Also defines the location task and the notification handlers, so call it once, at startup. */
export function createPhonePorts() {
  registerForegroundHandler();
  const clock = createClock();
  const platformPorts = createPlatformPorts(clock, lifecycle);
  return {
    ...platformPorts,
    ticker: restoreVolumeWhenIdle(platformPorts.ticker, platformPorts.siren),
    clock,
    lifecycle,
    compass,
    vibrator: createVibrator(clock),
    device: createDevice(lifecycle),
    storage: AsyncStorage,
    secrets: secretStore,
    sharing,
  } satisfies Partial<Ports>;
}
