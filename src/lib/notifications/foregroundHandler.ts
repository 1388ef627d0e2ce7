import { setNotificationHandler } from 'expo-notifications';

import { ALARM_NOTIFICATION_ID } from './alarmActions';

/** Without a handler, expo-notifications drops what arrives while the app is in the foreground. */
export function registerForegroundHandler(): void {
  setNotificationHandler({
    handleNotification: async ({ request }) => ({
      // The alarm's banner would cover the Alarm screen.
      shouldShowBanner: request.identifier !== ALARM_NOTIFICATION_ID,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}
