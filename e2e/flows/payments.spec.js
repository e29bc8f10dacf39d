import { clickButton, expect, fillField, getHeadline, navigate, test } from '../support';
import { createOverdueInvoice } from '../support/payments';
import { createPart, receiveStock } from '../support/stock';

test('a payment lowers the balance, and its reversal restores it', async ({
  workspace,
  openApp,
}) => {
  const invoice = await createOverdueInvoice(workspace.office);
  const page = await openApp('office');
  const invoiceRow = page.getByRole('button', { name: invoice.number });
  await navigate(page, 'Balances');
  await page.getByRole('button', { name: 'Cukiernia Malina' }).click();
  await invoiceRow.click();

  await clickButton(page, 'Record payment');
  await fillField(page, 'Amount', '100,01');
  await clickButton(page, 'Save payment');
  await clickButton(page, 'Back');
  await expect(page.getByRole('group', { name: '1–30 days late 145,99' })).toBeVisible();

  await invoiceRow.click();
  await clickButton(page, 'Reverse payment');
  await clickButton(page, 'Save reversal');
  await expect(getHeadline(page, 'Left to pay')).toContainText('246,00 zł');
});

test('a payable takes its supplier, number and VAT amounts from a PZ', async ({
  workspace,
  openApp,
}) => {
  const api = workspace.office;
  const supplier = await api.post('/suppliers', { name: 'Hurt-Tech' });
  const product = await createPart(api, { costNet: '33.33' });
  const stockDocument = await receiveStock(api, {
    product,
    qty: '3',
    supplierId: supplier.id,
    referenceNumber: 'FZ/7',
  });
  const page = await openApp('office');
  await navigate(page, 'PayableEditor', { stockDocumentId: stockDocument.id });

  await page
    .getByRole('combobox', { name: 'If it has no KSeF number' })
    .selectOption('BFK: issued outside KSeF');
  await clickButton(page, 'Save purchase');

  await expect(getHeadline(page, 'Left to pay')).toContainText('122,99 zł');
  const { items } = await api.get('/payables', { stockDocumentId: stockDocument.id });
  expect(await api.get(`/payables/${items[0].id}`)).toMatchObject({
    supplierId: supplier.id,
    docNumber: 'FZ/7',
    vatAmounts: [{ vatRate: '23', net: '99.99', vat: '23.00' }],
    deductibleVat: '23.00',
  });
});
