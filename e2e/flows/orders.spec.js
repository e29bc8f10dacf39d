import logins from '../../dev/logins.json';
import { clickButton, expect, test } from '../support';
import { addLabour } from '../support/orders';

test('a new user registers and takes an order from new to handed over', async ({ openApp }) => {
  const page = await openApp(null);
  await clickButton(page, 'Create a workspace');
  await page.getByLabel('Company name').fill('Rowery Szprycha');
  await page.getByLabel('Your name').fill(logins.users.owner.name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(logins.users.owner.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(logins.password);
  await clickButton(page, 'Create workspace');
  await expect(page.getByText('rowery-szprycha')).toBeVisible();
  await clickButton(page, 'Get started');

  await clickButton(page, 'New order');
  await clickButton(page, 'Customer');
  await clickButton(page, 'New customer');
  await page.getByLabel('Name or company').fill('Jan Lis');
  await clickButton(page, 'Save customer');
  await clickButton(page, 'New device');
  await page.getByLabel('Type', { exact: true }).fill('Rower');
  await clickButton(page, 'Save device');
  await expect(page.getByRole('radio', { name: 'Rower' })).toBeChecked();
  await page.getByLabel('Fault description').fill('Brakes squeal');
  await clickButton(page, 'Create order');

  await clickButton(page, 'Start work');
  await addLabour(page, { name: 'Brake service', unitNet: '1 200,50' });
  await clickButton(page, 'Mark as done');
  await clickButton(page, 'Hand over');

  await expect(page.getByText('Handed over · Jan Lis')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total 1 476,62 zł' })).toBeVisible();
});
