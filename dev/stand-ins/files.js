import { getDocumentAsync } from 'expo-document-picker';

// Cache Storage keeps binary content across reloads.
const openFileStore = () => caches.open('persisted-files');

async function readPersistedFile(fileName) {
  const store = await openFileStore();
  const response = await store.match(fileName);
  if (!response) {
    return null;
  }
  const blob = await response.blob();
  return new File([blob], fileName, { type: blob.type });
}

export const files = {
  async persistFile(sourceUri, fileName) {
    const source = await fetch(sourceUri);
    const store = await openFileStore();
    await store.put(fileName, new Response(await source.blob()));
  },

  async getPersistedFileUri(fileName) {
    return URL.createObjectURL((await readPersistedFile(fileName)) ?? new Blob());
  },

  getPersistedFilePart: readPersistedFile,

  async deletePersistedFile(fileName) {
    const store = await openFileStore();
    await store.delete(fileName);
  },

  async writeCacheFile({ bytes, mimeType }) {
    return URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  },

  async downloadCacheFile({ url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) {
      throw new Error(`The download failed with status ${response.status}.`);
    }
    return URL.createObjectURL(await response.blob());
  },

  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (result.canceled) {
      return null;
    }
    const [{ name, file }] = result.assets;
    return { name, part: file };
  },
};
