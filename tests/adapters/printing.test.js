import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { printing } from '../../src/adapters/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));

const PAGE = { html: '<p>Faktura</p>', width: 595.28, height: 841.89 };

function rejectPrinting(code) {
  printAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'rendered.pdf');
    file.write(html);
    return { uri: file.uri };
  });
});

test('renderPdf names the file after the document', async () => {
  const uri = await printing.renderPdf({ ...PAGE, fileName: 'FV/1/2027.pdf' });

  expect(uri).toBe(Paths.join(Paths.cache, 'FV-1-2027.pdf'));
});

test('renderPdf replaces an earlier file of the same name', async () => {
  await printing.renderPdf({ ...PAGE, fileName: 'order.pdf' });

  const uri = await printing.renderPdf({ ...PAGE, html: 'edited', fileName: 'order.pdf' });

  expect(await new File(uri).text()).toBe('edited');
});

test('the page size is passed in whole points', async () => {
  await printing.printHtml(PAGE);

  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: PAGE.html, width: 595, height: 842 });
});

test('the page margins are passed on', async () => {
  const margins = { top: 36, right: 36, bottom: 36, left: 36 };

  await printing.renderPdf({ ...PAGE, margins, fileName: 'order.pdf' });

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ margins }));
});

test('printHtml prints the rendered file', async () => {
  await printing.printHtml(PAGE);

  const [{ uri }] = printAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe(PAGE.html);
});

test('closing the print dialog is not an error', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(printing.printHtml(PAGE)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(printing.printHtml(PAGE)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
