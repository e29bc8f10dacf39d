import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, selectOption, server } from '../support/app';
import { addCustomer, addOrder } from '../support/records';
import { waitForRequestBodies } from '../support/requests';

test('creates a customer inline, then their order', async () => {
  await renderApp({ route: 'OrderEditor' });

  await pressControl('Customer');
  await pressControl('New customer');
  await fillField('Name or company', 'Jan Lis');
  await pressControl('Save customer');
  await screen.findByRole('button', { name: 'Customer: Jan Lis' });
  await fillField('Fault description', 'Does not charge');
  await pressControl('Create order');

  expect(await screen.findByRole('heading', { name: /^ZS\/1\// })).toBeOnTheScreen();
  expect(server.listRecords('/orders')).toMatchObject([
    { customerName: 'Jan Lis', fault: 'Does not charge' },
  ]);
});

test('an edit sends only the changed field', async () => {
  const order = addOrder();
  await renderApp({ route: 'OrderEditor', params: { orderId: order.id } });

  await selectOption('Technician', server.users.office.name);
  await pressControl('Save');

  expect(await waitForRequestBodies('update_order')).toEqual([
    {
      technicianId: server.users.office.id,
    },
  ]);
});

test('leaving with edits asks first', async () => {
  await renderApp({ route: 'OrderEditor', params: { customer: addCustomer() } });
  await fillField('Fault description', 'Does not charge');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Does not charge')).toBeOnTheScreen();
});

test('choosing the same customer again keeps the device', async () => {
  const customer = addCustomer();
  const device = server.addRecord('/devices', { customerId: customer.id, name: 'Copier' });
  await renderApp({ route: 'OrderEditor', params: { customer, device } });
  await pressControl(`Customer: ${customer.name}`);
  await pressControl(customer.name);
  await fillField('Fault description', 'Does not charge');
  await pressControl('Create order');

  expect(await waitForRequestBodies('create_order')).toMatchObject([{ deviceId: device.id }]);
});
