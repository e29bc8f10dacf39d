import { screen } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { addCopier } from '../support/contracts';
import { waitForRequestBodies } from '../support/requests';

async function openReadingSheet(device) {
  await renderApp({ role: 'technician', route: 'DeviceDetail', params: { deviceId: device.id } });
  await pressControl('Enter readings');
}

async function openHistory(role) {
  const device = addCopier();
  const items = [10000, 7500].map((value) => ({
    deviceId: device.id,
    counterName: 'Mono',
    value,
    readAt: device.counters[0].readAt,
  }));
  server.setHandler('list_counter_readings', () => ({ items }));
  await renderApp({
    role,
    route: 'CounterHistory',
    params: { deviceId: device.id, counterIndex: 0 },
  });
  await screen.findByText('+2 500');
}

test('one sheet saves the readings of all counters', async () => {
  const device = addCopier();
  await openReadingSheet(device);
  await fillField('Mono', '15 321');
  await fillField('Colour', '2400');

  await pressControl('Save readings');

  expect(await waitForRequestBodies('create_counter_reading', 2)).toMatchObject([
    { counterId: device.counters[0].id, value: 15321 },
    { counterId: device.counters[1].id, value: 2400 },
  ]);
});

test('a lower reading is saved only as a replaced counter', async () => {
  await openReadingSheet(addCopier());
  await fillField('Mono', '800');
  await pressControl('Save readings');
  await screen.findByText(/Lower than the previous reading/);

  await pressControl('Counter replaced', 'checkbox');
  await screen.findAllByLabelText('New counter started at');
  await pressControl('Save readings');

  expect(await waitForRequestBodies('create_counter_reading')).toMatchObject([
    { value: 800, isCounterReplaced: true },
  ]);
});

test('a reading with an extra digit shows its increase as a warning', async () => {
  await openReadingSheet(addCopier());

  await fillField('Mono', '125 000');

  expect(await screen.findByText(/115 000 more than the previous reading/)).toBeOnTheScreen();
});

test('a counter added offline shows on the device and in Unsynced changes', async () => {
  await openReadingSheet(addCopier());
  server.setReachable(false);
  await pressControl('Add a counter');
  await fillField('Counter name', 'Scans');
  await fillField('Reading', '0');

  await pressControl('Save readings');

  await screen.findByRole('button', { name: /Scans/ });
  await navigate('UnsyncedChanges');
  await pressControl(/Counter reading: Copier/);
  expect(await screen.findByText(/Scans: 0/)).toBeOnTheScreen();
});

test('the office deletes a reading after a confirmation', async () => {
  await openHistory('office');

  await pressControl('Delete reading 10 000');
  await pressControl('Delete');

  await screen.findByText('Reading deleted');
  expect(server.listCalls('delete_counter_reading')).toHaveLength(1);
});

test('the office renames a counter', async () => {
  await openHistory('office');
  await pressControl('Rename counter');
  await fillField('Counter name', ' Black ');

  await pressControl('Save');

  expect(await waitForRequestBodies('update_device_counter')).toEqual([{ name: 'Black' }]);
});

test('a technician cannot delete a reading or rename a counter', async () => {
  await openHistory('technician');

  expect(screen.queryAllByRole('button', { name: /Delete reading|Rename counter/ })).toEqual([]);
});
