import { orderEntity } from '../../src/sync/entities/orderEntity';

function sortIdsByDueDate(orders) {
  return orders.sort(orderEntity.getComparator({ sort: 'due_date' })).map(({ id }) => id);
}

test('orders with the same due date sort by id, as on the server', () => {
  const orders = ['b', 'c', 'a'].map((id) => ({ id, dueDate: '2027-03-01' }));

  expect(sortIdsByDueDate(orders)).toEqual(['a', 'b', 'c']);
});

test('an order without a due date sorts last', () => {
  const orders = [
    { id: 'a', dueDate: null },
    { id: 'b', dueDate: '2027-03-01' },
  ];

  expect(sortIdsByDueDate(orders)).toEqual(['b', 'a']);
});
