import type { StoreApi } from 'zustand/vanilla';

/** Restores `store` from localStorage and saves it on unload, so the simulation spans a reload. */
export function persistStore<State>(key: string, store: StoreApi<State>): void {
  store.setState(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>);
  window.addEventListener('pagehide', () => {
    localStorage.setItem(key, JSON.stringify(store.getState()));
  });
}
