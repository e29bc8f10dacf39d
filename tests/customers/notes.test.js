import { screen } from '@testing-library/react-native';

import { fillField, pressControl, renderApp, server } from '../support/app';
import { addOrder } from '../support/records';

function addOrderNote() {
  const { id: orderId, customerId } = addOrder();
  return server.addRecord('/notes', { orderId, customerId, text: 'Gate code 1234' });
}

async function openOrderNotes(role) {
  await renderApp({ role, route: 'OrderDetail', params: { orderId: addOrderNote().orderId } });
  await pressControl('Notes', 'tab');
}

async function editNote(text) {
  await pressControl('Edit note');
  await fillField('Note', text);
  await pressControl('Save note');
}

test("the office edits a note on the order's Notes tab", async () => {
  await openOrderNotes('office');

  await editNote('Gate code 4321');

  expect(await screen.findByText('Gate code 4321')).toBeOnTheScreen();
});

test("the office edits a note in the customer's history", async () => {
  const note = addOrderNote();
  server.setHandler('list_timeline_entries', () => ({
    items: [{ kind: 'note', id: note.id, title: note.text, authorName: 'Ewa Nowak' }],
  }));
  const params = { customerId: note.customerId };
  await renderApp({ role: 'office', route: 'CustomerDetail', params });
  await pressControl(/Gate code 1234/);

  await editNote('Gate code 4321');

  expect(await screen.findByText('Gate code 4321')).toBeOnTheScreen();
});

test('a technician cannot edit a note', async () => {
  await openOrderNotes('technician');

  await screen.findByText('Gate code 1234');

  expect(screen.queryByRole('button', { name: 'Edit note' })).toBeNull();
});
