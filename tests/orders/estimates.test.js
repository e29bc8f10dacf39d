import { screen, waitFor } from '@testing-library/react-native';

import { getCostLimitExcess, isEstimateOutdated } from '../../src/utils/estimates';
import { navigate, pressControl, server } from '../support/app';
import { openOrder } from '../support/orders';
import { addOrder, buildOrderLine } from '../support/records';

const TOTALS = { totalNet: '200.00', totalVat: '46.00', totalGross: '246.00' };

function buildEstimateFields(status) {
  return { estimateStatus: status, estimate: { status, lines: [buildOrderLine()], ...TOTALS } };
}

async function openPricedOrder(fields) {
  const order = addOrder({ lines: [buildOrderLine()], ...TOTALS, ...fields });
  await openOrder(order);
  return order;
}

test.each([
  ['a higher total', {}, '46.00'],
  ['a limit of zero', { costLimitGross: '0.00' }, '246.00'],
  ['a total equal to the limit', { costLimitGross: '246.00' }, null],
  ['no limit', { costLimitGross: null }, null],
  ['an unanswered estimate', buildEstimateFields('pending'), '46.00'],
  ['an accepted estimate', buildEstimateFields('accepted'), null],
  ['more than was accepted', { ...buildEstimateFields('accepted'), totalGross: '246.01' }, '46.01'],
  ['warranty work', { coverage: 'warranty' }, null],
  ['a closed order', { status: 'handed_over' }, null],
])('the cost limit excess for %s', (_name, fields, expected) => {
  const order = { status: 'in_progress', costLimitGross: '200.00', ...TOTALS, ...fields };

  expect(getCostLimitExcess(order)).toBe(expected);
});

test.each([
  [{ name: 'Diagnosis' }, true],
  [{ qty: '2.000' }, false],
])('after the line change %j, the estimate is outdated: %s', (changes, expected) => {
  const order = { ...buildEstimateFields('pending'), lines: [buildOrderLine(changes)] };

  expect(isEstimateOutdated(order)).toBe(expected);
});

test('an order over its cost limit warns and offers an estimate', async () => {
  await openPricedOrder({ costLimitGross: '200.00' });

  expect(screen.getByText(/46,00.zł over the customer’s limit/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Prepare an estimate' })).toBeOnTheScreen();
});

test('sending a new estimate opens the composer with its template', async () => {
  server.setHandler('list_message_templates', () => []);
  server.setHandler('render_message_template', ({ path }) => ({
    body: `Template ${path.templateKey}`,
  }));
  await openPricedOrder();

  await pressControl('Work', 'tab');
  await pressControl('Prepare an estimate');
  await pressControl('Send to the customer');

  expect(await screen.findByDisplayValue('Template estimate')).toBeOnTheScreen();
  expect(server.listCalls('create_order_estimate')).toHaveLength(1);
});

test("the customer's answer appears without a refresh", async () => {
  const order = await openPricedOrder(buildEstimateFields('pending'));
  await screen.findByText('Awaiting answer');

  Object.assign(order.estimate, { status: 'accepted', answerChannel: 'status_page' });
  server.publishChanges({ entity: 'order', id: order.id });

  expect(await screen.findByText(/^By the customer, on the status page/)).toBeOnTheScreen();
});

test('a queued line change marks the estimate outdated', async () => {
  await openPricedOrder(buildEstimateFields('accepted'));
  server.setReachable(false);

  await pressControl('Work', 'tab');
  await pressControl('Increase: Service hour');

  expect(await screen.findByText(/^Outdated: .* 369,00.zł/)).toBeOnTheScreen();
});

test('an order is declined and returned offline, then synced', async () => {
  const order = await openPricedOrder(buildEstimateFields('pending'));
  server.setReachable(false);

  await pressControl('Record answer');
  await pressControl('Declines the repair');
  await pressControl('Return unrepaired');
  await screen.findByText('Return the device unrepaired?');
  await pressControl('Return unrepaired');
  await screen.findByText('This order was cancelled · Returned unrepaired');
  await navigate('UnsyncedChanges');
  await screen.findByText('Estimate: Declined');
  server.setReachable(true);

  await waitFor(() =>
    expect(order).toMatchObject({ estimateStatus: 'declined', isReturnedUnrepaired: true }),
  );
});

test("an answer that contradicts the customer's own is explained", async () => {
  server.refuseOperation('answer_order_estimate', { code: 'estimate_already_answered' });
  await openPricedOrder(buildEstimateFields('pending'));

  await pressControl('Record answer');
  await pressControl(/^Accepts 246,00/);
  await navigate('UnsyncedChanges');

  expect(await screen.findByText(/already has the opposite answer/)).toBeOnTheScreen();
});

test('a read-only order shows its estimate without actions', async () => {
  await openPricedOrder({ ...buildEstimateFields('pending'), canEdit: false });

  expect(screen.getByText('Awaiting answer')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Record answer' })).toBeNull();
});
