import { useTranslation } from 'react-i18next';

import { Column, FormSheet, Notice, Section, TextField } from '../../../../components';
import { OWNER_ROLES } from '../../../../constants/roles';
import { useForm } from '../../../../hooks/common/useForm';
import { useCustomerWrites } from '../../../../hooks/customers/useCustomers';
import { useUpdateCompany } from '../../../../hooks/settings/useSettings';
import { useCompany, useHasRole } from '../../../../stores/sessionStore';
import { createMissingDataSchema } from '../../../../validation/invoices';

const INPUT_TYPES = { nip: 'integer', postalCode: 'postalCode', city: 'name' };
const CUSTOMER_LABEL_KEYS = {
  address: 'contact.street',
  postalCode: 'contact.postalCode',
  city: 'contact.city',
};

function PartyFields({ party, title, fieldNames, getLabel }) {
  if (fieldNames.length === 0) return null;
  return (
    <Section isMinor title={title}>
      <Column gap="md">
        {fieldNames.map((fieldName) => (
          <TextField
            key={fieldName}
            name={`${party}.${fieldName}`}
            type={INPUT_TYPES[fieldName]}
            label={getLabel(fieldName)}
          />
        ))}
      </Column>
    </Section>
  );
}

/** The server does not require `street`, because a rural address has none. */
function includeStreet(companyFields) {
  return companyFields.flatMap((name) => (name === 'buildingNumber' ? ['street', name] : name));
}

function buildEmptyValues(fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, '']));
}

/** Asks for the fields that a `missing_invoice_data` refusal names. */
export default function MissingDataSheet({
  companyFields,
  customerFields,
  customer,
  onSaved,
  onClose,
}) {
  const { t } = useTranslation('invoices');
  const { street } = useCompany();
  const isOwner = useHasRole(OWNER_ROLES);
  const companyUpdate = useUpdateCompany();
  const { updateCustomer } = useCustomerWrites();
  const editableCompanyFields = isOwner ? companyFields : [];
  const needsOwner = !isOwner && companyFields.length > 0;
  const getCompanyLabel = (fieldName) => t(`settings:company.fields.${fieldName}`);

  const form = useForm({
    initialValues: {
      company: { ...buildEmptyValues(editableCompanyFields), street },
      customer: buildEmptyValues(customerFields),
    },
    validationSchema: createMissingDataSchema(editableCompanyFields, customerFields),
    async onSubmit(_values, changes) {
      if (changes.company) await companyUpdate.mutateAsync(changes.company);
      if (changes.customer) await updateCustomer(customer, changes.customer);
      if (!needsOwner) onSaved();
    },
  });

  return (
    <FormSheet
      needsConnection
      form={form}
      icon="card-account-details-outline"
      tone="amber"
      title={t('missingData.title')}
      subtitle={t('missingData.subtitle')}
      submitLabel={t(needsOwner ? 'actions.done' : 'missingData.submit')}
      onClose={onClose}
    >
      {needsOwner && (
        <Notice
          tone="amber"
          text={t('missingData.askOwner', {
            fields: companyFields.map(getCompanyLabel).join(', '),
          })}
        />
      )}
      <PartyFields
        party="company"
        title={t('missingData.company')}
        fieldNames={includeStreet(editableCompanyFields)}
        getLabel={getCompanyLabel}
      />
      <PartyFields
        party="customer"
        title={customer?.name}
        fieldNames={customerFields}
        getLabel={(fieldName) => t(CUSTOMER_LABEL_KEYS[fieldName])}
      />
    </FormSheet>
  );
}
