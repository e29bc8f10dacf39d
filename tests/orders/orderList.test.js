import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, server } from '../support/app';
import { addOrder } from '../support/records';

async function openOrderList() {
  await renderApp();
  await pressControl('Orders', 'tab');
}

test('a dashboard tile opens the list with its filter', async () => {
  await renderApp();

  await pressControl(/^Waiting:/);

  await waitFor(() =>
    expect(server.listCalls('list_orders').map(({ query }) => String(query))).toContain(
      'isToday=true&status=waiting_parts',
    ),
  );
});

test('Clear removes both filters of a dashboard tile, and keeps the search', async () => {
  await renderApp();
  await pressControl(/^Waiting:/);
  await fillField('Number, customer or serial', 'ZS');

  await pressControl('Clear (2)');

  await waitFor(() =>
    expect(server.listCalls('list_orders').map(({ query }) => String(query))).toContain('q=ZS'),
  );
});

test('a date range counts as one filter', async () => {
  const filters = { dateFrom: '2027-03-01', dateTo: '2027-03-31', sort: 'oldest' };

  await renderApp({ route: 'Main', params: { screen: 'Orders', params: { filters } } });

  expect(await screen.findByRole('button', { name: 'Clear (1)' })).toBeOnTheScreen();
});

test('a skeleton shows while the list loads', async () => {
  server.delayOperation('list_orders');

  await openOrderList();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  addOrder();
  server.refuseOperation('list_orders', { status: 500, code: 'internal_error' });
  await openOrderList();
  await screen.findByText('Could not load this');
  server.setHandler('list_orders', null);

  await pressControl('Retry');

  expect(await screen.findByText('ZS/1/2027')).toBeOnTheScreen();
});

test('Clear filters undoes a search without results', async () => {
  addOrder();
  await openOrderList();
  await fillField('Number, customer or serial', 'no such order');

  await pressControl('Clear filters');

  expect(await screen.findByText('ZS/1/2027')).toBeOnTheScreen();
});

test("a list's header stays mounted when its first row arrives", async () => {
  const device = server.addRecord('/devices', { name: 'Copier', serial: 'A7R0021' });
  await renderApp({ route: 'DeviceDetail', params: { deviceId: device.id } });
  const headerText = await screen.findByText(device.serial);

  const order = addOrder({ deviceId: device.id });
  server.publishChanges({ entity: 'order', id: order.id });

  await screen.findByText(order.number);
  expect(headerText).toBeOnTheScreen();
});
