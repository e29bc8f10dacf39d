import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../../utils/dates';
import { formatReportPeriod } from '../../../utils/reportPeriods';
import ReportTable from './ReportTable';

/** The subperiods of `report`, the newest first, without the empty ones that have not begun. */
export default function SubperiodTable({ report: { rows, totals }, fields }) {
  const { t } = useTranslation('reports');
  const visibleRows = rows
    .filter((row) => row.dateFrom <= getToday() || fields.some((field) => !Big(row[field]).eq(0)))
    .map((row) => ({ ...row, label: formatReportPeriod(row) }))
    .reverse();
  return (
    <ReportTable title={t('columns.period')} fields={fields} rows={visibleRows} totals={totals} />
  );
}
