import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useCreateApiKey } from '../../../hooks/integration/useIntegration';
import { apiKeySchema } from '../../../validation/integration';

export default function NewApiKeySheet({ onCreate, onClose }) {
  const { t } = useTranslation('integration');
  const creation = useCreateApiKey();
  const form = useForm({
    initialValues: { name: t('keys.defaultName') },
    validationSchema: apiKeySchema,
    // No client-generated id: a repeated create could not return the secret again.
    onSubmit: async (values) => onCreate(await creation.mutateAsync(values)),
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      icon="key-outline"
      title={t('keys.new')}
      submitLabel={t('keys.create')}
      onClose={onClose}
    >
      <TextField name="name" label={t('keys.name')} hint={t('keys.accessWarning')} />
    </FormSheet>
  );
}
