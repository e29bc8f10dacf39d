import { array, object } from 'yup';

import { createDecimalRule, createTextRule, MAX_LENGTHS } from './rules';

export const checklistTemplateSchema = object({
  deviceKind: createTextRule(MAX_LENGTHS.code).required('required'),
  items: array().min(1, 'checklist_item_required'),
});

/** `otherLabels` are those of the checklist's other items. */
export function createChecklistItemSchema(otherLabels) {
  return object({
    label: createTextRule().required('required').notOneOf(otherLabels, 'duplicate_label'),
    unit: createTextRule(MAX_LENGTHS.code).when('type', {
      is: 'number',
      otherwise: (rule) => rule.transform(() => null),
    }),
  });
}

/** By the answer's field. A measurement, such as a temperature, can be negative. */
export const ANSWER_RULES = {
  numberValue: createDecimalRule({ decimalPlaces: 3, lessThan: 1e12, isSigned: true }),
  textValue: createTextRule(MAX_LENGTHS.longText),
};
