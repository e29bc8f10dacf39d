import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CustomerPickerField,
  DateField,
  FormScreen,
  QueryBoundary,
  Row,
  SelectField,
  TextField,
} from '../../../components';
import { VISIT_PERIODS } from '../../../constants/contracts';
import { VAT_RATES } from '../../../constants/pricing';
import { useDraftForm } from '../../../hooks/common/useDraft';
import { useContract, useSaveContract } from '../../../hooks/contracts/useContracts';
import { useCompany } from '../../../stores/sessionStore';
import { getDefaultPricesFrom } from '../../../utils/contracts';
import { getToday } from '../../../utils/dates';
import { formatDecimalInput, formatVatRate } from '../../../utils/formatNumbers';
import { getInitialValues } from '../../../utils/formValues';
import { contractSchema, EMPTY_CONTRACT } from '../../../validation/contracts';
import CounterPricesField from './CounterPricesField';
import CoveredDevicesField from './CoveredDevicesField';
import PricesFromField from './PricesFromField';

const MERGE_RULES = {
  linkedFields: [
    ['start', 'end'],
    ['includedVisits', 'visitPeriod'],
    ['monthlyNet', 'vatRate', 'devices', 'counterPrices', 'pricesFrom'],
  ],
};

function ContractForm({ contract, initialCustomer = null, ...screenProps }) {
  const { t } = useTranslation('contracts');
  const { defaultVatRate } = useCompany();
  const form = useDraftForm({
    draftKey: contract ? `contract:${contract.id}` : ['newContract', initialCustomer?.id].join(':'),
    hasServerValues: Boolean(contract),
    mergeRules: MERGE_RULES,
    isOnlineCreate: !contract,
    initialValues: {
      ...getInitialValues({ ...EMPTY_CONTRACT, start: getToday() }, contract),
      customer: initialCustomer,
      monthlyNet: formatDecimalInput(contract?.monthlyNet),
      pricesFrom: contract ? getDefaultPricesFrom(contract) : null,
    },
    validationSchema: contractSchema,
    onSubmit: useSaveContract(contract),
  });
  const customerId = form.values.customer?.id;

  function clearCustomerFields() {
    form.setFieldValue('devices', [], false);
    form.setFieldValue('counterPrices', [], false);
  }

  return (
    <FormScreen
      {...screenProps}
      needsConnection
      form={form}
      submitLabel={t('save')}
      successMessage={t('saved')}
      footer={contract && <PricesFromField contract={contract} />}
    >
      <CustomerPickerField disabled={Boolean(contract)} onChange={clearCustomerFields} />
      <TextField name="title" label={t('fields.title')} placeholder={t('titlePlaceholder')} />
      <Row gap="md" align="flex-start">
        <DateField fill name="start" label={t('fields.start')} />
        <DateField
          fill
          isOptional
          name="end"
          label={t('fields.end')}
          hint={!form.values.end && t('indefinite')}
        />
      </Row>
      <TextField name="monthlyNet" type="decimal" suffix="zł" label={t('fields.monthlyNet')} />
      <SelectField
        name="vatRate"
        label={t('pricing.vatRate')}
        options={[
          { value: null, label: t('defaultVatRate', { rate: formatVatRate(defaultVatRate) }) },
          ...VAT_RATES.map((value) => ({ value, label: formatVatRate(value) })),
        ]}
      />
      <Row gap="md" align="flex-start">
        <TextField fill name="includedVisits" type="integer" label={t('fields.includedVisits')} />
        <SelectField
          fill
          name="visitPeriod"
          label={t('fields.visitPeriod')}
          options={VISIT_PERIODS.map((value) => ({ value, label: t(`visitPeriods.${value}`) }))}
        />
      </Row>
      {customerId && (
        <Fragment key={customerId}>
          <CoveredDevicesField customerId={customerId} />
          <CounterPricesField customerId={customerId} coveredDevices={form.values.devices} />
        </Fragment>
      )}
    </FormScreen>
  );
}

/** Params: `contractId` to edit, or an optional `customer` for a new contract. */
export default function ContractEditorScreen({ navigation, route }) {
  const { t } = useTranslation('contracts');
  const { contractId, customer } = route.params ?? {};
  const contractQuery = useContract(contractId);

  if (!contractId) {
    return (
      <ContractForm
        title={t('new')}
        initialCustomer={customer}
        onSubmitted={({ id }) => navigation.replace('ContractDetail', { contractId: id })}
      />
    );
  }
  return (
    <QueryBoundary query={contractQuery} screenTitle={t('edit')}>
      {(contract) => (
        <ContractForm
          title={t('edit')}
          contract={contract}
          initialCustomer={{ id: contract.customerId, name: contract.customerName }}
        />
      )}
    </QueryBoundary>
  );
}
