import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { countDaysLate } from '../../src/utils/orders';
import { pressControl, renderApp, server } from '../support/app';
import { addOrder } from '../support/records';

const ORDER_COUNT = 10000;

// A row calls it once per render, so its calls show which rows rendered.
jest.mock('../../src/utils/orders', () => ({
  ...jest.requireActual('../../src/utils/orders'),
  countDaysLate: jest.fn(() => 0),
}));

async function openLongList() {
  const template = addOrder();
  const items = times(ORDER_COUNT, (index) => ({
    ...template,
    id: crypto.randomUUID(),
    number: `ZS/${index}/2027`,
  }));
  // Only the Orders tab asks for the list without a filter.
  server.setHandler('list_orders', ({ query }) => ({ items: String(query) ? [] : items }));
  await renderApp();
  await pressControl('Orders', 'tab');
  await screen.findByText('ZS/0/2027');
  return items;
}

test('10,000 loaded orders mount fewer than 40 rows', async () => {
  await openLongList();

  expect(screen.getAllByText(/^ZS\//).length).toBeLessThan(40);
});

test('a change to one order renders only its row', async () => {
  const [, changedOrder] = await openLongList();
  const mountedNumbers = screen.getAllByText(/^ZS\//).map(({ props }) => props.children);
  countDaysLate.mockClear();

  changedOrder.status = 'waiting_parts';
  server.publishChanges({ entity: 'order', id: changedOrder.id });
  await screen.findByText('Waiting for parts');

  const renderedNumbers = countDaysLate.mock.calls.map(([order]) => order.number);
  expect(renderedNumbers.filter((number) => mountedNumbers.includes(number))).toEqual([
    changedOrder.number,
  ]);
});
