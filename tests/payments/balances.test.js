import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressControl, renderApp, server } from '../support/app';
import { listRequestBodies } from '../support/requests';

const CUSTOMER = { customerId: randomUUID(), customerName: 'Piekarnia Kłos' };
const SKIPPED_CUSTOMER = {
  customerId: randomUUID(),
  customerName: 'Studio Grafit',
  code: 'missing_contact',
};

beforeEach(() => server.setHandler('list_reminder_statuses', () => []));

async function openReminderPreview() {
  server.setHandler('get_message_channels', () => ({ availableChannels: ['email'] }));
  server.setHandler('preview_reminders', () => ({
    recipients: [CUSTOMER],
    skippedCustomers: [SKIPPED_CUSTOMER],
  }));
  const customerIds = [CUSTOMER.customerId, SKIPPED_CUSTOMER.customerId];
  await renderApp({ route: 'ReminderPreview', params: { customerIds } });
}

test('the total comes from the server and not from the loaded rows', async () => {
  server.setHandler('list_receivables', () => ({
    items: [{ ...CUSTOMER, outstandingTotal: '246.00' }],
    totals: { outstandingTotal: '21650.60' },
  }));

  await renderApp({ route: 'Balances' });

  expect(await screen.findByText('21 650,60 zł')).toBeOnTheScreen();
});

test('"Select all overdue" selects the eligible customers of every page', async () => {
  server.setHandler('list_receivables', () => ({ items: [CUSTOMER] }));
  server.setHandler('list_reminder_statuses', () => [
    { customerId: CUSTOMER.customerId, canRemind: true },
    { canRemind: true },
    { canRemind: false },
  ]);
  await renderApp({ route: 'Balances' });

  await pressControl('Select all overdue');

  expect(await screen.findByRole('button', { name: 'Remind 2 customers' })).toBeOnTheScreen();
});

test("a party's documents are grouped into buckets, with refunds last", async () => {
  server.setHandler('list_open_invoices', () => ({
    items: [
      { number: 'FV/1', bucket: 'days_1_30' },
      { number: 'FV/2', bucket: 'to_refund' },
      { number: 'FV/3', bucket: 'days_1_30' },
    ],
  }));

  await renderApp({
    route: 'PartyBalance',
    params: { customerId: CUSTOMER.customerId, name: CUSTOMER.customerName },
  });

  const texts = await screen.findAllByText(/^(FV\/|1–30|To refund)/);
  expect(texts.map(({ props }) => props.children)).toEqual([
    '1–30 days late',
    'FV/1',
    'FV/3',
    'To refund',
    'FV/2',
  ]);
});

test('the row without a customer requests only receipts without one', async () => {
  server.setHandler('list_receivables', () => ({ items: [{ customerId: null }] }));
  await renderApp({ route: 'Balances' });

  await pressControl(/Receipts without a customer/);

  await screen.findByText('All settled');
  expect(String(server.listCalls('list_open_invoices')[0].query)).toBe('hasCustomer=false');
});

test('reminders are sent only to the previewed recipients', async () => {
  server.setHandler('send_reminders', () => ({ messages: [CUSTOMER] }));
  await openReminderPreview();
  await screen.findByText('No e-mail address. Add one.');

  await pressControl('Send 1 reminder');

  await screen.findByText('1 reminder queued');
  expect(listRequestBodies('send_reminders')).toEqual([
    { channel: 'email', customerIds: [CUSTOMER.customerId] },
  ]);
});

test('SMS reminders are disabled without a gateway', async () => {
  await openReminderPreview();

  await pressControl('SMS', 'radio');

  await screen.findByText(/has no SMS gateway/);
  expect(await screen.findByRole('button', { name: 'Send 1 reminder' })).toBeDisabled();
});
