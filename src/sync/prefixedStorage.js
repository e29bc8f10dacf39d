/** Returns the part of `storage` whose keys start with `prefix`. */
export function createPrefixedStorage(storage, prefix) {
  let isDestroyed = false;

  async function getAllKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    getItem: (key) => storage.getItem(prefix + key),
    removeItem: (key) => storage.removeItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) await storage.setItem(prefix + key, value);
    },
    /** Removes every item and ignores later writes, such as a throttled one. */
    async destroyItems() {
      isDestroyed = true;
      const keys = await getAllKeys();
      await Promise.all(keys.map((key) => storage.removeItem(prefix + key)));
    },
  };
}
