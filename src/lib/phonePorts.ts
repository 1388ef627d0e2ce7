import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Ports } from '@ports/ports';

import { compass } from './location/compass';
import { registerForegroundHandler } from './notifications/foregroundHandler';
import { createPlatformPorts } from './platformPorts';
import { createClock } from './system/clock';
import { createDevice } from './system/device';
import { lifecycle } from './system/lifecycle';
import { secretStore } from './system/secretStore';
import { sharing } from './system/sharing';
import { createVibrator } from './system/vibrator';

/** Also defines the location task and the notification handlers, so call it once, at startup. */
export function createPhonePorts() {
  registerForegroundHandler();
  const clock = createClock();
  return {
    ...createPlatformPorts(clock, lifecycle),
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
