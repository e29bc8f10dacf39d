import { useTranslation } from 'react-i18next';

import {
  AddressFields,
  Column,
  FormSheet,
  Notice,
  Section,
  TextField,
} from '../../../../components';
import { OWNER_ROLES } from '../../../../constants/roles';
import { useForm } from '../../../../hooks/common/useForm';
import { useCustomerWrites } from '../../../../hooks/customers/useCustomers';
import { useUpdateCompany } from '../../../../hooks/settings/useSettings';
import { useCompany, useHasRole } from '../../../../stores/sessionStore';
import { createMissingDataSchema } from '../../../../validation/invoices';

const INPUT_TYPES = { nip: 'integer', postalCode: 'postalCode', city: 'name' };

function PartySection({ title, children }) {
  return (
    <Section isMinor title={title}>
      <Column gap="md">{children}</Column>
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
      {editableCompanyFields.length > 0 && (
        <PartySection title={t('missingData.company')}>
          {includeStreet(editableCompanyFields).map((fieldName) => (
            <TextField
              key={fieldName}
              name={`company.${fieldName}`}
              type={INPUT_TYPES[fieldName]}
              label={getCompanyLabel(fieldName)}
            />
          ))}
        </PartySection>
      )}
      {customerFields.length > 0 && (
        <PartySection title={customer?.name}>
          <AddressFields prefix="customer." fieldNames={customerFields} />
        </PartySection>
      )}
    </FormSheet>
  );
}
