import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../../../components';
import { useForm } from '../../../../hooks/common/useForm';
import { useEmailInvoice } from '../../../../hooks/invoices/useInvoiceActions';
import { showSnackbar } from '../../../../stores/feedbackStore';
import { invoiceEmailSchema } from '../../../../validation/invoices';

export default function EmailSheet({ invoice, onClose }) {
  const { t } = useTranslation('invoices');
  const emailing = useEmailInvoice(invoice.id);
  const form = useForm({
    initialValues: { recipient: invoice.customerEmail ?? '', body: '' },
    validationSchema: invoiceEmailSchema,
    async onSubmit(values) {
      const { recipient, isSimulated } = await emailing.mutateAsync(values);
      showSnackbar(isSimulated ? t('email.simulated') : t('email.queued', { recipient }));
    },
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      icon="email-outline"
      title={t('email.title')}
      subtitle={t('email.attachment', { number: invoice.number })}
      submitLabel={t('email.send')}
      onClose={onClose}
    >
      <TextField name="recipient" type="email" label={t('email.recipient')} />
      <TextField multiline name="body" label={t('email.body')} hint={t('email.bodyHint')} />
    </FormSheet>
  );
}
