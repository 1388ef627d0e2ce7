import type { Settings } from '@core/settings/settings';
import { hasUnreadableAppData } from '@state/readiness/unreadableData';

const ALERT_NAMES = [
  ['alertDrag', 'drag'],
  ['alertDragWarning', 'early warning'],
  ['alertGps', 'GPS'],
  ['alertBattery', 'battery'],
  ['alertLinkLost', 'link lost'],
] as const;

/** One sentence for all the alerts that are switched off, or null when every alert is on. */
export function describeDisabledAlerts(settings: Settings): string | null {
  const names = ALERT_NAMES.filter(([setting]) => !settings[setting]).map(([, name]) => name);
  const lastName = names.pop();
  if (!lastName) return null;
  const sentence =
    names.length > 0
      ? `${names.join(', ')} and ${lastName} alerts are off`
      : `${lastName} alert is off`;
  return sentence.charAt(0).toUpperCase() + sentence.slice(1);
}

export function describeStorageFault(health: {
  hasFailedWrites: boolean;
  unreadableKeys: string[];
}): string | null {
  if (health.hasFailedWrites) return 'Can’t save. Free up space on this phone. Alarms still work.';
  if (!hasUnreadableAppData(health.unreadableKeys)) return null;
  return 'Some saved data couldn’t be read. Check your anchor and settings.';
}
