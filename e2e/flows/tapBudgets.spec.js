/** The tap budgets of LOOK.md. Typing, and focusing a field to type in it, are not counted. */
import { clickButton, clickSheetAction, clickTab, expect, navigate, test } from '../support';
import { createCameraOptions } from '../support/camera';
import { createDoneOrder, expectIssuedDocument } from '../support/invoices';
import { createAssignedOrder } from '../support/orders';
import { createOverdueInvoice } from '../support/payments';
import { createPart } from '../support/stock';

const BARCODE = '5901234123457';

test.use(createCameraOptions(BARCODE));

/** Resolves to the number of taps that `page` receives while `performTask` runs. */
async function countTaps(page, performTask) {
  await page.evaluate(() => {
    globalThis.tapCount = 0;
    window.addEventListener('pointerdown', () => (globalThis.tapCount += 1), { capture: true });
  });
  await performTask();
  return page.evaluate(() => globalThis.tapCount);
}

async function openOrder(openApp, role, order) {
  const page = await openApp(role, { permissions: ['camera'] });
  await navigate(page, 'OrderDetail', { orderId: order.id });
  return page;
}

test('an order for a known customer and device takes 5 taps', async ({ workspace, openApp }) => {
  const customer = await workspace.office.post('/customers', { name: 'Jan Lis' });
  const device = await workspace.office.post('/devices', {
    customerId: customer.id,
    kind: 'Rower',
  });
  const page = await openApp('office');

  const tapCount = await countTaps(page, async () => {
    await clickButton(page, 'New order');
    await clickButton(page, 'Customer');
    await clickSheetAction(page, 'Jan Lis');
    await page.getByRole('radio', { name: 'Rower' }).click();
    await page.getByLabel('Fault description').fill('Brakes squeal');
    await clickButton(page, 'Create order');
  });

  await expect
    .poll(() => workspace.office.get('/orders'))
    .toMatchObject({ items: [{ deviceId: device.id }] });
  expect(tapCount).toBe(5);
});

test('the next status takes 1 tap', async ({ workspace, openApp }) => {
  const order = await createAssignedOrder(workspace);
  const page = await openOrder(openApp, 'technician', order);

  const tapCount = await countTaps(page, () => clickButton(page, 'Start work'));

  await expect
    .poll(() => workspace.office.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'in_progress' });
  expect(tapCount).toBe(1);
});

test('calling the customer takes 1 tap', async ({ workspace, openApp }) => {
  const order = await createAssignedOrder(workspace);
  await workspace.office.patch(`/customers/${order.customerId}`, { phone: '600100200' });
  const page = await openOrder(openApp, 'technician', order);
  await page.evaluate(() => {
    window.open = (url) => (globalThis.openedUrl = url);
  });

  const tapCount = await countTaps(page, () => clickButton(page, 'Call'));

  await expect.poll(() => page.evaluate(() => globalThis.openedUrl)).toBe('tel:+48600100200');
  expect(tapCount).toBe(1);
});

test('the scanner opens in 2 taps and adds a part with none', async ({ workspace, openApp }) => {
  const product = await createPart(workspace.office, { barcode: BARCODE });
  const order = await createAssignedOrder(workspace);
  const page = await openOrder(openApp, 'technician', order);

  const tapCount = await countTaps(page, async () => {
    await clickTab(page, 'Work');
    await clickButton(page, 'Scan parts');
  });

  await expect
    .poll(() => workspace.office.get(`/orders/${order.id}`))
    .toMatchObject({ lines: [{ productId: product.id }] });
  await expect(page.getByText('Point the camera at a barcode')).toBeVisible();
  expect(tapCount).toBe(2);
});

test('invoicing a done order takes 3 taps', async ({ workspace, openApp }) => {
  const page = await openOrder(openApp, 'office', await createDoneOrder(workspace.office));

  const tapCount = await countTaps(page, async () => {
    await clickButton(page, 'Create a document');
    await clickSheetAction(page, 'Invoice');
    await clickButton(page, 'Issue invoice');
  });

  await expectIssuedDocument(page, 'FV/1/');
  expect(tapCount).toBe(3);
});

test('reminding every overdue customer takes 4 taps', async ({ workspace, openApp }) => {
  await createOverdueInvoice(workspace.office, { name: 'Jan Lis', email: 'lis@example.com' });
  await createOverdueInvoice(workspace.office, { name: 'Ewa Kot', email: 'kot@example.com' });
  const page = await openApp('office');

  const tapCount = await countTaps(page, async () => {
    await page.getByRole('button', { name: /Overdue.*492,00/ }).click();
    await clickButton(page, 'Select all overdue');
    await clickButton(page, 'Remind 2 customers');
    await clickButton(page, 'Send 2 reminders');
  });

  await expect.poll(async () => (await workspace.office.get('/messages')).items).toHaveLength(2);
  expect(tapCount).toBe(4);
});
