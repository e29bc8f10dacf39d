import { randomUUID } from 'node:crypto';

import {
  clickButton,
  clickTab,
  disconnectApi,
  expect,
  navigate,
  reconnectApi,
  test,
  waitForStableScreen,
  waitForStoredText,
} from '../support';
import { createAssignedOrder } from '../support/orders';
import { createPart, createStockDraft, receiveStock } from '../support/stock';

function createVan({ owner, technician }) {
  return owner.post('/warehouses', {
    id: randomUUID(),
    name: 'Van 1',
    isVan: true,
    technicianId: technician.user.id,
  });
}

test('a technician adds parts with a reader offline, then issues them from the van', async ({
  openApp,
  workspace,
}) => {
  const { owner } = workspace;
  const van = await createVan(workspace);
  const product = await createPart(owner, { barcode: '5901234123457' });
  await receiveStock(owner, { product, qty: '5', warehouseId: van.id });
  const order = await createAssignedOrder(workspace);
  const page = await openApp('technician');
  await waitForStableScreen(page);
  await waitForStoredText(page, '"quantities"');
  await waitForStoredText(page, product.barcode);
  await disconnectApi(page);
  await page.reload();

  await navigate(page, 'OrderDetail', { orderId: order.id });
  await clickTab(page, 'Work');
  await page.getByRole('button', { name: 'Scan parts' }).click();
  await expect(page.getByLabel('Barcode or serial number')).toBeFocused();
  await page.keyboard.type('5901234123457\n'.repeat(3));
  await page.getByRole('button', { name: 'Done · 1 part added' }).click();
  await expect(page.getByText('5 in Van 1')).toBeVisible();
  await reconnectApi(page);
  await page.getByRole('button', { name: 'Post a stock issue' }).click();

  await expect(page.getByText('issued from stock')).toBeVisible();
  expect((await owner.get('/stock-levels')).items).toMatchObject([
    { warehouseId: van.id, qty: '2' },
  ]);
});

test('a transfer from the shortage sheet lets the WZ be posted', async ({ openApp, workspace }) => {
  const { owner } = workspace;
  const van = await createVan(workspace);
  const product = await createPart(owner);
  await receiveStock(owner, { product, qty: '1' });
  await receiveStock(owner, { product, qty: '4', warehouseId: van.id });
  const draft = await createStockDraft(owner, {
    type: 'WZ',
    lines: [{ productId: product.id, qty: '2' }],
  });
  const page = await openApp('office');
  const postButton = page.getByRole('button', { name: 'Post', exact: true });
  await navigate(page, 'StockDocumentDetail', { stockDocumentId: draft.id });

  await postButton.click();
  await page.getByRole('button', { name: 'Transfer from Van 1' }).click();
  await expect(page.getByRole('heading', { name: 'Transfer (MM)' })).toBeVisible();
  await postButton.click();
  await expect(page.getByRole('heading', { name: 'Draft' })).toBeVisible();
  await postButton.click();

  await expect(page.getByRole('heading', { name: /^WZ\/1\// })).toBeVisible();
  expect((await owner.get('/stock-levels', { warehouseId: van.id })).items).toMatchObject([
    { qty: '3', totalQty: '3' },
  ]);
});

test('a stocktake names a product that moved after it was counted', async ({
  openApp,
  workspace: { owner },
}) => {
  const product = await createPart(owner);
  await receiveStock(owner, { product, qty: '10' });
  const page = await openApp('office');
  await navigate(page, 'StockDocumentEditor', { type: 'INW' });
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: product.name }).click();
  await page.getByLabel('Counted quantity').fill('9');
  await page.getByRole('button', { name: 'Add to document' }).click();
  const issue = await createStockDraft(owner, {
    type: 'WZ',
    lines: [{ productId: product.id, qty: '2' }],
  });
  await owner.post(`/stock-docs/${issue.id}/post`);

  await clickButton(page, 'Post');
  const sheet = page.getByRole('dialog', { name: 'Stock moved since the count' });
  await expect(sheet).toContainText(product.name);
  await expect(sheet).toContainText('Counted 9 · stock was 10, now 8');
  await sheet.getByRole('button', { name: 'Confirm the counts and post' }).click();

  await expect(page.getByRole('heading', { name: /^INW\/1\// })).toBeVisible();
  expect((await owner.get('/stock-levels')).items).toMatchObject([{ qty: '9' }]);
});
