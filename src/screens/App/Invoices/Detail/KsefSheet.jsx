import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormSheet, Notice, Section, TextField } from '../../../../components';
import { useForm } from '../../../../hooks/common/useForm';
import { useRecordKsefNumber, useShareKsefFile } from '../../../../hooks/invoices/useKsef';
import { showSnackbar } from '../../../../stores/feedbackStore';
import { useCompany } from '../../../../stores/sessionStore';
import { ksefNumberSchema, optionalKsefNumberSchema } from '../../../../validation/invoices';

export default function KsefSheet({ invoice, onClose }) {
  const { t } = useTranslation('invoices');
  const { isDemo } = useCompany();
  const sharing = useShareKsefFile(invoice);
  const recording = useRecordKsefNumber(invoice.id);
  const form = useForm({
    initialValues: { ksefNumber: invoice.ksefNumber ?? '' },
    validationSchema: invoice.ksefNumber ? optionalKsefNumberSchema : ksefNumberSchema,
    async onSubmit(values) {
      await recording.mutateAsync(values);
      showSnackbar(t(values.ksefNumber ? 'ksef.saved' : 'ksef.removed'));
    },
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      icon="bank-outline"
      title={t('ksef.title')}
      subtitle={invoice.number}
      submitLabel={t('ksef.save')}
      onClose={onClose}
    >
      <Notice text={t(isDemo ? 'ksef.demoNotice' : 'ksef.notice')} />
      <Section isMinor title={t('ksef.shareStep')}>
        <Button
          needsConnection
          variant="tonal"
          icon="share-variant-outline"
          label={t('ksef.share')}
          isLoading={sharing.isPending}
          onPress={sharing.mutate}
        />
      </Section>
      <ErrorNotice error={sharing.error} />
      <Section isMinor title={t('ksef.recordStep')}>
        <TextField
          name="ksefNumber"
          type="code"
          label={t('ksef.number')}
          hint={t(invoice.ksefNumber ? 'ksef.removalHint' : 'ksef.numberHint')}
        />
      </Section>
    </FormSheet>
  );
}
