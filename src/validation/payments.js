import { object, string } from 'yup';

import { getToday } from '../utils/dates';
import { createMoneyRule, createTextRule } from './rules';

export const reversalSchema = object({ note: createTextRule() });

export const paymentSchema = reversalSchema.shape({
  amount: createMoneyRule({ isPositive: true }).required('required'),
  date: string().test('maximum', 'future_date', (date) => date <= getToday()),
});
