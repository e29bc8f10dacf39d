import omit from 'lodash/omit';
import { useTranslation } from 'react-i18next';

import { CheckboxField, FormSheet, TechnicianField, TextField } from '../../../components';
import { useForm } from '../../../hooks/common/useForm';
import { useSaveWarehouse } from '../../../hooks/stock/useWarehouses';
import { showSnackbar } from '../../../stores/feedbackStore';
import { getInitialValues } from '../../../utils/formValues';
import { warehouseSchema } from '../../../validation/stock';

const EMPTY_WAREHOUSE = { name: '', isVan: false, technicianId: null, isArchived: false };

/** Only a van has a technician. */
function clearTechnician(fields) {
  return fields.isVan === false ? { ...fields, technicianId: null } : fields;
}

/** Edits `warehouse`, or creates one. */
export default function WarehouseSheet({ warehouse, onClose }) {
  const { t } = useTranslation('stock');
  const saveWarehouse = useSaveWarehouse(warehouse);
  const form = useForm({
    initialValues: getInitialValues(EMPTY_WAREHOUSE, warehouse),
    validationSchema: warehouseSchema,
    async onSubmit(values, changes, attempt) {
      await saveWarehouse(
        clearTechnician(omit(values, 'isArchived')),
        clearTechnician(changes),
        attempt,
      );
      showSnackbar(t('warehouses.saved'));
    },
  });

  return (
    <FormSheet
      needsConnection
      form={form}
      title={t(warehouse ? 'warehouses.edit' : 'warehouses.new')}
      submitLabel={t('warehouses.save')}
      onClose={onClose}
    >
      <TextField name="name" label={t('pricing.name')} />
      {!warehouse?.isMain && (
        <CheckboxField name="isVan" label={t('warehouses.van')} hint={t('warehouses.vanHint')} />
      )}
      {form.values.isVan && <TechnicianField isOptional />}
      {warehouse && !warehouse.isMain && (
        <CheckboxField
          name="isArchived"
          label={t('catalog:archived')}
          hint={t('catalog:archivedHint')}
        />
      )}
    </FormSheet>
  );
}
