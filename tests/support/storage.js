import { waitFor } from '@testing-library/react-native';

/** Resolves to the joined values of the keys in `storage` that start with `keyPrefix`. */
export async function readStoredText(storage, keyPrefix = '') {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await Promise.all(keys.map(storage.getItem))).join();
}

export function waitForCachedText({ keyValueStorage }, text) {
  return waitFor(async () =>
    expect(await readStoredText(keyValueStorage, 'cache:')).toContain(text),
  );
}
