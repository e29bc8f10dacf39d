import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, restartApp, server } from '../support/app';
import { openOrder } from '../support/orders';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';
import { waitForCachedText } from '../support/storage';
import { addNote, waitForEmptyQueue } from './steps';

async function increaseQuantity() {
  await pressControl('Work', 'tab');
  await pressControl('Increase: Service hour');
  await screen.findByText('369,00 zł');
}

async function restartOffline(adapters, cachedText) {
  await waitForCachedText(adapters, cachedText);
  server.setReachable(false);
  await restartApp(adapters);
}

/** Starts the app with `noteCount` notes that were queued a minute ago. */
async function startWithQueuedNotes(noteCount) {
  const { id: customerId } = addCustomer();
  const adapters = await renderApp({ role: 'technician' });
  const mutations = Array.from({ length: noteCount }, () => ({
    id: randomUUID(),
    type: 'create_note',
    payload: { id: randomUUID(), customerId, text: 'Gate code 1234' },
    occurredAt: new Date(Date.now() - 60000).toISOString(),
    context: {},
  }));
  await adapters.keyValueStorage.setItem(
    `user:${server.company.id}:${server.users.technician.id}:writeQueue`,
    JSON.stringify({ version: 1, mutations }),
  );
  await restartApp(adapters);
  return adapters;
}

describe('reading', () => {
  test('an assigned order that was never opened is available after an offline start', async () => {
    addOrder({ lines: [buildOrderLine()] });
    await restartOffline(await renderApp({ role: 'technician' }), 'Service hour');

    await pressControl(/Piekarnia Kłos/);
    await pressControl('Work', 'tab');

    expect(await screen.findByText('Service hour')).toBeOnTheScreen();
  });

  test('a record that was not downloaded says so', async () => {
    const order = addOrder({ technicianId: null });
    server.setReachable(false);

    await renderApp({ route: 'OrderDetail', params: { orderId: order.id } });

    expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  });

  test('offline search ignores the separators in a phone number', async () => {
    addCustomer({ name: 'Adam Lis' });
    addCustomer({ name: 'Jan Łoś', phone: '+48600100200' });
    const adapters = await renderApp();
    await pressControl('Customers', 'tab');
    await restartOffline(adapters, 'Jan Łoś');
    await pressControl('Customers', 'tab');

    await fillField('Name, phone or NIP', '600 100');

    await waitFor(() => expect(screen.queryAllByText('Adam Lis').length).toBe(0));
    expect(screen.getByText('Jan Łoś')).toBeOnTheScreen();
  });

  test('a live event refetches only the queries that it affects', async () => {
    const order = addOrder();
    await waitForCachedText(await openOrder(order), 'workingSet');
    const customerRequestCount = server.listCalls('get_customer').length;

    order.fault = 'Streaks on colour prints';
    server.publishChanges({ entity: 'order', id: order.id });

    await screen.findByText('Streaks on colour prints');
    expect(server.listCalls('get_customer')).toHaveLength(customerRequestCount);
  });
});

describe('writing', () => {
  test('a note shows, marked as unsynced, before the server answers', async () => {
    await openOrder(addOrder());
    server.delayOperation('sync_mutations');

    await addNote('Gate code 1234');

    expect(screen.getByLabelText('Not synced yet')).toBeOnTheScreen();
  });

  test('a dropped response leaves one change and an empty queue', async () => {
    await openOrder(addOrder({ lines: [buildOrderLine()] }));
    await pressControl('Work', 'tab');
    server.dropNextResponse('sync_mutations');

    await pressControl('Increase: Service hour');
    await waitFor(() => expect(server.listCalls('sync_mutations')).toHaveLength(2));

    await waitForEmptyQueue();
    expect(server.listCalls('update_order_line')).toHaveLength(1);
  });

  test('a change is in the stored cache before it leaves the stored queue', async () => {
    const { keyValueStorage } = await openOrder(addOrder());
    const setItem = jest.spyOn(keyValueStorage, 'setItem');

    await addNote('Gate code 1234');
    await waitForEmptyQueue();

    const writes = setItem.mock.calls;
    const dequeueIndex = writes.findLastIndex(([key]) => key.endsWith('writeQueue'));
    const [, cacheText] = writes
      .slice(0, dequeueIndex)
      .findLast(([key]) => key.endsWith('queries'));
    expect(cacheText).toContain('Gate code 1234');
  });

  test('a backlog has a banner', async () => {
    server.delayOperation('sync_mutations');
    await startWithQueuedNotes(2);

    expect(await screen.findByText('Sending 2 changes. Keep the app open.')).toBeOnTheScreen();
  });

  test('a backlog is listed 50 rows at a time', async () => {
    server.delayOperation('sync_mutations');
    await startWithQueuedNotes(51);
    await pressControl('View');
    expect(await screen.findAllByText('Add note')).toHaveLength(50);

    await pressControl('Show more');

    await waitFor(() => expect(screen.getAllByText('Add note').length).toBe(51));
  });

  test('after termination during a flush, the changes are sent again in order', async () => {
    const adapters = await openOrder(addOrder({ lines: [buildOrderLine()] }));
    server.delayOperation('sync_mutations');
    await addNote('Roller replaced');
    await increaseQuantity();
    await pressControl('Mark as done');
    await screen.findByRole('button', { name: 'Hand over' });

    server.delayOperation('sync_mutations')();
    await restartApp(adapters);

    await waitForEmptyQueue();
    const types = server
      .listCalls('sync_mutations')
      .flatMap(({ body }) => body.mutations.map(({ type }) => type));
    expect(types).toEqual(['create_note', 'update_order_line', 'change_order_status']);
  });
});

