import { screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { fillField, pressControl } from '../support/app';
import { drawSignature, openOrder, SIGNATURE_PATH } from '../support/orders';
import { addCustomer, addOrder, buildOrderLine } from '../support/records';

const mockResize = jest.fn();
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      release: jest.fn(),
      renderAsync: async () => ({
        release: jest.fn(),
        saveAsync: async () => ({ uri: 'file:///cache/small.jpg' }),
      }),
    }),
  },
}));

test('Call dials the customer', async () => {
  const adapters = await openOrder(addOrder({ customer: addCustomer({ phone: '+48600100200' }) }));

  await pressControl('Call');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('tel:+48600100200');
});

test("Navigate prefers the visit address to the customer's", async () => {
  const adapters = await openOrder(
    addOrder({
      siteAddress: 'Polna 1',
      customer: addCustomer({ address: 'Zielona 5' }),
    }),
  );

  await pressControl('Navigate');

  expect(adapters.system.openUrl).toHaveBeenCalledWith('maps://?daddr=Polna%201');
});

test('an order without lines cannot be marked as done', async () => {
  await openOrder(addOrder());

  await pressControl('Mark as done');

  expect(await screen.findByText('Add labour or a part before you finish.')).toBeOnTheScreen();
});

test('an on-site order is finished and handed over in one tap', async () => {
  const order = addOrder({ location: 'mobile', lines: [buildOrderLine()] });
  await openOrder(order);

  await pressControl('Finish visit');

  await waitFor(() => expect(order.status).toBe('handed_over'));
});

test('a done order is reopened from its locked lines', async () => {
  const order = addOrder({ status: 'done', lines: [buildOrderLine()] });
  await openOrder(order, { tabName: 'Work' });

  await pressControl('Reopen');

  await waitFor(() => expect(order.status).toBe('in_progress'));
});

test('an invalid quantity is a field error and the input stays', async () => {
  await openOrder(addOrder({ lines: [buildOrderLine()] }), { tabName: 'Work' });
  await pressControl(/^Service hour/);

  await fillField('Quantity', '1,2,3');
  await pressControl('Save');

  expect(await screen.findByText('Enter a number, such as 1,5.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1,2,3')).toBeOnTheScreen();
});

test('a camera photo is downscaled before it is uploaded', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/large.jpg', width: 3000, height: 4000 }],
  });
  const order = addOrder();
  await openOrder(order, { tabName: 'Photos' });

  await pressControl('Take photo');

  await waitFor(() => expect(order.photos).toHaveLength(1));
  expect(mockResize).toHaveBeenCalledWith({ height: 1600 });
});

test('a denied camera offers the settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const adapters = await openOrder(addOrder(), { tabName: 'Photos' });

  await pressControl('Take photo');
  await pressControl('Open settings');

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('a drawn signature is sent as a path', async () => {
  const order = addOrder();
  await openOrder(order, { tabName: 'Signature' });
  await fillField("Signer's name", 'Jan Lis');

  await drawSignature();
  await pressControl('Save signature');

  await waitFor(() => expect(order.signature?.path).toBe(SIGNATURE_PATH));
});

test('an empty signature pad is a field error', async () => {
  await openOrder(addOrder(), { tabName: 'Signature' });
  await fillField("Signer's name", 'Jan Lis');

  await pressControl('Save signature');

  expect(await screen.findByText('Sign in the box first.')).toBeOnTheScreen();
});
