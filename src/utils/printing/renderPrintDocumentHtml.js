import { renderBlock, renderFields, renderText } from './renderBlock';
import { renderStyleSheet } from './renderStyleSheet';

function renderHeader({ title, subtitle, headerFields }) {
  const titles = renderText('h1', title) + renderText('p', subtitle);
  return `<header><div>${titles}</div>${renderFields(headerFields)}</header><hr>`;
}

/**
 * Returns a self-contained page for expo-print, with the same layout as the server's PDF.
 *
 * @param {import('../../services/api/schema').components['schemas']['PrintDocument']} printDocument
 */
export function renderPrintDocumentHtml(printDocument) {
  const { fileStem, labelSize, blocks, watermark } = printDocument;
  return `<!DOCTYPE html>
<html lang="pl">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderText('title', fileStem)}
<style>${renderStyleSheet(printDocument)}</style>
</head>
<body>
${labelSize ? '' : renderHeader(printDocument)}
<main>${blocks.map(renderBlock).join('\n')}</main>
${renderText('div', watermark, 'watermark')}
</body>
</html>`;
}
