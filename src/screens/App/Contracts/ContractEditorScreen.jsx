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
import { useForm } from '../../../hooks/common/useForm';
import { useContract, useSaveContract } from '../../../hooks/contracts/useContracts';
import { getToday } from '../../../utils/dates';
import { formatDecimalInput } from '../../../utils/formatNumbers';
import { getInitialValues } from '../../../utils/formValues';
import { contractSchema, EMPTY_CONTRACT } from '../../../validation/contracts';
import CoveredDevicesField from './CoveredDevicesField';

function ContractForm({ contract, initialCustomer = null, ...screenProps }) {
  const { t } = useTranslation('contracts');
  const form = useForm({
    initialValues: {
      ...getInitialValues({ ...EMPTY_CONTRACT, start: getToday() }, contract),
      customer: initialCustomer,
      monthlyNet: formatDecimalInput(contract?.monthlyNet),
    },
    validationSchema: contractSchema,
    onSubmit: useSaveContract(contract),
  });
  const customerId = form.values.customer?.id;

  function clearDevicesOfOtherCustomer(customer) {
    if (customer.id !== customerId) form.setFieldValue('devices', [], false);
  }

  return (
    <FormScreen
      {...screenProps}
      needsConnection
      form={form}
      submitLabel={t('save')}
      successMessage={t('saved')}
    >
      <CustomerPickerField disabled={Boolean(contract)} onChange={clearDevicesOfOtherCustomer} />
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
      <Row gap="md" align="flex-start">
        <TextField fill name="includedVisits" type="integer" label={t('fields.includedVisits')} />
        <SelectField
          fill
          name="visitPeriod"
          label={t('fields.visitPeriod')}
          options={VISIT_PERIODS.map((value) => ({ value, label: t(`visitPeriods.${value}`) }))}
        />
      </Row>
      {customerId && <CoveredDevicesField key={customerId} customerId={customerId} />}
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
