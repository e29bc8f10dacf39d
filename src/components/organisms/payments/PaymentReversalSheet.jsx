import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/common/useForm';
import { useReversePayment } from '../../../hooks/payments/usePayments';
import { showSnackbar } from '../../../stores/feedbackStore';
import { formatDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import { paymentNoteSchema } from '../../../validation/payments';
import Text from '../../atoms/Text';
import TextField from '../../molecules/fields/TextField';
import FormSheet from '../forms/FormSheet';

export default function PaymentReversalSheet({ payment, onClose }) {
  const { t } = useTranslation('payments');
  const reversePayment = useReversePayment(payment.id);
  const form = useForm({
    initialValues: { note: '' },
    validationSchema: paymentNoteSchema,
    async onSubmit(values) {
      await reversePayment(values);
      showSnackbar(t('reversal.recorded'));
    },
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      icon="undo-variant"
      tone="red"
      title={t(`${payment.kind}.reverse`)}
      subtitle={joinDetails(formatMoney(payment.amount), formatDate(payment.date))}
      submitLabel={t('reversal.save')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('reversal.explanation')}</Text>
      <TextField name="note" label={t('reversal.reason')} />
    </FormSheet>
  );
}
