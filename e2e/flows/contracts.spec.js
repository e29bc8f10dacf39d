import { clickButton, clickTab, expect, navigate, test } from '../support';

test("the office's new contract reaches a technician's history without its fee", async ({
  workspace,
  openApp,
}) => {
  const { id: customerId } = await workspace.office.post('/customers', { name: 'Piekarnia Kłos' });
  await workspace.office.post('/devices', { customerId, kind: 'Kopiarka' });
  const officePage = await openApp('office');
  const technicianPage = await openApp('technician');
  await navigate(officePage, 'CustomerDetail', { customerId });
  await navigate(technicianPage, 'CustomerDetail', { customerId });

  await clickTab(officePage, 'Contracts');
  await clickButton(officePage, 'New contract');
  await officePage.getByLabel('Contract name').fill('Copier service');
  await officePage.getByLabel('Monthly fee, net').fill('300');
  await officePage.getByLabel('Included visits').fill('2');
  await officePage.getByRole('checkbox', { name: 'Kopiarka' }).click();
  await clickButton(officePage, 'Save contract');

  await expect(officePage.getByText('net a month')).toBeVisible();
  await technicianPage.getByRole('button', { name: 'Copier service' }).click();
  await expect(technicianPage.getByText('2 a month')).toBeVisible();
  await expect(technicianPage.getByRole('button', { name: 'Kopiarka' })).toBeVisible();
  await expect(technicianPage.getByText('300,00')).toHaveCount(0);
});
