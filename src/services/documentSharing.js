import { getPageLayout } from '../utils/printing/pageLayout';
import { renderPrintDocumentHtml } from '../utils/printing/renderPrintDocumentHtml';
import { getAdapters } from './adapters';

function getPrintOptions(printDocument) {
  return { html: renderPrintDocumentHtml(printDocument), ...getPageLayout(printDocument) };
}

/** Opens the phone's share sheet with a file made of `bytes`. */
export async function shareBytes({ fileName, mimeType, bytes }) {
  const { files, sharing } = getAdapters();
  const uri = await files.writeCacheFile({ fileName, mimeType, bytes });
  await sharing.shareFile({ uri, fileName, mimeType });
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
