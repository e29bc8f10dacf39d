import { defineScenes } from '../support';
import { getCurrentYear } from '../support/dates';

const LAST_YEAR = getCurrentYear() - 1;
const CSV_TEXT =
  'Nazwa;NIP;Telefon;Uwagi\nŻaneta Łoś;;600 100 200;\nZakład Stolarski Dąb;1234563219;;\nJan Lis;;12;\n';

async function createExports(api) {
  const period = { periodFrom: `${LAST_YEAR}-11-01`, periodTo: `${LAST_YEAR}-11-30` };
  await api.post('/exports', { ...period, format: 'csv_generic' });
  await api.post('/exports', { ...period, format: 'JPK_MAG' });
  return api.post('/exports', { ...period, format: 'JPK_V7' });
}

defineScenes('data', [
  {
    name: 'exports',
    async steps({ api, navigate }) {
      await createExports(api);
      await navigate('Exports');
    },
  },
  {
    name: 'export-formats',
    isEmpty: true,
    async steps({ page, navigate, t }) {
      await navigate('Exports');
      await page.getByRole('button', { name: t('exports:new') }).click();
    },
  },
  {
    name: 'export-editor',
    steps: ({ navigate }) => navigate('ExportEditor', { format: 'JPK_V7' }),
  },
  {
    name: 'export-blocked',
    async steps({ page, navigate, t }) {
      await navigate('ExportEditor', { format: 'JPK_FA' });
      await page.getByRole('combobox').selectOption({ index: 0 });
      await page.getByRole('button', { name: t('exports:generate') }).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'export-detail',
    async steps({ page, api, navigate, t }) {
      await navigate('ExportDetail', { exportId: (await createExports(api)).id });
      await page.getByRole('button', { name: t('exports:share') }).waitFor();
    },
  },
  { name: 'import', steps: ({ navigate }) => navigate('Imports') },
  {
    name: 'import-preview',
    async steps({ page, navigate, t }) {
      await navigate('Imports');
      const fileChooser = page.waitForEvent('filechooser');
      await page.getByRole('button', { name: t('imports:chooseFile') }).click();
      await (
        await fileChooser
      ).setFiles({ name: 'klienci.csv', mimeType: 'text/csv', buffer: Buffer.from(CSV_TEXT) });
      await page.getByText(t('imports:previewNotice')).waitFor();
    },
  },
  { name: 'api-keys-empty', isEmpty: true, steps: ({ navigate }) => navigate('Integration') },
  {
    name: 'api-key',
    async steps({ page, navigate, t }) {
      await navigate('Integration');
      await page.getByRole('button', { name: t('integration:keys.new') }).click();
      await page.getByRole('button', { name: t('integration:keys.create') }).click();
      await page.getByText(t('integration:keys.createdTitle')).waitFor();
    },
  },
  {
    name: 'archives',
    isEmpty: true,
    async steps({ page, navigate, t }) {
      await navigate('WorkspaceArchives');
      await page.getByRole('button', { name: t('integration:archives.create') }).click();
      await page.getByText('kB').waitFor();
    },
  },
]);
