import { getPageLayout } from '../utils/printing/pageLayout';
import { renderPrintDocumentHtml } from '../utils/printing/renderPrintDocumentHtml';
import { getAdapters } from './adapters';
import { downloadFileToDisk } from './api/client';

const MIME_TYPES = { csv: 'text/csv', xml: 'application/xml', zip: 'application/zip' };

function getPrintOptions(printDocument) {
  return { html: renderPrintDocumentHtml(printDocument), ...getPageLayout(printDocument) };
}

/** Opens the phone's share sheet with a file made of `bytes`. */
export async function shareBytes({ fileName, mimeType, bytes }) {
  const { files, sharing } = getAdapters();
  const uri = await files.writeCacheFile({ fileName, mimeType, bytes });
  await sharing.shareFile({ uri, fileName, mimeType });
}

/** Downloads the file of a finished export or archive, and opens the share sheet. */
export async function shareStoredFile({ fileUrl, fileName }) {
  const uri = await downloadFileToDisk({ fileUrl, fileName });
  const mimeType = MIME_TYPES[fileName.split('.').at(-1)] ?? 'application/octet-stream';
  await getAdapters().sharing.shareFile({ uri, fileName, mimeType });
}

/** Renders the server's `printDocument` as a PDF and opens the share sheet. */
export async function shareDocumentPdf(printDocument) {
  const { printing, sharing } = getAdapters();
  const fileName = `${printDocument.fileStem}.pdf`;
  const uri = await printing.renderPdf({ ...getPrintOptions(printDocument), fileName });
  await sharing.shareFile({ uri, fileName, mimeType: 'application/pdf' });
}

export function openPrintDialog(printDocument) {
  return getAdapters().printing.printHtml(getPrintOptions(printDocument));
}
