import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

// iOS moves the app's container on update, so callers store `fileName` and never a URI.
function getPersistedFile(fileName) {
  return new File(Paths.document, fileName);
}

/** Replaces the characters of `fileName` that are special in a path or URI, as in "FV/1/2026". */
export function getCacheFile(fileName) {
  return new File(Paths.cache, fileName.replace(/[/\\:*?"<>|#%[\]{}^`]/g, '-'));
}

export const files = {
  async persistFile(sourceUri, fileName) {
    await new File(sourceUri).copy(getPersistedFile(fileName), { overwrite: true });
  },

  async getPersistedFileUri(fileName) {
    return getPersistedFile(fileName).uri;
  },

  /** Resolves to a value for `FormData#append`, or to null if the file is missing. */
  async getPersistedFilePart(fileName) {
    const file = getPersistedFile(fileName);
    return file.exists ? file : null;
  },

  async deletePersistedFile(fileName) {
    const file = getPersistedFile(fileName);
    if (file.exists) {
      file.delete();
    }
  },

  /** Writes `bytes`, a Uint8Array or an ArrayBuffer, and resolves to the file's URI. */
  async writeCacheFile({ fileName, bytes }) {
    const file = getCacheFile(fileName);
    file.write(new Uint8Array(bytes));
    return file.uri;
  },

  /** Streams `url` to disk, and resolves to the file's URI. */
  async downloadCacheFile({ url, headers, fileName }) {
    const file = await File.downloadFileAsync(url, getCacheFile(fileName), {
      headers,
      idempotent: true,
    });
    return file.uri;
  },

  /** Resolves to the chosen file's name and FormData part, or to null if the user cancels. */
  async pickDocument(mimeTypes) {
    const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (result.canceled) {
      return null;
    }
    const [{ name, uri }] = result.assets;
    return { name, part: new File(uri) };
  },
};
