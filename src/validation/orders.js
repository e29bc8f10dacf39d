import { object } from 'yup';

import {
  createMoneyRule,
  createQuantityRule,
  createRequiredRule,
  createTextRule,
  createUnitPriceRule,
  MAX_LENGTHS,
} from './rules';

export const orderSchema = object({
  customer: createRequiredRule(),
  fault: createTextRule(MAX_LENGTHS.longText).required('required'),
  siteAddress: createTextRule(),
  accessories: createTextRule(MAX_LENGTHS.longText),
  deviceCondition: createTextRule(MAX_LENGTHS.longText),
  costLimitGross: createMoneyRule(),
});

export const pricedLineSchema = object({
  name: createTextRule().required('required'),
  qty: createQuantityRule().required('required'),
  unit: createTextRule(MAX_LENGTHS.code).required('required'),
  unitPrice: createUnitPriceRule().required('required'),
});

export const workPerformedSchema = object({ workPerformed: createTextRule(MAX_LENGTHS.longText) });

export const cancellationSchema = object({ reason: createTextRule() });

export const noteSchema = object({
  text: createTextRule(MAX_LENGTHS.longText).required('required'),
});

export const signatureSchema = object({
  signerName: createTextRule().required('required'),
  note: createTextRule(MAX_LENGTHS.longText),
  path: createTextRule(100000).when('method', {
    is: 'drawn',
    then: (rule) => rule.required('signature_required'),
  }),
});
