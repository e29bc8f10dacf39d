import { AxeBuilder } from '@axe-core/playwright';

import { clickTab, expect, test, waitForStableScreen } from '../support';
import { createAssignedOrder } from '../support/orders';

const DARK_TEXT_COLOR = 'rgb(249, 250, 251)';
const STATUS_PATHS = [
  [],
  ['in_progress'],
  ['in_progress', 'waiting_parts'],
  ['in_progress', 'done'],
  ['in_progress', 'done', 'handed_over'],
  ['cancelled'],
];
const MIN_TEXT_COUNT_PER_ROW = 4;

test('with a dark system theme the orders list is dark and its text has enough contrast', async ({
  workspace,
  openApp,
}) => {
  const lines = [{ kind: 'labour', name: 'Service', qty: '1', unitNet: '100', vatRate: '23' }];
  for (const statuses of STATUS_PATHS) {
    const order = await createAssignedOrder(workspace, { lines, dueDate: '2026-01-15' });
    for (const status of statuses)
      await workspace.office.post(`/orders/${order.id}/status`, { status });
  }
  const newOrder = await createAssignedOrder(workspace, { technicianId: null });

  const page = await openApp('office', { colorScheme: 'dark' });
  await clickTab(page, 'Orders');

  await expect(
    page.getByRole('button', { name: newOrder.number }).getByText('Piekarnia Kłos'),
  ).toHaveCSS('color', DARK_TEXT_COLOR);
  await waitForStableScreen(page);
  const { violations, passes } = await new AxeBuilder({ page })
    .withRules('color-contrast')
    .analyze();
  expect(violations).toEqual([]);
  expect(passes[0].nodes.length).toBeGreaterThan(STATUS_PATHS.length * MIN_TEXT_COUNT_PER_ROW);
});
