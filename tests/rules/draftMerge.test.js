import { mergeDraft, mergeText } from '../../src/utils/draftMerge';

describe('mergeDraft', () => {
  const baseValues = { street: 'Polna 1', city: 'Łódź', device: { id: 1, name: 'Copier' } };
  const draft = { baseValues, values: { ...baseValues, street: 'Leśna 2' } };
  const rules = { linkedFields: [['street', 'city', 'device']] };

  test('offers a whole group in place of an edit if a linked field has changed', () => {
    const input = mergeDraft(draft, { ...baseValues, city: 'Kutno' }, rules);

    expect(input.restoredValues).toEqual({});
    expect(input.conflictingValues).toEqual(draft.values);
  });

  test('does not count a renamed related record as a change', () => {
    const input = mergeDraft(draft, { ...baseValues, device: { id: 1, name: 'Ricoh' } }, rules);

    expect(input.restoredValues).toEqual({ street: 'Leśna 2' });
  });

  test('reports no outdated amounts if the user did not edit them', () => {
    const input = mergeDraft(
      { baseValues: { gross: '10', note: '' }, values: { gross: '10', note: 'Typed text' } },
      { gross: '20', note: '' },
      { amountFields: ['gross'] },
    );

    expect(input.hasOutdatedAmounts).toBe(false);
  });
});

test.each([
  { name: 'two additions', typedText: 'Drum. Roller.', expected: 'Drum. Fuser.\nRoller.' },
  { name: 'a rewritten text', typedText: 'New drum.', expected: 'Drum. Fuser.\nNew drum.' },
  { name: 'an unedited text', typedText: 'Drum.', expected: 'Drum. Fuser.' },
  { name: 'a text that is saved', typedText: 'Drum. Fuser. ', expected: 'Drum. Fuser.' },
  { name: 'a longer text', typedText: 'Drum. Fuser. Belt.', expected: 'Drum. Fuser. Belt.' },
])('mergeText keeps each part of $name once', ({ typedText, expected }) => {
  expect(mergeText({ baseText: 'Drum.', savedText: 'Drum. Fuser.', typedText })).toBe(expected);
});
