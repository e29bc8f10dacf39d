import { clickButton, clickTab, defineScenes, disconnectApi } from '../support';

const LINES = [
  ['labour', 'Czyszczenie płyty głównej po zalaniu i wymiana układu ładowania', 'h', '2.5', '160'],
  ['part', 'Klawiatura podświetlana', 'szt.', '1', '289'],
].map(([kind, name, unit, qty, unitNet]) => ({ kind, name, unit, qty, unitNet, vatRate: '23' }));

async function createDevice(api) {
  const customer = await api.post('/customers', {
    name: 'Biuro Rachunkowe Saldo',
    phone: '+48600100200',
    email: 'saldo@example.com',
  });
  const fields = { kind: 'Laptop', model: 'ThinkPad T14', serial: 'PF3K8L2M' };
  return { customer, device: await api.post('/devices', { ...fields, customerId: customer.id }) };
}

/** Creates an order above its cost limit. `answer` is "pending", "accepted" or "declined". */
async function createOrder(api, { answer, statuses = ['in_progress'] } = {}) {
  const { customer, device } = await createDevice(api);
  const order = await api.post('/orders', {
    customerId: customer.id,
    deviceId: device.id,
    location: 'workshop',
    fault: 'Nie ładuje baterii. Klawiatura zalana herbatą.',
    accessories: 'Zasilacz 65 W, torba',
    deviceCondition: 'Rysa na klapie, pęknięty lewy narożnik obudowy',
    costLimitGross: '500',
    lines: LINES,
  });
  const path = `/orders/${order.id}`;
  if (answer) {
    const { estimate } = await api.post(`${path}/estimates`, {});
    if (answer !== 'pending') {
      const isAccepted = answer === 'accepted';
      await api.post(`${path}/estimates/${estimate.id}/answer`, { isAccepted });
    }
  }
  for (const status of statuses) await api.post(`${path}/status`, { status });
  return order;
}

async function openOrder({ api, navigate }, options) {
  const order = await createOrder(api, options);
  await navigate('OrderDetail', { orderId: order.id });
}

async function fillEditor({ page, api, navigate, t }) {
  await navigate('OrderEditor', await createDevice(api));
  await page.getByLabel(t('orders:fields.faultDescription')).fill('Nie ładuje baterii.');
  await page.getByRole('button', { name: t('intake:moreDetails.title') }).click();
  await page.getByLabel(t('intake:fields.accessories')).fill('Zasilacz 65 W, torba');
  await page.getByLabel(t('intake:fields.costLimitGross')).fill('500');
}

async function openStatusPage({ page, api }, order) {
  const { url } = await api.post(`/orders/${order.id}/status-link`);
  await page.goto(url);
}

const STATUS_PAGE_STATES = {
  received: { statuses: [] },
  pending: { answer: 'pending' },
  accepted: { answer: 'accepted' },
  declined: { answer: 'declined' },
  waiting: { statuses: ['in_progress', 'waiting_parts'] },
  done: { statuses: ['in_progress', 'done'] },
  closed: { statuses: ['in_progress', 'done', 'handed_over'] },
  cancelled: { statuses: ['cancelled'] },
};

const SCENES = [
  { name: 'editor', height: 1300, steps: fillEditor },
  {
    name: 'created',
    async steps(context) {
      const { page, t } = context;
      await fillEditor(context);
      await clickButton(page, t('orders:create'));
      await page.getByText(t('intake:printCard.title')).waitFor();
    },
  },
  { name: 'over-limit', height: 1600, steps: (context) => openOrder(context) },
  {
    name: 'new-estimate',
    async steps(context) {
      await openOrder(context);
      await clickButton(context.page, context.t('intake:estimate.create'));
    },
  },
  ...['pending', 'accepted', 'declined'].map((answer) => ({
    name: `estimate-${answer}`,
    steps: (context) => openOrder(context, { answer }),
  })),
  {
    name: 'estimate-outdated',
    height: 1100,
    async steps(context) {
      const { page, t } = context;
      await openOrder(context, { answer: 'pending' });
      await clickTab(page, t('orders:tabs.work'));
      await clickButton(page, t('stepper.increase', { name: LINES[1].name }));
    },
  },
  {
    name: 'answer',
    async steps(context) {
      await openOrder(context, { answer: 'pending' });
      await clickButton(context.page, context.t('intake:answer.record'));
    },
  },
  {
    name: 'report-email',
    async steps(context) {
      const { page, t } = context;
      await openOrder(context, { answer: 'accepted', statuses: ['in_progress', 'done'] });
      await page.getByRole('button', { name: t('intake:documents.names.service-report') }).click();
      await clickButton(page, t('invoices:email.title'));
    },
  },
  {
    name: 'report-offline',
    async steps(context) {
      const { page, t } = context;
      await openOrder(context);
      await page.getByRole('button', { name: t('intake:documents.names.service-report') }).click();
      await disconnectApi(page);
      await page.getByRole('dialog').getByText(t('states.needsConnection')).first().waitFor();
    },
  },
  {
    name: 'status-link',
    async steps(context) {
      await openOrder(context);
      await context.page
        .getByRole('button', { name: context.t('intake:statusLink.title') })
        .click();
    },
  },
  ...Object.entries(STATUS_PAGE_STATES).map(([name, options]) => ({
    name: `page-${name}`,
    height: options.answer && 1250,
    steps: async (context) => openStatusPage(context, await createOrder(context.api, options)),
  })),
];

// Each scene creates an order, which would crowd the seeded lists of other areas.
defineScenes(
  'intake',
  SCENES.map((scene) => ({ ...scene, isEmpty: true })),
);
