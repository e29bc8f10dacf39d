import { object } from 'yup';

import { createQuantityRule, createTextRule, createUnitPriceRule, MAX_LENGTHS } from './rules';

export const warehouseSchema = object({ name: createTextRule().required('required') });

export const stockDetailsSchema = object({
  referenceNumber: createTextRule(),
  note: createTextRule(MAX_LENGTHS.longText),
});

export function createStockLineSchema(type) {
  return object({
    qty: createQuantityRule({ isPositive: type !== 'INW' }).required('required'),
    unitCost: createUnitPriceRule(),
  });
}
