import { expect, navigate, test } from '../support';
import { createCameraOptions } from '../support/camera';
import { createPart } from '../support/stock';

const BARCODE = '5901234123457';

test.use(createCameraOptions(BARCODE));

test('scanning a barcode in the WZ editor adds a line with quantity 1', async ({
  openApp,
  workspace,
}) => {
  const product = await createPart(workspace.office, { barcode: BARCODE });
  const page = await openApp('office', { permissions: ['camera'] });
  await navigate(page, 'StockDocumentEditor', { type: 'WZ' });

  await page.getByRole('button', { name: 'Scan parts' }).click();
  await page.getByRole('button', { name: 'Done · 1 part added' }).click();
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByText('1 szt.', { exact: true })).toBeVisible();
  const { items } = await workspace.office.get('/stock-docs');
  expect((await workspace.office.get(`/stock-docs/${items[0].id}`)).lines).toMatchObject([
    { productId: product.id, qty: '1' },
  ]);
});
