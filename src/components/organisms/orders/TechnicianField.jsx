import { useTranslation } from 'react-i18next';

import { useStaff } from '../../../hooks/users/useStaff';
import SelectField from '../../molecules/fields/SelectField';
import { useFormField } from '../../molecules/fields/useFormField';

/** Edits the form's `technicianId`. Any active user can be assigned. */
export default function TechnicianField({ isOptional }) {
  const { t } = useTranslation('orders');
  const { value } = useFormField('technicianId');
  const options = useStaff()
    .filter((user) => user.active || user.id === value)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectField
      name="technicianId"
      label={t('fields.technician')}
      options={isOptional ? [{ value: null, label: t('unassigned') }, ...options] : options}
    />
  );
}
