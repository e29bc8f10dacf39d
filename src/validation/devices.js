import { object } from 'yup';

import { createCountRule, createRequiredRule, createTextRule, MAX_LENGTHS } from './rules';

export const EMPTY_DEVICE = {
  kind: '',
  make: '',
  model: '',
  serial: '',
  counter: '',
  warrantyEnd: null,
  serviceIntervalMonths: null,
  nextServiceDate: null,
};

export const deviceSchema = object({
  kind: createTextRule(MAX_LENGTHS.code).required('required'),
  make: createTextRule(MAX_LENGTHS.code),
  model: createTextRule(MAX_LENGTHS.code),
  serial: createTextRule(MAX_LENGTHS.code),
  counter: createCountRule(),
});

export const newDeviceSchema = deviceSchema.shape({ customer: createRequiredRule() });
