import Big from 'big.js';

import { ApiError } from '../../services/api/errors';
import {
  createPayment,
  listPayments,
  reversePayment,
  updatePayment,
} from '../../services/api/payments';
import { formatMoney } from '../../utils/formatNumbers';
import { usePagedList } from '../common/usePagedList';
import { useRecordId } from '../common/useRecordId';
import { useServerMutation } from '../common/useServerMutation';

const PAYMENT_ENTITIES = ['payment', 'invoice', 'payable'];

export function usePaymentList(filters) {
  return usePagedList({ entity: 'payment', filters, fetchPage: listPayments });
}

/** A retry returns the payment of the first attempt, which may differ from the edited `values`. */
function checkRecordedValues(payment, values) {
  const amount = Big(payment.amount).abs();
  if (
    amount.eq(values.amount) &&
    payment.method === values.method &&
    payment.date === values.date
  ) {
    return;
  }
  const details = { amount: formatMoney(amount) };
  throw new ApiError(409, { code: 'payment_already_recorded', details });
}

/** Returns a function that records one payment, however many times it is retried. */
export function useCreatePayment() {
  const id = useRecordId();
  return useServerMutation({
    entities: PAYMENT_ENTITIES,
    mutationFn: async (values) =>
      checkRecordedValues(await createPayment({ ...values, id }), values),
  }).mutateAsync;
}

export function useReversePayment(paymentId) {
  return useServerMutation({
    entities: PAYMENT_ENTITIES,
    mutationFn: (values) => reversePayment(paymentId, values),
  }).mutateAsync;
}

export function useUpdatePayment(paymentId) {
  const { mutateAsync } = useServerMutation({
    entities: ['payment'],
    mutationFn: (values) => updatePayment(paymentId, values),
  });
  return (values) => mutateAsync(values);
}
