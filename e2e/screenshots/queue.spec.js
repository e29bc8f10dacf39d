import {
  clickButton,
  clickTab,
  defineScenes,
  disconnectApi,
  fillField,
  reconnectApi,
  waitForStableScreen,
} from '../support';
import { LABOUR_LINE } from '../support/invoices';
import { createAssignedOrder } from '../support/orders';

/** Queues a status change, a line change and a note on a new order, and returns the order. */
async function queueChanges({ page, workspace, navigate, t }) {
  const order = await createAssignedOrder(workspace, { fault: 'Zacina papier w kasecie 2.' });
  await workspace.office.post(`/orders/${order.id}/lines`, { ...LABOUR_LINE, kind: 'labour' });
  await navigate('OrderDetail', { orderId: order.id });
  await waitForStableScreen(page);
  await disconnectApi(page);
  await clickButton(page, t('orders:statusActions.start'));
  await clickTab(page, t('orders:tabs.work'));
  await clickButton(page, t('stepper.increase', { name: LABOUR_LINE.name }));
  await clickTab(page, t('orders:tabs.notes'));
  await clickButton(page, t('orders:notes.add'));
  await fillField(page, t('orders:notes.text'), 'Wejście od podwórza.');
  await clickButton(page, t('orders:notes.save'));
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  return order;
}

async function openFailedChanges(context) {
  const { page, api, navigate, t } = context;
  const order = await queueChanges(context);
  await api.patch(`/orders/${order.id}`, { technicianId: api.user.id });
  await navigate('UnsyncedChanges');
  await reconnectApi(page);
  await page.getByRole('heading', { name: t('sync:needsDecision') }).waitFor();
}

const SCENES = [
  { name: 'empty', steps: ({ navigate }) => navigate('UnsyncedChanges') },
  {
    name: 'waiting',
    async steps(context) {
      await queueChanges(context);
      await context.navigate('UnsyncedChanges');
    },
  },
  { name: 'failed', steps: openFailedChanges },
  {
    name: 'discard',
    async steps(context) {
      await openFailedChanges(context);
      await clickButton(context.page, context.t('actions.discard'));
    },
  },
  {
    name: 'failed-banner',
    async steps(context) {
      await openFailedChanges(context);
      await clickButton(context.page, context.t('actions.back'));
    },
  },
];

defineScenes(
  'queue',
  SCENES.map((scene) => ({ ...scene, role: 'technician', isEmpty: true })),
);
