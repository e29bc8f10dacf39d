import { clickButton, clickTab, defineScenes, dropNextResponse, fillField } from '../support';

function openContractList({ navigate }) {
  return navigate('Contracts');
}

async function openContract({ api, navigate }, routeName, searchText) {
  const { items } = await api.get('/contracts', { q: searchText });
  await navigate(routeName, { contractId: items[0].id });
}

async function openContractTab(context, tabName) {
  await openContract(context, 'ContractDetail', 'kotłownią');
  await clickTab(context.page, context.t(`contracts:tabs.${tabName}`));
}

async function openCoveredOrder({ api, navigate }) {
  const { items: contracts } = await api.get('/contracts', { q: 'kotłownią' });
  const { items } = await api.get('/orders', {
    contractId: contracts[0].id,
    status: 'handed_over',
  });
  await navigate('OrderDetail', { orderId: items[0].id });
}

defineScenes('contracts', [
  { name: 'list', steps: openContractList },
  { name: 'list-empty', isEmpty: true, steps: openContractList },
  { name: 'detail', steps: (context) => openContract(context, 'ContractDetail', 'Ricoh') },
  {
    name: 'detail-technician',
    role: 'technician',
    steps: (context) => openContract(context, 'ContractDetail', 'kotłownią'),
  },
  { name: 'editor', steps: (context) => openContract(context, 'ContractEditor', 'kotłownią') },
  {
    name: 'editor-errors',
    async steps({ page, navigate, t }) {
      await navigate('ContractEditor');
      await clickButton(page, t('contracts:save'));
    },
  },
  {
    name: 'saved-for-other-customer',
    isEmpty: true,
    async steps({ page, api, navigate, t }) {
      const customer = await api.post('/customers', { name: 'Piekarnia Kłos' });
      await api.post('/customers', { name: 'Stolarnia Dąb' });
      await navigate('ContractEditor', { customer });
      await fillField(page, t('contracts:fields.title'), 'Serwis kopiarki');
      await fillField(page, t('contracts:fields.monthlyNet'), '300');
      await dropNextResponse(page, '/contracts');
      await clickButton(page, t('contracts:save'));
      await page.getByRole('button', { name: 'Piekarnia Kłos' }).click();
      await page.getByRole('button', { name: 'Stolarnia Dąb' }).click();
      await clickButton(page, t('contracts:save'));
      await page.getByText(t('contracts:errors.contract_saved_for_other_customer')).waitFor();
    },
  },
  { name: 'visits', steps: (context) => openContractTab(context, 'visits') },
  { name: 'invoices', steps: (context) => openContractTab(context, 'invoices') },
  {
    name: 'price-change',
    height: 1100,
    async steps(context) {
      await openContract(context, 'ContractEditor', 'Ricoh');
      await context.page.getByLabel(context.t('contracts:fields.monthlyNet')).fill('450');
    },
  },
  {
    name: 'counter-price',
    async steps(context) {
      await openContract(context, 'ContractEditor', 'Ricoh');
      await context.page.getByRole('button', { name: 'Mono' }).click();
    },
  },
  { name: 'covered-order', height: 1200, steps: openCoveredOrder },
  ...['work', 'signature'].map((tabName) => ({
    name: `covered-${tabName}`,
    async steps(context) {
      await openCoveredOrder(context);
      await clickTab(context.page, context.t(`orders:tabs.${tabName}`));
    },
  })),
  {
    name: 'coverage-choice',
    async steps(context) {
      await openCoveredOrder(context);
      await context.page.getByRole('button', { name: 'Opieka nad kotłownią' }).click();
    },
  },
  {
    name: 'coverage-suggestion',
    async steps({ api, navigate }) {
      const {
        items: [device],
      } = await api.get('/devices', { q: 'A7R0021004512' });
      await navigate('OrderEditor', {
        customer: { id: device.customerId, name: device.customerName },
        device,
      });
    },
  },
]);
