import { useTranslation } from 'react-i18next';

import { FormSheet, TextField } from '../../components';
import { useForm } from '../../hooks/common/useForm';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { serverAddressSchema } from '../../validation/auth';

export default function ServerAddressSheet({ onClose }) {
  const { t } = useTranslation('auth');
  const serverUrl = usePreferencesStore((state) => state.serverUrl);
  const form = useForm({
    initialValues: { serverUrl: serverUrl ?? '' },
    validationSchema: serverAddressSchema,
    onSubmit: (values) => updatePreferences(values),
  });
  return (
    <FormSheet form={form} icon="server-outline" title={t('server.title')} onClose={onClose}>
      <TextField name="serverUrl" type="url" label={t('server.address')} hint={t('server.hint')} />
    </FormSheet>
  );
}
