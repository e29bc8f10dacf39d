import { hasOpenAdvances } from '../../src/utils/invoices';
import { buildProductLine } from '../../src/utils/products';

const ADVANCE = { id: 'first', baseType: 'advance', status: 'paid', totalGross: '95.00' };
const DEDUCTED_ADVANCE = { ...ADVANCE, isDeducted: true };
const FINAL_INVOICE = { id: 'final', baseType: 'invoice', status: 'issued', isFinal: true };

function buildAdvanceCorrection(totalGross) {
  return { ...ADVANCE, id: 'correction', correctsId: ADVANCE.id, totalGross };
}

test.each([
  ['an issued advance', true, [ADVANCE]],
  ['a draft advance', false, [{ ...ADVANCE, status: 'draft' }]],
  ['an advance corrected to zero', false, [ADVANCE, buildAdvanceCorrection('-95.00')]],
  ['a deducted advance', false, [DEDUCTED_ADVANCE, buildAdvanceCorrection('5.00'), FINAL_INVOICE]],
  [
    'an advance after a final invoice',
    true,
    [DEDUCTED_ADVANCE, FINAL_INVOICE, { ...ADVANCE, id: 'second' }],
  ],
])('hasOpenAdvances with %s is %s', (_description, expected, invoices) => {
  expect(hasOpenAdvances(invoices)).toBe(expected);
});

test.each([
  ['monthly', { unitGross: '123.00', vatRate: '23' }],
  ['exempt', { unitGross: '100.00', vatRate: 'zw' }],
])('a product line follows the VAT filing %s', (vatFiling, expected) => {
  const product = { priceNet: '100.00', vatRate: '23' };

  expect(buildProductLine(product, 'gross', { vatFiling })).toMatchObject(expected);
});
