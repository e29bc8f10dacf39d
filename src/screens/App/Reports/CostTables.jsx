import { useTranslation } from 'react-i18next';

import ReportTable from './ReportTable';

export default function CostTables({ report: { rows, totals } }) {
  const { t } = useTranslation('reports');
  return (
    <>
      <ReportTable
        title={t('columns.item')}
        fields={['amount']}
        rows={['partsCost', 'payablesCost'].map((field) => ({
          label: t(`items.${field}`),
          amount: totals[field],
        }))}
        totals={{ amount: totals.totalCost }}
      />
      <ReportTable
        title={t('columns.category')}
        fields={['amount']}
        rows={rows
          .filter(({ kind }) => kind === 'payables')
          .map(({ category, totalCost }) => ({ label: category, amount: totalCost }))}
        totals={{ amount: totals.payablesCost }}
      />
    </>
  );
}
