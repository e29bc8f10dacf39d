import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import ReportTable from './ReportTable';
import SubperiodTable from './SubperiodTable';

const ITEM_SIGNS = { salesNet: 1, partsCost: -1, payablesCost: -1, commissionAmount: -1 };

export default function ServiceResultTables({ report }) {
  const { t } = useTranslation('reports');
  return (
    <>
      <ReportTable
        title={t('columns.item')}
        fields={['amount']}
        rows={Object.entries(ITEM_SIGNS).map(([field, sign]) => ({
          label: t(`items.${field}`),
          amount: Big(report.totals[field]).times(sign).toFixed(2),
        }))}
        totals={{ label: t('fields.result'), amount: report.totals.result }}
      />
      <SubperiodTable report={report} fields={['salesNet', 'result']} />
    </>
  );
}
