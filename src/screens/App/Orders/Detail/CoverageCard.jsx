import { useTranslation } from 'react-i18next';

import { Badge, Card, ListRow, OptionSheet } from '../../../../components';
import { COVERAGE_ICONS } from '../../../../constants/contracts';
import { OFFICE_ROLES } from '../../../../constants/roles';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useCoverageOptions } from '../../../../hooks/contracts/useCoverageOptions';
import { useDevice } from '../../../../hooks/devices/useDevices';
import { useOrderWrites } from '../../../../hooks/orders/useOrderWrites';
import { showError } from '../../../../stores/feedbackStore';
import { useHasRole } from '../../../../stores/sessionStore';
import { formatContractVisit } from '../../../../utils/contracts';
import {
  canChangeCoverage,
  exceedsIncludedVisits,
  hasInvoicedLines,
  isCovered,
} from '../../../../utils/coverage';
import ReadingsRow from './ReadingsRow';

function CoverageRow({ order }) {
  const { t } = useTranslation('contracts');
  const sheet = useDisclosure();
  const { updateOrder } = useOrderWrites(order);
  const { options, selectedOption, suggestion } = useCoverageOptions(order);
  const canChange = canChangeCoverage(order, useHasRole(OFFICE_ROLES));
  const { coverage = 'paid', contractId, contractVisit } = order;
  // After a queued change, `contractVisit` still describes the previous contract.
  const visit = contractId && contractVisit?.contractId === contractId ? contractVisit : null;

  function getSubtitle() {
    if (contractId) return visit?.contractTitle ?? selectedOption?.label;
    if (hasInvoicedLines(order)) return t('coverage.invoiced');
    return canChange && suggestion && !isCovered(order)
      ? suggestion
      : t(`coverage.hints.${coverage}`);
  }

  function changeCoverage(value) {
    const option = options.find((item) => item.value === value);
    if (option !== selectedOption) updateOrder(option.fields).catch(showError);
  }

  return (
    <>
      <ListRow
        icon={COVERAGE_ICONS[coverage]}
        tone={isCovered(order) ? 'green' : undefined}
        title={visit?.visitNumber ? formatContractVisit(visit) : t(`coverage.titles.${coverage}`)}
        subtitle={getSubtitle()}
        trailing={
          visit && exceedsIncludedVisits(visit) ? (
            <Badge tone="amber" label={t('coverage.overLimit')} />
          ) : undefined
        }
        onPress={canChange ? sheet.open : undefined}
      />
      {sheet.isOpen && (
        <OptionSheet
          title={t('coverage.title')}
          options={options}
          value={selectedOption?.value}
          onChange={changeCoverage}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

/** Who pays for the order, and the counters of its device. */
export default function CoverageCard({ order }) {
  const { data: device } = useDevice(order.deviceId);
  return (
    <Card isList>
      <CoverageRow order={order} />
      {device?.counters.length > 0 && <ReadingsRow device={device} />}
    </Card>
  );
}
