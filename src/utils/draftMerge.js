import { hashKey } from '@tanstack/react-query';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import partition from 'lodash/partition';
import pick from 'lodash/pick';

/**
 * @typedef {object} MergeRules
 * @property {string[][]} [linkedFields] Groups of fields whose values are valid only together.
 * @property {string[]} [amountFields] One such group whose conflicting edits are never restored.
 * @property {string[]} [readOnlyFields] Fields that the user cannot edit now.
 */

/** A picked record counts by its `id`, and any other value by its JSON, as a draft stores it. */
function listChangedFields(values, otherValues) {
  const serializeValue = (value) => hashKey([value?.id ?? value]);
  return Object.keys(values).filter(
    (name) => serializeValue(values[name]) !== serializeValue(otherValues[name]),
  );
}

/**
 * Compares a stored `draft` with the `savedValues` that its record has now. An edited field is
 * restored unless the record has changed in that field's group.
 */
export function mergeDraft(draft, savedValues, rules) {
  const { linkedFields = [], amountFields = [] } = rules;
  const { values, baseValues = savedValues } = draft;
  const getGroup = (name) =>
    [amountFields, ...linkedFields].find((group) => group.includes(name)) ?? [name];

  const unsavedFields = intersection(
    listChangedFields(values, baseValues),
    listChangedFields(values, savedValues),
  );
  const updatedFields = listChangedFields(savedValues, baseValues);
  const [conflictingFields, restoredFields] = partition(unsavedFields, (name) =>
    getGroup(name).some((linkedName) => updatedFields.includes(linkedName)),
  );
  const offeredFields = difference(conflictingFields, amountFields).flatMap(getGroup);
  return {
    restoredValues: pick(values, restoredFields),
    conflictingValues: { ...draft.conflictingValues, ...pick(values, offeredFields) },
    hasOutdatedAmounts: conflictingFields.some((name) => amountFields.includes(name)),
  };
}

/** Returns `savedText` followed by what `typedText` adds. Both are edits of `baseText`. */
export function mergeText({ baseText, typedText, savedText }) {
  if (typedText === baseText || savedText.includes(typedText.trim())) return savedText;
  if (typedText.startsWith(savedText)) return typedText;
  const addedText = typedText.slice(baseText.length);
  const isAppended = typedText.startsWith(baseText) && /^\s/.test(addedText);
  return `${savedText}\n${isAppended ? addedText.trimStart() : typedText}`;
}
