import type { PermissionId } from '@core/readiness/permissions';
import type { IconName } from '@ui/components/Icon';

interface PermissionText {
  icon: IconName;
  title: string;
  reason: string;
  requestLabel: string;
  refusalMessage: string;
}

export const PERMISSION_TEXTS: Record<PermissionId, PermissionText> = {
  location: {
    icon: 'crosshairs-gps',
    title: 'Precise location, always',
    reason:
      'To watch the boat while the phone is locked or the app is not in use. Choose “Always” or “Allow all the time”.',
    requestLabel: 'Allow location',
    refusalMessage: 'Not allowed. The watch cannot be armed without it.',
  },
  notifications: {
    icon: 'bell-ring-outline',
    title: 'Notifications',
    reason: 'To show an alarm on the lock screen, and to ring if the app is ever closed.',
    requestLabel: 'Allow notifications',
    refusalMessage: 'Not allowed. Nothing will ring if the app is closed.',
  },
  batteryExemption: {
    icon: 'battery-clock-outline',
    title: 'Running all night',
    reason: 'So that battery optimisation does not close the app while you sleep.',
    requestLabel: 'Let it run all night',
    refusalMessage: 'Not allowed. The phone may stop the watch.',
  },
};
