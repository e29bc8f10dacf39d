import {
  clickButton,
  clickTab,
  disconnectApi,
  expect,
  navigate,
  reconnectApi,
  test,
} from '../support';
import { addLabour, createAssignedOrder } from '../support/orders';

test('intake to accepted estimate to handover', async ({
  browser,
  workspace,
  openApp,
  readMessages,
}) => {
  const phone = '+48600700911';
  await workspace.office.post('/customers', { name: 'Jan Lis', phone });
  const page = await openApp('office');
  const printout = page.frameLocator('#print-frame').locator('body');
  const customerPage = await browser.newPage();

  await test.step('the shop takes the device in and prints the receipt', async () => {
    await clickButton(page, 'New order');
    await clickButton(page, 'Customer');
    await page.getByRole('button', { name: 'Jan Lis' }).click();
    await page.getByLabel('Fault description').fill('Does not charge');
    await page.getByRole('button', { name: 'More details' }).click();
    await page.getByLabel('Accessories').fill('Charger, bag');
    await page.getByLabel('Cost limit (gross)').fill('200');
    await clickButton(page, 'Create order');
    await clickButton(page, 'Print receipt');
    await expect(printout).toContainText(/Potwierdzenie przyjęcia.*Charger, bag.*200,00\szł/s);
  });

  await test.step('the repair exceeds the limit, so the shop sends an estimate', async () => {
    await clickButton(page, 'Start work');
    await addLabour(page, { name: 'Charging port', unitNet: '300' });
    await clickTab(page, 'Overview');
    await expect(page.getByText(/169,00\szł over/).first()).toBeVisible();
    await clickButton(page, 'Prepare an estimate');
    await clickButton(page, 'Send to the customer');
    await expect(page.getByLabel('Text', { exact: true })).toHaveValue(/369,00\szł/);
    await clickButton(page, 'Send SMS');
    await expect.poll(() => readMessages('sms', phone)).toHaveLength(1);
  });

  await test.step('the customer accepts on the status page', async () => {
    await customerPage.goto(readMessages('sms', phone)[0].body.match(/http\S+/)[0]);
    await expect(page.getByRole('button', { name: /^Estimate Awaiting answer/ })).toBeVisible();
    await customerPage.getByRole('button', { name: /Akceptuję koszt 369,00/ }).click();
    await expect(customerPage.getByRole('status')).toContainText('Zaakceptowano');
    await expect(
      page.getByRole('button', { name: /^Estimate Accepted 369,00\szł By the customer/ }),
    ).toBeVisible();
  });

  await test.step('the shop finishes, hands over and prints the report', async () => {
    await clickButton(page, 'Mark as done');
    await clickButton(page, 'Hand over');
    await page.getByRole('button', { name: 'Service report' }).click();
    await clickButton(page, 'Print');
    await expect(printout).toContainText(/Protokół serwisowy.*Charging port.*369,00\szł/s);
    await customerPage.reload();
    await expect(customerPage.getByRole('heading', { name: 'Zlecenie zakończone' })).toBeVisible();
  });
  await customerPage.close();
});

test('an estimate declined by phone while offline returns the device unrepaired', async ({
  workspace,
  openApp,
}) => {
  const line = {
    kind: 'labour',
    name: 'Fuser',
    unit: 'h',
    qty: '1',
    unitNet: '500',
    vatRate: '23',
  };
  const order = await createAssignedOrder(workspace, { lines: [line] });
  await workspace.office.post(`/orders/${order.id}/estimates`, {});
  const page = await openApp('technician');
  await navigate(page, 'OrderDetail', { orderId: order.id });
  await clickButton(page, 'Record answer');
  await disconnectApi(page);

  await clickButton(page, 'Declines the repair');
  await clickButton(page, 'Return unrepaired');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Return unrepaired' }).click();
  await expect(page.getByText('Returned unrepaired')).toBeVisible();
  await reconnectApi(page);

  await expect
    .poll(() => workspace.office.get(`/orders/${order.id}`))
    .toMatchObject({
      status: 'cancelled',
      isReturnedUnrepaired: true,
      estimate: { status: 'declined', recordedByName: workspace.technician.user.name },
    });
});
