import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDaysToDate, getToday } from '../../src/utils/dates';
import { navigate, pressControl, renderApp, selectOption, server } from '../support/app';
import { renderAppOffline } from '../support/offline';
import { addCustomer, addOrder } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

function addDueDevice(fields) {
  const customer = addCustomer({ phone: '+48600100200' });
  const device = server.addRecord('/devices', {
    name: 'Vitodens 200',
    kind: 'Boiler',
    customerId: customer.id,
    customerName: customer.name,
    nextServiceDate: addDaysToDate(getToday(), -3),
    ...fields,
  });
  return server.addRecord('/due-devices', { ...device, customerPhone: customer.phone });
}

test('the dashboard leads to the devices that are due', async () => {
  addDueDevice();
  server.setHandler('get_dashboard', () => ({ dueDeviceCount: 1 }));
  await renderApp();

  await pressControl(/1 device has no order yet/);

  expect(await screen.findByText('3 days overdue')).toBeOnTheScreen();
});

test('a double tap creates one inspection, which replaces the button', async () => {
  const device = addDueDevice();
  await renderApp({ route: 'DueDevices' });
  const button = await screen.findByRole('button', { name: 'Create order' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText(/^ZS\/1\//);
  expect(screen.queryByText('Create order')).toBeNull();
  expect(await waitForRequestBodies('create_order')).toEqual([
    expect.objectContaining({ deviceId: device.id, isInspection: true, dueDate: getToday() }),
  ]);
});

test('an inspection handed over offline is not offered again', async () => {
  const device = addDueDevice();
  const order = addOrder({ deviceId: device.id, isInspection: true, status: 'done' });
  await renderAppOffline();
  await navigate('OrderDetail', { orderId: order.id });
  await pressControl('Hand over');
  await screen.findByText('The order is closed');

  await navigate('DeviceDetail', { deviceId: device.id });

  expect(await screen.findByRole('button', { name: /Not scheduled/ })).toHaveTextContent(
    /Handed over/,
  );
  expect(screen.queryByText('Create order')).toBeNull();
});

test("Remind opens the device's service message", async () => {
  const device = addDueDevice();
  await renderApp({ route: 'DueDevices' });

  await pressControl('Remind');

  await waitFor(() => expect(server.listCalls('render_message_template')).not.toEqual([]));
  const [{ path, query }] = server.listCalls('render_message_template');
  expect([...Object.values(path), query.get('deviceId')]).toEqual(['service_due', device.id]);
});

test('the device card shows a service date once an interval is chosen', async () => {
  const device = addDueDevice({ nextServiceDate: null });
  await renderApp({ route: 'DeviceDetail', params: { deviceId: device.id } });

  await pressControl('Edit device');
  await selectOption('Service interval', 'Every 12 months');
  await pressControl('Save device');

  await screen.findByRole('heading', { name: 'Next service' });
  expect(await waitForRequestBodies('update_device')).toEqual([{ serviceIntervalMonths: 12 }]);
});

test('an order with a device can be marked as an inspection', async () => {
  const device = addDueDevice();
  const order = addOrder({
    customerId: device.customerId,
    deviceId: device.id,
    deviceName: device.name,
  });
  await renderApp({ route: 'OrderEditor', params: { orderId: order.id } });

  await pressControl(/More details/);
  await pressControl('Periodic inspection', 'checkbox');
  await pressControl('Save');

  expect(await waitForRequestBodies('update_order')).toEqual([{ isInspection: true }]);
});
