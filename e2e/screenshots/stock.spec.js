import { randomUUID } from 'node:crypto';

import {
  clickButton,
  clickTab,
  defineScenes,
  disconnectApi,
  test,
  waitForStableScreen,
} from '../support';
import { createCameraOptions } from '../support/camera';
import { getPastDate } from '../support/dates';
import { createPart, createStockDraft, receiveStock } from '../support/stock';

const CAMERA_BARCODE = '5909876543213';

test.use(createCameraOptions(CAMERA_BARCODE));

function pressButton({ page, t }, key, values) {
  return clickButton(page, t(key, values));
}

function createRouteScene(name, routeName, params) {
  return { name, steps: ({ navigate }) => navigate(routeName, params) };
}

function createSheetScene(name, routeName, buttonKey) {
  return {
    name,
    async steps(context) {
      await context.navigate(routeName);
      await pressButton(context, buttonKey);
    },
  };
}

/** Creates a part with one unit in the main warehouse and three in the technician's van. */
async function createStockedPart({ api, workspace }, fields) {
  const product = await createPart(api, { name: 'Zespół bębna DR-512 kolor', ...fields });
  const { warehouseId } = await workspace.technician.get('/stock-quantities');
  await receiveStock(api, { product, qty: '1' });
  await receiveStock(api, { product, qty: '3', warehouseId });
  return product;
}

async function openDraftEditor(context, type) {
  const { api, navigate } = context;
  const { quantities } = await api.get('/stock-quantities');
  const product = await createStockedPart(context);
  const otherLines = Object.entries(quantities)
    .slice(0, 2)
    .map(([productId, qty]) => ({ productId, qty }));
  const draft = await createStockDraft(api, {
    type,
    lines: [{ productId: product.id, qty: '2' }, ...otherLines],
  });
  await navigate('StockDocumentEditor', { stockDocumentId: draft.id });
  return product;
}

async function createOrder({ api, workspace }, product, qty) {
  const { items: customers } = await api.get('/customers');
  const order = await api.post('/orders', {
    id: randomUUID(),
    customerId: customers[0].id,
    technicianId: workspace.technician.user.id,
    location: 'mobile',
    fault: 'Smugi na wydrukach.',
  });
  const { name, unit, vatRate } = product;
  await api.post(`/orders/${order.id}/lines`, {
    id: randomUUID(),
    kind: 'part',
    productId: product.id,
    name,
    unit,
    qty,
    unitNet: product.priceNet,
    vatRate,
  });
  return order;
}

async function openWorkTab({ page, navigate, t }, order) {
  await navigate('OrderDetail', { orderId: order.id });
  await clickTab(page, t('orders:tabs.work'));
}

async function typeCode({ page, navigate, t }, code) {
  await navigate('Scanner');
  await page.getByLabel(t('scanner:code')).fill(code);
  await page.keyboard.press('Enter');
}

defineScenes('stock', [
  createRouteScene('levels', 'StockLevels'),
  createRouteScene('levels-low', 'StockLevels', { isLow: true }),
  { ...createRouteScene('levels-empty', 'StockLevels'), isEmpty: true },
  {
    name: 'van-offline',
    role: 'technician',
    async steps({ page, t }) {
      await waitForStableScreen(page);
      await disconnectApi(page);
      await clickTab(page, t('stock:title'));
    },
  },
  createRouteScene('products', 'Products'),
  createRouteScene('product-editor', 'ProductEditor', { barcode: CAMERA_BARCODE }),
  {
    name: 'product',
    async steps(context) {
      const product = await createStockedPart(context, { minStock: '5' });
      await context.navigate('ProductDetail', { productId: product.id });
    },
  },
  createRouteScene('warehouses', 'Warehouses'),
  createSheetScene('warehouse-editor', 'Warehouses', 'stock:warehouses.new'),
  createRouteScene('suppliers', 'Suppliers'),
  createSheetScene('supplier-editor', 'Suppliers', 'catalog:suppliers.new'),
  createRouteScene('documents', 'StockDocuments'),
  createSheetScene('document-types', 'StockDocuments', 'stock:documents.new'),
  createRouteScene('transfer-editor', 'StockDocumentEditor', { type: 'MM' }),
  { name: 'issue-editor', steps: (context) => openDraftEditor(context, 'WZ') },
  {
    name: 'receipt-line',
    async steps(context) {
      await openDraftEditor(context, 'PZ');
      await context.page
        .getByRole('button', { name: /310,00/ })
        .first()
        .click();
    },
  },
  {
    name: 'receipt',
    async steps({ api, navigate }) {
      // Excludes the documents that other scenes post today.
      const filters = { type: 'PZ', status: 'posted', dateTo: getPastDate(1) };
      const { items } = await api.get('/stock-docs', filters);
      await navigate('StockDocumentDetail', {
        stockDocumentId: items.find(({ supplierId }) => supplierId).id,
      });
    },
  },
  {
    name: 'shortage',
    async steps(context) {
      await openDraftEditor(context, 'WZ');
      await pressButton(context, 'stock:post');
    },
  },
  {
    name: 'stocktake-confirmation',
    async steps(context) {
      const product = await openDraftEditor(context, 'INW');
      await receiveStock(context.api, { product, qty: '2' });
      await pressButton(context, 'stock:post');
    },
  },
  {
    name: 'order-parts',
    role: 'technician',
    async steps(context) {
      await openWorkTab(context, await createOrder(context, await createStockedPart(context), '2'));
    },
  },
  {
    name: 'order-part-picker',
    role: 'technician',
    async steps(context) {
      await openWorkTab(context, await createOrder(context, await createStockedPart(context), '1'));
      await pressButton(context, 'orders:lines.part.add');
    },
  },
  {
    name: 'order-shortage',
    async steps(context) {
      const order = await createOrder(context, await createStockedPart(context), '4');
      const statusPath = `/orders/${order.id}/status`;
      await context.api.post(statusPath, { fromStatus: 'assigned', status: 'in_progress' });
      await context.api.post(statusPath, { fromStatus: 'in_progress', status: 'done' });
      await openWorkTab(context, order);
    },
  },
  {
    name: 'scanner',
    role: 'technician',
    async steps(context) {
      const { page, api, t } = context;
      const { products } = await api.get('/barcodes', { code: CAMERA_BARCODE });
      const product =
        products[0] ??
        (await createStockedPart(context, { name: 'Rolka separująca', barcode: CAMERA_BARCODE }));
      await page.context().grantPermissions(['camera']);
      await openWorkTab(context, await createOrder(context, product, '1'));
      await pressButton(context, 'scanner:scanParts');
      await page.getByRole('button', { name: t('scanner:done', { count: 1 }) }).waitFor();
    },
  },
  createRouteScene('scanner-denied', 'Scanner'),
  { name: 'scanner-unknown-code', steps: (context) => typeCode(context, '4006381333931') },
  {
    name: 'scanner-matches',
    async steps(context) {
      const barcode = String(Date.now());
      await createPart(context.api, { name: 'Toner TN-227K oryginalny', barcode });
      await createPart(context.api, { name: 'Toner TN-227K zamiennik', barcode });
      await typeCode(context, barcode);
    },
  },
]);
