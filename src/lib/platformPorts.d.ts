import type { Ports } from '@ports/ports';
import type { AppLifecycle } from '@ports/time';

export type PlatformPorts = Pick<
  Ports,
  | 'clock'
  | 'ticker'
  | 'location'
  | 'siren'
  | 'alarmNotifier'
  | 'watchdog'
  | 'reminders'
  | 'deviceChecks'
>;

/** Implemented by platformPorts.android.ts and platformPorts.ios.ts. */
export function createPlatformPorts(lifecycle: AppLifecycle): PlatformPorts;
