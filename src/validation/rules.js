// Field rules with the server's limits. A message is a code that `fieldErrors` translates, and
// casting turns typed text into the value that the API takes.
import Big from 'big.js';
import { mixed, string } from 'yup';

import { parseNip, parsePhone } from '../utils/contactDetails';
import { parseDecimal } from '../utils/money';

export const MAX_LENGTHS = { code: 64, name: 240, longText: 10000 };

const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([^\s@.,;]+\.)+[a-z]{2,}$/i;
const MAX_COUNT = 2000000000;

/** Optional text: blank becomes null. Chain `.required('required')` for a mandatory field. */
export function createTextRule(maxLength = MAX_LENGTHS.name) {
  return string()
    .transform((value) => value?.trim() || null)
    .nullable()
    .max(maxLength, 'too_long');
}

export function createRequiredRule() {
  return mixed().required('required');
}

function createParsedRule(parseText, errorCode) {
  return createTextRule()
    .transform((value) => value && (parseText(value) ?? value))
    .test(errorCode, errorCode, (value) => !value || parseText(value) !== null);
}

export function createNipRule() {
  return createParsedRule(parseNip, 'invalid_nip');
}

export function createPhoneRule() {
  return createParsedRule(parsePhone, 'invalid_phone');
}

export function createEmailRule() {
  return createTextRule().matches(EMAIL_PATTERN, 'invalid_email');
}

export function createNewPasswordRule() {
  return string().required('required').min(8, 'password_too_short').max(256, 'too_long');
}

export function createDecimalRule({
  decimalPlaces,
  lessThan,
  isPositive = false,
  isSigned = false,
  maximumCode = 'too_large',
}) {
  const checkValue = (predicate) => (value) =>
    parseDecimal(value) === null || predicate(Big(value));
  return createParsedRule(parseDecimal, 'invalid_decimal')
    .test(
      'minimum',
      isPositive ? 'not_positive' : 'negative',
      checkValue((value) => isSigned || (isPositive ? value.gt(0) : value.gte(0))),
    )
    .test(
      'maximum',
      maximumCode,
      checkValue((value) => value.abs().lt(lessThan)),
    )
    .test(
      'precision',
      'too_many_decimals',
      checkValue((value) => value.eq(value.round(decimalPlaces))),
    );
}

export function createQuantityRule({ isPositive = true } = {}) {
  return createDecimalRule({ decimalPlaces: 3, lessThan: 1e7, isPositive });
}

export function createUnitPriceRule() {
  return createDecimalRule({ decimalPlaces: 4, lessThan: 1e8 });
}

export function createMoneyRule({ isPositive, isSigned } = {}) {
  return createDecimalRule({ decimalPlaces: 2, lessThan: 1e10, isPositive, isSigned });
}

/** An optional whole number, cast to a JavaScript number. */
export function createCountRule(maximum = MAX_COUNT, maximumCode = 'too_large') {
  return mixed()
    .transform((value) => {
      const text = String(value ?? '').replace(/\s/g, '');
      return /^\d+$/.test(text) ? Number(text) : text || null;
    })
    .nullable()
    .test('integer', 'invalid_integer', (value) => typeof value !== 'string')
    .test('maximum', maximumCode, (value) => !(value > maximum));
}
