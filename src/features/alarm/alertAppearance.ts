import type { AlertKind } from '@core/alarms/alarm';
import type { IconName } from '@ui/components/Icon';

/** An urgent alert fills its banner with red. The others use the caution colours. */
export const ALERT_APPEARANCES: Record<AlertKind, { icon: IconName; isUrgent: boolean }> = {
  drag: { icon: 'anchor', isUrgent: true },
  gps_lost: { icon: 'crosshairs-off', isUrgent: true },
  stale: { icon: 'crosshairs-question', isUrgent: true },
  drag_warning: { icon: 'alert-outline', isUrgent: false },
  battery_critical: { icon: 'battery-alert-variant-outline', isUrgent: false },
  battery_low: { icon: 'battery-low', isUrgent: false },
  link_lost: { icon: 'link-variant-off', isUrgent: false },
  test: { icon: 'bell-ring-outline', isUrgent: false },
};
