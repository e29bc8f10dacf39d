import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSupplierList } from '../../../hooks/suppliers/useSuppliers';
import { parseNip } from '../../../utils/contactDetails';
import { useFormField } from '../../molecules/fields/useFormField';
import PickerButton from '../../molecules/PickerButton';
import RecordPicker from '../layout/RecordPicker';
import SupplierRow from './SupplierRow';
import SupplierSheet from './SupplierSheet';

/** Its value is a supplier, with at least `id` and `name`, or null. It can create one inline. */
export default function SupplierPickerField({ isOptional, disabled }) {
  const { t } = useTranslation('catalog');
  const { value, setValue, errorText } = useFormField('supplier');
  const picker = useDisclosure();
  const [newSupplierValues, setNewSupplierValues] = useState(null);

  function selectSupplier(supplier) {
    picker.close();
    setValue(supplier);
  }

  return (
    <>
      <PickerButton
        label={t('suppliers.supplier')}
        valueText={value?.name}
        icon="magnify"
        errorText={errorText}
        disabled={disabled}
        onPress={picker.open}
        onClear={isOptional ? () => setValue(null) : undefined}
      />
      {picker.isOpen && (
        <RecordPicker
          title={t('suppliers.choose')}
          searchPlaceholder={t('suppliers.searchPlaceholder')}
          useList={useSupplierList}
          renderItem={(supplier) => (
            <SupplierRow
              supplier={supplier}
              trailing={null}
              onPress={() => selectSupplier(supplier)}
            />
          )}
          emptyState={{
            icon: 'truck-delivery-outline',
            title: t('suppliers.emptyTitle'),
            message: t('suppliers.emptyMessage'),
          }}
          createAction={{
            label: t('suppliers.new'),
            onPress: (text) =>
              setNewSupplierValues(parseNip(text) ? { nip: text } : { name: text }),
          }}
          onClose={picker.close}
        />
      )}
      {newSupplierValues && (
        <SupplierSheet
          initialValues={newSupplierValues}
          onSave={selectSupplier}
          onClose={() => setNewSupplierValues(null)}
        />
      )}
    </>
  );
}
