import { isLowPowerModeEnabledAsync } from 'expo-battery';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { getVolume, setVolume } from 'react-native-volume-manager';

import type { DeviceCheckResults } from '@core/readiness/deviceChecks';

import { FULL_VOLUME, MIN_AUDIBLE_VOLUME } from '../audio/volumeLevels';
import { createDeviceChecks } from '../system/deviceChecks';
import {
  LOCATION_RESOLVERS,
  readLocationChecks,
  requestOrOpenSettings,
} from '../system/permissions';
import { HAS_CRITICAL_ALERT_ENTITLEMENT } from './criticalAlerts';

async function readNotificationCheck(): Promise<DeviceCheckResults> {
  const { granted, ios } = await getPermissionsAsync();
  const isRestricted = ios?.allowsSound === false || ios?.allowsDisplayOnLockScreen === false;
  return { notifications: granted && !isRestricted };
}

function requestNotifications() {
  return requestPermissionsAsync({
    ios: {
      allowAlert: true,
      allowSound: true,
      allowCriticalAlerts: HAS_CRITICAL_ALERT_ENTITLEMENT,
    },
  });
}

/** iOS does not report the mute switch or a Focus, so those checks are absent. */
export const iosDeviceChecks = createDeviceChecks({
  readers: [
    readLocationChecks,
    readNotificationCheck,
    async () => ({ powerSaving: !(await isLowPowerModeEnabledAsync()) }),
    async () => ({ volume: (await getVolume()).volume >= MIN_AUDIBLE_VOLUME }),
  ],
  resolvers: {
    ...LOCATION_RESOLVERS,
    notifications: () => requestOrOpenSettings(getPermissionsAsync, requestNotifications),
    volume: () => setVolume(FULL_VOLUME),
  },
});
