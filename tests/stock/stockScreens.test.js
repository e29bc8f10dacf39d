import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { openStocktakeEditor } from '../support/longDocuments';
import { addOrder, buildOrderLine } from '../support/records';
import { listRequestBodies, waitForRequestBodies } from '../support/requests';
import { addProduct, addWarehouse, waitForCatalog } from '../support/stock';

function buildLine(fields) {
  return { productId: randomUUID(), name: 'Drum', unit: 'szt.', qty: '2', ...fields };
}

function addDocument(fields) {
  const warehouseId = addWarehouse().id;
  return server.addRecord('/stock-docs', {
    type: 'WZ',
    status: 'draft',
    warehouseId,
    lines: [buildLine()],
    ...fields,
  });
}

function buildShortage() {
  const otherWarehouses = [{ warehouseId: randomUUID(), warehouseName: 'Van 2', qty: '5' }];
  return {
    productId: randomUUID(),
    name: 'Drum',
    unit: 'szt.',
    requiredQty: '3',
    availableQty: '1',
    otherWarehouses,
  };
}

function openDocument(route, document, role) {
  return renderApp({ role, route, params: { stockDocumentId: document.id } });
}

async function openWorkTab(order) {
  await navigate('OrderDetail', { orderId: order.id });
  await pressControl('Work', 'tab');
}

