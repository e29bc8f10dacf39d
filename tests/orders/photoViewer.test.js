import { act, fireEvent, screen } from '@testing-library/react-native';

import { setOffline } from '../../src/stores/connectionStore';
import { pressControl, waitForLiveUpdates } from '../support/app';
import { openOrder } from '../support/orders';
import { addOrder } from '../support/records';

async function openPhoto() {
  await openOrder(addOrder({ photos: [{ stage: 'before' }] }), { tabName: 'Photos' });
  await waitForLiveUpdates();
  await pressControl('Before, photo 1');
}

function queryFullImage() {
  return screen.UNSAFE_queryAllByProps({ alt: 'Before', contentFit: 'contain' })[0];
}

function failImage() {
  fireEvent(queryFullImage(), 'error', { error: 'Request failed' });
}

test('a spinner shows until the photo is loaded', async () => {
  await openPhoto();
  const spinner = screen.getByRole('progressbar', { name: 'Loading' });

  fireEvent(queryFullImage(), 'load', {});

  expect(spinner).not.toBeOnTheScreen();
});

test('Retry requests a failed photo again', async () => {
  await openPhoto();
  failImage();

  await pressControl('Retry');

  expect(queryFullImage()).toBeDefined();
});

test('a photo that fails offline is reported as not downloaded', async () => {
  await openPhoto();
  act(() => setOffline(true));

  failImage();

  expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
});

test('a photo that failed offline is requested again after reconnecting', async () => {
  await openPhoto();
  act(() => setOffline(true));
  failImage();

  act(() => setOffline(false));

  expect(queryFullImage()).toBeDefined();
});
