import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/common/useForm';
import { showSnackbar } from '../../../stores/feedbackStore';
import { pdfEmailSchema } from '../../../validation/messages';
import TextField from '../../molecules/fields/TextField';
import FormSheet from '../forms/FormSheet';

/** E-mails a document as a PDF. `onSend({ recipient, body })` resolves to the queued message. */
export default function PdfEmailSheet({ documentName, customerEmail, onSend, onClose }) {
  const { t } = useTranslation('invoices');
  const form = useForm({
    initialValues: { recipient: customerEmail ?? '', body: '' },
    validationSchema: pdfEmailSchema,
    async onSubmit(values) {
      const { recipient, isSimulated } = await onSend(values);
      showSnackbar(isSimulated ? t('email.simulated') : t('email.queued', { recipient }));
    },
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      icon="email-outline"
      title={t('email.title')}
      subtitle={t('email.attachment', { number: documentName })}
      submitLabel={t('email.send')}
      onClose={onClose}
    >
      <TextField name="recipient" type="email" label={t('email.recipient')} />
      <TextField multiline name="body" label={t('email.body')} hint={t('email.bodyHint')} />
    </FormSheet>
  );
}
