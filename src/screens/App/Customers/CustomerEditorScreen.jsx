import { useTranslation } from 'react-i18next';

import { CustomerFields, FormScreen, QueryBoundary } from '../../../components';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { useCustomer, useCustomerWrites } from '../../../hooks/customers/useCustomers';
import { getInitialValues } from '../../../utils/formValues';
import { customerSchema, EMPTY_CUSTOMER } from '../../../validation/customers';

const MERGE_RULES = { linkedFields: [['address', 'postalCode', 'city']] };

function CustomerForm({ customer, onSubmit, ...screenProps }) {
  const { t } = useTranslation('customers');
  const form = useDraftForm({
    draftKey: customer ? `customer:${customer.id}` : 'newCustomer',
    hasServerValues: Boolean(customer),
    mergeRules: MERGE_RULES,
    initialValues: getInitialValues(EMPTY_CUSTOMER, customer),
    validationSchema: customerSchema,
    onSubmit,
  });
  return (
    <FormScreen {...screenProps} form={form} submitLabel={t('save')} successMessage={t('saved')}>
      <CustomerFields />
    </FormScreen>
  );
}

export default function CustomerEditorScreen({ navigation, route }) {
  const { t } = useTranslation('customers');
  const customerId = route.params?.customerId;
  const customerQuery = useCustomer(customerId);
  const { createCustomer, updateCustomer } = useCustomerWrites();

  if (!customerId) {
    return (
      <CustomerForm
        title={t('new')}
        onSubmit={(values, _changes, { recordId }) => createCustomer({ ...values, id: recordId })}
        onSubmitted={({ id }) => navigation.replace('CustomerDetail', { customerId: id })}
      />
    );
  }
  return (
    <QueryBoundary query={customerQuery} screenTitle={t('edit')}>
      {(customer) => (
        <CustomerForm
          title={t('edit')}
          customer={customer}
          onSubmit={(_values, changes) => updateCustomer(customer, changes)}
        />
      )}
    </QueryBoundary>
  );
}
