import { clickButton, clickTab, defineScenes, disconnectApi } from '../support';
import { waitForWorkingSet } from '../support/orders';

// A fixed id makes the scenes of all variants share one order.
const OVERLAPPING_ORDER_ID = '7c1f3f0e-52d4-4a57-9f5b-0d6f1c2b8a11';

async function findOrder(api, q) {
  const { items } = await api.get('/orders', { status: 'assigned', q });
  return items[0];
}

async function openSchedule({ api, navigate }) {
  const visit = await findOrder(api, 'Lingua');
  const { items: customers } = await api.get('/customers', { q: 'Kancelaria Paragraf' });
  await api.post('/orders', {
    id: OVERLAPPING_ORDER_ID,
    customerId: customers[0].id,
    technicianId: visit.technicianId,
    location: 'mobile',
    fault: 'Skaner nie wysyła dokumentów na e-mail',
    scheduledAt: new Date(Date.parse(visit.scheduledAt) - 30 * 60000).toISOString(),
  });
  await navigate('Schedule');
}

async function openWeek(context) {
  await openSchedule(context);
  await selectWeekPeriod(context);
}

function selectWeekPeriod({ page, t }) {
  return page.getByRole('radio', { name: t('schedule:periods.week') }).click();
}

async function openOverlappingVisit(context) {
  await openSchedule(context);
  await clickButton(context.page, context.t('schedule:overlap.show'));
}

async function openUnscheduledOrders({ page, navigate, t }) {
  await navigate('Schedule');
  await page.getByRole('button', { name: t('schedule:unscheduled.title') }).click();
}

async function openDueDevice({ api, navigate }, routeName) {
  const { items } = await api.get('/due-devices');
  await navigate(routeName, { deviceId: items[0].id });
}

async function openChecklistEditor({ page, navigate }) {
  await navigate('Checklists');
  await page.getByRole('button', { name: /^Kocioł gazowy/ }).click();
}

async function openWorkTab({ page, navigate, t }, order) {
  await navigate('OrderDetail', { orderId: order.id });
  await clickTab(page, t('orders:tabs.work'));
}

defineScenes('schedule', [
  { name: 'day', steps: openSchedule },
  {
    name: 'day-scrolled',
    async steps(context) {
      await openSchedule(context);
      await context.page
        .getByRole('button', { name: /Hotel Pod Żaglami · Ola/ })
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'day-technician', role: 'technician', steps: openSchedule },
  { name: 'day-empty', isEmpty: true, steps: ({ navigate }) => navigate('Schedule') },
  {
    name: 'day-offline',
    role: 'technician',
    async steps({ page, navigate }) {
      await waitForWorkingSet(page);
      await disconnectApi(page);
      await navigate('Schedule');
    },
  },
  { name: 'week', steps: openWeek },
  {
    name: 'week-empty',
    isEmpty: true,
    async steps(context) {
      await context.navigate('Schedule');
      await selectWeekPeriod(context);
    },
  },
  { name: 'visit', steps: openOverlappingVisit },
  {
    name: 'reschedule',
    async steps(context) {
      await openOverlappingVisit(context);
      await clickButton(context.page, context.t('schedule:reschedule'));
    },
  },
  {
    name: 'free-hour',
    role: 'technician',
    async steps({ page, navigate, t }) {
      await navigate('Schedule');
      await page.getByRole('button', { name: t('schedule:planAt', { hour: 17 }) }).click();
    },
  },
  { name: 'unscheduled', steps: openUnscheduledOrders },
  { name: 'due-devices', steps: ({ navigate }) => navigate('DueDevices') },
  { name: 'due-devices-empty', isEmpty: true, steps: ({ navigate }) => navigate('DueDevices') },
  { name: 'device-card', steps: (context) => openDueDevice(context, 'DeviceDetail') },
  { name: 'device-editor', steps: (context) => openDueDevice(context, 'DeviceEditor') },
  { name: 'checklists', steps: ({ navigate }) => navigate('Checklists') },
  { name: 'checklists-empty', isEmpty: true, steps: ({ navigate }) => navigate('Checklists') },
  { name: 'checklist-new', steps: ({ navigate }) => navigate('ChecklistEditor') },
  { name: 'checklist-editor', steps: openChecklistEditor },
  {
    name: 'checklist-item',
    async steps(context) {
      await openChecklistEditor(context);
      await context.page.getByRole('button', { name: /^Ciśnienie/ }).click();
    },
  },
  {
    name: 'checklist-answers',
    async steps(context) {
      const { page, api } = context;
      await openWorkTab(context, await findOrder(api, 'Zbigniew Krawczyk'));
      await page.getByRole('textbox', { name: /Ciśnienie/ }).fill('1,6');
      await page.getByRole('textbox', { name: /Zawartość CO/ }).fill('38,,');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'inspection-editor',
    height: 1500,
    async steps({ api, navigate }) {
      const order = await findOrder(api, 'Zbigniew Krawczyk');
      await navigate('OrderEditor', { orderId: order.id });
    },
  },
  {
    name: 'checklist-closed',
    async steps(context) {
      const query = { status: 'handed_over', isInspection: true, q: 'Vitodens' };
      await openWorkTab(context, (await context.api.get('/orders', query)).items[0]);
    },
  },
]);
