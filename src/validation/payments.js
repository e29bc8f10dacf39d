import { object, string } from 'yup';

import { getToday } from '../utils/dates';
import { createMoneyRule, createTextRule } from './rules';

export const paymentNoteSchema = object({ note: createTextRule() });

export const paymentSchema = paymentNoteSchema.shape({
  amount: createMoneyRule({ isPositive: true }).required('required'),
  date: string().test('maximum', 'future_date', (date) => date <= getToday()),
});
