import { useTranslation } from 'react-i18next';

import { useReportPeriod } from '../../../hooks/reports/useReportPeriod';
import ReportFrame from './ReportFrame';
import ReportView from './ReportView';

const REPORT_NAME = 'technician-settlement';

/** The settlement as a technician sees it: the server returns only their own row. */
export default function OwnSettlementScreen() {
  const { t } = useTranslation('reports');
  const periodSelection = useReportPeriod('month');
  return (
    <ReportFrame
      title={t('ownSettlement')}
      reportName={REPORT_NAME}
      period={periodSelection.period}
    >
      <ReportView reportName={REPORT_NAME} periodSelection={periodSelection} />
    </ReportFrame>
  );
}
