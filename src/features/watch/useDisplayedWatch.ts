import type { WatchSnapshot } from '@core/watch/watchSnapshot';
import { useServices, useServiceState } from '@state/servicesContext';

/** One value of the displayed watch, for a component that need not render on every fix. */
export function useDisplayedWatchValue<Value>(
  selector: (snapshot: WatchSnapshot | null) => Value,
): Value {
  const { watch, crew } = useServices();
  const hasLocalWatch = useServiceState(watch.store, ({ snapshot }) => snapshot !== null);
  const localValue = useServiceState(watch.store, ({ snapshot }) => selector(snapshot));
  const crewValue = useServiceState(crew.store, ({ snapshot }) => selector(snapshot));
  return hasLocalWatch ? localValue : crewValue;
}

/** The watch that screens show: this phone's own, or else its boat's. Null when there is none. */
export function useDisplayedWatch(): WatchSnapshot | null {
  return useDisplayedWatchValue((snapshot) => snapshot);
}

export function useHasDisplayedWatch(): boolean {
  return useDisplayedWatchValue((snapshot) => snapshot !== null);
}
