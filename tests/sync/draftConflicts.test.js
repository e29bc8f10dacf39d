import { screen } from '@testing-library/react-native';

import { ROUTE_SAMPLES } from '../platform/routeSamples';
import { fillField, navigate, pressControl, server, waitForLiveUpdates } from '../support/app';
import { openRoute, waitForNoDrafts } from '../support/drafts';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { waitForRequestBodies } from '../support/requests';
import { serveSampleResponses } from '../support/sampleResponses';
import { addProduct, addWarehouse } from '../support/stock';

const CONFLICT_NOTICE = /same fields were changed/;
const AMOUNTS_NOTICE = /lines or amounts have changed/;

test.each([
  { route: 'ContractEditor', label: 'Contract name', changes: { includedVisits: 77 } },
  { route: 'CustomerEditor', label: 'Name or company', changes: { city: '77' } },
  { route: 'DeviceEditor', label: 'Model', changes: { serial: '77' } },
  { route: 'MessageTemplateEditor', label: 'Text', changes: { subject: '77' } },
  { route: 'PayableEditor', label: 'Note', changes: { docNumber: '77' } },
  { route: 'ProductEditor', label: 'Name', changes: { sku: '77' } },
])('an edit in $route is restored beside a newer change', async ({ route, label, changes }) => {
  const { params, fields } = ROUTE_SAMPLES[route];
  serveSampleResponses(fields);
  const { restartWithoutCache } = await openRoute('owner', route, params);
  await fillField(label, 'Typed text');
  serveSampleResponses({ ...fields, ...changes });

  await restartWithoutCache();

  expect(await screen.findByLabelText(label)).toHaveDisplayValue('Typed text');
  expect(screen.getByDisplayValue('77')).toBeOnTheScreen();
});

