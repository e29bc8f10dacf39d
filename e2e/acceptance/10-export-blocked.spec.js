import { clickButton, clickTab, expect, test } from '../support';
import { getCurrentYear } from '../support/dates';

test('a draft invoice in March blocks JPK_FA for March and is named', async ({
  workspace,
  openApp,
}) => {
  const year = getCurrentYear() - 1;
  const customer = await workspace.office.post('/customers', { name: 'Piekarnia Kłos' });
  await workspace.office.post('/invoices', {
    type: 'invoice',
    customerId: customer.id,
    issueDate: `${year}-03-15`,
    lines: [{ name: 'Service hour', qty: '2', unitNet: '100.00', vatRate: '23' }],
  });
  const page = await openApp('owner');

  await clickTab(page, 'More');
  await clickButton(page, 'JPK and exports');
  await clickButton(page, 'New export');
  await page.getByRole('button', { name: 'JPK_FA' }).click();
  await page.getByRole('combobox', { name: 'Period' }).selectOption({ label: `March ${year}` });
  await clickButton(page, 'Generate file');

  const sheet = page.getByRole('dialog', { name: 'A draft blocks this export' });
  await expect(
    sheet.getByRole('button', { name: `Piekarnia Kłos Invoice · 15 Mar ${year} 246,00 zł` }),
  ).toBeVisible();
  expect((await workspace.owner.get('/exports')).items).toEqual([]);
});
