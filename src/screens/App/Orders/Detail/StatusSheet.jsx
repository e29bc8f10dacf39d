import { useTranslation } from 'react-i18next';

import { FormSheet, SelectField, TextField } from '../../../../components';
import { NEXT_STATUSES } from '../../../../constants/orders';
import { useForm } from '../../../../hooks/common/useForm';
import { useChangeOrderStatus } from '../../../../hooks/orders/useChangeOrderStatus';
import { cancellationSchema } from '../../../../validation/orders';

/** Chooses any status that `order` can move to, cancellation included. */
export default function StatusSheet({ order, initialStatus, onClose }) {
  const { t } = useTranslation('orders');
  const changeOrderStatus = useChangeOrderStatus(order);
  const form = useForm({
    initialValues: { status: initialStatus, reason: '' },
    validationSchema: cancellationSchema,
    onSubmit: ({ status, reason }) =>
      changeOrderStatus([status], status === 'cancelled' ? reason : null),
  });
  const isCancellation = form.values.status === 'cancelled';

  return (
    <FormSheet
      form={form}
      title={t('statusActions.change')}
      submitLabel={isCancellation ? t('statusActions.cancel') : undefined}
      onClose={onClose}
    >
      <SelectField
        name="status"
        label={t('fields.newStatus')}
        options={NEXT_STATUSES[order.status].map((value) => ({
          value,
          label: t(`statuses.${value}`),
        }))}
      />
      {isCancellation && (
        <TextField name="reason" label={t('fields.reason')} hint={t('cancellationHint')} />
      )}
    </FormSheet>
  );
}
