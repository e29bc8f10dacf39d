import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, server } from '../support/app';

test("a 403 after a change of role removes the previous role's screens", async () => {
  await renderApp({ role: 'office', route: 'Suppliers' });
  await pressControl('New supplier');
  await fillField('Company name', 'Hurt-Tech');
  server.users.office.role = 'technician';
  server.refuseOperation('create_supplier', { status: 403, code: 'forbidden' });

  await pressControl('Save supplier');

  expect(await screen.findByRole('tab', { name: 'Stock' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Invoices' })).toBeNull();
});
