import { randomUUID } from 'node:crypto';

import logins from '../../dev/logins.json';
import { clickButton, clickTab, expect, fillField, test } from '../support';

test('an invited technician sets a password with the e-mailed code and is signed in', async ({
  openApp,
  workspace,
  readMessages,
}) => {
  const email = `${randomUUID()}@example.com`;
  const ownerPage = await openApp('owner');
  await clickTab(ownerPage, 'More');
  await clickButton(ownerPage, 'Staff and roles');
  await clickButton(ownerPage, 'New staff member');
  await fillField(ownerPage, 'Full name', 'Jan Lis');
  await fillField(ownerPage, 'E-mail', email);
  await clickButton(ownerPage, 'Send invitation');
  const resendButton = ownerPage.getByRole('button', { name: 'Resend invitation' });
  await expect(resendButton).toBeVisible();

  await expect.poll(() => readMessages('email', email)).toHaveLength(1);
  const [, code] = readMessages('email', email)[0].body.match(/One-time code: (\d+)/);
  const page = await openApp(null);
  await clickButton(page, 'I have a code');
  await fillField(page, 'One-time code', code);
  await fillField(page, 'Workspace code', workspace.company.workspaceCode);
  await fillField(page, 'E-mail', email);
  await fillField(page, 'New password', logins.password);
  await clickButton(page, 'Set password and sign in');

  await clickTab(page, 'More');
  await expect(page.getByRole('button', { name: /Jan Lis Technician/ })).toBeVisible();
  await expect(resendButton).toBeHidden();
});
