import Big from 'big.js';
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

// A supplier's correction can be negative.
const signedMoneyRule = createMoneyRule({ isSigned: true }).required('required');

export function isGrossConsistent({ gross, vatAmounts }) {
  return vatAmounts.length === 0 || Big(parseDecimal(gross) ?? 0).eq(sumVatAmounts(vatAmounts));
}

export const payableSchema = object({
  supplier: createRequiredRule(),
  docNumber: createTextRule().required('required'),
  gross: signedMoneyRule.test('total', 'gross_mismatch', (_gross, { parent }) =>
    isGrossConsistent(parent),
  ),
  category: createTextRule().required('required'),
  note: createTextRule(MAX_LENGTHS.longText),
  vatAmounts: array(object({ net: signedMoneyRule, vat: signedMoneyRule })),
  ksefNumber: createTextRule(MAX_LENGTHS.code).when(['vatAmounts', 'ksefMarker'], {
    is: (vatAmounts, ksefMarker) => vatAmounts.length > 0 && !ksefMarker,
    then: (rule) => rule.required('ksef_reference_required'),
  }),
  deductionPct: createDecimalRule({ decimalPlaces: 2, lessThan: '100.01' }).required('required'),
});
