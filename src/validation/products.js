import { object } from 'yup';

import { createQuantityRule, createTextRule, createUnitPriceRule, MAX_LENGTHS } from './rules';

const defaultToZero = (value) => value ?? '0';

export const productSchema = object({
  name: createTextRule().required('required'),
  sku: createTextRule(MAX_LENGTHS.code).required('required'),
  barcode: createTextRule(MAX_LENGTHS.code),
  unit: createTextRule(MAX_LENGTHS.code).required('required'),
  priceNet: createUnitPriceRule().required('required'),
  costNet: createUnitPriceRule().transform(defaultToZero),
  minStock: createQuantityRule({ isPositive: false }).transform(defaultToZero),
});