describe('a refused change', () => {
  async function addRefusedNote(refusal) {
    await openOrder(addOrder());
    server.refuseOperation('create_note', refusal);
    await addNote('Gate code 1234');
    await screen.findByText('1 change needs your decision.');
    await pressControl('View');
  }

  const REASSIGNED = {
    status: 403,
    code: 'order_not_assigned',
    details: { technicianName: 'Ola Kowalska' },
  };

  test('names the new technician and keeps the text readable', async () => {
    await addRefusedNote(REASSIGNED);

    expect(await screen.findByText(/The office gave this order to Ola Kowalska/)).toBeOnTheScreen();
    expect(screen.getByText('Gate code 1234')).toBeOnTheScreen();
  });

  test('is applied on Retry once the server accepts it', async () => {
    await addRefusedNote(REASSIGNED);
    server.setHandler('create_note', null);

    await pressControl('Retry');

    await screen.findByText('Everything is synced');
    expect(server.listRecords('/notes')).toMatchObject([{ text: 'Gate code 1234' }]);
  });

  test('is sent again on the next connection if a server error was the cause', async () => {
    server.refuseOperation('create_note', { code: 'internal_error' });
    const adapters = await startWithQueuedNotes(1);
    await screen.findByText('1 change needs your decision.');
    server.setHandler('create_note', null);

    await restartApp(adapters);

    await waitFor(() => expect(server.listRecords('/notes')).toHaveLength(1));
  });

  test('is applied with the other refused ones on Retry all', async () => {
    server.refuseOperation('create_note', REASSIGNED);
    await startWithQueuedNotes(2);
    await screen.findByText('2 changes need your decision.');
    await pressControl('View');
    server.setHandler('create_note', null);

    await pressControl('Retry all');

    await waitFor(() => expect(server.listRecords('/notes')).toHaveLength(2));
  });

  test('can be sent without its refused optional field', async () => {
    const details = { fields: [{ path: 'email', code: 'invalid_email' }] };
    server.refuseOperation('create_customer', { status: 422, code: 'validation_failed', details });
    await renderApp({ role: 'technician', route: 'CustomerEditor' });
    await fillField('Name or company', 'Jan Lis');
    await fillField('E-mail', 'jan@firma.local');
    await pressControl('Save customer');
    await screen.findByRole('tab', { name: 'Devices' });
    await navigate('UnsyncedChanges');
    await screen.findByText(/did not accept this e-mail address/);
    server.setHandler('create_customer', null);

    await pressControl('Send without the e-mail address');

    await screen.findByText('Everything is synced');
    expect(server.listRecords('/customers')).toMatchObject([{ name: 'Jan Lis', email: null }]);
  });

  test('leaves the queue on a confirmed Discard', async () => {
    await addRefusedNote(REASSIGNED);

    await pressControl('Discard');
    await screen.findByText('Discard this change?');
    await pressControl('Discard');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('a list that was never downloaded says so instead of claiming to be empty', async () => {
  const adapters = await renderApp();
  server.setReachable(false);
  await restartApp(adapters);

  await navigate('Devices');

  expect(await screen.findByText('Nothing on this phone')).toBeOnTheScreen();
});
