import { object, string } from 'yup';

import { createCountRule, createMoneyRule, createRequiredRule, createTextRule } from './rules';

export const EMPTY_CONTRACT = {
  title: '',
  end: null,
  includedVisits: '',
  visitPeriod: 'month',
  devices: [],
};

export const contractSchema = object({
  customer: createRequiredRule(),
  title: createTextRule().required('required'),
  end: string()
    .nullable()
    .test('period', 'end_before_start', (end, { parent }) => !end || end >= parent.start),
  monthlyNet: createMoneyRule().required('required'),
  includedVisits: createCountRule(),
});
