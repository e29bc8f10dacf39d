import { useTranslation } from 'react-i18next';

import { formatVatRate } from '../../../utils/formatNumbers';
import ReportTable from './ReportTable';
import SubperiodTable from './SubperiodTable';

export default function SalesTables({ report }) {
  const { t } = useTranslation('reports');
  if (report.totals.documentCount === 0) return null;
  return (
    <>
      <SubperiodTable report={report} fields={['net', 'gross']} />
      <ReportTable
        title={t('pricing.vatRate')}
        fields={['net', 'vat']}
        rows={report.rateTotals.map((row) => ({ ...row, label: formatVatRate(row.vatRate) }))}
        totals={report.totals}
      />
    </>
  );
}
