import { randomUUID } from 'node:crypto';

import type { MemoryStorage } from '../../support/memoryStorage';
import type { AppProcess } from './appProcess';
import { createExpoIap } from './expoIap';
import { IS_ANDROID, PLATFORM, type PhoneState } from './phoneState';

const BatteryState = { UNPLUGGED: 1, CHARGING: 2, FULL: 3 };
const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

function createReactNativeModule(state: PhoneState, process: AppProcess) {
  return {
    Platform: { OS: PLATFORM },
    AppState: {
      get currentState() {
        return state.isForeground ? 'active' : 'background';
      },
      addEventListener: (_eventName, listener) => process.addListener('appState', listener),
    },
    Linking: process.createNativeCalls({
      openSettings: () => state.openedSettingsPages.push('app'),
    }),
    Vibration: {
      vibrate(_pattern, repeats) {
        process.isVibrating = repeats;
      },
      cancel() {
        process.isVibrating = false;
      },
    },
  };
}

function createBatteryModule({ conditions }: PhoneState, process: AppProcess) {
  return {
    BatteryState,
    ...process.createNativeCalls({
      getBatteryLevelAsync: () =>
        conditions.batteryPct === null ? -1 : Math.fround(conditions.batteryPct / 100),
      getBatteryStateAsync: () =>
        conditions.isCharging ? BatteryState.CHARGING : BatteryState.UNPLUGGED,
      isLowPowerModeEnabledAsync: () => conditions.isPowerSavingOn,
      isBatteryOptimizationEnabledAsync: () => !conditions.isBatteryExempt,
    }),
  };
}

export function createSecureStoreModule(
  state: PhoneState,
  keychain: Map<string, { value; keychainAccessible }>,
  process: AppProcess,
) {
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    ...process.createNativeCalls({
      setItemAsync(key, value, options) {
        if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid keychain key: ${key}`);
        keychain.set(key, { value, keychainAccessible: options?.keychainAccessible });
      },
      getItemAsync(key) {
        const item = keychain.get(key);
        if (!item) return null;
        const isLocked = !IS_ANDROID && !state.isForeground;
        if (isLocked && item.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
          throw new Error(`Keychain item ${key} is not readable while locked`);
        }
        return item.value;
      },
      deleteItemAsync: (key) => keychain.delete(key),
    }),
  };
}

export function createAsyncStorageModule(storage: MemoryStorage, process: AppProcess) {
  const methodNames = ['getItem', 'setItem', 'removeItem', 'getAllKeys', 'multiRemove'];
  const methods = Object.fromEntries(
    methodNames.map((name) => [name, storage[name].bind(storage)]),
  );
  return { default: process.createNativeCalls(methods) };
}

/** Doubles of the modules that hold no state of their own, by package name. */
export function createDeviceModules(state: PhoneState, process: AppProcess) {
  return {
    'react-native': createReactNativeModule(state, process),
    'expo-battery': createBatteryModule(state, process),
    'expo-constants': { default: { expoConfig: { android: { package: 'app.ridinglight' } } } },
    'expo-crypto': { randomUUID },
    'expo-device': { modelName: IS_ANDROID ? 'Pixel' : 'iPhone' },
    'expo-iap': createExpoIap(IS_ANDROID ? 'android' : 'ios').module,
    'expo-localization': { getLocales: () => [{ measurementSystem: 'metric' }] },
    'expo-keep-awake': process.createNativeCalls({
      activateKeepAwakeAsync() {
        process.keepsScreenOn = true;
      },
      deactivateKeepAwake() {
        process.keepsScreenOn = false;
      },
    }),
    'expo-intent-launcher': {
      ActivityAction: new Proxy({}, { get: (_target, actionName) => actionName }),
      ...process.createNativeCalls({
        startActivityAsync: (action, { data = '' } = {}) =>
          state.openedSettingsPages.push(`${action} ${data}`.trim()),
      }),
    },
  };
}
