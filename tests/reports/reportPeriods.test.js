import { i18n } from '../../src/i18n';
import { formatReportPeriod, getPresetPeriod } from '../../src/utils/reportPeriods';

// Already 1 April in Warsaw.
const NOW = Date.parse('2028-03-31T22:30:00Z');

beforeEach(async () => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  await i18n.changeLanguage('en');
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['month', 0, '2028-04-01', '2028-04-30'],
  ['month', -2, '2028-02-01', '2028-02-29'],
  ['quarter', 0, '2028-04-01', '2028-06-30'],
  ['quarter', -2, '2027-10-01', '2027-12-31'],
  ['sixMonths', 0, '2027-11-01', '2028-04-30'],
  ['year', -1, '2027-01-01', '2027-12-31'],
])('the preset %s at offset %i is %s to %s', (preset, offset, dateFrom, dateTo) => {
  expect(getPresetPeriod({ preset, offset })).toEqual({ dateFrom, dateTo });
});

test.each([
  ['2027-03-01', '2027-03-31', 'March 2027'],
  ['2026-10-01', '2027-03-31', 'Oct 2026 – Mar 2027'],
  ['2027-03-01', '2027-03-30', '1 – 30\u00A0Mar 2027'],
  ['2026-12-28', '2027-01-03', '28\u00A0Dec 2026 – 3\u00A0Jan 2027'],
  ['2027-03-05', '2027-03-05', '5\u00A0Mar 2027'],
])('%s to %s is formatted as "%s"', (dateFrom, dateTo, expectedText) => {
  expect(formatReportPeriod({ dateFrom, dateTo })).toBe(expectedText);
});
