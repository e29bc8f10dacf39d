import { clickButton, expect, navigate, test } from '../support';
import { readSharedFile } from '../support/files';

test('customers are imported from a CSV file after a preview', async ({ workspace, openApp }) => {
  const page = await openApp('owner');
  await navigate(page, 'Imports');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  const buffer = Buffer.from('Nazwa;NIP\nŻaneta Łoś;\nJan Lis;123\n');
  await (await fileChooser).setFiles({ name: 'klienci.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Row 3 · Jan Lis')).toBeVisible();

  await clickButton(page, 'Import 1 row');

  await expect(page.getByText('Saved. New: 1, updated: 0.')).toBeVisible();
  expect((await workspace.owner.get('/customers')).items).toMatchObject([{ name: 'Żaneta Łoś' }]);
});

test('the worker generates a JPK_V7 file, and the app shares it', async ({ openApp }) => {
  const page = await openApp('owner');
  await navigate(page, 'ExportEditor', { format: 'JPK_V7' });

  await clickButton(page, 'Generate file');

  expect(await readSharedFile(page, 'Share file')).toContain('JPK_V7M (3)');
});
