import { clickButton, clickTab, expect, test } from '../support';
import { getCurrentYear } from '../support/dates';
import { createFirstOrder } from '../support/orders';

test('the first order of an empty workspace is listed as new, with number 1', async ({
  openApp,
}) => {
  const year = getCurrentYear();
  const page = await openApp(null);
  await clickButton(page, 'Try demo');

  await createFirstOrder(page, { customerName: 'Jan Lis' });
  await clickButton(page, 'Back');
  await clickTab(page, 'Orders');

  const row = page.getByRole('button', { name: `ZS/1/${year}` });
  await expect(row).toContainText('Jan Lis');
  await expect(row.getByText('New', { exact: true })).toBeVisible();
});
