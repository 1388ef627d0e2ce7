import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import { useServices, useServiceState } from '@state/servicesContext';

/** The watch that screens show: this phone's own, or else its boat's. Null when there is none. */
export function useDisplayedWatch(): WatchSnapshot | null {
  const { watch, crew } = useServices();
  const localSnapshot = useServiceState(watch.store, ({ snapshot }) => snapshot);
  const crewSnapshot = useServiceState(crew.store, ({ snapshot }) => snapshot);
  return localSnapshot ?? crewSnapshot;
}
