import { screen, waitFor } from '@testing-library/react-native';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';

import { pressControl, renderApp, restartApp, server } from '../support/app';
import { addOrder } from '../support/records';

const PICKER_RESULT = { assets: [{ uri: 'file:///cache/camera.jpg', width: 800, height: 600 }] };

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock('../../src/services/photoPicker', () => ({
  ...jest.requireActual('../../src/services/photoPicker'),
  downscalePhoto: async ({ uri }) => uri,
}));

beforeEach(() => {
  launchCameraAsync.mockReset().mockResolvedValue(PICKER_RESULT);
  getPendingResultAsync.mockReset().mockResolvedValue(null);
});

async function openPhotos() {
  const order = addOrder();
  const params = { orderId: order.id, screen: 'Photos' };
  const adapters = await renderApp({ role: 'technician', route: 'OrderDetail', params });
  await screen.findAllByRole('button', { name: 'Take photo' });
  return { order, adapters };
}

test('a photo taken offline is uploaded from its persisted file after a restart', async () => {
  const { order, adapters } = await openPhotos();
  server.setReachable(false);
  await pressControl('Take photo');
  await screen.findByRole('button', { name: 'After, photo 1' });

  await restartApp(adapters);
  server.setReachable(true);

  await waitFor(() => expect(order.photos).toHaveLength(1));
  const fileName = `${order.photos[0].id}.jpg`;
  await waitFor(async () => expect(await adapters.files.getPersistedFilePart(fileName)).toBeNull());
});

test('a photo reaches its order when the app is terminated behind the camera', async () => {
  const { order, adapters } = await openPhotos();
  launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  await pressControl('Take photo');
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());
  getPendingResultAsync.mockResolvedValue(PICKER_RESULT);

  await restartApp(adapters);

  await waitFor(() => expect(order.photos).toMatchObject([{ stage: 'after' }]));
});

test('deleting a refused photo cancels its upload, which unblocks the order', async () => {
  await openPhotos();
  server.refuseOperation('create_order_photo', { status: 413, code: 'payload_too_large' });
  await pressControl('Take photo');
  await screen.findByText('1 change needs your decision.');

  await pressControl('After, photo 1');
  await pressControl('Delete photo');
  await pressControl('Delete');

  await waitFor(() => expect(server.listCalls('delete_order_photo')).toHaveLength(1));
});
