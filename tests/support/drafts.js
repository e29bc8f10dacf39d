import { cleanupAsync, waitFor } from '@testing-library/react-native';

import { navigate, renderApp, restartApp } from './app';

/**
 * Opens `route`. `restartOnRoute` terminates the app and opens the route again.
 * `restartWithoutCache` also deletes the cache, so the route opens with the server's records.
 */
export async function openRoute(role, route, params) {
  const adapters = await renderApp({ role, route, params });
  async function restartOnRoute() {
    await restartApp(adapters);
    await navigate(route, { ...params });
  }
  async function restartWithoutCache() {
    await cleanupAsync();
    const { keyValueStorage } = adapters;
    for (const key of await keyValueStorage.getAllKeys()) {
      if (key.startsWith('cache:')) await keyValueStorage.removeItem(key);
    }
    await restartOnRoute();
  }
  return { adapters, restartOnRoute, restartWithoutCache };
}

export function openOrderTab(order, tabName, role = 'technician') {
  return openRoute(role, 'OrderDetail', { orderId: order.id, screen: tabName });
}

export function waitForNoDrafts({ keyValueStorage }) {
  return waitFor(async () =>
    expect((await keyValueStorage.getAllKeys()).join()).not.toContain(':draft:'),
  );
}

/** Stores `draft` for the signed-in user. The app reads it at its next start. */
export async function storeDraft({ keyValueStorage }, draftKey, draft) {
  const { user, company } = JSON.parse(await keyValueStorage.getItem('profile'));
  await keyValueStorage.setItem(
    `user:${company.id}:${user.id}:draft:${draftKey}`,
    JSON.stringify({ version: 1, ...draft }),
  );
}
