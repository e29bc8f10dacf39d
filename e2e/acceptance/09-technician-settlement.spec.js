import { clickButton, clickTab, expect, getHeadline, test } from '../support';
import { LABOUR_LINE } from '../support/invoices';
import { createAssignedOrder } from '../support/orders';

test('10% of 500.00 of labour closed this month is settled as 50.00', async ({
  workspace,
  openApp,
}) => {
  const { owner, technician } = workspace;
  await owner.patch(`/users/${technician.user.id}`, { commissionPct: '10' });
  const order = await createAssignedOrder(workspace);
  await owner.post(`/orders/${order.id}/lines`, {
    ...LABOUR_LINE,
    kind: 'labour',
    qty: '5',
    unitNet: '100.00',
  });
  for (const status of ['in_progress', 'done', 'handed_over']) {
    await owner.post(`/orders/${order.id}/status`, { status });
  }
  const page = await openApp('owner');

  await clickTab(page, 'More');
  await clickButton(page, 'Reports');
  await page.getByRole('radio', { name: 'Month', exact: true }).click();
  await clickTab(page, 'Settlement');

  await expect(
    getHeadline(page, 'Commission').getByText('50,00 zł', { exact: true }),
  ).toBeVisible();
  await page.getByRole('button', { name: technician.user.name }).click();
  await expect(page.getByRole('button', { name: order.number })).toContainText('10% of 500,00');
});
