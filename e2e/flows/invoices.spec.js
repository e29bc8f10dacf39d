import {
  clickButton,
  clickMenuAction,
  clickSheetAction,
  clickTab,
  expect,
  fillField,
  navigate,
  test,
  waitForStoredText,
} from '../support';
import { readSharedFile } from '../support/files';
import {
  createBuyer,
  createDoneOrder,
  createDraftInvoice,
  createIssuedInvoice,
  expectIssuedDocument,
  expectTotals,
  LABOUR_LINE,
  openInvoice,
} from '../support/invoices';
import { openListedOrder } from '../support/orders';

async function addCustomLine(page, { qty, unitNet }) {
  await clickButton(page, 'Add line');
  await clickButton(page, 'Custom item');
  await fillField(page, 'Name', 'Usługa');
  await fillField(page, 'Quantity', qty);
  await fillField(page, 'Net price', unitNet);
  await clickButton(page, 'Add line');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

const TOTALS_CASES = [
  {
    lines: Array(3).fill({ qty: '1', unitNet: '10,50' }),
    expected: { net: '31,50', vat: '7,26', gross: '38,76' },
  },
  {
    lines: [{ qty: '4321', unitNet: '0,035' }],
    expected: { net: '151,24', vat: '34,79', gross: '186,03' },
  },
  {
    lines: [{ qty: '1,5', unitNet: '1 200,50' }],
    expected: { net: '1 800,75', vat: '414,17', gross: '2 214,92' },
  },
];

for (const { lines, expected } of TOTALS_CASES) {
  test(`the editor and the issued invoice both total ${expected.gross}`, async ({
    workspace,
    openApp,
  }) => {
    const page = await openApp('office');
    await navigate(page, 'InvoiceEditor', { customer: await createBuyer(workspace.office) });

    for (const line of lines) await addCustomLine(page, line);
    await expectTotals(page, expected);
    await clickButton(page, 'Issue invoice');

    await expectIssuedDocument(page, 'FV/1/');
    await expectTotals(page, expected);
  });
}

test('a line added to a restored invoice is edited apart from the restored one', async ({
  workspace,
  openApp,
}) => {
  const customer = await createBuyer(workspace.office);
  const page = await openApp('office');
  await navigate(page, 'InvoiceEditor', { customer });
  await addCustomLine(page, { qty: '1', unitNet: '100' });
  await waitForStoredText(page, 'Usługa');
  await page.reload();
  await navigate(page, 'InvoiceEditor', { customer });

  await addCustomLine(page, { qty: '1', unitNet: '10' });
  await page.getByRole('button', { name: 'Increase: Usługa' }).last().click();
  await clickButton(page, 'Issue invoice');

  await expectIssuedDocument(page, 'FV/1/');
  await expectTotals(page, { net: '120,00', vat: '27,60', gross: '147,60' });
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test(`a draft keeps its dates through three saves in ${timezoneId}`, async ({
    workspace,
    openApp,
  }) => {
    const dates = { issueDate: '2027-01-01', saleDate: '2027-01-01', dueDate: '2027-01-01' };
    const draft = await createDraftInvoice(workspace.office, dates);
    const page = await openApp('office', { timezoneId });
    await openInvoice(page, draft);

    for (const notes of ['First save', 'Second save', 'Third save']) {
      await clickButton(page, 'Edit and issue');
      await expect(page.getByRole('button', { name: 'Issue date: 1 Jan 2027' })).toBeVisible();
      await fillField(page, 'Remarks', notes);
      await clickButton(page, 'Save draft');
      await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();
    }

    expect(await workspace.office.get(`/invoices/${draft.id}`)).toMatchObject({
      ...dates,
      notes: 'Third save',
    });
  });
}

test('the final invoice deducts an advance that was paid in cash', async ({
  workspace,
  openApp,
}) => {
  const order = await createDoneOrder(workspace.office);
  const page = await openApp('office');
  await openListedOrder(page, order);
  await clickButton(page, 'Create a document');
  await clickSheetAction(page, 'Advance invoice');
  await fillField(page, 'Advance, gross', '95');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await clickButton(page, 'Issue advance invoice');
  await expect(page.getByText('95,00 zł of 95,00 zł paid')).toBeVisible();
  await clickButton(page, 'Back');
  const expectedTotals = { net: '122,76', vat: '28,24', gross: '151,00' };

  await clickButton(page, 'Create a document');
  await clickSheetAction(page, 'Final invoice');
  await expectTotals(page, expectedTotals);
  await clickButton(page, 'Issue invoice');

  await expectIssuedDocument(page, 'FV/1/');
  await expectTotals(page, expectedTotals);
});

test('a pro forma converts to an invoice', async ({ workspace, openApp }) => {
  const page = await openApp('office');
  await openInvoice(page, await createIssuedInvoice(workspace.office, { type: 'proforma' }));

  await clickButton(page, 'Create invoice');
  await clickButton(page, 'Issue invoice');

  await expect(page.getByRole('group', { name: 'Left to pay' })).toContainText('246,00');
});

test('a receipt without a customer gets an invoice', async ({ workspace, openApp }) => {
  const api = workspace.office;
  await createBuyer(api, { name: 'Jan Lis', nip: null });
  const page = await openApp('office');
  await openInvoice(
    page,
    await createIssuedInvoice(api, { type: 'receipt', customerId: null, paymentMethod: 'cash' }),
  );

  await clickMenuAction(page, 'Create invoice');
  await clickButton(page, 'Buyer');
  await page.getByRole('button', { name: 'Jan Lis' }).click();
  await clickButton(page, 'Create invoice');
  await clickButton(page, 'Issue invoice');

  await expectIssuedDocument(page, 'FV/1/');
  await expect(page.getByText('Payments are recorded on the receipt.')).toBeVisible();
});

test('missing legal data is entered without leaving the editor', async ({ workspace, openApp }) => {
  await workspace.owner.patch('/company', { nip: null });
  const order = await createDoneOrder(workspace.owner, { address: null });
  const page = await openApp('owner');
  await navigate(page, 'InvoiceEditor', { orderId: order.id });
  await clickButton(page, 'Issue invoice');

  await fillField(page, 'NIP', '725-000-10-04');
  await fillField(page, 'Street and number', 'ul. Polna 1');
  await clickButton(page, 'Save and issue');

  await expectIssuedDocument(page, 'FV/1/');
  await expect(page.getByRole('button', { name: 'ul. Polna 1' })).toBeVisible();
});

test("the shared PDF and the FA(3) file keep the buyer's name as text", async ({
  workspace,
  openApp,
}) => {
  const buyer = await createBuyer(workspace.office, { name: 'Żółć & Gęś <Łódź>' });
  const page = await openApp('office');
  await openInvoice(page, await createIssuedInvoice(workspace.office, { customerId: buyer.id }));

  const html = await readSharedFile(page, 'Share PDF');
  await page.getByRole('button', { name: 'No KSeF number' }).click();
  const xml = await readSharedFile(page, 'Share FA(3) file');

  expect(html).toContain('Żółć &amp; Gęś &lt;Łódź&gt;');
  expect(xml).toContain('Żółć &amp; Gęś &lt;Łódź&gt;');
});

test('an invoice is e-mailed to the typed address', async ({
  workspace,
  openApp,
  readMessages,
}) => {
  const invoice = await createIssuedInvoice(workspace.office);
  const recipient = `${invoice.id}@example.com`;
  const page = await openApp('office');
  await openInvoice(page, invoice);

  await clickButton(page, 'E-mail');
  await fillField(page, 'Recipient', recipient);
  await clickButton(page, 'Send');

  await expect.poll(() => readMessages('email', recipient)).toHaveLength(1);
});

test('a draft correction of a line and the buyer is reopened and issued', async ({
  workspace,
  openApp,
}) => {
  const invoice = await createIssuedInvoice(workspace.office);
  const page = await openApp('office');
  await openInvoice(page, invoice);
  await clickMenuAction(page, 'Issue a correction');
  await clickButton(page, 'Discount');
  await clickButton(page, `Increase: ${LABOUR_LINE.name}`);
  await page.getByRole('checkbox', { name: "Correct the buyer's data" }).click();
  await fillField(page, 'City', 'Zgierz');
  await clickButton(page, 'Save draft');

  await clickButton(page, 'Edit and issue');
  await clickButton(page, 'Issue correction');

  await expectIssuedDocument(page, 'KOR/1/');
  expect(await workspace.office.get(`/invoices/${invoice.id}`)).toMatchObject({
    balance: '369.00',
    currentBuyer: { city: 'Zgierz' },
  });
});

test('a part sold on a receipt gets a WZ', async ({ workspace, openApp }) => {
  await workspace.office.post('/products', {
    kind: 'part',
    sku: 'RL-1',
    unit: 'szt.',
    name: 'Rolka pobierająca',
    priceNet: '48',
    vatRate: '23',
  });
  const page = await openApp('office');
  await clickTab(page, 'Invoices');
  await clickButton(page, 'New document');
  await clickSheetAction(page, 'Receipt');
  await page.getByRole('radio', { name: 'Gross prices' }).click();
  await clickButton(page, 'Add line');
  await clickSheetAction(page, 'Rolka pobierająca');
  await clickButton(page, 'Issue receipt');
  await expect(page.getByText('59,04 zł of 59,04 zł paid')).toBeVisible();

  await clickMenuAction(page, 'Create WZ');

  await expect(page.getByRole('heading', { name: 'PAR/1/' })).toBeHidden();
  expect((await workspace.office.get('/stock-docs')).items).toMatchObject([{ type: 'WZ' }]);
});
