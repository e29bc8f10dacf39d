import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  navigate,
  pressControl,
  restartApp,
  selectOption,
  server,
  waitForLiveUpdates,
} from '../support/app';
import { openOrderTab, openRoute, storeDraft, waitForNoDrafts } from '../support/drafts';
import { drawSignature, SIGNATURE_PATH } from '../support/orders';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { waitForRequestBodies } from '../support/requests';
import { addProduct, addWarehouse } from '../support/stock';
import { waitForCachedText } from '../support/storage';

describe.each([
  { route: 'OrderEditor', label: 'Fault description' },
  { route: 'CustomerEditor', label: 'Name or company' },
  { route: 'DeviceEditor', label: 'Model' },
])('a new record in $route', ({ route, label }) => {
  async function typeAndRestart() {
    const { adapters, restartOnRoute } = await openRoute('technician', route);
    await fillField(label, 'Typed text');
    await restartOnRoute();
    return adapters;
  }

  test('is restored after termination', async () => {
    await typeAndRestart();

    expect(await screen.findByDisplayValue('Typed text')).toBeOnTheScreen();
  });

  test('is deleted by a confirmed Discard', async () => {
    const adapters = await typeAndRestart();

    await pressControl('Close');
    await pressControl('Discard');

    await waitForNoDrafts(adapters);
  });
});

test.each([
  { name: 'another customer', buildParams: () => ({ customer: addCustomer({ name: 'Jan Lis' }) }) },
  { name: 'a visit at the same customer', buildParams: () => ({ location: 'mobile' }) },
])("a new order's input is not restored for $name", async ({ buildParams }) => {
  const customer = addCustomer();
  const { adapters } = await openRoute('technician', 'OrderEditor', { customer });
  await fillField('Fault description', 'Typed text');

  await restartApp(adapters);
  await navigate('OrderEditor', { customer, ...buildParams() });

  expect(await screen.findByLabelText('Fault description')).toHaveDisplayValue('');
});

test("a demoted user's restored order is assigned to that user", async () => {
  const params = { customer: addCustomer() };
  const { adapters, restartOnRoute } = await openRoute('office', 'OrderEditor', params);
  await fillField('Fault description', 'Typed text');
  await waitForLiveUpdates();
  await selectOption('Technician', server.users.technician.name);
  server.users.office.role = 'technician';
  server.accessTokens.clear();
  await restartApp(adapters);
  await screen.findByRole('tab', { name: 'Stock' });

  await restartOnRoute();
  await pressControl('Create order');

  expect(await waitForRequestBodies('create_order')).toMatchObject([
    { fault: 'Typed text', technicianId: server.users.office.id },
  ]);
});

