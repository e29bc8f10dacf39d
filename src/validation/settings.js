import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { object } from 'yup';

import { getToday } from '../utils/dates';
import {
  createCountRule,
  createEmailRule,
  createNipRule,
  createPhoneRule,
  createTextRule,
  MAX_LENGTHS,
} from './rules';

const MAX_PATTERN_LENGTH = 30;
const MAX_SEQUENCE_NUMBER = 9999999;
const MAX_PAYMENT_TERM_DAYS = 365;

const shortTextRule = createTextRule(MAX_LENGTHS.code);

function isBirthDate(date) {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(date) && isValid(parseISO(date)) && date < getToday();
}

/** Converts a typed "17.4.1981" to "1981-04-17", and leaves other `text` unchanged. */
function normalizeDate(text) {
  return text.replace(
    /^(\d{1,2})[./-](\d{1,2})[./-](\d{4})$/,
    (_match, day, month, year) => `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
}

export const companySchema = object({
  name: createTextRule().required('required'),
  nip: createNipRule(),
  email: createEmailRule(),
  phone: createPhoneRule(),
  street: shortTextRule,
  buildingNumber: shortTextRule,
  unitNumber: shortTextRule,
  postalCode: shortTextRule.matches(/^\d{2}[ -]?\d{3}$/, 'invalid_postal_code'),
  city: shortTextRule,
  commune: shortTextRule,
  county: shortTextRule,
  voivodeship: shortTextRule,
  ownerFirstName: shortTextRule,
  ownerLastName: shortTextRule,
  ownerBirthDate: shortTextRule
    .transform((value) => value && normalizeDate(value))
    .test('birthDate', 'invalid_birth_date', (value) => !value || isBirthDate(value)),
  taxOfficeCode: shortTextRule.matches(/^\d{4}$/, 'invalid_tax_office_code'),
  bankAccount: shortTextRule,
  vatExemptionBasis: createTextRule(),
  paymentTermDays: createCountRule(MAX_PAYMENT_TERM_DAYS, 'payment_term_too_long').required(
    'required',
  ),
  serviceTerms: createTextRule(MAX_LENGTHS.longText),
});

export const numberSeriesSchema = object({
  pattern: createTextRule(MAX_PATTERN_LENGTH)
    .required('required')
    .matches(/\{n\}/, 'pattern_lacks_number')
    .matches(/\{yyyy\}/, 'pattern_lacks_year'),
  nextNumber: createCountRule(MAX_SEQUENCE_NUMBER)
    .required('required')
    .test('minimum', 'not_positive', (value) => value !== 0),
});
