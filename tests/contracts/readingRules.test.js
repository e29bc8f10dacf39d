import { validateYupSchema } from 'formik';

import { applyPendingMutations } from '../../src/sync/applyPendingMutations';
import { deviceEntity } from '../../src/sync/entities/deviceEntity';
import { getReadingInstant, isImplausibleReading } from '../../src/utils/counters';
import { getBusinessDate } from '../../src/utils/dates';
import { createReadingsSchema } from '../../src/validation/readings';

const KNOWN_READINGS = [
  { counterName: 'Mono', value: 300, readAt: '2026-03-31T10:00:00Z' },
  { counterName: 'Mono', value: 100, readAt: '2026-01-31T10:00:00Z' },
];

function listErrorCodes(date, rows) {
  const readings = rows.map((row) => ({ counterName: 'Mono', ...row }));
  return validateYupSchema({ date, readings }, createReadingsSchema(KNOWN_READINGS)).then(
    () => [],
    ({ errors }) => errors,
  );
}

test.each([
  ['a backdated value between its neighbours', '2026-02-28', [{ value: '200' }], []],
  ['an unchanged value', '2026-04-30', [{ value: '300' }], []],
  ['a lower value', '2026-04-30', [{ value: '299' }], ['reading_below_previous']],
  ['zero', '2026-04-30', [{ value: '0' }], ['reading_below_previous']],
  ['a backdated value above the next', '2026-02-28', [{ value: '301' }], ['reading_above_next']],
  ['a future date', '2199-01-01', [{ value: '400' }], ['future_reading']],
  ['no value', '2026-04-30', [{ value: ' ' }], ['required']],
  [
    'a start above the value',
    '2026-04-30',
    [{ value: '50', isCounterReplaced: true, initialValue: '60' }],
    ['initial_above_reading'],
  ],
  [
    'a higher replacement without its start',
    '2026-04-30',
    [{ value: '900', isCounterReplaced: true }],
    ['required'],
  ],
  [
    'a new counter with a used name',
    '2026-04-30',
    [{}, { counterName: 'mono ', isNewCounter: true, value: '400' }],
    ['already_exists'],
  ],
])('validates %s', async (_name, date, rows, expectedCodes) => {
  expect(await listErrorCodes(date, rows)).toEqual(expectedCodes);
});

test.each(['2026-01-31', '2026-07-31'])(
  'a reading backdated to %s keeps its date in Warsaw',
  (date) => {
    expect(getBusinessDate(getReadingInstant(date))).toBe(date);
  },
);

test.each([
  ['a later reading', '2026-04-30', undefined, 200],
  ['a backdated reading', '2026-02-28', undefined, 300],
  ['a refused reading', '2026-04-30', { code: 'reading_below_previous' }, 300],
])("the counter's value after %s is queued", (_name, date, error, expectedValue) => {
  const device = {
    id: 'device',
    counters: [{ id: 'counter', name: 'Mono', ...KNOWN_READINGS[0] }],
  };
  const payload = {
    deviceId: 'device',
    counterId: 'counter',
    value: 200,
    readAt: getReadingInstant(date),
  };

  const [{ counters }] = applyPendingMutations(
    deviceEntity,
    [device],
    [{ type: 'create_counter_reading', payload, error }],
  );

  expect(counters).toMatchObject([{ value: expectedValue }]);
});

test.each([
  { previousReading: { value: 1000 }, value: 4999, expected: false },
  { previousReading: { value: 1000 }, value: 5000, expected: true },
  { previousReading: { value: 1000 }, value: null, expected: false },
  { previousReading: { value: 0 }, value: 5000, expected: false },
  { previousReading: undefined, value: 5000, expected: false },
])(
  '$value after $previousReading is implausible: $expected',
  ({ previousReading, value, expected }) => {
    expect(isImplausibleReading(previousReading, value)).toBe(expected);
  },
);
