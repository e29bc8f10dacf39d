import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/common/useForm';
import { useUpdatePayment } from '../../../hooks/payments/usePayments';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import { paymentNoteSchema } from '../../../validation/payments';
import TextField from '../../molecules/fields/TextField';
import FormSheet from '../forms/FormSheet';

export default function PaymentNoteSheet({ payment, onClose }) {
  const { t } = useTranslation('payments');
  const form = useForm({
    initialValues: { note: payment.note ?? '' },
    validationSchema: paymentNoteSchema,
    onSubmit: useUpdatePayment(payment.id),
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      title={t(`${payment.kind}.name`)}
      subtitle={joinDetails(formatMoney(payment.amount), formatDate(payment.date))}
      onClose={onClose}
    >
      <TextField name="note" label={t('fields.note')} hint={t('list.noteHint')} />
    </FormSheet>
  );
}
