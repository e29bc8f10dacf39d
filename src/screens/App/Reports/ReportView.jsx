import { useTranslation } from 'react-i18next';

import { QueryBoundary, ScrollContent, Text } from '../../../components';
import { useReport } from '../../../hooks/reports/useReports';
import PeriodSelector from './PeriodSelector';
import { REPORT_DEFINITIONS } from './reportDefinitions';
import ReportSummary from './ReportSummary';

export default function ReportView({ reportName, periodSelection }) {
  const { t } = useTranslation('reports');
  const query = useReport(reportName, periodSelection.period);
  const { Tables } = REPORT_DEFINITIONS[reportName];
  return (
    <ScrollContent isRefreshable>
      <PeriodSelector selection={periodSelection} />
      <QueryBoundary query={query}>
        {(report) => (
          <>
            <ReportSummary reportName={reportName} report={report} />
            <Tables report={report} />
            <Text variant="small" color="textSecondary">
              {t(`${reportName}.note`)}
            </Text>
          </>
        )}
      </QueryBoundary>
    </ScrollContent>
  );
}
