import { useEffect, useState } from 'react';

import type { Alert } from '@core/alarms/alert';

/** Longer than the time that a finger already on its way needs to land. */
const TAP_GUARD_DURATION_MS = 700;

/** True briefly after the set of rings changes, when a tap was aimed at what was there before. */
export function useIsTapGuardActive(alerts: Alert[]): boolean {
  const ringsKey = alerts.map(({ id, ringCount }) => `${id}:${ringCount}`).join();
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledKey(ringsKey), TAP_GUARD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [ringsKey]);
  return settledKey !== ringsKey;
}
