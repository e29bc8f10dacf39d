import { useTranslation } from 'react-i18next';

import { Amount, Card, LineRow } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import ContractHeading from './ContractHeading';

/** Leaves out the year, which the screen's header shows. */
function formatDays(...dates) {
  return dates.map((date) => formatDate(date, 'd MMM')).join(' – ');
}

function FeeRow({ fee: { dateFrom, dateTo, monthlyNet, net } }) {
  const { t } = useTranslation('contracts');
  const proration = net !== monthlyNet && t('billing.prorated', { fee: formatMoney(monthlyNet) });
  return (
    <LineRow
      title={t('billing.fee')}
      subtitle={joinDetails(formatDays(dateFrom, dateTo), proration)}
    >
      <Amount value={net} />
    </LineRow>
  );
}

function UsageRow({ usage, showsDevice }) {
  const { t } = useTranslation('contracts');
  const calculation = t(
    usage.unitCount > usage.allowance ? 'billing.excessUsage' : 'billing.includedUsage',
    {
      unitCount: formatQuantity(usage.unitCount),
      allowance: formatQuantity(usage.allowance),
      price: formatMoney(usage.unitNet),
    },
  );
  const readings = joinDetails(
    formatDays(usage.readFrom, usage.readTo),
    t('billing.lastValue', { value: formatQuantity(usage.lastValue) }),
  );
  return (
    <LineRow
      title={joinDetails(
        usage.counterName,
        showsDevice && joinDetails(usage.deviceName, usage.deviceSerial),
      )}
      subtitle={`${calculation}\n${readings}`}
    >
      <Amount value={usage.net} />
    </LineRow>
  );
}

/** The invoice that a run would draft for one contract. */
export default function CalculationCard({ item }) {
  const { t } = useTranslation('contracts');
  const hasSeveralDevices = new Set(item.usages.map(({ deviceId }) => deviceId)).size > 1;
  return (
    <Card isList>
      <ContractHeading item={item} />
      {item.fees.map((fee) => (
        <FeeRow key={fee.dateFrom} fee={fee} />
      ))}
      {item.usages.map((usage) => (
        <UsageRow key={usage.counterId} usage={usage} showsDevice={hasSeveralDevices} />
      ))}
      <LineRow
        title={t('billing.netTotal')}
        subtitle={t('billing.grossTotal', { total: formatMoney(item.totalGross) })}
      >
        <Amount value={item.totalNet} variant="heading" />
      </LineRow>
    </Card>
  );
}
