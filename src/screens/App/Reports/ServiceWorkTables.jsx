import { useTranslation } from 'react-i18next';

import { Row, StatTile } from '../../../components';
import { formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import ReportTable from './ReportTable';

const COUNT_FIELDS = ['openedCount', 'closedCount'];

export default function ServiceWorkTables({ report: { rows, locationTotals, totals } }) {
  const { t } = useTranslation('reports');
  if (rows.length === 0) return null;

  const formatLocation = ({ location }) => t(`orders:locations.${location}`);
  const formatTurnaround = ({ averageTurnaroundDays }) =>
    averageTurnaroundDays && t('work.turnaround', { days: formatQuantity(averageTurnaroundDays) });

  function buildRow(work, label, summary) {
    const amounts = t('work.amounts', {
      labour: formatMoney(work.labourNet),
      parts: formatMoney(work.partsNet),
    });
    return { ...work, label, details: [summary, amounts].filter(Boolean).join('\n') };
  }

  return (
    <>
      <Row gap="md" align="stretch">
        <StatTile
          icon="wrench-outline"
          tone="teal"
          label={t('work.labourNet')}
          value={formatMoney(totals.labourNet)}
        />
        <StatTile
          icon="package-variant-closed"
          tone="violet"
          label={t('work.partsNet')}
          value={formatMoney(totals.partsNet)}
        />
      </Row>
      <ReportTable
        title={t('columns.location')}
        fields={COUNT_FIELDS}
        rows={locationTotals.map((work) =>
          buildRow(work, formatLocation(work), formatTurnaround(work)),
        )}
        totals={{ ...totals, details: formatTurnaround(totals) }}
      />
      <ReportTable
        title={t('orders:fields.technician')}
        fields={COUNT_FIELDS}
        rows={rows.map((work) =>
          buildRow(
            work,
            work.technicianName ?? t('orders:unassigned'),
            joinDetails(formatLocation(work), formatTurnaround(work)),
          ),
        )}
        totals={totals}
      />
    </>
  );
}
