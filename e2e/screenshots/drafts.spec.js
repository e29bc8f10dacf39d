import {
  clickButton,
  defineScenes,
  dropNextResponse,
  fillField,
  waitForStoredText,
} from '../support';
import {
  createBuyer,
  createDoneOrder,
  createDraftInvoice,
  LABOUR_LINE,
  openInvoice,
} from '../support/invoices';

const PART = { name: 'Toner czarny', sku: 'T1', unit: 'szt.', priceNet: '99', vatRate: '23' };

/** Edits a draft PZ and restarts the app. Resolves to the document. */
async function editGoodsReceipt({ page, api, navigate, t }) {
  const product = await api.post('/products', PART);
  const { items: warehouses } = await api.get('/warehouses');
  const document = await api.post('/stock-docs', {
    type: 'PZ',
    warehouseId: warehouses[0].id,
    lines: [{ productId: product.id, qty: '2', unitCost: '60' }],
  });
  await navigate('StockDocumentEditor', { stockDocumentId: document.id });
  await clickButton(page, t('stepper.increase', { name: PART.name }));
  await waitForStoredText(page, 'baseValues');
  await page.reload();
  return document;
}

const SCENES = [
  {
    name: 'order-conflict',
    async steps({ page, api, navigate, t }) {
      const { id: orderId } = await createDoneOrder(api);
      await navigate('OrderEditor', { orderId });
      await fillField(page, t('orders:fields.faultDescription'), 'Zacina papier w podajniku.');
      await waitForStoredText(page, 'Zacina papier');
      await api.patch(`/orders/${orderId}`, { fault: 'Brudzi wydruki.' });
      await waitForStoredText(page, 'Brudzi wydruki.');
      await page.reload();
      await navigate('OrderEditor', { orderId });
      await page.getByText(t('sync:unrestored.conflict')).waitFor();
    },
  },
  {
    name: 'stock-conflict',
    async steps(context) {
      const { page, api, navigate, t } = context;
      const { id, lines } = await editGoodsReceipt(context);
      await api.patch(`/stock-docs/${id}`, {
        note: 'Dostawa pełna',
        lines: [{ productId: lines[0].productId, qty: '8', unitCost: '60' }],
      });
      await navigate('StockDocumentDetail', { stockDocumentId: id });
      await page.getByText('Dostawa pełna').waitFor();
      await clickButton(page, t('stock:editDraft'));
      await page.getByText(t('sync:unrestored.conflict')).waitFor();
    },
  },
  {
    name: 'outdated-amounts',
    async steps({ page, api, navigate, t }) {
      const { id: orderId } = await createDoneOrder(api);
      await navigate('InvoiceEditor', { orderId });
      await clickButton(page, t('stepper.decrease', { name: LABOUR_LINE.name }));
      await waitForStoredText(page, 'baseValues');
      await api.post(`/orders/${orderId}/status`, { status: 'in_progress' });
      await api.post(`/orders/${orderId}/lines`, {
        ...LABOUR_LINE,
        kind: 'labour',
        name: 'Dojazd',
      });
      await api.post(`/orders/${orderId}/status`, { status: 'done' });
      await page.reload();
      await navigate('InvoiceEditor', { orderId });
      await page.getByText(t('sync:unrestored.amounts')).waitFor();
    },
  },
  {
    name: 'issued-invoice',
    async steps({ page, api, navigate, t }) {
      const invoice = await createDraftInvoice(api);
      await navigate('InvoiceEditor', { invoiceId: invoice.id });
      await fillField(page, t('invoices:fields.notes'), 'Zamówienie 14/2027');
      await waitForStoredText(page, 'Zamówienie 14/2027');
      await page.reload();
      await openInvoice(page, await api.post(`/invoices/${invoice.id}/issue`));
      await page.getByText(t('sync:unrestored.issued')).waitFor();
    },
  },
  {
    name: 'posted-document',
    async steps(context) {
      const { page, api, navigate, t } = context;
      const { id } = await editGoodsReceipt(context);
      await api.post(`/stock-docs/${id}/post`);
      await navigate('StockDocumentDetail', { stockDocumentId: id });
      await page.getByText(t('sync:unrestored.posted')).waitFor();
    },
  },
  {
    name: 'merged-work',
    async steps({ page, api, navigate, t }) {
      const customerId = (await createBuyer(api)).id;
      const order = await api.post('/orders', {
        customerId,
        location: 'workshop',
        fault: 'Brudzi.',
      });
      const params = { orderId: order.id, screen: 'Work' };
      await navigate('OrderDetail', params);
      await clickButton(page, t('orders:workPerformed.describe'));
      await fillField(page, t('orders:workPerformed.label'), 'Wymieniono rolkę.');
      await waitForStoredText(page, 'Wymieniono rolkę.');
      await page.reload();
      await api.patch(`/orders/${order.id}`, { workPerformed: 'Wyczyszczono bęben.' });
      await navigate('OrderDetail', params);
      await page.getByText(t('sync:workPerformedMerged')).waitFor();
    },
  },
  {
    name: 'product-saved-as-other-kind',
    async steps({ page, navigate, t }) {
      await navigate('ProductEditor');
      await fillField(page, t('pricing.name'), 'Czyszczenie');
      await fillField(page, t('catalog:fields.sku'), 'U1');
      await fillField(page, t('pricing.unitNet'), '80');
      await dropNextResponse(page, '/products');
      await clickButton(page, t('catalog:save'));
      await page.getByRole('radio', { name: t('catalog:kinds.labour') }).click();
      await clickButton(page, t('catalog:save'));
      await page.getByText(t('catalog:errors.product_saved_as_other_kind')).waitFor();
    },
  },
];

defineScenes(
  'drafts',
  SCENES.map((scene) => ({ ...scene, isEmpty: true })),
);
