import { expect, test } from '../support';
import { clickButton, clickTab } from '../support/orders';

test('the first order of an empty workspace is listed as new, with number 1', async ({
  openApp,
}) => {
  const year = new Date().toLocaleDateString('en', { timeZone: 'Europe/Warsaw', year: 'numeric' });
  const page = await openApp(null);
  await clickButton(page, 'Try demo');

  await clickButton(page, 'New order');
  await clickButton(page, 'Customer');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name or company').fill('Jan Lis');
  await clickButton(page, 'Save customer');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Fault description').fill('Does not charge');
  await clickButton(page, 'Create order');
  await clickButton(page, 'Back');
  await clickTab(page, 'Orders');

  const row = page.getByRole('button', { name: `ZS/1/${year}` });
  await expect(row).toContainText('Jan Lis');
  await expect(row.getByText('New', { exact: true })).toBeVisible();
});
