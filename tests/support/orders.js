import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderApp } from './app';

export const SIGNATURE_PATH = 'M10 20L10 20L30 40';

/** Starts the app on `order`, and returns its adapters. */
export async function openOrder(order, { role = 'technician', tabName } = {}) {
  const params = { orderId: order.id, screen: tabName };
  const adapters = await renderApp({ role, route: 'OrderDetail', params });
  await screen.findByRole('tab', { name: 'Work' });
  return adapters;
}

/** Draws SIGNATURE_PATH on the signature pad. */
export function drawSignature() {
  const points = [
    { x: 10, y: 20 },
    { x: 30, y: 40 },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId('signaturePad'), points));
}
