import { clickButton, clickTab, expect, test } from '../support';

test('without camera permission the scanner shows manual entry and a settings link', async ({
  openApp,
}) => {
  const page = await openApp('technician', { permissions: [] });

  await clickTab(page, 'Stock');
  await clickButton(page, 'Scan');

  await expect(page.getByRole('heading', { name: 'Camera is turned off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByLabel('Barcode or serial number')).toBeEditable();
});
