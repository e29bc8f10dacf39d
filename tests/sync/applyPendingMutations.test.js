import { applyPendingMutations } from '../../src/sync/applyPendingMutations';
import { orderEntity } from '../../src/sync/entities/orderEntity';

const LINE = {
  id: 'line',
  qty: '2',
  unitNet: '100.00',
  vatRate: '23',
  net: '200.00',
  vat: '46.00',
  gross: '246.00',
};
const REFUSAL = { code: 'order_closed' };

function applyToOrder(fields, type, payload, error) {
  const order = { id: 'order', status: 'in_progress', lines: [], statusHistory: [], ...fields };
  const mutation = {
    type,
    payload: { ...payload, orderId: order.id },
    context: { userId: 'actor' },
    error,
  };
  return applyPendingMutations(orderEntity, [order], [mutation])[0];
}

test('a queued line that the server already returned shows once', () => {
  expect(applyToOrder({ lines: [LINE] }, 'create_order_line', LINE).totalGross).toBe('246.00');
});

test('a queued line change marks the signature as outdated', () => {
  const order = applyToOrder({ signature: { isOutdated: false } }, 'create_order_line', LINE);

  expect(order.signature.isOutdated).toBe(true);
});

test('a queued signature for another total is outdated', () => {
  const order = applyToOrder({ totalGross: '369.00' }, 'create_order_signature', {
    totalGross: '246.00',
  });

  expect(order.signature.isOutdated).toBe(true);
});

test('starting a new order assigns the actor', () => {
  const order = applyToOrder({ status: 'new' }, 'change_order_status', {
    fromStatus: 'new',
    status: 'in_progress',
  });

  expect(order.technicianId).toBe('actor');
});

test("a queued status change does not hide the server's newer status", () => {
  const order = applyToOrder({ status: 'cancelled' }, 'change_order_status', {
    fromStatus: 'in_progress',
    status: 'done',
  });

  expect(order.status).toBe('cancelled');
});

test('a refused new line stays visible, marked as failed', () => {
  expect(applyToOrder({}, 'create_order_line', LINE, REFUSAL).lines).toMatchObject([
    { syncState: 'failed' },
  ]);
});

test('a refused edit is not applied', () => {
  expect(
    applyToOrder({ fault: 'Stored' }, 'update_order', { fault: 'Edited' }, REFUSAL).fault,
  ).toBe('Stored');
});
