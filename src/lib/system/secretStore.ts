import * as SecureStore from 'expo-secure-store';

import type { SecretStore } from '@ports/storage';

/** The default keychain class cannot be read while an iPhone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keys can contain only letters, digits, `.`, `-` and `_`. */
export const secretStore: SecretStore = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
