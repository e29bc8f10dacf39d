import { waitFor } from '@testing-library/react-native';

import { renderApp, server } from './app';

/** Starts the technician's app, lets it download its offline data, and cuts the connection. */
export async function renderAppOffline() {
  const adapters = await renderApp({ role: 'technician' });
  // This request follows the download of the working set.
  await waitFor(() => expect(server.listCalls('get_stock_quantities')).not.toEqual([]));
  server.setReachable(false);
  return adapters;
}
