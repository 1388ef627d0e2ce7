import type { Settings } from '@core/settings/settings';
import { useSettings } from '@state/servicesContext';

import { useFollowedBoatName } from '../crew/followHooks';

/** The settings as they apply to the displayed watch. A crew phone ignores `alertDrag`. */
export function useEffectiveSettings(): Settings {
  const settings = useSettings();
  return useFollowedBoatName() === null ? settings : { ...settings, alertDrag: true };
}
