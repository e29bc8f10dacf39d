import times from 'lodash/times';

import { listTransferOptions } from '../../src/utils/stock';
import { getProductLine, stepLine } from '../../src/utils/stockDrafts';

const lines = times(500, (id) => ({ id, productId: id, qty: '1', bookQty: '7' }));

test('a step replaces only its own line', () => {
  const draft = stepLine({ type: 'INW', lines }, lines[3], 1);

  expect(draft.lines.filter((line, index) => line !== lines[index])).toEqual([
    { ...lines[3], qty: '2' },
  ]);
});

test('a WZ line stepped to 0 is removed', () => {
  const draft = stepLine({ type: 'WZ', lines }, lines[0], -1);

  expect(draft.lines).toEqual(lines.slice(1));
});

test('a full document refuses only a product that it does not list', () => {
  expect(getProductLine(lines, { id: 499 })).toBe(lines[499]);
  expect(() => getProductLine(lines, { id: 500 })).toThrow('too_many_lines');
});

test('a transfer takes the missing quantity, up to what its source holds', () => {
  const otherWarehouses = [
    { warehouseId: 'large', qty: '9' },
    { warehouseId: 'small', qty: '0.5' },
  ];

  const options = listTransferOptions([{ requiredQty: '3', availableQty: '1', otherWarehouses }]);

  expect(options).toMatchObject([
    { warehouseId: 'large', lines: [{ qty: '2' }] },
    { warehouseId: 'small', lines: [{ qty: '0.5' }] },
  ]);
});
