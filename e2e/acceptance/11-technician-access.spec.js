import { clickButton, clickTab, expect, test } from '../support';
import { createAssignedOrder, openListedOrder } from '../support/orders';

const EDITING_CONTROLS =
  /Edit order|Start work|Add labour|Add part|Scan parts|Take photo|Add note|Save signature/;

test("a colleague's order is read-only for a technician", async ({ workspace, openApp }) => {
  const order = await createAssignedOrder(workspace, { technicianId: workspace.owner.user.id });
  const { workspaceCode, email, password } = workspace.getCredentials('technician');
  const page = await openApp(null);
  await page.getByLabel('Workspace code').fill(workspaceCode);
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await clickButton(page, 'Sign in');

  await openListedOrder(page, order);

  await expect(
    page.getByText(`Read-only. This order is assigned to ${order.technicianName}.`),
  ).toBeVisible();
  for (const tabName of ['Work', 'Photos', 'Notes', 'Signature']) await clickTab(page, tabName);
  await expect(page.getByText('Not signed')).toBeVisible();
  await expect(
    page.getByRole('button', { name: EDITING_CONTROLS, includeHidden: true }),
  ).toHaveCount(0);
});
