import { clickButton, defineScenes, disconnectApi, waitForStableScreen } from '../support';
import { findCustomer } from '../support/customers';

function openMessageList({ navigate }) {
  return navigate('Messages');
}

async function openMessage({ api, navigate }, filters) {
  const { items } = await api.get('/messages', filters);
  await navigate('MessageDetail', { messageId: items[0].id });
}

async function openReadyMessage({ page, api, navigate, t }) {
  const { items } = await api.get('/orders', { status: 'done', location: 'workshop' });
  await navigate('OrderDetail', { orderId: items[0].id });
  await clickButton(page, t('messages:write'));
}

async function openComposerWithoutContact({ api, navigate }) {
  const customer = await api.post('/customers', { name: 'Jan Lis' });
  await navigate('MessageComposer', { customerId: customer.id });
}

defineScenes('messages', [
  { name: 'list', steps: openMessageList },
  { name: 'list-empty', isEmpty: true, steps: openMessageList },
  { name: 'detail', steps: (context) => openMessage(context, { kind: 'reminder' }) },
  { name: 'detail-failed', steps: (context) => openMessage(context, { status: 'failed' }) },
  {
    name: 'on-order',
    async steps({ api, navigate }) {
      const { items } = await api.get('/messages', { channel: 'sms' });
      await navigate('OrderDetail', { orderId: items.find(({ orderId }) => orderId).orderId });
    },
  },
  { name: 'composer-sms', steps: openReadyMessage },
  {
    name: 'composer-email',
    async steps({ page, api, navigate, t }) {
      const customer = await findCustomer(api, 'Spółdzielnia');
      await navigate('MessageComposer', { customerId: customer.id, templateKey: 'on_my_way' });
      await page.getByRole('radio', { name: t('messages:channels.email') }).click();
    },
  },
  {
    name: 'composer-offline',
    async steps(context) {
      const { page, t } = context;
      await openReadyMessage(context);
      await waitForStableScreen(page);
      await disconnectApi(page);
      await page.getByRole('button', { name: t('messages:composer.openApp.sms') }).waitFor();
    },
  },
  { name: 'composer-no-contact', isEmpty: true, steps: openComposerWithoutContact },
  {
    name: 'contact-sheet',
    isEmpty: true,
    async steps(context) {
      await openComposerWithoutContact(context);
      await clickButton(context.page, context.t('messages:missingContact.add'));
    },
  },
  { name: 'templates', steps: ({ navigate }) => navigate('MessageTemplates') },
  {
    name: 'template-editor',
    steps: ({ navigate }) => navigate('MessageTemplateEditor', { templateKey: 'ready_for_pickup' }),
  },
]);
