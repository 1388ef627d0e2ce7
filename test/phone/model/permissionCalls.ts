import type { AppProcess } from './appProcess';
import { IS_ANDROID, type Conditions } from './phoneState';

/** The permission functions of expo-location. The modelled user accepts every prompt. */
export function createLocationPermissionCalls(conditions: Conditions, process: AppProcess) {
  function getPermission(grantingStates: string[]) {
    const { locationPermission, isLocationPrecise } = conditions;
    return {
      granted: grantingStates.includes(locationPermission),
      canAskAgain: locationPermission !== 'denied',
      ...(IS_ANDROID
        ? { android: { accuracy: isLocationPrecise ? 'fine' : 'coarse' } }
        : { ios: { accuracy: isLocationPrecise ? 'full' : 'reduced' } }),
    };
  }

  return process.createNativeCalls({
    getForegroundPermissionsAsync: () => getPermission(['whileUsing', 'always']),
    getBackgroundPermissionsAsync: () => getPermission(['always']),
    requestForegroundPermissionsAsync() {
      if (conditions.locationPermission === 'undetermined') {
        conditions.locationPermission = 'whileUsing';
      }
      return getPermission(['whileUsing', 'always']);
    },
    requestBackgroundPermissionsAsync() {
      if (conditions.locationPermission === 'whileUsing') conditions.locationPermission = 'always';
      return getPermission(['always']);
    },
  });
}

/** The permission functions of expo-notifications. */
export function createNotificationPermissionCalls(conditions: Conditions, process: AppProcess) {
  function getPermissionsAsync() {
    const { notificationPermission: status, isDoNotDisturbOn, allowsCriticalAlerts } = conditions;
    return {
      status,
      granted: status === 'granted',
      canAskAgain: status !== 'denied',
      ...(IS_ANDROID
        ? { android: { interruptionFilter: isDoNotDisturbOn ? 2 : 1 } }
        : { ios: { allowsSound: true, allowsCriticalAlerts } }),
    };
  }

  return process.createNativeCalls({
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (conditions.notificationPermission === 'undetermined') {
        conditions.notificationPermission = 'granted';
      }
      return getPermissionsAsync();
    },
  });
}
