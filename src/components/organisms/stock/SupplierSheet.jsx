import { useTranslation } from 'react-i18next';

import { useForm } from '../../../hooks/common/useForm';
import { useSaveSupplier } from '../../../hooks/suppliers/useSuppliers';
import { getInitialValues } from '../../../utils/formValues';
import { EMPTY_SUPPLIER, supplierSchema } from '../../../validation/suppliers';
import AddressFields from '../../molecules/fields/AddressFields';
import CheckboxField from '../../molecules/fields/CheckboxField';
import TextField from '../../molecules/fields/TextField';
import FormSheet from '../forms/FormSheet';

/** Edits `supplier`, or creates one from `initialValues`. */
export default function SupplierSheet({ supplier, initialValues, onSave, onClose }) {
  const { t } = useTranslation('catalog');
  const saveSupplier = useSaveSupplier(supplier);
  const form = useForm({
    initialValues: supplier
      ? getInitialValues({ ...EMPTY_SUPPLIER, isArchived: false }, supplier)
      : getInitialValues(EMPTY_SUPPLIER, initialValues),
    validationSchema: supplierSchema,
    onSubmit: async (values, changes, attempt) =>
      onSave(await saveSupplier(values, changes, attempt)),
  });
  return (
    <FormSheet
      needsConnection
      form={form}
      title={t(supplier ? 'suppliers.edit' : 'suppliers.new')}
      submitLabel={t('suppliers.save')}
      onClose={onClose}
    >
      <TextField name="name" type="name" label={t('suppliers.name')} />
      <TextField name="nip" type="integer" label={t('contact.nip')} />
      <AddressFields />
      {supplier && (
        <CheckboxField name="isArchived" label={t('archived')} hint={t('archivedHint')} />
      )}
    </FormSheet>
  );
}
