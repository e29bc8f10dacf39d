import { clickButton, expect, navigate, test } from '../support';
import { createOverdueInvoice } from '../support/payments';

test('an overdue customer gets one reminder, and a second one is blocked', async ({
  workspace,
  openApp,
  readMessages,
}) => {
  const email = `${workspace.company.id}@example.com`;
  const invoice = await createOverdueInvoice(workspace.office, { email });
  const page = await openApp('office');

  await page.getByRole('button', { name: /Overdue.*246,00/ }).click();
  await clickButton(page, 'Select all overdue');
  await clickButton(page, 'Remind 1 customer');
  await clickButton(page, 'Send 1 reminder');

  await clickButton(page, 'View');
  await expect(page.getByRole('button', { name: /Cukiernia Malina.*Sent/ })).toBeVisible();

  await clickButton(page, 'Back');
  await expect(page.getByText('Next reminder from')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await navigate(page, 'ReminderPreview', { customerIds: [invoice.customerId] });
  await expect(page.getByText('Already reminded.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send reminders' })).toBeDisabled();
  expect(readMessages('email', email)).toMatchObject([
    { body: expect.stringContaining(`${invoice.number}: 246,00`) },
  ]);
});
