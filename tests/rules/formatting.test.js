import { getBusinessDate } from '../../src/utils/dates';
import { formatMoney } from '../../src/utils/formatNumbers';
import { compareNames, matchesSearch } from '../../src/utils/text';

test.each([
  ['1234.5', '1 234,50 zł'],
  ['-123456.78', '−123 456,78 zł'],
  ['0.035', '0,035 zł'],
  ['99999999999999999.99', '99 999 999 999 999 999,99 zł'],
])('the amount %s is written as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected.replaceAll(' ', '\u00A0'));
});

test('the business date is the date in Warsaw', () => {
  expect(getBusinessDate('2026-12-31T23:30:00Z')).toBe('2027-01-01');
});

test('names sort in Polish alphabetical order', () => {
  const names = ['Zając', 'Łoś', 'adam', 'Lis', 'Śliwa', 'Marek'].sort(compareNames);

  expect(names).toEqual(['adam', 'Lis', 'Łoś', 'Marek', 'Śliwa', 'Zając']);
});

test('search ignores case, diacritics and word order', () => {
  expect(matchesSearch(['Jan Żółtowski'], 'zoltowski JAN')).toBe(true);
});
