import { useTranslation } from 'react-i18next';

import { findCoverageError, getVisitDate } from '../../utils/coverage';
import { formatDate, getBusinessDate, getToday } from '../../utils/dates';
import { isUnderWarranty } from '../../utils/devices';
import { useDevice } from '../devices/useDevices';
import { useCustomerContracts } from './useContracts';

/**
 * Lists the coverage that `order`, stored or still in its form, can have. An option's `fields` are
 * the order's fields that select it. `suggestion` says why the order may not be a paid one.
 */
export function useCoverageOptions(order) {
  const { t } = useTranslation('contracts');
  const { customerId, deviceId, createdAt, contractId, coverage = 'paid' } = order;
  const warrantyEnd = useDevice(deviceId).data?.warrantyEnd;
  const contracts = useCustomerContracts(customerId);

  const intakeDate = createdAt ? getBusinessDate(createdAt) : getToday();
  const warrantyText =
    isUnderWarranty({ warrantyEnd }, intakeDate) &&
    t('coverage.warrantyUntil', { date: formatDate(warrantyEnd) });
  const contractOptions = contracts
    .map((contract) => ({
      value: contract.id,
      label: contract.title,
      subtitle: t('coverage.hints.contract'),
      fields: { coverage: 'contract', contractId: contract.id },
      errorCode: findCoverageError(contract, { deviceId, date: getVisitDate(order) }),
    }))
    .filter(({ value, errorCode }) => !errorCode || value === contractId);
  const hasContract = contractOptions.some(({ errorCode }) => !errorCode);
  const basicOptions = ['paid', 'warranty'].map((value) => ({
    value,
    label: t(`coverage.${value}`),
    subtitle: t(`coverage.hints.${value}`),
    fields: { coverage: value, contractId: null },
  }));
  const options = [...basicOptions, ...contractOptions];

  return {
    options,
    selectedOption: options.find(({ value }) => value === (contractId ?? coverage)),
    suggestion: warrantyText || (hasContract && t('coverage.contractAvailable')),
  };
}
