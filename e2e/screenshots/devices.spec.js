import { clickButton, defineScenes } from '../support';

function openDeviceList({ navigate }) {
  return navigate('Devices');
}

defineScenes('devices', [
  { name: 'list', steps: openDeviceList },
  { name: 'list-empty', isEmpty: true, steps: openDeviceList },
  {
    name: 'card',
    async steps({ api, navigate }) {
      const { items } = await api.get('/devices', { q: 'A7R0021004512' });
      await navigate('DeviceDetail', { deviceId: items[0].id });
    },
  },
  {
    name: 'card-empty',
    isEmpty: true,
    async steps({ api, navigate }) {
      const customer = await api.post('/customers', { name: 'Jan Lis' });
      const device = await api.post('/devices', { customerId: customer.id, kind: 'Kosiarka' });
      await navigate('DeviceDetail', { deviceId: device.id });
    },
  },
  {
    name: 'editor-errors',
    async steps({ page, navigate, t }) {
      await navigate('DeviceEditor');
      await page.getByLabel(t('devices:fields.counter')).fill('12,5');
      await clickButton(page, t('devices:save'));
    },
  },
]);
