import { clickTab, disconnectApi, expect, reconnectApi, test } from '../support';
import { addNote, createAssignedOrder, openListedOrder } from '../support/orders';

test('a note added offline appears on another device after reconnecting', async ({
  workspace,
  openApp,
}) => {
  const order = await createAssignedOrder(workspace);
  const officePage = await openApp('office');
  await openListedOrder(officePage, order);
  await clickTab(officePage, 'Notes');
  await expect(officePage.getByText('No notes yet')).toBeVisible();
  const technicianPage = await openApp('technician');
  await openListedOrder(technicianPage, order);
  await clickTab(technicianPage, 'Notes');

  await disconnectApi(technicianPage);
  await addNote(technicianPage, 'Use the yard entrance');
  await expect(technicianPage.getByText('Offline. 1 change will sync later.').last()).toBeVisible();
  await reconnectApi(technicianPage);

  await expect(officePage.getByText('Use the yard entrance')).toBeVisible();
});
