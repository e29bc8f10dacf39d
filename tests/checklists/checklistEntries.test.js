import { isAnswered, listChecklistEntries } from '../../src/utils/checklists';

const BURNER = { position: 1, label: 'Burner', type: 'tick', unit: null };
const PRESSURE = { position: 2, label: 'Pressure', type: 'number', unit: 'bar' };
const ZERO_PRESSURE = { ...PRESSURE, isChecked: false, numberValue: '0', textValue: null };

function listEntries(orderFields, items) {
  const order = { status: 'in_progress', checklistAnswers: [ZERO_PRESSURE], ...orderFields };
  return listChecklistEntries(order, items && { items });
}

test('a measurement of 0 is an answer', () => {
  expect(listEntries({}, [BURNER, PRESSURE]).map(isAnswered)).toEqual([false, true]);
});

test('an answer keeps its unit when the item changes', () => {
  expect(listEntries({}, [{ ...PRESSURE, unit: 'Pa' }])).toEqual([ZERO_PRESSURE]);
});

test('an answer outlives its item', () => {
  expect(listEntries({}, [BURNER])).toMatchObject([BURNER, ZERO_PRESSURE]);
});

test('an answer outlives its template', () => {
  expect(listEntries({})).toEqual([ZERO_PRESSURE]);
});

test('a closed order gets no new item', () => {
  expect(listEntries({ status: 'handed_over' }, [BURNER, PRESSURE])).toEqual([ZERO_PRESSURE]);
});

test('an order closed offline still shows its skipped items', () => {
  const entries = listEntries({ status: 'handed_over', syncState: 'pending' }, [BURNER, PRESSURE]);

  expect(entries).toMatchObject([BURNER, ZERO_PRESSURE]);
});
