import { screen } from '@testing-library/react-native';

import { OPERATIONS } from '../../dev/memory-server/openApi';
import { pressControl, renderApp, server } from '../support/app';
import { addOrder } from '../support/records';

/** Opens `route` with every request held. Returns the function that releases the working set. */
async function openWithoutResponses(route, params) {
  OPERATIONS.forEach(({ operationId }) => server.delayOperation(operationId));
  const releaseWorkingSet = server.delayOperation('get_working_set');
  await renderApp({ role: 'technician', route, params });
  await screen.findAllByLabelText('Loading');
  return releaseWorkingSet;
}

/** A held request times out after 15 s, which would render the screen again in any case. */
function findTextBeforeRequestTimeout(text) {
  return screen.findByText(text, {}, { timeout: 10000 });
}

describe('a working set that arrives after the screen has opened', () => {
  test('fills a list', async () => {
    addOrder();
    const releaseWorkingSet = await openWithoutResponses('Main', { screen: 'Orders' });

    releaseWorkingSet();

    expect(await findTextBeforeRequestTimeout('ZS/1/2027')).toBeOnTheScreen();
  });

  test('fills an order', async () => {
    const releaseWorkingSet = await openWithoutResponses('OrderDetail', { orderId: addOrder().id });

    releaseWorkingSet();

    expect(await findTextBeforeRequestTimeout('Paper jams')).toBeOnTheScreen();
  });

  test("fills a listed customer's history", async () => {
    addOrder();
    server.delayOperation('list_orders');
    server.delayOperation('list_timeline_entries');
    const releaseWorkingSet = server.delayOperation('get_working_set');
    await renderApp({ role: 'technician', route: 'Main', params: { screen: 'Customers' } });
    await pressControl(/Piekarnia Kłos/);
    await screen.findByRole('tab', { name: 'History' });

    releaseWorkingSet();

    expect(await findTextBeforeRequestTimeout(/ZS\/1\/2027/)).toBeOnTheScreen();
  });
});
