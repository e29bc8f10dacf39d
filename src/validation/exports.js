import { object } from 'yup';

import { createDecimalRule, createTextRule, MAX_LENGTHS } from './rules';

export const ACCOUNT_OPTIONS = [
  'receivablesAccount',
  'revenueAccount',
  'outputVatAccount',
  'payablesAccount',
  'costAccount',
  'inputVatAccount',
];

export const exportSchema = object({
  options: object({
    carriedForwardVat: createDecimalRule({ decimalPlaces: 0, lessThan: 1e10 }),
    targetDatabaseId: createTextRule(MAX_LENGTHS.code),
    ...Object.fromEntries(ACCOUNT_OPTIONS.map((name) => [name, createTextRule(MAX_LENGTHS.code)])),
  }),
});
