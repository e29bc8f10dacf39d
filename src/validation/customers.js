import { object } from 'yup';

import {
  createEmailRule,
  createNipRule,
  createPhoneRule,
  createTextRule,
  MAX_LENGTHS,
} from './rules';

export const EMPTY_CUSTOMER = {
  name: '',
  phone: '',
  email: '',
  nip: '',
  address: '',
  postalCode: '',
  city: '',
};

export const customerSchema = object({
  name: createTextRule().required('required'),
  phone: createPhoneRule(),
  email: createEmailRule(),
  nip: createNipRule(),
  address: createTextRule(),
  postalCode: createTextRule(MAX_LENGTHS.code),
  city: createTextRule(MAX_LENGTHS.code),
});
