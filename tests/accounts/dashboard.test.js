import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';

import { navigationRef } from '../../src/navigation/navigationRef';
import { pressControl, renderApp, server } from '../support/app';
import { addCustomer, addOrder } from '../support/records';

function setDashboard(dashboard) {
  server.setHandler('get_dashboard', () => dashboard);
}

function addVisit(name, hourOffset, fields) {
  return addOrder({
    customer: addCustomer({ name, phone: '+48600100200', city: 'Łódź' }),
    location: 'mobile',
    scheduledAt: addHours(Date.now(), hourOffset).toISOString(),
    ...fields,
  });
}

function findNextVisit() {
  return screen.findByRole('button', { name: /Next visit/ });
}

describe('figures', () => {
  test('the overdue tile shows the total and the invoice count', async () => {
    setDashboard({ overdueTotal: '8412.60', overdueCount: 7 });

    await renderApp();

    expect(await screen.findByRole('button', { name: /Overdue/ })).toHaveTextContent(
      /8\s412,60\szł7 invoices/,
    );
  });

  test('a technician has no overdue tile', async () => {
    setDashboard({ lowStockCount: 4 });

    await renderApp({ role: 'technician' });

    await screen.findByText('4 products');
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  test('Retry loads the figures after an error', async () => {
    server.refuseOperation('get_dashboard', { status: 429, code: 'rate_limited' });
    await renderApp();
    await screen.findByRole('button', { name: 'Retry' });
    const releaseCalls = server.delayOperation('get_dashboard');

    await pressControl('Retry');
    setDashboard({ lowStockCount: 4 });
    releaseCalls();

    expect(await screen.findByText('4 products')).toBeOnTheScreen();
  });

  test('a short item shows its missing quantity', async () => {
    const shortItems = [{ name: 'Toner', unit: 'szt.', requiredQty: '3', availableQty: '1' }];
    setDashboard({ pendingStockIssues: [{ orderNumber: 'ZS/1/2027', shortItems }] });

    await renderApp();

    expect(await screen.findByText('Short: Toner (2 szt.)')).toBeOnTheScreen();
  });
});

test("an office user without jobs gets today's orders", async () => {
  addOrder();

  await renderApp({ role: 'office' });

  await screen.findByRole('heading', { name: "Today's orders" });
  expect(await screen.findByText('ZS/1/2027')).toBeOnTheScreen();
});

test.each([
  [/Overdue/, { name: 'Balances' }],
  [/Low stock/, { name: 'StockLevels', params: { isLow: true } }],
])('the tile %s opens its list', async (tileName, expectedRoute) => {
  setDashboard({ overdueTotal: '0.00', overdueCount: 0 });
  await renderApp();

  await pressControl(tileName);

  await waitFor(() =>
    expect(navigationRef.getRootState().routes.at(-1)).toMatchObject(expectedRoute),
  );
});

describe('next visit', () => {
  test("an office user without visits gets the company's earliest one that has not ended", async () => {
    addVisit('Later', 5);
    addVisit('Ended', -3);
    addVisit('Earliest', 2);

    await renderApp({ role: 'office' });

    expect(await findNextVisit()).toHaveTextContent(/Earliest.*Technician: Marek/);
  });

  test("the user's own visit precedes a colleague's earlier one", async () => {
    addVisit('Colleague', 1);
    addVisit('Own', 4, { technicianId: server.users.owner.id });

    await renderApp();

    expect(await findNextVisit()).toHaveTextContent(/Own/);
  });

  test('offline, Navigate uses the site address from the working set', async () => {
    addVisit('Hotel', 1, { siteAddress: 'Portowa 2' });
    const releaseCallbacks = ['list_orders', 'get_order', 'get_customer'].map(
      server.delayOperation,
    );
    const { system } = await renderApp({ role: 'technician' });
    // This request follows the download of the working set.
    await waitFor(() => expect(server.listCalls('get_stock_quantities')).not.toEqual([]));

    server.setReachable(false);
    releaseCallbacks.forEach((releaseCalls) => releaseCalls());
    await pressControl('Navigate');

    expect(system.openUrl).toHaveBeenCalledWith(expect.stringContaining('Portowa%202'));
  });
});

describe('first steps', () => {
  async function openFirstSteps() {
    setDashboard({ firstSteps: { hasCustomer: true } });
    await renderApp();
    await screen.findByText('First steps · 1 of 4');
  }

  test('a step opens its screen', async () => {
    await openFirstSteps();

    await pressControl(/Fill in company details/);

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('CompanySettings'));
  });

  test('the checklist disappears when complete', async () => {
    await openFirstSteps();

    setDashboard({});
    server.publishChanges({ entity: 'order' });

    await waitFor(() => expect(screen.queryAllByText(/^First steps/).length).toBe(0));
  });

  test('the checklist can be hidden', async () => {
    await openFirstSteps();

    await pressControl('Hide');

    await waitFor(() => expect(screen.queryAllByText(/^First steps/).length).toBe(0));
  });
});

test.each([
  ['technician', 'On my way'],
  ['office', 'Message'],
])("on a technician's visit, the %s gets the button %s", async (role, buttonName) => {
  addVisit('Piekarnia Kłos', 1);

  await renderApp({ role });

  expect(await screen.findByRole('button', { name: buttonName })).toBeOnTheScreen();
});
