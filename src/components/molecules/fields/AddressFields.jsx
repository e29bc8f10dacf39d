import { useTranslation } from 'react-i18next';

import Row from '../../atoms/Row';
import TextField from './TextField';

const FIELDS = {
  address: { labelKey: 'contact.street' },
  postalCode: { labelKey: 'contact.postalCode', type: 'postalCode', fill: true },
  city: { labelKey: 'contact.city', type: 'name', fill: true },
};

/** The `fieldNames` of a postal address. `prefix` is their path in the form, such as "buyer.". */
export default function AddressFields({ prefix = '', fieldNames = Object.keys(FIELDS) }) {
  const { t } = useTranslation();
  const [street, postalCode, city] = Object.entries(FIELDS).map(
    ([name, { labelKey, ...props }]) =>
      fieldNames.includes(name) && (
        <TextField key={name} {...props} name={prefix + name} label={t(labelKey)} />
      ),
  );
  return (
    <>
      {street}
      {(postalCode || city) && (
        <Row gap="md" align="flex-start">
          {postalCode}
          {city}
        </Row>
      )}
    </>
  );
}
