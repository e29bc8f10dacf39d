import { screen, waitFor } from '@testing-library/react-native';

import logins from '../../dev/logins.json';
import { navigationRef } from '../../src/navigation/navigationRef';
import { fillField, pressControl, server } from '../support/app';
import { openOrder } from '../support/orders';
import { addOrder } from '../support/records';
import { readStoredText, waitForCachedText } from '../support/storage';
import { addNote, waitForEmptyQueue } from './steps';

async function signIn(role) {
  await fillField('Workspace code', logins.workspaceCode);
  await fillField('E-mail', logins.users[role].email);
  await fillField('Password', logins.password);
  await pressControl('Sign in');
  await screen.findByRole('tab', { name: 'Orders' });
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

async function addNoteWithRevokedSession() {
  const adapters = await openOrder(addOrder());
  await waitForCachedText(adapters, 'Paper jams');
  const releaseSync = server.delayOperation('sync_mutations');
  await addNote('Gate code 1234');
  server.accessTokens.clear();
  server.refreshTokens.clear();
  releaseSync();
  await screen.findByText(/You were signed out/);
  return adapters;
}

test('an expired access token is refreshed and the change is sent', async () => {
  await openOrder(addOrder());
  server.accessTokens.clear();

  await addNote('Gate code 1234');

  await waitFor(() => expect(server.listRecords('/notes')).toHaveLength(1));
});

test('the queue is sent when its user signs in again', async () => {
  await addNoteWithRevokedSession();

  await signIn('technician');

  await waitFor(() => expect(server.listRecords('/notes')).toHaveLength(1));
});

test('the queue of a disabled user is sent once they are enabled again', async () => {
  await openOrder(addOrder());
  const releaseSync = server.delayOperation('sync_mutations');
  await addNote('Gate code 1234');
  server.users.technician.active = false;
  server.accessTokens.clear();
  releaseSync();
  await screen.findByRole('button', { name: 'Sign in' });

  server.users.technician.active = true;
  await signIn('technician');

  await waitFor(() => expect(server.listRecords('/notes')).toHaveLength(1));
});

test('a change of role during a flush applies the change once', async () => {
  await openOrder(addOrder());
  const releaseSync = server.delayOperation('sync_mutations');
  await addNote('Gate code 1234');

  server.users.technician.role = 'office';
  server.accessTokens.clear();
  releaseSync();

  await screen.findByRole('tab', { name: 'Invoices' });
  await waitForEmptyQueue();
  expect(server.listRecords('/notes')).toHaveLength(1);
});

test("another user on the same phone neither sees nor sends the first user's queue", async () => {
  await addNoteWithRevokedSession();

  await signIn('office');

  await waitForEmptyQueue();
  expect(server.listCalls('sync_mutations')).toEqual([]);
});

test('the end of a session removes the cache from the phone', async () => {
  const adapters = await addNoteWithRevokedSession();

  expect(await readStoredText(adapters.keyValueStorage, 'cache:')).toBe('');
});

test('signing out warns about unsynced changes', async () => {
  await openOrder(addOrder());
  server.setReachable(false);
  await addNote('Gate code 1234');
  await pressControl('Back');

  await pressControl('More', 'tab');
  await pressControl('Sign out');

  expect(await screen.findByText(/1 change has not been sent/)).toBeOnTheScreen();
});
