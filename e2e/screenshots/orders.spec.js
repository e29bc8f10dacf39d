import { defineScenes, disconnectApi } from '../support';

async function openOrder({ page, api, navigate, t }, tabName = 'overview') {
  const { items } = await api.get('/orders', { status: 'in_progress', q: 'Piekarnia Kłos' });
  await navigate('OrderDetail', { orderId: items[0].id });
  await page.getByRole('tab', { name: t(`orders:tabs.${tabName}`) }).click();
}

function openOrderList({ page, t }) {
  return page.getByRole('tab', { name: t('orders:title') }).click();
}

defineScenes('orders', [
  { name: 'dashboard' },
  { name: 'list', steps: openOrderList },
  { name: 'list-empty', isEmpty: true, steps: openOrderList },
  {
    name: 'list-filter',
    async steps({ page, t }) {
      await openOrderList({ page, t });
      await page.getByRole('button', { name: t('orders:fields.status'), exact: true }).click();
    },
  },
  {
    name: 'editor',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await page.getByRole('button', { name: t('customers:customer'), exact: true }).click();
      await page.getByRole('button', { name: /Biuro Rachunkowe/ }).click();
      await page.getByRole('radio', { name: /ThinkPad/ }).click();
      await page.getByLabel(t('orders:fields.faultDescription')).fill('Nie ładuje baterii.');
      await page.getByRole('radio', { name: t('dates.tomorrow') }).click();
    },
  },
  ...['overview', 'work', 'photos', 'notes', 'signature'].map((name) => ({
    name,
    steps: (context) => openOrder(context, name),
  })),
  {
    name: 'line-editor',
    async steps(context) {
      await openOrder(context, 'work');
      await context.page
        .getByRole('button', { name: /VAT 23%/ })
        .first()
        .click();
    },
  },
  {
    name: 'work-offline',
    async steps(context) {
      const { page, t } = context;
      await openOrder(context, 'work');
      await disconnectApi(page);
      await page
        .getByRole('button', { name: t('stepper.increase', { name: '' }) })
        .first()
        .click();
      await page.getByRole('button', { name: t('sync:banner.view') }).waitFor();
    },
  },
]);