describe('document editor', () => {
  test('an edit after a lost create response reaches the one draft', async () => {
    addWarehouse();
    addProduct();
    await renderApp({ route: 'StockDocumentEditor', params: { type: 'WZ' } });
    await pressControl('Add item');
    await pressControl(/Pickup roller/);
    await pressControl('Add to document');
    server.dropNextResponse('create_stock_document');
    await screen.findByRole('button', { name: 'Increase: Pickup roller' });
    await pressControl('Save draft');
    await screen.findByText(/Cannot reach the server/);

    await pressControl('Increase: Pickup roller');
    await pressControl('Save draft');

    await screen.findByText('Draft saved');
    expect(server.listRecords('/stock-docs')).toMatchObject([{ lines: [{ qty: '2' }] }]);
  });

  test('a PZ line without a purchase price is posted only after a confirmation', async () => {
    addWarehouse();
    addProduct();
    server.setHandler('post_stock_document', ({ path }) => ({
      id: path.stockDocumentId,
      number: 'PZ/1/2027',
    }));
    await renderApp({ route: 'StockDocumentEditor', params: { type: 'PZ' } });
    await pressControl('Add item');
    await pressControl(/Pickup roller/);
    await pressControl('Add to document');

    await pressControl('Post');
    await screen.findByText('1 item has no purchase price');
    expect(server.listCalls('create_stock_document')).toEqual([]);
    await pressControl('Post anyway');

    expect(await screen.findByText('PZ/1/2027 posted')).toBeOnTheScreen();
  });

  test('a saved PZ with a zero price asks before it is posted from its card', async () => {
    const document = addDocument({ type: 'PZ', lines: [buildLine({ unitCost: '0.00' })] });
    await openDocument('StockDocumentDetail', document);

    await pressControl('Post');

    await screen.findByText('1 item has no purchase price');
    expect(server.listCalls('post_stock_document')).toEqual([]);
  });

  test('a 500-line stocktake mounts few rows', async () => {
    await openStocktakeEditor(500);

    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(50);
  });

  test('a stocktake keeps a count of 0 with its book quantity', async () => {
    const line = buildLine({ qty: '1', bookQty: '7' });
    await openDocument('StockDocumentEditor', addDocument({ type: 'INW', lines: [line] }));

    await pressControl('Decrease: Drum');
    await pressControl('Save draft');

    expect(await waitForRequestBodies('update_stock_document')).toEqual([
      { lines: [{ productId: line.productId, qty: '0', bookQty: '7' }] },
    ]);
  });

  test('leaving with a changed quantity asks first', async () => {
    await openDocument('StockDocumentEditor', addDocument());

    await pressControl('Increase: Drum');
    await pressControl('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('document detail', () => {
  test('posting needs a connection', async () => {
    await openDocument('StockDocumentDetail', addDocument());
    await screen.findByRole('button', { name: 'Post' });
    server.setReachable(false);

    fireEvent.press(screen.getByRole('button', { name: 'Post' }));

    expect(await screen.findByRole('button', { name: /Needs connection/ })).toBeDisabled();
  });

  test('a technician cannot post a draft', async () => {
    await openDocument('StockDocumentDetail', addDocument(), 'technician');

    expect(await screen.findByText(/^Read-only/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Post' })).toBeNull();
  });

  test('a draft is deleted after confirmation', async () => {
    await openDocument('StockDocumentDetail', addDocument());

    await pressControl('More actions');
    await pressControl('Delete draft');
    await pressControl('Delete');

    await screen.findByText('Draft deleted');
    expect(server.listRecords('/stock-docs')).toEqual([]);
  });

  test("a posted PZ offers the supplier's payable", async () => {
    const receipt = addDocument({
      type: 'PZ',
      status: 'posted',
      number: 'PZ/1/2027',
      supplierId: randomUUID(),
    });

    await openDocument('StockDocumentDetail', receipt);

    expect(
      await screen.findByRole('button', { name: "Add the supplier's payable", disabled: false }),
    ).toBeOnTheScreen();
  });
});

describe('parts on an order', () => {
  test('an offline search ignores diacritics and adds the part at its gross price', async () => {
    addWarehouse({ [addProduct({ name: 'Łożysko wałka' }).id]: '6' });
    addProduct({ sku: 'TON-1', name: 'Toner' });
    const order = addOrder({ priceMode: 'gross' });
    await waitForCatalog(await renderApp({ role: 'technician' }));
    server.setReachable(false);
    await openWorkTab(order);

    await pressControl('Add part');
    await screen.findByText('Toner');
    await fillField('Name, SKU or barcode', 'walka lozysko');
    await waitFor(() => expect(screen.queryByText('Toner')).not.toBeOnTheScreen());
    await pressControl(/Łożysko wałka/);

    expect(await screen.findByText('59,04 zł · 6 in Van 1')).toBeOnTheScreen();
  });

  test('stepper taps that precede a render all count', async () => {
    const order = addOrder({ lines: [buildOrderLine()] });
    await renderApp({ role: 'technician' });
    await openWorkTab(order);
    const button = await screen.findByRole('button', { name: 'Increase: Service hour' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await waitFor(() => expect(order.lines).toMatchObject([{ qty: '4' }]));
  });

  test('a refused stock issue tells a technician where the part is, without a transfer', async () => {
    const order = addOrder({ lines: [buildOrderLine({ kind: 'part', productId: randomUUID() })] });
    const details = { warehouseId: randomUUID(), items: [buildShortage()] };
    server.refuseOperation('post_order_stock_issue', { code: 'insufficient_stock', details });
    await renderApp({ role: 'technician' });
    await openWorkTab(order);

    await pressControl('Post a stock issue');

    expect(await screen.findByText('Need 3 · have 1 · 5 more in Van 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Transfer/ })).toBeNull();
  });

  test('an order finished offline does not ask for a stock issue', async () => {
    const order = addOrder({ lines: [buildOrderLine({ kind: 'part', productId: randomUUID() })] });
    await renderApp({ role: 'technician' });
    await openWorkTab(order);
    await screen.findByText('Post a stock issue');
    server.setReachable(false);

    await pressControl('Mark as done');

    await screen.findByRole('button', { name: 'Hand over' });
    expect(screen.queryByText('Post a stock issue')).toBeNull();
  });

  test('a done order lists the short items of its draft WZ', async () => {
    const order = addOrder({
      status: 'done',
      pendingStockIssue: { shortItems: [buildShortage()] },
    });
    await renderApp();

    await openWorkTab(order);

    expect(await screen.findByText('2 short')).toBeOnTheScreen();
  });
});

describe('catalogue and warehouses', () => {
  test("the van's stock opens offline without an earlier visit", async () => {
    addWarehouse({ [addProduct().id]: '6' });
    addProduct({ sku: 'TON-1', name: 'Toner' });
    await waitForCatalog(await renderApp({ role: 'technician' }));
    server.setReachable(false);

    await pressControl('Stock', 'tab');

    expect(await screen.findByText('6 szt.')).toBeOnTheScreen();
    expect(screen.queryByText('Toner')).toBeNull();
  });

  test('a product edit sends only the changed field', async () => {
    await renderApp({
      route: 'ProductEditor',
      params: { productId: addProduct({ costNet: '30.00' }).id },
    });

    await fillField('Net price', '52,50');
    await pressControl('Save product');

    await screen.findByText('Product saved');
    expect(listRequestBodies('update_product')).toEqual([{ priceNet: '52.5' }]);
  });

  test('a supplier corrected after a lost response is saved once, with the correction', async () => {
    await renderApp({ route: 'Suppliers' });
    await screen.findByText('No suppliers yet');
    await pressControl('New supplier');
    await fillField('Company name', 'Hurt');
    server.dropNextResponse('create_supplier');
    await pressControl('Save supplier');
    await screen.findByText(/Cannot reach the server/);

    await fillField('Company name', 'Hurtownia Omega');
    await pressControl('Save supplier');

    await screen.findByText('Supplier saved');
    expect(server.listRecords('/suppliers')).toMatchObject([{ name: 'Hurtownia Omega' }]);
  });

  test('a warehouse shows its item count and stock value', async () => {
    const warehouseId = addWarehouse().id;
    server.setHandler('get_warehouse_balances', () => ({
      items: [{ warehouseId, productCount: 2, stockValue: '40.00' }],
    }));

    await renderApp({ route: 'Warehouses' });

    expect(await screen.findByText('2 items · 40,00 zł')).toBeOnTheScreen();
  });

  test('archiving a warehouse that holds stock explains the refusal', async () => {
    server.addRecord('/warehouses', { name: 'Van 2', isVan: true });
    server.refuseOperation('update_warehouse', { code: 'warehouse_not_empty' });
    await renderApp({ route: 'Warehouses' });

    await pressControl('Edit: Van 2');
    await pressControl('Archived', 'checkbox');
    await pressControl('Save warehouse');

    expect(await screen.findByText(/still holds stock/)).toBeOnTheScreen();
  });
});
