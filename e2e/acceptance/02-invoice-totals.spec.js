import { clickButton, clickSheetAction, test } from '../support';
import { createDoneOrder, expectIssuedDocument, expectTotals } from '../support/invoices';
import { openListedOrder } from '../support/orders';

test('labour of 2 × 100.00 at 23% is invoiced as 246.00, in three taps', async ({
  workspace,
  openApp,
}) => {
  const order = await createDoneOrder(workspace.office);
  const page = await openApp('office');
  await openListedOrder(page, order);

  await clickButton(page, 'Create a document');
  await clickSheetAction(page, 'Invoice');
  await clickButton(page, 'Issue invoice');

  await expectIssuedDocument(page, 'FV/1/');
  await expectTotals(page, { net: '200,00', vat: '46,00', gross: '246,00' });
});