describe('a restored edit of an order', () => {
  async function restartAfterChange(changes) {
    const order = addOrder();
    const app = await openRoute('owner', 'OrderEditor', { orderId: order.id });
    await fillField('Fault description', 'Typed text');
    Object.assign(order, changes);
    await app.restartWithoutCache();
    await screen.findByLabelText('Fault description');
    return app;
  }

  test('does not undo a newer change to another field', async () => {
    await restartAfterChange({ priority: 'urgent' });

    await pressControl('Save');

    expect(await waitForRequestBodies('update_order')).toEqual([{ fault: 'Typed text' }]);
  });

  test('shows a notice if the same field has changed', async () => {
    await restartAfterChange({ fault: 'Newer text' });

    expect(screen.getByText(CONFLICT_NOTICE)).toBeOnTheScreen();
  });

  test('replaces a newer value if the user asks for that', async () => {
    await restartAfterChange({ fault: 'Newer text' });

    await pressControl('Use mine');
    await pressControl('Save');

    expect(await waitForRequestBodies('update_order')).toEqual([{ fault: 'Typed text' }]);
  });

  test('keeps its conflicting value through a second termination', async () => {
    const { restartWithoutCache } = await restartAfterChange({ fault: 'Newer text' });

    await restartWithoutCache();
    await pressControl('Use mine');

    expect(await screen.findByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  test('is deleted if the order already has its values', async () => {
    const { adapters } = await restartAfterChange({ fault: 'Typed text' });

    await waitForNoDrafts(adapters);
  });
});

describe("an order's invoice whose order has a new line", () => {
  beforeEach(async () => {
    const { id: orderId, customerId } = addOrder();
    const lines = [buildOrderLine()];
    server.setHandler('get_order_billing', () => ({ orderId, customerId, lines }));
    const { restartOnRoute } = await openRoute('owner', 'InvoiceEditor', { orderId });
    await pressControl('Increase: Service hour');
    await fillField('Remarks', 'Typed text');
    lines.push(buildOrderLine({ name: 'Travel', qty: '1' }));
    await restartOnRoute();
    await screen.findByText('Travel');
  });

  test("is saved with the order's lines and the restored remarks", async () => {
    await pressControl('Save draft');

    expect(await waitForRequestBodies('create_invoice')).toMatchObject([
      { notes: 'Typed text', lines: [{ qty: '2' }, { qty: '1' }] },
    ]);
  });

  test('says that its edited lines were not restored, and does not offer them', () => {
    expect(screen.getByText(AMOUNTS_NOTICE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use mine' })).not.toBeOnTheScreen();
  });
});

describe('a correction of an invoice that somebody else corrects', () => {
  async function typeCorrection() {
    const invoice = server.addRecord('/invoices', {
      type: 'invoice',
      baseType: 'invoice',
      status: 'issued',
      currentLines: [buildOrderLine({ qty: '9' })],
    });
    server.setHandler('create_correction', ({ body: { id } }) =>
      server.addRecord('/invoices', { id, status: 'draft' }),
    );
    const app = await openRoute('owner', 'InvoiceEditor', { correctsId: invoice.id });
    await pressControl('Decrease: Service hour');
    await fillField(/^Reason/, 'Typed text');
    return { ...app, invoice };
  }

  async function decreaseAndSave() {
    await screen.findByText(AMOUNTS_NOTICE);
    await pressControl('Decrease: Service hour');
    await pressControl('Save draft');
    return waitForRequestBodies('create_correction');
  }

  test('is restored with its reason on the new lines', async () => {
    const { invoice, restartWithoutCache } = await typeCorrection();
    invoice.currentLines[0].qty = '5';

    await restartWithoutCache();

    expect(await decreaseAndSave()).toMatchObject([
      { reason: 'Typed text', lines: [{ qty: '4' }] },
    ]);
  });

  test('takes the new lines if they arrive after the form has opened', async () => {
    const { invoice } = await typeCorrection();
    await waitForLiveUpdates();
    invoice.currentLines[0].qty = '5';

    server.publishChanges({ entity: 'invoice', id: invoice.id });

    expect(await decreaseAndSave()).toMatchObject([
      { reason: 'Typed text', lines: [{ qty: '4' }] },
    ]);
  });

  test('keeps its lines for a retry if the change may be its own', async () => {
    const { invoice } = await typeCorrection();
    await waitForLiveUpdates();
    invoice.currentLines[0].qty = '8';
    invoice.number = 'FV/1/2027';
    server.dropNextResponse('create_correction');

    await pressControl('Issue correction');

    await screen.findByText(/FV\/1\/2027/);
    expect(screen.getByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.queryByText(AMOUNTS_NOTICE)).not.toBeOnTheScreen();
  });
});

describe('an edit of a draft invoice', () => {
  const ISSUED_NOTICE = /issued, so your unsaved changes/;
  const ISSUED_FIELDS = { status: 'issued', number: 'FV/1/2027' };

  async function editRemarks() {
    const invoice = server.addRecord('/invoices', {
      type: 'invoice',
      status: 'draft',
      customerId: addCustomer().id,
      paymentMethod: 'transfer',
      lines: [buildOrderLine()],
    });
    const app = await openRoute('owner', 'InvoiceDetail', { invoiceId: invoice.id });
    await navigate('InvoiceEditor', { invoiceId: invoice.id });
    await fillField('Remarks', 'Typed text');
    return { ...app, invoice };
  }

  test('that was issued since is reported on the invoice until it is dismissed', async () => {
    const { adapters, invoice, restartOnRoute } = await editRemarks();
    Object.assign(invoice, ISSUED_FIELDS);

    await restartOnRoute();
    await screen.findByText(ISSUED_NOTICE);
    await pressControl('OK');

    await waitForNoDrafts(adapters);
  });

  test('that the editor itself issues is not reported', async () => {
    const { invoice } = await editRemarks();
    server.setHandler('issue_invoice', () => Object.assign(invoice, ISSUED_FIELDS));

    await pressControl('Issue invoice');

    await screen.findByRole('heading', { name: 'FV/1/2027' });
    expect(screen.queryByText(ISSUED_NOTICE)).not.toBeOnTheScreen();
  });
});

describe("an edit of a stock document's lines", () => {
  async function increaseQuantity(route = 'StockDocumentEditor') {
    const { id: productId, name, unit } = addProduct();
    const document = server.addRecord('/stock-docs', {
      type: 'WZ',
      status: 'draft',
      warehouseId: addWarehouse().id,
      lines: [{ productId, name, unit, qty: '1', availableQty: '9' }],
    });
    const params = { stockDocumentId: document.id };
    const app = await openRoute('owner', route, params);
    await navigate('StockDocumentEditor', params);
    await pressControl('Increase: Pickup roller');
    return { ...app, document };
  }

  test('is restored if only the stock level has changed', async () => {
    const { document, restartWithoutCache } = await increaseQuantity();
    document.lines[0].availableQty = '8';

    await restartWithoutCache();
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(document.lines).toMatchObject([{ qty: '2' }]);
  });

  test("does not replace a colleague's newer lines", async () => {
    const { document, restartWithoutCache } = await increaseQuantity();
    document.lines[0].qty = '5';

    await restartWithoutCache();
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(document.lines).toMatchObject([{ qty: '5' }]);
  });

  test('replaces newer lines if the user asks for that', async () => {
    const { document, restartWithoutCache } = await increaseQuantity();
    document.lines[0].qty = '5';

    await restartWithoutCache();
    await pressControl('Use mine');
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(document.lines).toMatchObject([{ qty: '2' }]);
  });

  test('is reported on the document if that was posted since', async () => {
    const { document, restartOnRoute } = await increaseQuantity('StockDocumentDetail');
    Object.assign(document, { status: 'posted', number: 'WZ/1/2027' });

    await restartOnRoute();

    expect(await screen.findByText(/posted, so your unsaved changes/)).toBeOnTheScreen();
  });
});
