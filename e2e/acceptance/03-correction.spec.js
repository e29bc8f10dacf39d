import { clickButton, clickMenuAction, clickTab, expect, test } from '../support';
import {
  createIssuedInvoice,
  expectIssuedDocument,
  expectTotals,
  LABOUR_LINE,
} from '../support/invoices';

test('correcting qty 2 to 1 lowers the receivable by 123.00', async ({ workspace, openApp }) => {
  const invoice = await createIssuedInvoice(workspace.office);
  const page = await openApp('office');
  await clickTab(page, 'Invoices');
  await page.getByRole('button', { name: invoice.number }).click();
  const balance = page.getByRole('group', { name: 'Left to pay' });
  await expect(balance).toContainText('246,00');

  await clickMenuAction(page, 'Issue a correction');
  await clickButton(page, 'Returned goods');
  await clickButton(page, `Decrease: ${LABOUR_LINE.name}`);
  await clickButton(page, 'Issue correction');

  await expectIssuedDocument(page, 'KOR/1/');
  await expectTotals(page, { net: '−100,00', vat: '−23,00', gross: '−123,00' });
  await clickButton(page, 'Back');
  await expect(balance).toContainText('123,00');
});
