import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';
import { expect, test } from '../support';
import { clickButton } from '../support/orders';

function fillTextBox(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('an invited technician sets a password with the e-mailed code and is signed in', async ({
  openApp,
  workspace,
  readMessages,
}) => {
  const email = `${randomUUID()}@example.com`;
  const ownerPage = await openApp('owner');
  await ownerPage.getByRole('tab', { name: 'More' }).click();
  await clickButton(ownerPage, 'Staff and roles');
  await clickButton(ownerPage, 'New staff member');
  await fillTextBox(ownerPage, 'Full name', 'Jan Lis');
  await fillTextBox(ownerPage, 'E-mail', email);
  await clickButton(ownerPage, 'Send invitation');
  const resendButton = ownerPage.getByRole('button', { name: 'Resend invitation' });
  await expect(resendButton).toBeVisible();

  await expect.poll(() => readMessages('email', email)).toHaveLength(1);
  const [, code] = readMessages('email', email)[0].body.match(/One-time code: (\d+)/);
  const page = await openApp(null);
  await clickButton(page, 'I have a code');
  await fillTextBox(page, 'One-time code', code);
  await fillTextBox(page, 'Workspace code', workspace.company.workspaceCode);
  await fillTextBox(page, 'E-mail', email);
  await fillTextBox(page, 'New password', logins.password);
  await clickButton(page, 'Set password and sign in');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByRole('button', { name: /Jan Lis Technician/ })).toBeVisible();
  await expect(resendButton).toBeHidden();
});
