import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from 'app/adapters/community';

// THIS_DEVICE_ONLY stops a token from being restored to another iPhone from a backup.
// AFTER_FIRST_UNLOCK lets a request that finishes after the screen locks store its result.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
