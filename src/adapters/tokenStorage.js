import * as SecureStore from 'expo-secure-store';

// A token refresh may finish after the screen locks, and a backup must not copy the session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Encrypted storage. A `key` consists of letters, digits, ".", "-" and "_". */
export const tokenStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
