import { mapValues } from 'lodash';
import { object } from 'yup';

import { customerSchema } from './customers';
import { pricedLineSchema } from './orders';
import {
  createEmailRule,
  createMoneyRule,
  createQuantityRule,
  createRequiredRule,
  createTextRule,
  MAX_LENGTHS,
} from './rules';

export const CORRECTABLE_BUYER_FIELDS = ['name', 'address', 'postalCode', 'city'];

const notesRule = createTextRule(2000);

export const buyerChoiceSchema = object({ customer: createRequiredRule() });

const invoiceSchema = buyerChoiceSchema.shape({ notes: notesRule });

export const INVOICE_SCHEMAS = {
  invoice: invoiceSchema,
  proforma: invoiceSchema,
  receipt: object({ notes: notesRule }),
  advance: invoiceSchema.shape({
    advanceGross: createMoneyRule({ isPositive: true }).required('required'),
  }),
};

export const correctedLineSchema = pricedLineSchema.shape({
  qty: createQuantityRule({ isPositive: false }).required('required'),
});

/** A correction can change a field of `currentBuyer`, but cannot empty it. */
function createBuyerSchema(currentBuyer) {
  return object(
    mapValues(customerSchema.pick(CORRECTABLE_BUYER_FIELDS).fields, (rule, fieldName) =>
      currentBuyer[fieldName] ? rule.required('required') : rule,
    ),
  );
}

export function createCorrectionSchema({ baseType, currentBuyer }) {
  return object({
    reason: createTextRule().required('required'),
    notes: notesRule,
    ...(baseType === 'advance' && { advanceGross: createMoneyRule().required('required') }),
    ...(currentBuyer && { buyer: createBuyerSchema(currentBuyer) }),
  });
}

export const invoiceEmailSchema = object({
  recipient: createEmailRule().required('required'),
  body: createTextRule(MAX_LENGTHS.longText),
});

export const optionalKsefNumberSchema = object({ ksefNumber: createTextRule(MAX_LENGTHS.code) });

export const ksefNumberSchema = object({
  ksefNumber: createTextRule(MAX_LENGTHS.code).required('required'),
});
