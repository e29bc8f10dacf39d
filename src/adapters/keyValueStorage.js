import { Storage } from 'expo-sqlite/kv-store';

/** Unencrypted storage of strings, without AsyncStorage's size limits on Android. */
export const keyValueStorage = {
  getItem: (key) => Storage.getItem(key),
  setItem: (key, value) => Storage.setItem(key, value),
  removeItem: (key) => Storage.removeItem(key),
  getAllKeys: () => Storage.getAllKeys(),
};
