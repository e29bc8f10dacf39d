import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ROUTE_SAMPLES } from '../platform/routeSamples';
import { navigate, pressControl, renderApp, server, waitForLiveUpdates } from '../support/app';
import { serveSampleResponses } from '../support/sampleResponses';
import { addWarehouse } from '../support/stock';

/** Pulls the topmost screen, and resolves when its spinner stops. */
function pullToRefresh() {
  return act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
}

/** Resolves to the number of `operationId` calls that one pull makes. */
async function countPullRequests(operationId) {
  await waitForLiveUpdates();
  const previousCount = server.listCalls(operationId).length;
  await pullToRefresh();
  return server.listCalls(operationId).length - previousCount;
}

function serveBalance(warehouse, productCount) {
  server.setHandler('get_warehouse_balances', () => ({
    items: [{ warehouseId: warehouse.id, productCount, stockValue: '96.00' }],
  }));
}

describe('the warehouse list', () => {
  test('shows the new product count after a pull', async () => {
    const warehouse = addWarehouse();
    serveBalance(warehouse, 2);
    await renderApp({ route: 'Warehouses' });
    await screen.findByText(/^2 items/);
    await waitForLiveUpdates();
    serveBalance(warehouse, 3);

    await pullToRefresh();

    expect(await screen.findByText(/^3 items/)).toBeOnTheScreen();
  });

  test('shows the product count after Retry', async () => {
    const warehouse = addWarehouse();
    for (const operationId of ['list_warehouses', 'get_warehouse_balances']) {
      server.refuseOperation(operationId, { status: 500, code: 'internal_error' });
    }
    await renderApp({ route: 'Warehouses' });
    await waitForLiveUpdates();
    server.setHandler('list_warehouses', null);
    serveBalance(warehouse, 2);

    await pressControl('Retry');

    expect(await screen.findByText(/^2 items/)).toBeOnTheScreen();
  });

  test('loads a missing product count when it regains focus', async () => {
    const warehouse = addWarehouse();
    server.refuseOperation('get_warehouse_balances', { status: 500, code: 'internal_error' });
    await renderApp({ route: 'Warehouses' });
    await waitForLiveUpdates();
    await navigate('Preferences');
    serveBalance(warehouse, 2);

    await pressControl('Back');

    expect(await screen.findByText(/^2 items/)).toBeOnTheScreen();
  });
});

test.each([
  ['Balances', 'list_reminder_statuses'],
  ['CounterHistory', 'get_device'],
  ['CustomerDetail', 'get_customer'],
  ['CustomerDetail', 'get_customer_financials'],
  ['DeviceDetail', 'get_device'],
  ['DeviceDetail', 'list_contracts'],
  ['DueDevices', 'list_orders'],
  ['InvoiceDetail', 'list_messages'],
  ['InvoiceDetail', 'list_payments'],
  ['PartyBalance', 'list_reminder_statuses'],
  ['PayableDetail', 'list_payments'],
  ['Payables', 'list_payable_categories'],
  ['ProductDetail', 'get_product'],
  ['ProductDetail', 'list_stock_levels'],
  ['ReminderPreview', 'get_message_channels'],
  ['Schedule', 'list_users'],
  ['StockLevels', 'get_warehouse_balances'],
])('a pull on %s also calls %s', async (route, operationId) => {
  const { params, fields } = ROUTE_SAMPLES[route];
  serveSampleResponses(fields);
  await renderApp({ route, params });

  expect(await countPullRequests(operationId)).toBeGreaterThan(0);
});

test.each([
  { name: 'a screen above Today', route: 'Warehouses' },
  { name: 'another bottom tab', route: 'Main', params: { screen: 'Customers' } },
])("a pull on $name does not reload Today's figures", async ({ route, params }) => {
  await renderApp({ route, params });

  expect(await countPullRequests('get_dashboard')).toBe(0);
});
