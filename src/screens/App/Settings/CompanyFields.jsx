import { useTranslation } from 'react-i18next';

import {
  CheckboxField,
  Column,
  Row,
  Section,
  SegmentedField,
  SelectField,
  TextField,
  VatRateField,
} from '../../../components';
import { PRICE_MODES } from '../../../constants/pricing';
import VatPeriodField from './VatPeriodField';

const LEGAL_FORMS = ['sole_trader', 'company'];
const VAT_FILINGS = ['monthly', 'quarterly', 'exempt'];
const OWNER_FIELDS = ['ownerFirstName', 'ownerLastName', 'ownerBirthDate'];

function useOptions(keyPrefix, values) {
  const { t } = useTranslation('settings');
  return values.map((value) => ({ value, label: t(`${keyPrefix}.${value}`) }));
}

function FieldGroup({ name, children }) {
  const { t } = useTranslation('settings');
  return (
    <Section title={t(`company.sections.${name}`)}>
      <Column gap="md">{children}</Column>
    </Section>
  );
}

function AddressFields({ getFieldProps }) {
  const { t } = useTranslation('settings');
  return (
    <FieldGroup name="address">
      <TextField {...getFieldProps('street')} />
      <Row gap="md" align="flex-start">
        <TextField {...getFieldProps('buildingNumber')} fill type="code" />
        <TextField {...getFieldProps('unitNumber')} fill type="code" />
      </Row>
      <Row gap="md" align="flex-start">
        <TextField {...getFieldProps('postalCode')} fill type="postalCode" />
        <TextField {...getFieldProps('city')} fill type="name" />
      </Row>
      <Row gap="md" align="flex-start">
        <TextField {...getFieldProps('commune')} fill type="name" />
        <TextField {...getFieldProps('county')} fill type="verbatim" />
      </Row>
      <TextField
        {...getFieldProps('voivodeship')}
        type="verbatim"
        hint={t('company.hints.region')}
      />
    </FieldGroup>
  );
}

function TaxFields({ form: { values, errors }, getFieldProps }) {
  const { t } = useTranslation('settings');
  // An invalid value blocks saving, so its field stays visible after the legal form changes.
  const showsOwnerFields =
    values.legalForm === 'sole_trader' || OWNER_FIELDS.some((name) => errors[name]);
  return (
    <FieldGroup name="tax">
      <SelectField
        {...getFieldProps('legalForm')}
        options={useOptions('company.legalForms', LEGAL_FORMS)}
      />
      {showsOwnerFields && (
        <>
          <TextField {...getFieldProps('ownerFirstName')} type="name" />
          <TextField {...getFieldProps('ownerLastName')} type="name" />
          <TextField
            {...getFieldProps('ownerBirthDate')}
            keyboardType="numbers-and-punctuation"
            hint={t('company.hints.ownerBirthDate')}
          />
        </>
      )}
      <TextField
        {...getFieldProps('taxOfficeCode')}
        type="integer"
        hint={t('company.hints.taxOfficeCode')}
      />
      <SelectField
        {...getFieldProps('vatFiling')}
        options={useOptions('company.vatFilings', VAT_FILINGS)}
      />
      <CheckboxField
        {...getFieldProps('hasCashRegister')}
        hint={t('company.hints.hasCashRegister')}
      />
      <VatPeriodField />
      <TextField
        {...getFieldProps('vatExemptionBasis')}
        type="verbatim"
        hint={t('company.hints.vatExemptionBasis')}
      />
    </FieldGroup>
  );
}

function SalesFields({ form: { values }, getFieldProps }) {
  const { t } = useTranslation('settings');
  return (
    <FieldGroup name="sales">
      <TextField {...getFieldProps('bankAccount')} type="code" />
      <Row gap="md" align="flex-start">
        <TextField
          {...getFieldProps('paymentTermDays')}
          fill
          type="integer"
          suffix={t('company.days')}
        />
        {values.vatFiling !== 'exempt' && (
          <VatRateField {...getFieldProps('defaultVatRate')} fill />
        )}
      </Row>
      <SegmentedField
        {...getFieldProps('defaultPriceMode')}
        options={useOptions('pricing.priceModes', PRICE_MODES)}
      />
      <TextField
        {...getFieldProps('serviceTerms')}
        multiline
        hint={t('company.hints.serviceTerms')}
      />
    </FieldGroup>
  );
}

/** The fields of the company form. `getFieldProps(name)` returns a field's name, label and mark. */
export default function CompanyFields({ form, getFieldProps }) {
  return (
    <>
      <TextField {...getFieldProps('name')} type="name" />
      <TextField {...getFieldProps('nip')} type="integer" />
      <TextField {...getFieldProps('email')} type="email" />
      <TextField {...getFieldProps('phone')} type="phone" />
      <AddressFields getFieldProps={getFieldProps} />
      <TaxFields form={form} getFieldProps={getFieldProps} />
      <SalesFields form={form} getFieldProps={getFieldProps} />
    </>
  );
}
