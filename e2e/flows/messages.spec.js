import { clickButton, clickTab, expect, navigate, test } from '../support';
import { addLabour, createAssignedOrder } from '../support/orders';

test('the ready message reaches a number that is added in the composer', async ({
  workspace,
  openApp,
  readMessages,
}) => {
  const order = await createAssignedOrder(workspace, { location: 'workshop' });
  const page = await openApp('office');
  await navigate(page, 'OrderDetail', { orderId: order.id });
  await clickButton(page, 'Start work');
  await addLabour(page, { name: 'Cleaning', unitNet: '100' });
  await clickButton(page, 'Mark as done');

  await clickButton(page, 'Notify customer');
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue(/gotowy do odbioru/);
  await clickButton(page, 'Add');
  await page.getByRole('textbox', { name: 'Phone' }).fill('600 700 811');
  await clickButton(page, 'Save');
  await clickButton(page, 'Send SMS');

  await expect
    .poll(() => readMessages('sms', '+48600700811'))
    .toMatchObject([{ body: expect.stringMatching(/Koszt: 123,00\szł/) }]);
  await clickTab(page, 'Overview');
  await expect(page.getByRole('button', { name: /^SMS.*Sent$/ })).toBeVisible();
});

test("an e-mail uses the owner's template and appears in the history", async ({
  workspace,
  openApp,
  readMessages,
}) => {
  const email = 'custom-template@example.com';
  const customer = await workspace.office.post('/customers', { name: 'Jan Lis', email });
  const page = await openApp('owner');
  await navigate(page, 'MessageTemplates');
  await page.getByRole('button', { name: 'On my way' }).click();
  await page.getByLabel('Text', { exact: true }).fill('Jedziemy: !');
  await page.keyboard.press('ArrowLeft');
  await clickButton(page, 'Customer');
  await clickButton(page, 'Save template');
  await expect(page.getByText('Your own text')).toBeVisible();

  await navigate(page, 'CustomerDetail', { customerId: customer.id });
  await clickButton(page, 'Message');
  await page.getByRole('radio', { name: 'On my way' }).click();
  await expect(page.getByLabel('Text', { exact: true })).toHaveValue('Jedziemy: Jan Lis!');
  await clickButton(page, 'Send e-mail');

  await expect.poll(() => readMessages('email', email)).toHaveLength(1);
  await page.getByRole('button', { name: /^E-mail.*Sent$/ }).click();
  await expect(page.getByText('Jedziemy: Jan Lis!')).toBeVisible();
});
