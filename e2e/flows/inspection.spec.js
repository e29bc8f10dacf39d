import {
  clickButton,
  clickTab,
  disconnectApi,
  expect,
  navigate,
  reconnectApi,
  test,
  waitForStoredText,
} from '../support';
import { getCurrentYear } from '../support/dates';
import { addLabour, waitForWorkingSet } from '../support/orders';

const CHECKLIST_ITEMS = [
  { label: 'Burner cleaned', type: 'tick' },
  { label: 'Flue draught', type: 'number', unit: 'Pa' },
  { label: 'Advice', type: 'text' },
  { label: 'Expansion vessel checked', type: 'tick' },
];

async function createOverdueBoiler(workspace) {
  await workspace.owner.post('/checklist-templates', {
    deviceKind: 'Boiler',
    items: CHECKLIST_ITEMS,
  });
  const customer = await workspace.office.post('/customers', { name: 'Hotel Mewa' });
  return workspace.office.post('/devices', {
    customerId: customer.id,
    kind: 'Boiler',
    serviceIntervalMonths: 12,
    nextServiceDate: '2020-01-15',
  });
}

test('a scheduled inspection with a checklist, done offline, to its service report', async ({
  workspace,
  openApp,
}) => {
  const device = await createOverdueBoiler(workspace);
  const officePage = await openApp('office');

  await test.step('the office creates the order and schedules it', async () => {
    await officePage.getByRole('button', { name: '1 device has no order yet' }).click();
    await clickButton(officePage, 'Create order');
    await expect(officePage.getByRole('button', { name: /ZS\/1\/.*Not scheduled/ })).toBeVisible();
    await navigate(officePage, 'Schedule');
    await clickButton(officePage, `Plan a visit at 10:00 · ${workspace.technician.user.name}`);
    await clickButton(officePage, 'Choose an unscheduled order');
    await officePage.getByRole('button', { name: 'Hotel Mewa' }).click();
    await clickButton(officePage, 'Save');
    await expect
      .poll(async () => (await workspace.office.get('/orders', { isScheduled: true })).items)
      .toHaveLength(1);
  });

  const page = await openApp('technician');

  await test.step('the technician does the inspection without a connection', async () => {
    await waitForWorkingSet(page);
    await waitForStoredText(page, 'Flue draught');
    await disconnectApi(page);
    await page.reload();
    await clickTab(page, 'Orders');
    await clickButton(page, 'Schedule');
    await page.getByRole('button', { name: 'Hotel Mewa' }).click();
    await clickButton(page, 'Open order');
    await clickButton(page, 'Start work');
    await addLabour(page, { name: 'Annual inspection', unitNet: '250' });
    await page.getByRole('checkbox', { name: 'Burner cleaned' }).click();
    await page.getByRole('textbox', { name: 'Flue draught' }).fill('-12,5');
    await page.getByRole('textbox', { name: 'Advice' }).fill('Replace the seal next year');
    await clickButton(page, 'Finish visit');
    await clickButton(page, 'Close anyway');
    await expect(page.getByText('Handed over · Hotel Mewa')).toBeVisible();
    await expect(page.getByText('3 of 4 completed')).toBeVisible();
  });

  await test.step('the report holds the answers and the skipped item', async () => {
    await reconnectApi(page);
    await clickTab(page, 'Overview');
    await page.getByRole('button', { name: 'Service report' }).click();
    await clickButton(page, 'Print');
    await expect(page.frameLocator('#print-frame').locator('body')).toContainText(
      /Burner cleaned.*Flue draught.*[-−]12,5\sPa.*Replace the seal next year.*Expansion vessel/s,
    );
  });

  await test.step('the device is due again next year', async () => {
    const { nextServiceDate } = await workspace.office.get(`/devices/${device.id}`);
    const year = getCurrentYear();
    expect(nextServiceDate).toContain(`${year + 1}-`);
    await clickButton(officePage, 'Back');
    await expect(officePage.getByText('Nothing is due')).toBeVisible();
  });
});
