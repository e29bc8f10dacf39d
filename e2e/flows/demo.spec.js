import { clickButton, clickSheetAction, clickTab, expect, test } from '../support';
import { readSharedFile } from '../support/files';
import { expectIssuedDocument, expectTotals } from '../support/invoices';
import { addLabour, createFirstOrder } from '../support/orders';

async function issueFirstInvoice(page) {
  await clickButton(page, 'Try demo');
  await createFirstOrder(page, { customerName: 'Jan Lis' });
  await clickButton(page, 'Start work');
  await addLabour(page, { name: 'Socket replacement', unitNet: '200' });
  await clickButton(page, 'Mark as done');
  await clickTab(page, 'Overview');
  await clickButton(page, 'Create a document');
  await clickSheetAction(page, 'Invoice');
  await clickButton(page, 'Issue invoice');
  await expectIssuedDocument(page, 'FV/1/');
}

test("a demo's first order is invoiced with no set-up, and its PDF is marked", async ({
  openApp,
}) => {
  const page = await openApp(null);

  await issueFirstInvoice(page);

  await expectTotals(page, { net: '200,00', vat: '46,00', gross: '246,00' });
  expect(await readSharedFile(page, 'Share PDF')).toContain('<div class="watermark">DEMO</div>');
});

test("a demo's first export is a test file with its first invoice", async ({ openApp }) => {
  const page = await openApp(null);
  await issueFirstInvoice(page);
  await page.reload();

  await clickTab(page, 'More');
  await clickButton(page, 'JPK and exports');
  await clickButton(page, 'New export');
  await clickSheetAction(page, 'JPK_FA');
  await clickButton(page, 'Generate file');

  const xml = await readSharedFile(page, 'Share file');
  expect(xml).toContain('PLIK TESTOWY');
  expect(xml).toContain('FV/1/');
});
