import { clickButton, clickTab, defineScenes, fillField } from '../support';
import { getToday } from '../support/dates';
import { createOverdueInvoice, createPayment } from '../support/payments';
import { createPart, receiveStock } from '../support/stock';

const LONG_NAME = 'Przedsiębiorstwo Handlowo-Usługowe Żurawski i Synowie sp. z o.o.';

/** Creates an overdue customer with an e-mail, one without, and one who was just reminded. */
async function createOverdueCustomers(api) {
  const invoices = [
    await createOverdueInvoice(api, { name: LONG_NAME, email: 'biuro@example.com' }),
    await createOverdueInvoice(api, { name: 'Jan Lis' }),
    await createOverdueInvoice(api, { name: 'Studio Grafit', email: 'studio@example.com' }),
  ];
  const customerIds = invoices.map(({ customerId }) => customerId);
  await api.post('/reminders', { channel: 'email', customerIds: customerIds.slice(-1) });
  return customerIds;
}

async function openReminderPreview({ api, navigate }) {
  await navigate('ReminderPreview', { customerIds: await createOverdueCustomers(api) });
}

async function openPayable({ api, navigate }) {
  const supplier = await api.post('/suppliers', { name: LONG_NAME, nip: '1234563218' });
  const date = getToday();
  const { id: payableId } = await api.post('/payables', {
    supplierId: supplier.id,
    docNumber: 'FS/1042/MAG',
    category: 'Narzędzia',
    issueDate: date,
    dueDate: date,
    gross: '123000.00',
    vatAmounts: [{ vatRate: '23', net: '100000.00', vat: '23000.00' }],
    ksefMarker: 'BFK',
  });
  const payment = await createPayment(api, { payableId, amount: '4000.00' });
  await api.post(`/payments/${payment.id}/reverse`, { note: 'Błędna kwota' });
  await createPayment(api, { payableId, amount: '40000.00' });
  await navigate('PayableDetail', { payableId });
}

function createPayableSheetScene(name, buttonKey) {
  return {
    name,
    isEmpty: true,
    async steps(context) {
      await openPayable(context);
      await clickButton(context.page, context.t(buttonKey));
    },
  };
}

defineScenes('payments', [
  {
    name: 'receivables',
    async steps({ page, navigate, t }) {
      await navigate('Balances');
      await clickButton(page, t('payments:reminders.selectAll'));
    },
  },
  {
    name: 'receivables-states',
    isEmpty: true,
    height: 950,
    async steps({ api, navigate }) {
      await createOverdueCustomers(api);
      const invoice = await createOverdueInvoice(api);
      await createPayment(api, { invoiceId: invoice.id, amount: '250.00' });
      await navigate('Balances');
    },
  },
  { name: 'receivables-empty', isEmpty: true, steps: ({ navigate }) => navigate('Balances') },
  {
    name: 'receivables-search',
    async steps({ page, navigate, t }) {
      await navigate('Balances');
      await clickButton(page, t('payments:search.open'));
      await page.getByRole('searchbox').fill('auto-czesci');
      await page.getByText(t('payments:search.total')).waitFor();
    },
  },
  {
    name: 'party-balance',
    async steps({ api, navigate }) {
      const [{ customerId, customerName }] = (await api.get('/receivables')).items;
      await navigate('PartyBalance', { customerId, name: customerName });
    },
  },
  { name: 'reminder-preview', isEmpty: true, steps: openReminderPreview },
  {
    name: 'reminder-text',
    isEmpty: true,
    async steps(context) {
      await openReminderPreview(context);
      await context.page.getByRole('button', { name: LONG_NAME }).click();
    },
  },
  {
    name: 'supplier-balances',
    async steps({ page, navigate, t }) {
      await navigate('Balances');
      await clickTab(page, t('payments:payables.title'));
    },
  },
  { name: 'payable-list', steps: ({ navigate }) => navigate('Payables') },
  { name: 'payable-detail', isEmpty: true, height: 1150, steps: openPayable },
  createPayableSheetScene('payment-sheet', 'payments:payment.record'),
  createPayableSheetScene('reversal-sheet', 'payments:payment.reverse'),
  { name: 'payable-editor', steps: ({ navigate }) => navigate('PayableEditor') },
  {
    name: 'payable-editor-vat',
    isEmpty: true,
    height: 1500,
    async steps({ page, api, navigate, t }) {
      const { id } = await receiveStock(api, { product: await createPart(api), qty: '4' });
      await navigate('PayableEditor', { stockDocumentId: id });
      await fillField(page, t('payments:payable.gross'), '1525,21');
      await clickButton(page, t('payments:payable.save'));
    },
  },
]);
