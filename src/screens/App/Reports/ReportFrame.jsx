import { useTranslation } from 'react-i18next';

import { ActionSheet, Screen } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useShareReport } from '../../../hooks/reports/useReports';
import { formatReportPeriod } from '../../../utils/reportPeriods';

const FORMAT_ICONS = { pdf: 'file-pdf-box', csv: 'file-table-outline' };

/** A `Screen` whose header shares the report `reportName` for `period`. */
export default function ReportFrame({ reportName, period, children, ...screenProps }) {
  const { t } = useTranslation('reports');
  const sheet = useDisclosure();
  const shareReport = useShareReport(reportName, period);
  const actions = Object.entries(FORMAT_ICONS).map(([format, icon]) => ({
    icon,
    label: t(`share.${format}`),
    subtitle: formatReportPeriod(period),
    needsConnection: true,
    onPress: () => shareReport(format),
  }));

  return (
    <Screen
      {...screenProps}
      actions={[{ icon: 'share-variant-outline', label: t('share.title'), onPress: sheet.open }]}
    >
      {children}
      {sheet.isOpen && (
        <ActionSheet title={t(`${reportName}.title`)} actions={actions} onClose={sheet.close} />
      )}
    </Screen>
  );
}
