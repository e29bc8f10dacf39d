import {
  clickButton,
  clickTab,
  defineScenes,
  disconnectApi,
  fillField,
  waitForStoredText,
} from '../support';
import {
  createBuyer,
  createDoneOrder,
  createDraftInvoice,
  createIssuedInvoice,
  LABOUR_LINE,
  openInvoice,
} from '../support/invoices';

const LINES = [
  LABOUR_LINE,
  {
    name: 'Urządzenie wielofunkcyjne A3 z podajnikiem i finiszerem',
    qty: '12',
    unitNet: '11890.50',
    vatRate: '23',
  },
  { name: 'Instrukcja serwisowa', qty: '1', unitNet: '48', vatRate: '5' },
];

function openList({ page, t }) {
  return clickTab(page, t('invoices:title'));
}

async function openPartlyPaidInvoice({ page, api }) {
  const buyer = await createBuyer(api, {
    name: 'Przedsiębiorstwo Handlowo-Usługowe Żuraw sp. z o.o.',
    email: 'zuraw@example.com',
  });
  const invoice = await createIssuedInvoice(api, { customerId: buyer.id, lines: LINES });
  await api.post('/payments', { invoiceId: invoice.id, amount: '60000', method: 'transfer' });
  await openInvoice(page, invoice);
}

async function createOrderWithAdvance(api) {
  const { id: orderId } = await createDoneOrder(api);
  await createIssuedInvoice(api, { type: 'advance', orderId, advanceGross: '95' });
  return orderId;
}

function defineDetailScene(name, buttonKey) {
  return {
    name,
    async steps({ page, api, t }) {
      await openPartlyPaidInvoice({ page, api });
      await page.getByRole('button', { name: t(buttonKey) }).click();
    },
  };
}

async function restoreSubmittedAdvance({ page, api, navigate, t }) {
  const params = { type: 'advance', orderId: (await createDoneOrder(api)).id };
  await navigate('InvoiceEditor', params);
  await fillField(page, t('invoices:fields.advanceGross'), '95');
  await clickButton(page, t('invoices:editor.saveDraft'));
  await waitForStoredText(page, '"wasSubmitted":true');
  await page.reload();
  await navigate('InvoiceEditor', params);
}

