import type { Ports } from '@ports/ports';
import type { AppLifecycle, Clock } from '@ports/time';

import type { AudioSiren } from './audio/audioSiren';

export type PlatformPorts = Pick<
  Ports,
  'ticker' | 'location' | 'alarmNotifier' | 'watchdog' | 'reminders' | 'deviceChecks'
> & { siren: AudioSiren };

/** Implemented by platformPorts.android.ts and platformPorts.ios.ts. */
export function createPlatformPorts(clock: Clock, lifecycle: AppLifecycle): PlatformPorts;
