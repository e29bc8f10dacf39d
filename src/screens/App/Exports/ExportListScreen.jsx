import { useTranslation } from 'react-i18next';

import { ActionSheet, JobStatusBadge, ListRow, PagedList, Screen } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useExportList } from '../../../hooks/exports/useExports';
import { joinDetails } from '../../../utils/text';
import { FORMAT_ICONS, formatExportPeriod } from './exportFormats';

export default function ExportListScreen({ navigation }) {
  const { t } = useTranslation('exports');
  const list = useExportList();
  const formatSheet = useDisclosure();

  const formatActions = Object.entries(FORMAT_ICONS).map(([format, icon]) => ({
    icon,
    label: t(`formats.${format}.name`),
    subtitle: t(`formats.${format}.description`),
    onPress() {
      const previousOptions = list.items?.find((job) => job.format === format)?.options;
      navigation.navigate('ExportEditor', { format, previousOptions });
    },
  }));

  return (
    <Screen title={t('title')}>
      <PagedList
        list={list}
        renderItem={(job) => (
          <ListRow
            icon={FORMAT_ICONS[job.format]}
            title={t(`formats.${job.format}.name`)}
            subtitle={joinDetails(
              formatExportPeriod(job.periodFrom, job.periodTo),
              job.warehouseName,
            )}
            trailing={<JobStatusBadge status={job.status} />}
            onPress={() => navigation.navigate('ExportDetail', { exportId: job.id })}
          />
        )}
        emptyState={{
          icon: 'file-export-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={{ label: t('new'), isExtended: true, onPress: formatSheet.open }}
      />
      {formatSheet.isOpen && (
        <ActionSheet title={t('new')} actions={formatActions} onClose={formatSheet.close} />
      )}
    </Screen>
  );
}
