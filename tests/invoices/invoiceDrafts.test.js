import { screen } from '@testing-library/react-native';

import { fillField, navigate, pressControl, restartApp, server } from '../support/app';
import { openRoute, waitForNoDrafts } from '../support/drafts';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { SAMPLE_ID } from '../support/sampleId';
import { serveSampleResponses } from '../support/sampleResponses';
import { addProduct } from '../support/stock';

describe('a new invoice', () => {
  async function typeInvoice() {
    addProduct();
    const app = await openRoute('owner', 'InvoiceEditor', { customer: addCustomer() });
    await pressControl('Add line');
    await pressControl(/Pickup roller/);
    await fillField('Remarks', 'Typed text');
    return app;
  }

  test('is restored with its lines after termination', async () => {
    const { restartOnRoute } = await typeInvoice();

    await restartOnRoute();
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/invoices')).toMatchObject([
      { notes: 'Typed text', lines: [{ name: 'Pickup roller' }] },
    ]);
  });

  test('is deleted from the phone once it is saved', async () => {
    const { adapters } = await typeInvoice();

    await pressControl('Save draft');

    await waitForNoDrafts(adapters);
  });

  test('is deleted from the phone by a confirmed Discard', async () => {
    const { adapters } = await typeInvoice();

    await pressControl('Close');
    await pressControl('Discard');

    await waitForNoDrafts(adapters);
  });

  test('is restored with its id, so a lost create response makes no second invoice', async () => {
    const { restartOnRoute } = await typeInvoice();
    server.dropNextResponse('create_invoice');
    await pressControl('Save draft');
    await screen.findByText(/Cannot reach the server/);

    await restartOnRoute();
    await pressControl('Increase: Pickup roller');
    await pressControl('Save draft');
    await pressControl('Update that entry');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/invoices')).toMatchObject([{ lines: [{ qty: '2' }] }]);
  });

  test('whose create response was lost is not replaced by another one typed over it', async () => {
    const { restartOnRoute } = await typeInvoice();
    server.dropNextResponse('create_invoice');
    await pressControl('Save draft');
    await screen.findByText(/Cannot reach the server/);

    await restartOnRoute();
    await fillField('Remarks', 'Other text');
    await pressControl('Save draft');
    await pressControl('Save as a new entry');

    await screen.findByText('Draft saved');
    const savedNotes = server.listRecords('/invoices').map(({ notes }) => notes);
    expect(savedNotes.sort()).toEqual(['Other text', 'Typed text']);
  });

  test('is restored with its id if it was created and only its issue was refused', async () => {
    const { restartOnRoute } = await typeInvoice();
    server.refuseOperation('issue_invoice', { code: 'advances_exceed_invoice' });
    await pressControl('Issue invoice');
    await screen.findByText(/The advances exceed/);

    await restartOnRoute();
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/invoices')).toHaveLength(1);
  });

  test('names its number if it was issued before the termination', async () => {
    const { restartOnRoute } = await typeInvoice();
    server.dropNextResponse('issue_invoice');
    await pressControl('Issue invoice');
    await screen.findByText(/Cannot reach the server/);
    const details = { number: 'FV/1/2027' };
    server.refuseOperation('update_invoice', { code: 'invoice_already_issued', details });

    await restartOnRoute();
    await pressControl('Issue invoice');

    expect(await screen.findByText(/already issued as FV\/1\/2027/)).toBeOnTheScreen();
  });

  test('is not restored for another customer', async () => {
    const { adapters } = await typeInvoice();

    await restartApp(adapters);
    await navigate('InvoiceEditor', { customer: addCustomer({ name: 'Jan Lis' }) });

    expect(await screen.findByLabelText('Remarks')).toHaveDisplayValue('');
  });
});

test.each([
  { name: "an order's invoice", params: { orderId: SAMPLE_ID } },
  { name: 'a saved draft', params: { invoiceId: SAMPLE_ID } },
  { name: 'a correction', params: { correctsId: SAMPLE_ID } },
])('the input of $name is restored after termination', async ({ params }) => {
  serveSampleResponses({ receiptId: null });
  const { restartOnRoute } = await openRoute('owner', 'InvoiceEditor', params);
  await fillField('Remarks', 'Typed text');

  await restartOnRoute();

  expect(await screen.findByLabelText('Remarks')).toHaveDisplayValue('Typed text');
});

test("an order's invoice starts from the order's lines if they have changed meanwhile", async () => {
  const { id: orderId, customerId } = addOrder();
  const lines = [buildOrderLine()];
  server.setHandler('get_order_billing', () => ({ orderId, customerId, lines }));
  const { restartOnRoute } = await openRoute('owner', 'InvoiceEditor', { orderId });
  await fillField('Remarks', 'Typed text');
  lines.push(buildOrderLine({ name: 'Travel' }));

  await restartOnRoute();

  expect(await screen.findByText('Travel')).toBeOnTheScreen();
});
