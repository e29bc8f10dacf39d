import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { getCacheFile } from './files';

// iOS rejects with this code when the user closes the print dialog.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderTemporaryPdf({ html, width, height, margins }) {
  // Android declares the page size as integers.
  const { uri } = await printToFileAsync({
    html,
    width: Math.round(width),
    height: Math.round(height),
    margins,
  });
  return uri;
}

/** `width` and `height` are the page size in points. Only iOS reads `margins`. */
export const printing = {
  /** Resolves to the URI of a PDF named `fileName` in the cache directory. */
  async renderPdf({ fileName, ...page }) {
    const temporaryFile = new File(await renderTemporaryPdf(page));
    const namedFile = getCacheFile(fileName);
    await temporaryFile.move(namedFile, { overwrite: true });
    return namedFile.uri;
  },

  async printHtml(page) {
    // Android ignores the page size of HTML passed to `printAsync`, so print a rendered PDF.
    const uri = await renderTemporaryPdf(page);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== CANCELLED_ERROR_CODE) {
        throw error;
      }
    }
  },
};
