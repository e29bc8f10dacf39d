/** Confirmations and errors are visible and cover nothing. These need a real layout. */
import { clickButton, clickTab, expect, fillField, test } from '../support';
import { addLabour, createAssignedOrder, openListedOrder } from '../support/orders';

/** Finishes a workshop order, and resolves to its page and the action of its snackbar. */
async function finishOrder(workspace, openApp) {
  const order = await createAssignedOrder(workspace, { location: 'workshop' });
  const page = await openApp('technician');
  await openListedOrder(page, order);
  await clickButton(page, 'Start work');
  await addLabour(page, { name: 'Service hour', unitNet: '100' });
  await clickButton(page, 'Mark as done');
  const snackbarAction = page.getByRole('button', { name: 'Notify customer' });
  await snackbarAction.waitFor();
  return { page, snackbarAction };
}

async function measureVerticalGap(upperLocator, lowerLocator) {
  const upperBox = await upperLocator.boundingBox();
  const lowerBox = await lowerLocator.boundingBox();
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test("a snackbar is above an order's totals", async ({ workspace, openApp }) => {
  const { page, snackbarAction } = await finishOrder(workspace, openApp);

  const netTotal = page.getByRole('group', { name: 'Net 100,00 zł' });
  await expect.poll(() => measureVerticalGap(snackbarAction, netTotal)).toBeGreaterThan(0);
});

test("a snackbar is above a tab's create button", async ({ workspace, openApp }) => {
  const { page, snackbarAction } = await finishOrder(workspace, openApp);

  await clickButton(page, 'Back');

  const createButton = page.getByRole('button', { name: 'New order' });
  await expect.poll(() => measureVerticalGap(snackbarAction, createButton)).toBeGreaterThan(0);
});

test('opening a sheet hides the snackbar', async ({ workspace, openApp }) => {
  const { page, snackbarAction } = await finishOrder(workspace, openApp);

  await clickButton(page, 'More actions');

  await page.getByRole('dialog').waitFor();
  // The timeout is shorter than the snackbar's own duration.
  await expect(snackbarAction).toBeHidden({ timeout: 2000 });
});

test('a failed submit scrolls to the first invalid field', async ({ openApp }) => {
  const page = await openApp('owner');
  await clickTab(page, 'More');
  await clickButton(page, 'Company and VAT');
  await fillField(page, 'NIP', '1234567890');
  await fillField(page, 'Bank account', '123');
  const nipField = page.getByRole('textbox', { name: 'NIP' });
  await expect(nipField).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(nipField).toBeInViewport({ ratio: 1 });
});

test('a refused submit scrolls down to the refused field', async ({ openApp }) => {
  const page = await openApp('owner');
  await clickTab(page, 'More');
  await clickButton(page, 'Company and VAT');
  await fillField(page, 'Bank account', '123');
  await page.getByRole('textbox', { name: 'NIP' }).click();
  const accountField = page.getByRole('textbox', { name: 'Bank account' });
  await expect(accountField).not.toBeInViewport();

  await clickButton(page, 'Save');

  await expect(accountField).toBeInViewport({ ratio: 1 });
});
