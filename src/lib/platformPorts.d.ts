import type { Ports } from '@ports/ports';
import type { AppLifecycle, Clock } from '@ports/time';

export type PlatformPorts = Pick<
  Ports,
  'ticker' | 'location' | 'siren' | 'alarmNotifier' | 'watchdog' | 'reminders' | 'deviceChecks'
>;

/** Implemented by platformPorts.android.ts and platformPorts.ios.ts. */
export function createPlatformPorts(clock: Clock, lifecycle: AppLifecycle): PlatformPorts;
