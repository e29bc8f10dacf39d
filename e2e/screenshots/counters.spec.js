import { clickButton, defineScenes } from '../support';

async function openCopierScreen({ api, navigate }, routeName, params) {
  const { items } = await api.get('/devices', { q: 'A7R0021004512' });
  await navigate(routeName, { ...params, deviceId: items[0].id });
}

async function openReadingSheet(context) {
  await openCopierScreen(context, 'DeviceDetail');
  await clickButton(context.page, context.t('devices:readings.enter'));
}

defineScenes('counters', [
  {
    name: 'history',
    steps: (context) => openCopierScreen(context, 'CounterHistory', { counterIndex: 0 }),
  },
  { name: 'readings', role: 'technician', steps: openReadingSheet },
  {
    name: 'implausible-reading',
    role: 'technician',
    async steps(context) {
      await openReadingSheet(context);
      await context.page.getByRole('textbox', { name: 'Mono' }).fill('9876543');
    },
  },
  {
    name: 'lower-reading',
    role: 'technician',
    async steps(context) {
      await openReadingSheet(context);
      await context.page.getByRole('textbox', { name: 'Mono' }).fill('800');
      await clickButton(context.page, context.t('devices:readings.save'));
    },
  },
]);
