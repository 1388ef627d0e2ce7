import type { KeyValueStore } from '@ports/storage';

/** A namespace in localStorage, so that several phones in one browser keep separate data. */
export function createBrowserStorage(namespace: string): KeyValueStore {
  const prefix = `${namespace}/`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    multiRemove: async (keys) => keys.forEach((key) => localStorage.removeItem(prefix + key)),
  };
}
