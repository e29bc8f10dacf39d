import { randomUUID } from 'node:crypto';

import {
  clickButton,
  clickTab,
  defineScenes,
  disconnectApi,
  fillField,
  waitForStableScreen,
} from '../support';
import { createAssignedOrder } from '../support/orders';

async function openOrder({ page, api, navigate, t }, tabName = 'overview') {
  const { items } = await api.get('/orders', { status: 'in_progress', q: 'Piekarnia Kłos' });
  await navigate('OrderDetail', { orderId: items[0].id });
  await clickTab(page, t(`orders:tabs.${tabName}`));
}

function clickFirstPhoto({ page, t }) {
  return clickButton(
    page,
    t('orders:photos.label', { title: t('orders:photos.before'), number: 1 }),
  );
}

async function openFirstPhoto(context) {
  await openOrder(context, 'photos');
  await clickFirstPhoto(context);
}

function openOrderList({ page, t }) {
  return clickTab(page, t('orders:title'));
}

async function openNewOrder({ workspace, navigate }, fields) {
  const order = await createAssignedOrder(workspace, { fault: 'Zacina papier.', ...fields });
  await navigate('OrderDetail', { orderId: order.id });
}

async function openOrderWithStatus({ api, navigate }, status) {
  const { items } = await api.get('/orders', { status });
  await navigate('OrderDetail', { orderId: items[0].id });
}

defineScenes('orders', [
  { name: 'list', steps: openOrderList },
  { name: 'list-empty', isEmpty: true, steps: openOrderList },
  { name: 'list-loading', heldPath: '/orders', isEmpty: true, steps: openOrderList },
  { name: 'list-error', refusedPath: '/orders', isEmpty: true, steps: openOrderList },
  {
    name: 'list-no-results',
    async steps({ page, t }) {
      await openOrderList({ page, t });
      await page.getByRole('searchbox').fill('gramofon');
      await page.getByText(t('states.noResultsTitle')).waitFor();
    },
  },
  {
    name: 'list-offline',
    role: 'technician',
    async steps({ page, t }) {
      await waitForStableScreen(page);
      await disconnectApi(page);
      await openOrderList({ page, t });
    },
  },
  {
    name: 'list-filter',
    async steps({ page, t }) {
      await openOrderList({ page, t });
      await clickButton(page, t('orders:fields.status'));
    },
  },
  {
    name: 'list-filtered',
    steps: ({ page, t }) =>
      page.getByRole('button', { name: `${t('dashboard:statusTiles.done')}: ` }).click(),
  },
  { name: 'photo', steps: openFirstPhoto },
  {
    name: 'photo-offline',
    async steps(context) {
      await openOrder(context, 'photos');
      await waitForStableScreen(context.page);
      await disconnectApi(context.page);
      await clickFirstPhoto(context);
    },
  },
  {
    name: 'editor',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await clickButton(page, t('customers:customer'));
      await page.getByRole('button', { name: /Biuro Rachunkowe/ }).click();
      await page.getByRole('radio', { name: /ThinkPad/ }).click();
      await page.getByLabel(t('orders:fields.faultDescription')).fill('Nie ładuje baterii.');
      await page.getByRole('radio', { name: t('dates.tomorrow') }).click();
    },
  },
  {
    name: 'editor-errors',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await clickButton(page, t('orders:create'));
    },
  },
  {
    name: 'editor-customer-picker',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await clickButton(page, t('customers:customer'));
    },
  },
  {
    name: 'editor-discard',
    async steps({ page, navigate, t }) {
      await navigate('OrderEditor');
      await fillField(page, t('orders:fields.faultDescription'), 'Nie ładuje baterii.');
      await clickButton(page, t('actions.close'));
    },
  },
  ...['overview', 'work', 'photos', 'notes', 'signature'].map((name) => ({
    name,
    steps: (context) => openOrder(context, name),
  })),
  ...['work', 'photos', 'notes'].map((name) => ({
    name: `${name}-empty`,
    isEmpty: true,
    async steps(context) {
      await openNewOrder(context);
      await clickTab(context.page, context.t(`orders:tabs.${name}`));
    },
  })),
  { name: 'handed-over', steps: (context) => openOrderWithStatus(context, 'handed_over') },
  { name: 'cancelled', steps: (context) => openOrderWithStatus(context, 'cancelled') },
  {
    name: 'read-only',
    role: 'technician',
    isEmpty: true,
    steps: (context) => openNewOrder(context, { technicianId: context.api.user.id }),
  },
  {
    name: 'not-found',
    steps: ({ navigate }) => navigate('OrderDetail', { orderId: randomUUID() }),
  },
  {
    name: 'not-downloaded',
    async steps({ page, navigate }) {
      await waitForStableScreen(page);
      await disconnectApi(page);
      await navigate('OrderDetail', { orderId: randomUUID() });
    },
  },
  {
    name: 'menu',
    async steps(context) {
      await openOrder(context);
      await clickButton(context.page, context.t('actions.more'));
    },
  },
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
