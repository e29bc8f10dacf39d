import { screen, waitFor } from '@testing-library/react-native';

import { getMonthPeriod } from '../../src/screens/App/Exports/exportFormats';
import { fillField, pressControl, renderApp, server } from '../support/app';

describe('exports', () => {
  test('a pending export can be shared once the worker has finished it', async () => {
    const job = server.addRecord('/exports', { format: 'JPK_FA', status: 'pending' });
    const { sharing } = await renderApp({ route: 'ExportDetail', params: { exportId: job.id } });
    await screen.findByText('Preparing');

    Object.assign(job, {
      status: 'ready',
      fileName: 'JPK_FA.xml',
      fileUrl: `/exports/${job.id}/file`,
    });
    server.publishChanges({ entity: 'exportJob', id: job.id });
    await pressControl('Share file');

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith({
        uri: 'file:///cache/JPK_FA.xml',
        fileName: 'JPK_FA.xml',
        mimeType: 'application/xml',
      }),
    );
  });

  test('the previous accounts of a format are sent with the newly typed ones', async () => {
    server.addRecord('/exports', {
      format: 'symfonia',
      status: 'ready',
      options: { revenueAccount: '702' },
    });
    await renderApp({ route: 'Exports' });
    await screen.findByText('Ready');

    await pressControl('New export');
    await pressControl(/Finanse i Księgowość/);
    await fillField('Cost account', ' 401 ');
    await pressControl('Generate file');

    await waitFor(() =>
      expect(server.listCalls('create_export')).toMatchObject([
        { body: { options: { revenueAccount: '702', costAccount: '401' } } },
      ]),
    );
  });

  test('a workspace from an earlier month exports the previous month by default', async () => {
    server.company.createdAt = '2020-01-01T00:00:00Z';
    await renderApp({ route: 'ExportEditor', params: { format: 'JPK_FA' } });

    await pressControl('Generate file');

    const periodFrom = getMonthPeriod(1).dateFrom;
    await waitFor(() =>
      expect(server.listCalls('create_export')).toMatchObject([{ body: { periodFrom } }]),
    );
  });

  test('invalid company data is named, with a way to the settings', async () => {
    const fields = [{ path: 'taxOfficeCode', code: 'unknown_tax_office' }];
    server.refuseOperation('create_export', {
      code: 'company_data_incomplete',
      details: { fields },
    });
    await renderApp({ route: 'ExportEditor', params: { format: 'JPK_V7' } });

    await pressControl('Generate file');

    expect(await screen.findByText('No tax office has this code.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Complete company data' })).toBeOnTheScreen();
  });
});

describe('imports', () => {
  async function chooseFile() {
    const { files } = await renderApp({ route: 'Imports' });
    files.pickDocument.mockResolvedValue({ name: 'klienci.csv', part: new Blob(['Nazwa']) });
    await pressControl('Choose a file');
  }

  test('the preview names a refused row with its reason', async () => {
    server.setHandler('import_file', () => ({
      refusedCount: 1,
      rows: [{ rowNumber: 3, outcome: 'refused', label: 'Jan Lis' }],
      errors: [{ rowNumber: 3, code: 'invalid_nip', columnName: 'NIP', value: '123' }],
    }));

    await chooseFile();

    expect(await screen.findByText('Row 3 · Jan Lis')).toBeOnTheScreen();
    expect(screen.getByText(/^NIP “123”: This NIP is not valid/)).toBeOnTheScreen();
  });

  test('an unreadable file says what to do', async () => {
    server.refuseOperation('import_file', { status: 422, code: 'unreadable_file' });

    await chooseFile();

    expect(await screen.findByText(/Save it as CSV or XLSX/)).toBeOnTheScreen();
  });
});

describe('API keys', () => {
  test('a new key shows its secret', async () => {
    server.setHandler('create_api_key', () => ({ secret: 'generated-secret' }));
    await renderApp({ route: 'Integration' });
    await screen.findByText('No keys yet');

    await pressControl('New key');
    await pressControl('Create key');

    expect(await screen.findByText('generated-secret')).toBeOnTheScreen();
  });

  test('a key is revoked after a confirmation', async () => {
    const apiKey = server.addRecord('/api-keys', { name: 'Office PC' });
    await renderApp({ route: 'Integration' });

    await pressControl('Revoke');
    await screen.findByText('Revoke “Office PC”?');
    await pressControl('Revoke');

    await waitFor(() =>
      expect(server.listCalls('revoke_api_key')).toMatchObject([{ path: { apiKeyId: apiKey.id } }]),
    );
  });
});
