import {
  clickButton,
  clickTab,
  disconnectApi,
  expect,
  navigate,
  reconnectApi,
  test,
} from '../support';
import { createCopier, createCopierContract } from '../support/billing';
import { getPreviousMonth } from '../support/dates';
import { openListedOrder, waitForWorkingSet } from '../support/orders';

test('readings lead to an issued contract invoice', async ({ workspace, openApp }) => {
  const contract = await createCopierContract(
    workspace.office,
    await createCopier(workspace.office),
  );
  const page = await openApp('office');

  await test.step('price the counter', async () => {
    await navigate(page, 'ContractEditor', { contractId: contract.id });
    await clickButton(page, 'Add price');
    await clickButton(page, 'Mono');
    await page.getByLabel('Units included each month').fill('1000');
    await page.getByLabel('Net price of each further unit').fill('0,035');
    await clickButton(page, 'Done');
    await page
      .getByRole('combobox', { name: 'Prices apply from' })
      .selectOption({ label: 'The start of the contract' });
    await clickButton(page, 'Save contract');
  });

  await test.step('enter the missing reading', async () => {
    await clickTab(page, 'More');
    await page.getByRole('button', { name: 'Contract billing' }).click();
    await clickButton(page, 'Enter');
    await page.getByRole('textbox', { name: 'Mono' }).fill('15321');
    await clickButton(page, 'Save readings');
    await expect(page.getByText('(5 321 − 1 000 included) × 0,035 zł')).toBeVisible();
    await expect(page.getByText('451,24 zł')).toBeVisible();
  });

  await test.step('draft and issue the invoice', async () => {
    await clickButton(page, 'Create 1 draft');
    await clickButton(page, 'Issue 1 invoice');
    await clickButton(page, 'Issue');
    await expect(page.getByText('All issued')).toBeVisible();
  });

  const { items } = await workspace.office.get(`/contracts/${contract.id}/invoices`);
  expect(items).toMatchObject([
    { status: 'issued', totalNet: '451.24', saleDate: getPreviousMonth().dateTo },
  ]);
});

test('a technician puts an order under its contract and reads the counter offline', async ({
  workspace,
  openApp,
}) => {
  const { office, technician } = workspace;
  const device = await createCopier(office);
  await createCopierContract(office, device, { includedVisits: 4, visitPeriod: 'year' });
  const order = await office.post('/orders', {
    customerId: device.customerId,
    deviceId: device.id,
    technicianId: technician.user.id,
    location: 'mobile',
    fault: 'Paper jams',
  });
  const page = await openApp('technician');
  await waitForWorkingSet(page);
  await disconnectApi(page);

  await openListedOrder(page, order);
  await page.getByRole('button', { name: 'A contract can cover this order.' }).click();
  await page.getByRole('radio', { name: 'Obsługa kopiarki' }).click();
  await page.getByRole('button', { name: 'Enter readings' }).click();
  await page.getByRole('textbox', { name: 'Mono' }).fill('12500');
  await clickButton(page, 'Save readings');
  await expect(page.getByText('Mono 12 500')).toBeVisible();
  await reconnectApi(page);

  await expect(page.getByText('Visit 1 of 4 a year')).toBeVisible();
  await expect.poll(() => office.get(`/devices/${device.id}`)).toMatchObject({ counter: 12500 });
});
