import { useTranslation } from 'react-i18next';

import { FormSheet, Notice, TextField } from '../../components';
import { useServerUrl } from '../../hooks/auth/useAuth';
import { useForm } from '../../hooks/common/useForm';
import { updatePreferences, usePreferencesStore } from '../../stores/preferencesStore';
import { serverAddressSchema } from '../../validation/auth';

export default function ServerAddressSheet({ onClose }) {
  const { t } = useTranslation('auth');
  const serverUrl = usePreferencesStore((state) => state.serverUrl);
  const hasServer = Boolean(useServerUrl());
  const form = useForm({
    initialValues: { serverUrl: serverUrl ?? '' },
    validationSchema: serverAddressSchema,
    onSubmit: (values) => updatePreferences(values),
  });
  return (
    <FormSheet form={form} icon="server-outline" title={t('server.title')} onClose={onClose}>
      {!hasServer && <Notice text={t('server.missing')} />}
      <TextField
        name="serverUrl"
        type="url"
        label={t('server.address')}
        hint={t(hasServer ? 'server.hint' : 'server.example')}
      />
    </FormSheet>
  );
}
