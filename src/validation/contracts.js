import { array, object, string } from 'yup';

import { isSameCounterName } from '../utils/counters';
import { isDeviceCovered } from '../utils/coverage';
import {
  createCountRule,
  createMoneyRule,
  createRequiredRule,
  createTextRule,
  createUnitPriceRule,
  MAX_LENGTHS,
} from './rules';

export const EMPTY_CONTRACT = {
  title: '',
  end: null,
  includedVisits: '',
  visitPeriod: 'month',
  vatRate: null,
  devices: [],
  counterPrices: [],
};

export const contractSchema = object({
  customer: createRequiredRule(),
  title: createTextRule().required('required'),
  end: string()
    .nullable()
    .test('period', 'end_before_start', (end, { parent }) => !end || end >= parent.start),
  monthlyNet: createMoneyRule().required('required'),
  includedVisits: createCountRule(),
  counterPrices: array().test('coverage', 'priced_device_not_covered', (prices, { parent }) =>
    prices.every(({ deviceId }) => isDeviceCovered(parent.devices, deviceId)),
  ),
});

export function createCounterPriceSchema(otherPrices) {
  return object({
    deviceId: createRequiredRule(),
    counterName: createTextRule(MAX_LENGTHS.code)
      .required('required')
      .test(
        'unique',
        'counter_has_price',
        (name, { parent }) =>
          !otherPrices.some(
            ({ deviceId, counterName }) =>
              deviceId === parent.deviceId && isSameCounterName(counterName, name),
          ),
      ),
    includedUnits: createCountRule(),
    unitNet: createUnitPriceRule().required('required'),
  });
}
