import { server } from './app';

export function addCustomer(fields) {
  return server.addRecord('/customers', { name: 'Piekarnia Kłos', ...fields });
}

export function buildOrderLine(fields) {
  return {
    kind: 'labour',
    name: 'Service hour',
    unit: 'h',
    qty: '2',
    unitNet: '100.00',
    vatRate: '23',
    net: '200.00',
    vat: '46.00',
    gross: '246.00',
    ...fields,
  };
}

/** By default an order in progress that is assigned to the technician. */
export function addOrder({ customer = addCustomer(), ...fields } = {}) {
  return server.addRecord('/orders', {
    number: 'ZS/1/2027',
    status: 'in_progress',
    priority: 'normal',
    fault: 'Paper jams',
    canEdit: true,
    durationMinutes: 60,
    customerId: customer.id,
    customerName: customer.name,
    technicianId: server.users.technician.id,
    technicianName: server.users.technician.name,
    ...fields,
  });
}
