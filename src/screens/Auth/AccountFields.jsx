import { useTranslation } from 'react-i18next';

import { Icon, TextField } from '../../components';

/** The fields of `accountSchema`. */
export default function AccountFields() {
  const { t } = useTranslation('auth');
  return (
    <>
      <TextField
        name="workspaceCode"
        type="verbatim"
        label={t('workspaceCode')}
        trailing={<Icon name="domain" />}
      />
      <TextField name="email" type="email" autoComplete="username" label={t('contact.email')} />
    </>
  );
}
