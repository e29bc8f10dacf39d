import { screen, waitFor } from '@testing-library/react-native';

import { fillField, navigate, pressControl, renderApp } from '../support/app';

export async function openOrder(order) {
  const adapters = await renderApp({
    role: 'technician',
    route: 'OrderDetail',
    params: { orderId: order.id },
  });
  await screen.findByRole('tab', { name: 'Notes' });
  return adapters;
}

export async function addNote(text) {
  await pressControl('Notes', 'tab');
  await pressControl('Add note');
  await fillField('Note', text);
  await pressControl('Save note');
  await screen.findByText(text);
}

export async function readStoredText({ keyValueStorage }, keyPrefix) {
  const keys = (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  return (await Promise.all(keys.map(keyValueStorage.getItem))).join();
}

export function waitForCachedText(adapters, text) {
  return waitFor(async () => expect(await readStoredText(adapters, 'cache:')).toContain(text));
}

export async function waitForEmptyQueue() {
  await navigate('UnsyncedChanges');
  await screen.findByText('Everything is synced');
}
