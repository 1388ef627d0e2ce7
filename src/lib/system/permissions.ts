import * as Location from 'expo-location';
import { Linking } from 'react-native';

import type { DeviceCheckResults } from '@core/readiness/deviceChecks';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

/** Shows the system prompt, or the app's settings page when a prompt can change nothing. */
export async function requestOrOpenSettings(
  getPermission: PermissionCall,
  requestPermission: PermissionCall,
): Promise<void> {
  const { granted, canAskAgain } = await getPermission();
  if (!granted && canAskAgain) await requestPermission();
  else await Linking.openSettings();
}

function resolveForegroundLocation(): Promise<void> {
  return requestOrOpenSettings(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  );
}

async function resolveBackgroundLocation(): Promise<void> {
  // Both systems offer "always" only after "while using".
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return Linking.openSettings();
  await requestOrOpenSettings(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  );
}

export const LOCATION_RESOLVERS = {
  location: resolveForegroundLocation,
  preciseLocation: resolveForegroundLocation,
  backgroundLocation: resolveBackgroundLocation,
};

export async function readLocationChecks(): Promise<DeviceCheckResults> {
  const [foreground, background, locationServices] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  // `granted` is also true for approximate location.
  const isPrecise = foreground.android?.accuracy === 'fine' || foreground.ios?.accuracy === 'full';
  return {
    location: foreground.granted,
    preciseLocation: foreground.granted && isPrecise,
    backgroundLocation: background.granted,
    locationServices,
  };
}
