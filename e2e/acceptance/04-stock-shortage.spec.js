import { clickButton, clickTab, expect, test } from '../support';
import { createPart, receiveStock } from '../support/stock';

test('a WZ for more than the stock is refused and lists the short product', async ({
  openApp,
  workspace,
}) => {
  const product = await createPart(workspace.office);
  await receiveStock(workspace.office, { product, qty: '1' });
  const page = await openApp('office');

  await clickTab(page, 'More');
  await page.getByRole('button', { name: 'Stock documents' }).click();
  await page.getByRole('button', { name: 'New document' }).click();
  await page.getByRole('button', { name: 'Goods issued (WZ)' }).click();
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: product.name }).click();
  await page.getByLabel('Quantity').fill('2');
  await page.getByRole('button', { name: 'Add to document' }).click();
  await clickButton(page, 'Post');

  const sheet = page.getByRole('dialog', { name: 'Not enough stock' });
  await expect(sheet).toContainText(product.name);
  await expect(sheet).toContainText('Need 2 · have 1');
  await expect(sheet).toContainText('1 short');
  expect((await workspace.office.get('/stock-levels')).items).toMatchObject([{ qty: '1' }]);
  expect((await workspace.office.get('/stock-docs', { type: 'WZ' })).items).toMatchObject([
    { status: 'draft', number: null },
  ]);
});
