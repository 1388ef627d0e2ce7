/** The subset of AsyncStorage that the app uses. Any call can reject. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** The keychain. A rejected read does not mean that the secret is absent. */
export type SecretStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'removeItem'>;
