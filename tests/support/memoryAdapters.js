export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** The storage and system services of one phone. Pass them to a second render to restart. */
export function createMemoryAdapters() {
  const persistedFiles = new Map();
  return {
    tokenStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    files: {
      persistFile: async (sourceUri, fileName) =>
        void persistedFiles.set(fileName, new Blob([sourceUri])),
      getPersistedFileUri: async (fileName) => `file:///documents/${fileName}`,
      getPersistedFilePart: async (fileName) => persistedFiles.get(fileName) ?? null,
      deletePersistedFile: async (fileName) => void persistedFiles.delete(fileName),
      writeCacheFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      downloadCacheFile: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      pickDocument: jest.fn(async () => null),
    },
    printing: {
      renderPdf: jest.fn(async ({ fileName }) => `file:///cache/${fileName}`),
      printHtml: jest.fn(),
    },
    sharing: { shareFile: jest.fn(), shareText: jest.fn() },
    system: { openSettings: jest.fn(), openUrl: jest.fn(), setColorScheme: jest.fn() },
    network: globalThis.nodeNetwork,
  };
}