// These create their own records, which must not appear in the seeded lists and reports.
const ISOLATED_SCENES = [
  { name: 'list-empty', steps: openList },
  { name: 'list-loading', heldPath: '/invoices', steps: openList },
  { name: 'detail', height: 1400, steps: openPartlyPaidInvoice },
  defineDetailScene('menu', 'actions.more'),
  defineDetailScene('ksef', 'invoices:ksef.states.missing'),
  defineDetailScene('email', 'contact.email'),
  {
    name: 'draft-offline',
    async steps({ page, api, t }) {
      await openInvoice(page, await createDraftInvoice(api, { type: 'proforma' }));
      await page.getByRole('button', { name: t('invoices:detail.edit') }).waitFor();
      await disconnectApi(page);
      await page.getByRole('button', { name: t('states.needsConnection') }).waitFor();
    },
  },
  { name: 'editor-empty', steps: ({ navigate }) => navigate('InvoiceEditor', { type: 'receipt' }) },
  {
    name: 'editor-offline',
    async steps({ page, navigate, t }) {
      await navigate('InvoiceEditor', { type: 'invoice' });
      await disconnectApi(page);
      await page.getByRole('button', { name: t('states.needsConnection') }).waitFor();
    },
  },
  {
    name: 'date-picker',
    async steps({ page, navigate, t }) {
      await navigate('InvoiceEditor', { type: 'invoice' });
      await page.getByRole('button', { name: t('invoices:fields.issueDate') }).click();
    },
  },
  {
    name: 'order',
    steps: async ({ api, navigate }) =>
      navigate('OrderDetail', { orderId: await createOrderWithAdvance(api) }),
  },
  {
    name: 'types',
    async steps({ page, api, navigate, t }) {
      await navigate('OrderDetail', { orderId: (await createDoneOrder(api)).id });
      await clickButton(page, t('invoices:order.create'));
    },
  },
  {
    name: 'advance-editor',
    async steps({ page, api, navigate, t }) {
      await navigate('InvoiceEditor', {
        type: 'advance',
        orderId: (await createDoneOrder(api)).id,
      });
      await fillField(page, t('invoices:fields.advanceGross'), '95');
    },
  },
  {
    name: 'restored-editor',
    async steps({ page, navigate, t }) {
      await navigate('InvoiceEditor');
      await fillField(page, t('invoices:fields.notes'), 'Zamówienie 14/2027');
      await waitForStoredText(page, 'Zamówienie 14/2027');
      await page.reload();
      await navigate('InvoiceEditor');
    },
  },
  { name: 'restored-submitted-editor', heldPath: '/invoices', steps: restoreSubmittedAdvance },
  {
    name: 'save-target',
    heldPath: '/invoices',
    async steps(context) {
      const { page, t } = context;
      await restoreSubmittedAdvance(context);
      await fillField(page, t('invoices:fields.advanceGross'), '90');
      await clickButton(page, t('invoices:editor.saveDraft'));
    },
  },
  {
    name: 'final-editor',
    height: 1200,
    steps: async ({ api, navigate }) =>
      navigate('InvoiceEditor', { orderId: await createOrderWithAdvance(api) }),
  },
  {
    name: 'final',
    height: 1200,
    async steps({ page, api }) {
      const orderId = await createOrderWithAdvance(api);
      await openInvoice(page, await createIssuedInvoice(api, { orderId }));
    },
  },
  {
    name: 'missing-data',
    async steps({ page, api, navigate, t }) {
      await api.patch('/company', { nip: null });
      const order = await createDoneOrder(api, { address: null, postalCode: null, city: null });
      await navigate('InvoiceEditor', { orderId: order.id });
      await clickButton(page, t('invoices:editor.issue.invoice'));
    },
  },
  {
    name: 'correction-editor',
    height: 1200,
    async steps({ page, api, navigate, t }) {
      const invoice = await createIssuedInvoice(api, { lines: LINES });
      await navigate('InvoiceEditor', { correctsId: invoice.id });
      await clickButton(page, t('stepper.decrease', { name: LINES[1].name }));
    },
  },
  {
    name: 'advance-correction-refused',
    async steps({ page, api, navigate, t }) {
      const { id: orderId } = await createDoneOrder(api);
      const advance = await createIssuedInvoice(api, {
        type: 'advance',
        orderId,
        advanceGross: '95',
      });
      await navigate('InvoiceEditor', { correctsId: advance.id });
      await clickButton(page, t('invoices:correction.reasons.mistake'));
      await fillField(page, t('invoices:fields.advanceGross'), '300');
      await clickButton(page, t('invoices:editor.issue.correction'));
      await page.getByText(t('invoices:errors.advance_exceeds_order')).waitFor();
    },
  },
  {
    name: 'correction',
    height: 1200,
    async steps({ page, api }) {
      const invoice = await createIssuedInvoice(api);
      const draft = await api.post(`/invoices/${invoice.id}/corrections`, {
        reason: 'Błędna ilość i adres',
        lines: [{ ...LABOUR_LINE, qty: '1', correctsLineId: invoice.lines[0].id }],
        buyer: { address: 'ul. Zielona 15' },
      });
      await openInvoice(page, await api.post(`/invoices/${draft.id}/issue`));
    },
  },
  {
    name: 'stock-return',
    async steps({ page, api, t }) {
      const part = { name: 'Toner czarny', unit: 'szt.', vatRate: '23' };
      const { id: productId } = await api.post('/products', { ...part, sku: 'T1', priceNet: '99' });
      const { items: warehouses } = await api.get('/warehouses');
      const goodsReceipt = await api.post('/stock-docs', {
        type: 'PZ',
        warehouseId: warehouses[0].id,
        lines: [{ productId, qty: '2', unitCost: '60' }],
      });
      await api.post(`/stock-docs/${goodsReceipt.id}/post`);
      const line = { ...part, productId, qty: '2', unitNet: '99' };
      const invoice = await createIssuedInvoice(api, { lines: [line] });
      const goodsIssue = await api.post(`/invoices/${invoice.id}/stock-issue`);
      await api.post(`/stock-docs/${goodsIssue.id}/post`);
      const draft = await api.post(`/invoices/${invoice.id}/corrections`, {
        reason: 'Zwrot',
        lines: [{ ...line, qty: '1', correctsLineId: invoice.lines[0].id }],
      });
      await openInvoice(page, await api.post(`/invoices/${draft.id}/issue`));
      await clickButton(page, t('invoices:detail.stockDocuments.PZ'));
    },
  },
];

defineScenes('invoices', [
  { name: 'list', steps: openList },
  ...ISOLATED_SCENES.map((scene) => ({ ...scene, isEmpty: true })),
]);
