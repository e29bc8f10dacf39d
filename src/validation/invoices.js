import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { array, object } from 'yup';

import { customerSchema } from './customers';
import { pricedLineSchema } from './orders';
import {
  createMoneyRule,
  createQuantityRule,
  createRequiredRule,
  createTextRule,
  MAX_LENGTHS,
} from './rules';
import { companySchema } from './settings';

export const CORRECTABLE_BUYER_FIELDS = ['name', 'address', 'postalCode', 'city'];

const notesRule = createTextRule(2000);

export const buyerChoiceSchema = object({ customer: createRequiredRule() });

const receiptSchema = object({ lines: array().min(1, 'invoice_lines_required'), notes: notesRule });
const invoiceSchema = receiptSchema.concat(buyerChoiceSchema);

export const INVOICE_SCHEMAS = {
  invoice: invoiceSchema,
  proforma: invoiceSchema,
  receipt: receiptSchema,
  advance: buyerChoiceSchema.shape({
    advanceGross: createMoneyRule({ isPositive: true }).required('required'),
    notes: notesRule,
  }),
};

export const correctedLineSchema = pricedLineSchema.shape({
  qty: createQuantityRule({ isPositive: false }).required('required'),
});

function requireFields(schema, fieldNames) {
  return mapValues(pick(schema.fields, fieldNames), (rule) => rule.required('required'));
}

export function createMissingDataSchema(companyFields, customerFields) {
  return object({
    company: companySchema.pick(['street']).shape(requireFields(companySchema, companyFields)),
    customer: object(requireFields(customerSchema, customerFields)),
  });
}

/** A correction can change a field of `currentBuyer`, but cannot empty it. */
function createBuyerSchema(currentBuyer) {
  const filledFields = CORRECTABLE_BUYER_FIELDS.filter((fieldName) => currentBuyer[fieldName]);
  return customerSchema
    .pick(CORRECTABLE_BUYER_FIELDS)
    .shape(requireFields(customerSchema, filledFields));
}

export function createCorrectionSchema({ baseType, currentBuyer }) {
  return object({
    reason: createTextRule().required('required'),
    notes: notesRule,
    ...(baseType === 'advance' && { advanceGross: createMoneyRule().required('required') }),
    buyer: object().when('correctsBuyer', {
      is: true,
      then: () => createBuyerSchema(currentBuyer),
    }),
  });
}

export const optionalKsefNumberSchema = object({ ksefNumber: createTextRule(MAX_LENGTHS.code) });

export const ksefNumberSchema = object({
  ksefNumber: createTextRule(MAX_LENGTHS.code).required('required'),
});
