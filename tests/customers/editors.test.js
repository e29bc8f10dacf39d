import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp, server } from '../support/app';
import { addCustomer } from '../support/records';

test.each([
  ['NIP', '1234563219', /This NIP is not valid/],
  ['E-mail', 'biuro@', /Enter a valid e-mail/],
  ['Phone', '600 100', /Enter one valid phone/],
])('an invalid %s is a field error and the input stays', async (label, text, expectedMessage) => {
  await renderApp({ route: 'CustomerEditor' });
  await fillField(label, text);

  await pressControl('Save customer');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
});

test('a double tap saves one customer', async () => {
  await renderApp({ route: 'CustomerEditor' });
  await fillField('Name or company', 'Jan Lis');
  const button = screen.getByRole('button', { name: 'Save customer' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByRole('heading', { name: 'Jan Lis' });
  await navigate('UnsyncedChanges');
  await screen.findByText('Everything is synced');
  expect(server.listRecords('/customers')).toHaveLength(1);
});

test('a new device is saved for its customer', async () => {
  const customer = addCustomer();
  await renderApp({ route: 'DeviceEditor', params: { customer } });
  await fillField('Type', 'Kopiarka');
  await fillField('Counter reading', '184 220');

  await pressControl('Save device');

  await waitFor(() =>
    expect(server.listRecords('/devices')).toMatchObject([
      { customerId: customer.id, kind: 'Kopiarka', counter: 184220 },
    ]),
  );
});
