import { getPermissionsAsync } from 'expo-notifications';

import { runGuarded } from '@core/runtime/runGuarded';
import type { AppLifecycle } from '@ports/time';

/** app.config.ts adds the entitlement under the same setting. */
export const HAS_CRITICAL_ALERT_ENTITLEMENT =
  process.env.EXPO_PUBLIC_IOS_CRITICAL_ALERTS === 'true';

export interface CriticalAlertPermission {
  readonly isGranted: boolean;
}

/** Caches the permission, so that posting an alarm never waits for it to be read. */
export function trackCriticalAlertPermission(lifecycle: AppLifecycle): CriticalAlertPermission {
  const permission = { isGranted: false };

  function refreshPermission(): void {
    void runGuarded('Reading the critical alert permission', async () => {
      const { ios } = await getPermissionsAsync();
      permission.isGranted = ios?.allowsCriticalAlerts === true;
    });
  }
  refreshPermission();
  lifecycle.subscribe(refreshPermission);

  return permission;
}
