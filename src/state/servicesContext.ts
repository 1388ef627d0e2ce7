import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

import type { Settings } from '@core/settings/settings';

import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

/** True inside a screen that is mounted but covered, or on another tab. */
export const ScreenHiddenContext = createContext(false);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

/**
 * Like zustand's `useStore`, but does not re-render in the background or in a hidden screen.
 * `selector` must return a stable reference for an unchanged state.
 */
export function useServiceState<State, Selection>(
  store: StoreApi<State>,
  selector: (state: State) => Selection,
): Selection {
  const deviceStore = useServices().inputs.store;
  const isScreenHidden = useContext(ScreenHiddenContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      if (isScreenHidden) return () => {};
      function notifyInForeground() {
        if (deviceStore.getState().isForeground) onChange();
      }
      const unsubscribeFromStore = store.subscribe(notifyInForeground);
      const unsubscribeFromDevice = deviceStore.subscribe(notifyInForeground);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromDevice();
      };
    },
    [store, deviceStore, isScreenHidden],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useSettings(): Settings {
  return useServiceState(useServices().settings.store, (settings) => settings);
}
