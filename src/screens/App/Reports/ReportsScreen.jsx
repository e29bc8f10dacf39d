import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TopTabs } from '../../../components';
import { useReportPeriod } from '../../../hooks/reports/useReportPeriod';
import { REPORT_DEFINITIONS } from './reportDefinitions';
import ReportFrame from './ReportFrame';
import ReportView from './ReportView';

function ReportTab({ reportName, periodSelection, onFocus }) {
  useFocusEffect(useCallback(() => onFocus(reportName), [onFocus, reportName]));
  return <ReportView reportName={reportName} periodSelection={periodSelection} />;
}

export default function ReportsScreen() {
  const { t } = useTranslation('reports');
  const periodSelection = useReportPeriod('sixMonths');
  const [activeName, setActiveName] = useState('sales');
  const tabs = Object.entries(REPORT_DEFINITIONS).map(([name, { icon }]) => ({
    name,
    icon,
    label: t(`${name}.tab`),
    content: (
      <ReportTab reportName={name} periodSelection={periodSelection} onFocus={setActiveName} />
    ),
  }));
  return (
    <ReportFrame
      hasBanner={false}
      title={t('title')}
      reportName={activeName}
      period={periodSelection.period}
    >
      <TopTabs tabs={tabs} />
    </ReportFrame>
  );
}
