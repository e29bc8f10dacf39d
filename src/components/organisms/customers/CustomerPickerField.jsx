import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useForm } from '../../../hooks/common/useForm';
import { useCustomerList, useCustomerWrites } from '../../../hooks/customers/useCustomers';
import { parseNip, parsePhone } from '../../../utils/contactDetails';
import { customerSchema, EMPTY_CUSTOMER } from '../../../validation/customers';
import { useFormField } from '../../molecules/fields/useFormField';
import PickerButton from '../../molecules/PickerButton';
import FormSheet from '../forms/FormSheet';
import RecordPicker from '../layout/RecordPicker';
import CustomerFields from './CustomerFields';
import CustomerRow from './CustomerRow';

function getSearchedField(searchText) {
  if (parseNip(searchText)) return 'nip';
  return parsePhone(searchText) ? 'phone' : 'name';
}

function NewCustomerSheet({ searchText, onCreate, onClose }) {
  const { t } = useTranslation('customers');
  const { createCustomer } = useCustomerWrites();
  const form = useForm({
    initialValues: { ...EMPTY_CUSTOMER, [getSearchedField(searchText)]: searchText },
    validationSchema: customerSchema,
    onSubmit: async (values) => onCreate(await createCustomer(values)),
  });
  return (
    <FormSheet form={form} title={t('new')} submitLabel={t('save')} onClose={onClose}>
      <CustomerFields />
    </FormSheet>
  );
}

/** Its value is a customer, with at least `id` and `name`, or null. It can create one inline. */
export default function CustomerPickerField({ label, isOptional, disabled, onChange }) {
  const { t } = useTranslation('customers');
  const { value, setValue, errorText } = useFormField('customer');
  const picker = useDisclosure();
  const [newCustomerText, setNewCustomerText] = useState(null);

  async function selectCustomer(customer) {
    picker.close();
    await setValue(customer);
    if (customer?.id !== value?.id) onChange?.();
  }

  return (
    <>
      <PickerButton
        label={label ?? t('customer')}
        valueText={value?.name}
        icon="magnify"
        errorText={errorText}
        disabled={disabled}
        onPress={picker.open}
        onClear={isOptional ? () => selectCustomer(null) : undefined}
      />
      {picker.isOpen && (
        <RecordPicker
          title={t('choose')}
          searchPlaceholder={t('searchPlaceholder')}
          useList={useCustomerList}
          renderItem={(customer) => (
            <CustomerRow
              customer={customer}
              trailing={null}
              onPress={() => selectCustomer(customer)}
            />
          )}
          emptyState={{
            icon: 'account-group-outline',
            title: t('emptyTitle'),
            message: t('emptyMessage'),
          }}
          createAction={{ label: t('new'), onPress: setNewCustomerText }}
          onClose={picker.close}
        />
      )}
      {newCustomerText !== null && (
        <NewCustomerSheet
          searchText={newCustomerText}
          onCreate={selectCustomer}
          onClose={() => setNewCustomerText(null)}
        />
      )}
    </>
  );
}
