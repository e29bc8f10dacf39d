import {
  clickButton,
  clickTab,
  defineScenes,
  disconnectApi,
  waitForStableScreen,
} from '../support';
import { findCustomer } from '../support/customers';

function openCustomerList({ page, t }) {
  return clickTab(page, t('customers:title'));
}

async function openCustomer({ api, navigate }, searchText = 'Piekarnia Kłos') {
  const customer = await findCustomer(api, searchText);
  await navigate('CustomerDetail', { customerId: customer.id });
}

function createTabScene(name, labelKey) {
  return {
    name,
    async steps(context) {
      await openCustomer(context);
      await clickTab(context.page, context.t(labelKey));
    },
  };
}

defineScenes('customers', [
  {
    name: 'archive-empty',
    isEmpty: true,
    async steps({ page, t }) {
      await openCustomerList({ page, t });
      await clickButton(page, t('archive.show'));
    },
  },
  { name: 'list', steps: openCustomerList },
  { name: 'list-empty', isEmpty: true, steps: openCustomerList },
  { name: 'history', steps: openCustomer },
  {
    name: 'history-technician',
    role: 'technician',
    steps: (context) => openCustomer(context, 'Spółdzielnia'),
  },
  {
    name: 'history-empty',
    isEmpty: true,
    async steps({ api, navigate }) {
      const customer = await api.post('/customers', { name: 'Jan Lis' });
      await navigate('CustomerDetail', { customerId: customer.id });
    },
  },
  {
    name: 'history-offline',
    async steps(context) {
      const { page, t } = context;
      await openCustomer(context, 'Hotel Pod Żaglami');
      await waitForStableScreen(page);
      await disconnectApi(page);
      await clickButton(page, t('customers:history.note'));
      await page.getByRole('textbox', { name: t('orders:notes.text') }).fill('Nowy kod do bramy.');
      await clickButton(page, t('orders:notes.save'));
      await page.getByRole('button', { name: t('sync:banner.view') }).waitFor();
    },
  },
  {
    name: 'note',
    async steps(context) {
      const { page, t } = context;
      await openCustomer(context);
      await page.getByRole('radio', { name: t('customers:history.kinds.note') }).click();
      await page.getByRole('button', { name: 'Wejście od podwórza' }).click();
    },
  },
  createTabScene('details', 'customers:tabs.details'),
  createTabScene('devices', 'customers:tabs.devices'),
  createTabScene('contracts', 'contracts:title'),
  {
    name: 'editor-errors',
    async steps({ page, navigate, t }) {
      await navigate('CustomerEditor');
      await page.getByRole('textbox', { name: t('contact.email') }).fill('biuro@');
      await page.getByRole('textbox', { name: t('contact.nip') }).fill('1234563219');
      await page.getByRole('textbox', { name: t('contact.city') }).fill('Łódź');
      await clickButton(page, t('customers:save'));
    },
  },
]);
