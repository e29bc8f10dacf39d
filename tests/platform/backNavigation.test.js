import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { fillField, pressControl, renderApp } from '../support/app';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

async function openSheet() {
  await renderApp({ route: 'Warehouses' });
  await pressControl('New warehouse');
  await screen.findByLabelText('Name');
}

if (Platform.OS === 'android') {
  describe('with a sheet open', () => {
    beforeEach(openSheet);

    test('Back closes the sheet and keeps the screen', async () => {
      await pressBackButton();

      expect(screen.queryByLabelText('Name')).toBeNull();
      expect(navigationRef.getCurrentRoute().name).toBe('Warehouses');
    });

    test('Back asks before it discards typed text', async () => {
      await fillField('Name', 'Van 2');

      await pressBackButton();

      expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });

    test('a second Back closes the question and keeps the text', async () => {
      await fillField('Name', 'Van 2');
      await pressBackButton();

      await pressBackButton();

      expect(screen.queryByText('Discard your changes?')).toBeNull();
      expect(screen.getByDisplayValue('Van 2')).toBeOnTheScreen();
    });

    test('the screen below is hidden from the screen reader', () => {
      expect(screen.queryByRole('heading', { name: 'Warehouses and vans' })).toBeNull();
    });
  });

  test('Back asks before it leaves an edited form', async () => {
    await renderApp({ route: 'CustomerEditor' });
    await fillField('Phone', '600');

    await pressBackButton();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().name).toBe('CustomerEditor');
  });
} else {
  beforeEach(openSheet);

  test('an open sheet disables the back swipe', () => {
    expect(navigationRef.getCurrentOptions().gestureEnabled).toBe(false);
  });

  test('closing the sheet restores the back swipe, from the edge only', async () => {
    await pressControl('Close');

    expect(navigationRef.getCurrentOptions()).toMatchObject({
      gestureEnabled: true,
      fullScreenGestureEnabled: false,
    });
  });
}
