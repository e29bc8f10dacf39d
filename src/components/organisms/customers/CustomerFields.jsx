import { useTranslation } from 'react-i18next';

import AddressFields from '../../molecules/fields/AddressFields';
import TextField from '../../molecules/fields/TextField';

/** The fields of `customerSchema`. */
export default function CustomerFields() {
  const { t } = useTranslation('customers');
  return (
    <>
      <TextField name="name" type="name" label={t('nameLabel')} />
      <TextField name="phone" type="phone" label={t('contact.phone')} />
      <TextField name="email" type="email" label={t('contact.email')} />
      <TextField name="nip" type="integer" label={t('contact.nip')} hint={t('nipHint')} />
      <AddressFields />
    </>
  );
}
