import { screen, within } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { addCustomer, addOrder } from '../support/records';
import { waitForCachedText } from '../support/storage';

const SALE_ENTRY = {
  id: '0d3c2a52-6f0e-4b58-9d53-0c8f1a7e4b11',
  kind: 'sale',
  date: '2026-03-01',
  title: 'FV/96/2026',
  description: 'Contract fee',
  amount: '615.00',
};

function setTimeline(entries) {
  server.setHandler('list_timeline_entries', ({ query }) => ({
    items: entries.filter(({ kind }) => !query.has('kind') || kind === query.get('kind')),
  }));
}

function openCustomer({ role, customer = addCustomer() } = {}) {
  return renderApp({ role, route: 'CustomerDetail', params: { customerId: customer.id } });
}

async function addNote(text) {
  await pressControl('Note');
  await fillField('Note', text);
  await pressControl('Save note');
}

describe('history', () => {
  test('entries have one heading for each month', async () => {
    setTimeline(
      ['2026-03-12', '2026-03-01', '2026-02-18'].map((date) => ({ kind: 'device', date })),
    );

    await openCustomer();

    expect(await screen.findAllByText('March 2026')).toHaveLength(1);
    expect(screen.getAllByText('February 2026')).toHaveLength(1);
  });

  test('a filter shows one kind of entry', async () => {
    setTimeline([SALE_ENTRY, { kind: 'device', title: 'bizhub C258' }]);
    await openCustomer();
    await screen.findByText('bizhub C258');

    await pressControl('Sales', 'radio');

    await screen.findByRole('radio', { name: 'Sales', checked: true });
    expect(screen.queryByText('bizhub C258')).not.toBeOnTheScreen();
    expect(screen.getByText(SALE_ENTRY.title)).toBeOnTheScreen();
  });

  test('a downloaded order that is older than the loaded pages is left out', async () => {
    const customer = addCustomer();
    const order = addOrder({ customer, createdAt: '2025-01-10T10:00:00Z' });
    server.setHandler('list_timeline_entries', () => {
      server.delayOperation('list_timeline_entries');
      return { items: [SALE_ENTRY], nextCursor: 'next' };
    });
    const releaseFirstPage = server.delayOperation('list_timeline_entries');
    await openCustomer({ role: 'technician', customer });
    await screen.findByText(order.number);

    releaseFirstPage();

    await screen.findByText(SALE_ENTRY.title);
    expect(screen.queryByText(order.number)).not.toBeOnTheScreen();
  });

  test('a technician gets no financial tiles and no sales filter', async () => {
    setTimeline([{ kind: 'device', title: 'bizhub C258' }]);

    await openCustomer({ role: 'technician' });

    await screen.findByText('bizhub C258');
    expect(screen.queryByRole('radio', { name: 'Sales' })).not.toBeOnTheScreen();
    expect(server.listCalls('get_customer_financials')).toEqual([]);
  });

  test('offline, it shows the downloaded order, device and note', async () => {
    const customer = addCustomer();
    const customerId = customer.id;
    const order = addOrder({ customer });
    server.addRecord('/devices', { customerId, name: 'bizhub C258' });
    server.addRecord('/notes', { customerId, text: 'Use the yard entrance' });
    await waitForCachedText(await renderApp({ role: 'technician' }), 'bizhub C258');
    server.setReachable(false);

    await navigate('CustomerDetail', { customerId });

    await screen.findByText(/offline/i);
    for (const text of [order.number, 'bizhub C258', 'Use the yard entrance']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('offline, a filter applies to the downloaded entries', async () => {
    setTimeline([SALE_ENTRY]);
    await openCustomer();
    await screen.findByText(SALE_ENTRY.title);
    server.setReachable(false);

    await pressControl('Sales', 'radio');

    await screen.findByText(/offline/i);
    expect(screen.getByText(SALE_ENTRY.title)).toBeOnTheScreen();
  });

  test('a queued note has the sync mark', async () => {
    await openCustomer();
    await screen.findByText('No history yet');
    server.setReachable(false);

    await addNote('Ring twice');

    const row = await screen.findByRole('button', { name: /Ring twice/ });
    expect(within(row).getByRole('img')).toBeOnTheScreen();
  });
});
