import isNil from 'lodash/isNil';
import { array, object, string } from 'yup';

import { findAdjacentReadings, isSameCounterName } from '../utils/counters';
import { getToday } from '../utils/dates';
import { createCountRule, createTextRule, MAX_LENGTHS } from './rules';

export const counterSchema = object({
  name: createTextRule(MAX_LENGTHS.code).required('required'),
});

function isUnexplainedDecrease(earlier, later) {
  return Boolean(earlier && later) && later.value < earlier.value && !later.isCounterReplaced;
}

/** A row without a value is left out. `knownReadings` are the device's, newest first. */
export function createReadingsSchema(knownReadings) {
  function createRowTest(code, isInvalid) {
    return {
      name: code,
      message: code,
      test(_value, { parent: row, from }) {
        const { date, readings: rows } = from.at(-1).value;
        return !isInvalid({ row, rows, ...findAdjacentReadings(knownReadings, { ...row, date }) });
      },
    };
  }

  const rowSchema = object({
    counterName: createTextRule(MAX_LENGTHS.code)
      .test(createRowTest('required', ({ row }) => !row.counterName && !isNil(row.value)))
      .test(
        createRowTest(
          'already_exists',
          ({ row, rows }) =>
            row.isNewCounter &&
            Boolean(row.counterName) &&
            rows.filter(({ counterName }) =>
              isSameCounterName(counterName?.trim(), row.counterName),
            ).length > 1,
        ),
      ),
    value: createCountRule()
      .test(createRowTest('required', ({ rows }) => rows.every(({ value }) => !value?.trim())))
      .test(
        createRowTest(
          'reading_below_previous',
          ({ row, previous }) => !isNil(row.value) && isUnexplainedDecrease(previous, row),
        ),
      )
      .test(
        createRowTest('reading_above_next', ({ row, next }) => isUnexplainedDecrease(row, next)),
      ),
    initialValue: createCountRule()
      .test(
        createRowTest(
          'initial_above_reading',
          ({ row }) => row.isCounterReplaced && row.initialValue > row.value,
        ),
      )
      // Without it, a value that did not decrease counts from the previous reading.
      .test(
        createRowTest(
          'required',
          ({ row, previous }) =>
            row.isCounterReplaced && isNil(row.initialValue) && row.value >= previous?.value,
        ),
      ),
  });

  return object({
    date: string().test('past', 'future_reading', (date) => date <= getToday()),
    readings: array(rowSchema),
  });
}
