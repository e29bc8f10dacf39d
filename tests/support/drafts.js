import { waitFor } from '@testing-library/react-native';

import { navigate, renderApp, restartApp } from './app';

/** Opens `route`. `restartOnRoute` terminates the app and opens the route again. */
export async function openRoute(role, route, params) {
  const adapters = await renderApp({ role, route, params });
  async function restartOnRoute() {
    await restartApp(adapters);
    await navigate(route, { ...params });
  }
  return { adapters, restartOnRoute };
}

export function openOrderTab(order, tabName, role = 'technician') {
  return openRoute(role, 'OrderDetail', { orderId: order.id, screen: tabName });
}

export function waitForNoDrafts({ keyValueStorage }) {
  return waitFor(async () =>
    expect((await keyValueStorage.getAllKeys()).join()).not.toContain(':draft:'),
  );
}
