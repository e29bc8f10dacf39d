import { getPreviousMonth } from './dates';

/** A copier whose counter "Mono" showed 10,000 on the first day of the previous month. */
export async function createCopier(api, customerFields) {
  const customer = await api.post('/customers', {
    name: 'Piekarnia Kłos',
    address: 'ul. Zbożowa 4',
    postalCode: '90-001',
    city: 'Łódź',
    ...customerFields,
  });
  const device = await api.post('/devices', { customerId: customer.id, kind: 'Kopiarka' });
  await api.post(`/devices/${device.id}/readings`, {
    counterName: 'Mono',
    value: 10000,
    readAt: `${getPreviousMonth().dateFrom}T10:00:00Z`,
  });
  return device;
}

/** A contract for `device` at 300.00 a month, from the first day of the previous month. */
export function createCopierContract(api, device, fields) {
  return api.post('/contracts', {
    customerId: device.customerId,
    deviceIds: [device.id],
    title: 'Obsługa kopiarki',
    start: getPreviousMonth().dateFrom,
    monthlyNet: '300.00',
    ...fields,
  });
}
