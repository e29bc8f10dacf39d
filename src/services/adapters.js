let currentAdapters;

/** Stores the device implementations that the entry point passed to `App`. */
export function setAdapters(adapters) {
  currentAdapters = adapters;
}

export function getAdapters() {
  return currentAdapters;
}
