import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PAYMENT_METHOD_ICONS } from '../../../constants/payments';
import { useForm } from '../../../hooks/common/useForm';
import { useCreatePayment } from '../../../hooks/payments/usePayments';
import { showSnackbar } from '../../../stores/feedbackStore';
import { getToday } from '../../../utils/dates';
import { formatDecimalInput, formatMoney } from '../../../utils/formatNumbers';
import { parseDecimal } from '../../../utils/money';
import { paymentSchema } from '../../../validation/payments';
import DateField from '../../molecules/fields/DateField';
import SegmentedField from '../../molecules/fields/SegmentedField';
import TextField from '../../molecules/fields/TextField';
import Notice from '../../molecules/Notice';
import FormSheet from '../forms/FormSheet';

/** Records a payment on `invoiceId` or `payableId`, or a refund if `balance` is negative. */
export default function PaymentSheet({ invoiceId, payableId, balance, defaultMethod, onClose }) {
  const { t } = useTranslation('payments');
  const createPayment = useCreatePayment();
  // `balance` is live, and a change of its sign must not turn a typed payment into a refund.
  const [kind] = useState(Big(balance).lt(0) ? 'refund' : 'payment');
  const signedAmount = Big(balance).times(kind === 'refund' ? -1 : 1);
  const remainingAmount = signedAmount.gt(0) ? signedAmount : Big(0);
  const form = useForm({
    initialValues: {
      amount: formatDecimalInput(remainingAmount.toFixed(2)),
      method: defaultMethod ?? 'transfer',
      date: getToday(),
      note: '',
    },
    validationSchema: paymentSchema,
    async onSubmit(values) {
      await createPayment({ ...values, kind, invoiceId, payableId });
      showSnackbar(t(`${kind}.recorded`, { amount: formatMoney(values.amount) }));
    },
  });
  const excessAmount = Big(parseDecimal(form.values.amount) ?? 0).minus(remainingAmount);
  const methodOptions = Object.entries(PAYMENT_METHOD_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`methods.${value}`),
  }));

  return (
    <FormSheet
      needsConnection
      form={form}
      title={t(`${kind}.record`)}
      subtitle={t(`${kind}.remaining`, { amount: formatMoney(remainingAmount) })}
      submitLabel={t(`${kind}.save`)}
      onClose={onClose}
    >
      <TextField name="amount" type="decimal" suffix="zł" label={t('fields.amount')} />
      {excessAmount.gt(0) && !form.isSubmitting && (
        <Notice tone="amber" text={t(`${kind}.excess`, { amount: formatMoney(excessAmount) })} />
      )}
      <SegmentedField
        isLabelHidden
        name="method"
        label={t('fields.method')}
        options={methodOptions}
      />
      <DateField name="date" label={t('fields.date')} />
      <TextField name="note" label={t('fields.note')} />
    </FormSheet>
  );
}
