import type { SetupValues } from './anchorSetup';
import { getReachM, getRollerScope } from './swingCircle';

const MIN_HIGH_WATER_SCOPE = 3;

/** Scope at the bow roller after the remaining rise of tide. Null when no rise was entered. */
export function getHighWaterScope(values: SetupValues): number | null {
  if (values.tideRiseM === null) return null;
  return getRollerScope({ ...values, depthM: values.depthM + values.tideRiseM });
}

/** Formats to one decimal. A scope below the minimum is never rounded up to it. */
export function formatScope(scope: number): string {
  const displayedScope =
    scope < MIN_HIGH_WATER_SCOPE ? Math.min(scope, MIN_HIGH_WATER_SCOPE - 0.1) : scope;
  return `${displayedScope.toFixed(1)}:1`;
}

export function getScopeWarning(values: SetupValues): string | null {
  if (getReachM(values) === 0) return 'The rode is too short to reach the bottom.';
  const highWaterScope = getHighWaterScope(values);
  if (highWaterScope === null || highWaterScope >= MIN_HIGH_WATER_SCOPE) return null;
  return `Scope falls below ${MIN_HIGH_WATER_SCOPE}:1 at high water. Let out more rode.`;
}
