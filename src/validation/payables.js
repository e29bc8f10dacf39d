import { Big } from 'big.js';
import { array, object } from 'yup';

import { parseDecimal } from '../utils/money';
import { sumVatAmounts } from '../utils/payables';
import {
  createDecimalRule,
  createMoneyRule,
  createRequiredRule,
  createTextRule,
  MAX_LENGTHS,
} from './rules';

const MIN_AMOUNT = -1e10;

/** A supplier's correction can be negative, so this replaces the money rule's minimum. */
function createSignedMoneyRule() {
  return createMoneyRule()
    .required('required')
    .test({
      name: 'minimum',
      exclusive: true,
      message: 'too_small',
      test: (value) => Big(parseDecimal(value) ?? 0).gt(MIN_AMOUNT),
    });
}

export function isGrossConsistent({ gross, vatAmounts }) {
  return vatAmounts.length === 0 || Big(parseDecimal(gross) ?? 0).eq(sumVatAmounts(vatAmounts));
}

export const payableSchema = object({
  supplier: createRequiredRule(),
  docNumber: createTextRule().required('required'),
  gross: createSignedMoneyRule().test('total', 'gross_mismatch', (_gross, { parent }) =>
    isGrossConsistent(parent),
  ),
  category: createTextRule().required('required'),
  note: createTextRule(MAX_LENGTHS.longText),
  vatAmounts: array(object({ net: createSignedMoneyRule(), vat: createSignedMoneyRule() })),
  ksefNumber: createTextRule(MAX_LENGTHS.code).when(['vatAmounts', 'ksefMarker'], {
    is: (vatAmounts, ksefMarker) => vatAmounts.length > 0 && !ksefMarker,
    then: (rule) => rule.required('ksef_reference_required'),
  }),
  deductionPct: createDecimalRule({ decimalPlaces: 2, lessThan: '100.01' }).required('required'),
});