describe('a typed note', () => {
  async function typeNote(order = addOrder()) {
    const app = await openOrderTab(order, 'Notes');
    await pressControl('Add note');
    await fillField('Note', 'Gate code 1234');
    return app;
  }

  test('is restored after termination, and its draft ends with Save', async () => {
    const { adapters, restartOnRoute } = await typeNote();

    await restartOnRoute();
    await pressControl('Save note');

    await waitFor(() =>
      expect(server.listRecords('/notes')).toMatchObject([{ text: 'Gate code 1234' }]),
    );
    await waitForNoDrafts(adapters);
  });

  test('is deleted by a confirmed Discard, also after termination', async () => {
    const { adapters, restartOnRoute } = await typeNote();
    await restartOnRoute();
    await screen.findByText('Your unsaved changes were restored.');

    await pressControl('Close');
    await pressControl('Discard');

    await waitForNoDrafts(adapters);
  });

  test('stays when a live update reassigns the order', async () => {
    const order = addOrder();
    await typeNote(order);

    Object.assign(order, { canEdit: false, technicianName: 'Ola Kowalska' });
    server.publishChanges({ entity: 'order', id: order.id });

    await screen.findAllByText(/Ola Kowalska/, { includeHiddenElements: true });
    expect(screen.getByDisplayValue('Gate code 1234')).toBeOnTheScreen();
  });

  test('stays, with the cause, when the storage is full', async () => {
    const { adapters } = await typeNote();
    adapters.keyValueStorage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

    await pressControl('Save note');

    expect(await screen.findByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Gate code 1234')).toBeOnTheScreen();
  });
});

describe('a drawn signature', () => {
  async function startSignature() {
    const order = addOrder({ lines: [buildOrderLine()], totalGross: '246.00' });
    const app = await openOrderTab(order, 'Signature');
    await fillField("Signer's name", 'Jan Lis');
    await drawSignature();
    return { ...app, order };
  }

  test('is restored after termination', async () => {
    const { order, restartOnRoute } = await startSignature();

    await restartOnRoute();
    await pressControl('Save signature');

    await waitFor(() =>
      expect(order.signature).toMatchObject({ signerName: 'Jan Lis', path: SIGNATURE_PATH }),
    );
  });

  test('keeps the total that the signer saw when the lines change before Save', async () => {
    const { order } = await startSignature();
    order.totalGross = '369.00';
    server.publishChanges({ entity: 'order', id: order.id });
    await screen.findByText(/369,00/);

    await pressControl('Save signature');

    await waitFor(() => expect(order.signature?.totalGross).toBe('246.00'));
  });
});

describe('a stock document', () => {
  async function addItem() {
    addWarehouse();
    addProduct();
    const app = await openRoute('owner', 'StockDocumentEditor', { type: 'WZ' });
    await pressControl('Add item');
    await pressControl(/Pickup roller/);
    await pressControl('Add to document');
    await screen.findByRole('button', { name: 'Increase: Pickup roller' });
    return app;
  }

  async function restartAfterLostResponse() {
    const { adapters, restartOnRoute } = await addItem();
    server.dropNextResponse('create_stock_document');
    await pressControl('Save draft');
    await screen.findByText(/Cannot reach the server/);
    await restartOnRoute();
    return adapters;
  }

  test('is restored with its id, so a lost create response makes no second document', async () => {
    const adapters = await restartAfterLostResponse();

    await pressControl('Increase: Pickup roller');
    await pressControl('Save draft');
    await pressControl('Update that entry');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/stock-docs')).toMatchObject([{ lines: [{ qty: '2' }] }]);
    await waitForNoDrafts(adapters);
  });

  test('whose create response was lost is not replaced by another one typed over it', async () => {
    await restartAfterLostResponse();

    await pressControl('Increase: Pickup roller');
    await pressControl('Save draft');
    await pressControl('Save as a new entry');

    await screen.findByText('Draft saved');
    const quantities = server.listRecords('/stock-docs').map(({ lines }) => lines[0].qty);
    expect(quantities.sort()).toEqual(['1', '2']);
  });

  test('whose stored id is in values.documentId is saved with that id', async () => {
    const { id: productId, name, unit } = addProduct();
    const lines = [{ id: productId, productId, name, unit, qty: '3' }];
    const draft = { type: 'WZ', warehouseId: addWarehouse().id, note: 'Typed text', lines };
    const documentId = crypto.randomUUID();
    const { adapters } = await openRoute('owner');
    await storeDraft(adapters, 'stockDocument:WZ', { values: { documentId, draft } });

    await restartApp(adapters);
    await navigate('StockDocumentEditor', { type: 'WZ' });
    await pressControl('Save draft');
    await pressControl('Update that entry');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/stock-docs')).toMatchObject([
      { id: documentId, note: 'Typed text', lines: [{ productId, qty: '3' }] },
    ]);
  });

  test("keeps a colleague's newer note when a restored edit of its lines is saved", async () => {
    const { id: productId, name, unit } = addProduct();
    const document = server.addRecord('/stock-docs', {
      type: 'WZ',
      status: 'draft',
      warehouseId: addWarehouse().id,
      lines: [{ productId, name, unit, qty: '1' }],
    });
    const { adapters, restartOnRoute } = await openRoute('owner', 'StockDocumentEditor', {
      stockDocumentId: document.id,
    });
    await pressControl('Increase: Pickup roller');
    await waitForLiveUpdates();
    document.note = 'Newer text';
    server.publishChanges({ entity: 'stockDocument', id: document.id });
    await waitForCachedText(adapters, 'Newer text');

    await restartOnRoute();
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(document).toMatchObject({ note: 'Newer text', lines: [{ qty: '2' }] });
  });

  test('is deleted from the phone by a confirmed Discard', async () => {
    const { adapters } = await addItem();

    await pressControl('Close');
    await pressControl('Discard');

    await waitForNoDrafts(adapters);
  });
});
