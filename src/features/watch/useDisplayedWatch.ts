import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import { useServices, useServiceState } from '@state/servicesContext';

/** The watch that screens show, or null when there is none. */
export function useDisplayedWatch(): WatchSnapshot | null {
  return useServiceState(useServices().watch.store, ({ snapshot }) => snapshot);
}
