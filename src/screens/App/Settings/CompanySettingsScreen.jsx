import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, Notice } from '../../../components';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { useUpdateCompany } from '../../../hooks/settings/useSettings';
import { useCompany } from '../../../stores/sessionStore';
import { formatPhone } from '../../../utils/contactDetails';
import { formatDate } from '../../../utils/dates';
import {
  getDefaultVatPeriodOffset,
  getVatPeriodStart,
  hasVatSettingChanges,
} from '../../../utils/vatSettings';
import { companySchema } from '../../../validation/settings';
import CompanyFields from './CompanyFields';

const CHOICE_FIELDS = [
  'legalForm',
  'vatFiling',
  'defaultVatRate',
  'defaultPriceMode',
  'hasCashRegister',
];

const MERGE_RULES = {
  linkedFields: [
    ['street', 'buildingNumber', 'unitNumber', 'postalCode', 'city'],
    ['vatFiling', 'vatExemptionBasis', 'defaultVatRate'],
  ],
};

function getFormValues(company) {
  const { phone, ownerBirthDate, bankAccount } = company;
  return {
    ...mapValues(companySchema.fields, (_rule, name) => String(company[name] ?? '')),
    ...pick(company, CHOICE_FIELDS),
    vatPeriodOffset: getDefaultVatPeriodOffset(company),
    phone: phone ? formatPhone(phone) : '',
    ownerBirthDate: ownerBirthDate ? formatDate(ownerBirthDate, 'dd.MM.yyyy') : '',
    bankAccount: bankAccount?.replace(/.{4}(?!$)/g, '$& ') ?? '',
  };
}

function buildCompanyFields(values, changedValues, savedValues) {
  const fields = omit(changedValues, 'vatPeriodOffset');
  if (values.vatPeriodOffset !== null && hasVatSettingChanges(values, savedValues)) {
    fields.vatSettingsFrom = getVatPeriodStart(values, savedValues, values.vatPeriodOffset);
  }
  return fields;
}

/**
 * `missingFields` names the fields that a refusal listed. Each is marked until it is edited, and
 * none blocks saving, so the owner can enter the values that they have at hand.
 */
export default function CompanySettingsScreen({ route }) {
  const { t } = useTranslation('settings');
  const missingFields = route.params?.missingFields ?? [];
  const company = useCompany();
  const companyUpdate = useUpdateCompany();
  const [initialValues] = useState(() => getFormValues(company));
  const form = useDraftForm({
    draftKey: 'company',
    hasServerValues: true,
    mergeRules: MERGE_RULES,
    initialValues,
    validationSchema: companySchema,
    onSubmit: (values, changedValues) =>
      companyUpdate.mutateAsync(buildCompanyFields(values, changedValues, initialValues)),
  });
  const { values } = form;
  const markedFields = missingFields.filter((name) => values[name] === initialValues[name]);
  const getLabel = (name) => t(`company.fields.${name}`);

  function getFieldProps(name) {
    const errorText = t(values[name] ? 'fieldErrors.unknown' : 'fieldErrors.required');
    return { name, label: getLabel(name), ...(markedFields.includes(name) && { errorText }) };
  }

  return (
    <FormScreen
      form={form}
      needsConnection
      title={t('company.title')}
      successMessage={t('company.saved')}
    >
      {missingFields.length > 0 && (
        <Notice
          tone="amber"
          icon="alert-outline"
          text={t('company.missingFields', { fieldList: missingFields.map(getLabel).join(', ') })}
        />
      )}
      <CompanyFields form={form} getFieldProps={getFieldProps} />
    </FormScreen>
  );
}
