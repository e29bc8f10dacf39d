import { randomUUID } from 'node:crypto';

import { addDaysToDate, getToday } from '../../src/utils/dates';
import { server } from './app';
import { addCustomer } from './records';

/** Its counters were last read 40 days ago. */
export function addCopier(fields) {
  const customer = addCustomer();
  const readAt = `${addDaysToDate(getToday(), -40)}T10:00:00Z`;
  return server.addRecord('/devices', {
    customerId: customer.id,
    customerName: customer.name,
    name: 'Copier',
    counters: [
      { id: randomUUID(), name: 'Mono', value: 10000, readAt },
      { id: randomUUID(), name: 'Colour', value: 2000, readAt },
    ],
    ...fields,
  });
}

export function getOwner(device) {
  return { id: device.customerId, name: device.customerName };
}

export function addContract(device, fields) {
  return server.addRecord('/contracts', {
    customerId: device.customerId,
    customerName: device.customerName,
    title: 'Copier service',
    start: '2020-01-01',
    status: 'active',
    monthlyNet: '300.00',
    devices: [{ id: device.id, name: device.name }],
    counterPrices: [],
    ...fields,
  });
}

export function buildCounterPrice(device) {
  return {
    deviceId: device.id,
    deviceName: device.name,
    counterName: 'Mono',
    includedUnits: 1000,
    unitNet: '0.035',
  };
}
