import { screen } from '@testing-library/react-native';

import { fillField, navigate, pressControl } from '../support/app';

export async function addNote(text) {
  await pressControl('Notes', 'tab');
  await pressControl('Add note');
  await fillField('Note', text);
  await pressControl('Save note');
  await screen.findByText(text);
}

export async function waitForEmptyQueue() {
  await navigate('UnsyncedChanges');
  await screen.findByText('Everything is synced');
}
