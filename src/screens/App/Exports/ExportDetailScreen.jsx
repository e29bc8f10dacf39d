import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  ErrorNotice,
  JobStatusBadge,
  ListRow,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
} from '../../../components';
import { useExport, useShareStoredFile } from '../../../hooks/exports/useExports';
import { formatInstant } from '../../../utils/dates';
import { formatFileSize, formatMoney, formatQuantity } from '../../../utils/formatNumbers';
import { FORMAT_ICONS, formatExportPeriod } from './exportFormats';

function ExportAction({ job }) {
  const { t } = useTranslation('exports');
  const navigation = useNavigation();
  const sharing = useShareStoredFile();
  if (job.status === 'failed') {
    return (
      <Button
        icon="refresh"
        label={t('generateAgain')}
        onPress={() =>
          navigation.replace('ExportEditor', { format: job.format, previousOptions: job.options })
        }
      />
    );
  }
  const isPending = job.status === 'pending';
  return (
    <Button
      needsConnection
      icon="share-variant-outline"
      label={t(isPending ? 'states.preparingFile' : 'share')}
      isLoading={isPending || sharing.isPending}
      onPress={() => sharing.mutate(job)}
    />
  );
}

function ExportDetail({ job }) {
  const { t } = useTranslation('exports');
  const {
    format,
    status,
    fileSize,
    documentCount,
    omittedCount,
    missingKsefNumberCount,
    vatSurplus,
  } = job;
  const period = formatExportPeriod(job.periodFrom, job.periodTo);
  return (
    <Screen title={t(`formats.${format}.name`)} subtitle={period}>
      <ScrollContent>
        <Card isList>
          <ListRow
            icon={FORMAT_ICONS[format]}
            title={period}
            subtitle={t(`formats.${format}.description`)}
            trailing={<JobStatusBadge status={status} />}
          />
        </Card>
        <ErrorNotice error={job.error} />
        {missingKsefNumberCount > 0 && (
          <Notice
            tone="amber"
            icon="alert-outline"
            text={t('notices.missingKsefNumbers', { count: missingKsefNumberCount })}
          />
        )}
        <Card>
          <DetailRow label={t('fields.createdAt')} value={formatInstant(job.createdAt)} />
          <DetailRow label={t('fields.warehouse')} value={job.warehouseName} />
          <DetailRow
            label={t('fields.documentCount')}
            value={documentCount !== null && formatQuantity(documentCount)}
          />
          <DetailRow
            label={t('fields.omittedCount')}
            value={omittedCount > 0 && formatQuantity(omittedCount)}
          />
          <DetailRow label={t('fields.vatSurplus')} value={vatSurplus && formatMoney(vatSurplus)} />
          <DetailRow label={t('fields.fileName')} value={job.fileName} />
          <DetailRow label={t('fields.fileSize')} value={fileSize && formatFileSize(fileSize)} />
        </Card>
        {status !== 'failed' && (
          <Notice
            tone="gray"
            text={t(status === 'pending' ? 'notices.pending' : 'notices.notSubmitted')}
          />
        )}
      </ScrollContent>
      <ActionBar>
        <ExportAction job={job} />
      </ActionBar>
    </Screen>
  );
}

export default function ExportDetailScreen({ route }) {
  const { t } = useTranslation('exports');
  return (
    <QueryBoundary query={useExport(route.params.exportId)} screenTitle={t('export')}>
      {(job) => <ExportDetail job={job} />}
    </QueryBoundary>
  );
}
