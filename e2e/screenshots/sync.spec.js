import { defineScenes } from '../support';

/** The app accepts this address, and the server refuses its reserved domain. */
async function addRefusedCustomer({ page, navigate, t }, name) {
  await navigate('CustomerEditor');
  await page.getByLabel(t('customers:nameLabel')).fill(name);
  await page.getByRole('textbox', { name: 'E-mail' }).fill('biuro@firma.local');
  await page.getByRole('button', { name: t('customers:save') }).click();
  await page.getByRole('heading', { name }).first().waitFor();
}

defineScenes('sync', [
  {
    name: 'refused-changes',
    role: 'technician',
    async steps(context) {
      await addRefusedCustomer(context, 'Stolarnia Dąb');
      await addRefusedCustomer(context, 'Jan Lis');
      await context.navigate('UnsyncedChanges');
      await context.page.getByRole('button', { name: context.t('sync:retryAll') }).waitFor();
    },
  },
  {
    name: 'restored-note',
    async steps({ page, api, navigate, t }) {
      const { items } = await api.get('/orders', { status: 'in_progress' });
      const params = { orderId: items[0].id, screen: 'Notes' };
      await navigate('OrderDetail', params);
      await page.getByRole('button', { name: t('orders:notes.add') }).click();
      await page.getByLabel(t('orders:notes.text'), { exact: true }).fill('Wejście od podwórza.');
      await page.reload();
      await navigate('OrderDetail', params);
      await page.getByText(t('sync:draftRestored')).waitFor();
    },
  },
  {
    name: 'restored-order',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await page.getByLabel(t('orders:fields.faultDescription')).fill('Nie ładuje baterii.');
      await page.reload();
      await navigate('OrderEditor');
      await page.getByText(t('sync:draftRestored')).waitFor();
    },
  },
  {
    name: 'restored-stock-document',
    async steps({ page, api, navigate, t }) {
      const { items } = await api.get('/stock-docs', { status: 'draft' });
      const params = { stockDocumentId: items.find(({ orderId }) => !orderId).id };
      await navigate('StockDocumentEditor', params);
      await page
        .getByRole('button', { name: t('stepper.increase', { name: '' }) })
        .first()
        .click();
      await page.reload();
      await navigate('StockDocumentEditor', params);
      await page.getByText(t('sync:draftRestored')).waitFor();
    },
  },
]);
