import * as zod from 'zod';

import { SIREN_IDS, TONE_IDS } from '@core/alarms/sounds';
import * as stateServices from '@state/services';

/** Only a screen uses these, and the model renders none. */
const SCREEN_MODULES = {
  expo: { registerRootComponent: () => {} },
  react: {},
  'expo-file-system': {},
  'expo-haptics': {},
  'expo-sharing': {},
  '@features/shell/AppRoot': {},
  '@lib/map/mapboxBaseMap': {},
};

/** These are real and have no module-level state, so one copy serves every launch. */
const SHARED_MODULES = { zod, '@state/services': stateServices };

function registerModules(modules: Record<string, object>) {
  for (const [name, exports] of Object.entries(modules)) {
    const moduleExports = { __esModule: true, ...exports };
    jest.doMock(name, () => moduleExports);
  }
}

registerModules({ ...SCREEN_MODULES, ...SHARED_MODULES });
for (const sound of [...SIREN_IDS, ...TONE_IDS, 'silence']) {
  jest.doMock(`@assets/sounds/${sound}.wav`, () => sound);
}

/** Evaluates the release entry and the adapters afresh, over `nativeModules`. */
export function loadReleaseEntry(nativeModules: Record<string, object>): stateServices.Services {
  jest.resetModules();
  registerModules(nativeModules);
  jest.requireActual('../../../release/index');
  return jest.requireActual('../../../release/services').services;
}
