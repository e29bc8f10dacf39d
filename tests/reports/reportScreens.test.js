import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp, server } from '../support/app';

const FINANCE_MENU_LABELS = ['Balances', 'Purchases and expenses', 'Reports', 'My settlement'];

test.each([
  ['owner', ['Balances', 'Purchases and expenses', 'Reports']],
  ['office', ['Balances', 'Purchases and expenses']],
  ['technician', ['My settlement']],
])('the menu of the role %s lists %j', async (role, expectedLabels) => {
  await renderApp({ role });

  await pressControl('More', 'tab');

  await screen.findByText(expectedLabels[0]);
  expect(FINANCE_MENU_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

test('a series of zeros shows a message in place of the chart', async () => {
  server.setHandler('get_sales_report', () => ({ series: [{ value: '0.00' }] }));

  await renderApp({ route: 'Reports' });

  expect(await screen.findByText('Nothing to chart')).toBeOnTheScreen();
});

test('a single negative value is charted', async () => {
  server.setHandler('get_sales_report', () => ({ series: [{ value: '-100.00' }] }));
  await renderApp({ route: 'Reports' });

  fireEvent(await screen.findByTestId('report-chart'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(await screen.findByLabelText('Chart: Net sales')).toBeOnTheScreen();
});

test('Share as CSV exports the report of the active tab', async () => {
  const totals = { partsCost: '0.00', payablesCost: '0.00', totalCost: '0.00' };
  server.setHandler('get_costs_report', () => ({ totals }));
  const { sharing } = await renderApp({ route: 'Reports' });
  await pressControl('Costs', 'tab');
  await screen.findByText('Parts issued');

  await pressControl('Share report');
  await pressControl(/Share as CSV/);

  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  expect(server.listCalls('get_report_csv')[0].path).toEqual({ reportName: 'costs' });
});
