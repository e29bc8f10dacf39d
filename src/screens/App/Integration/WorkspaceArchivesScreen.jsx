import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  CardList,
  Icon,
  JobStatusBadge,
  ListRow,
  Screen,
  Text,
} from '../../../components';
import { useShareStoredFile } from '../../../hooks/exports/useExports';
import {
  useCreateWorkspaceArchive,
  useWorkspaceArchiveList,
} from '../../../hooks/integration/useIntegration';
import { formatInstant, formatShortDate, getBusinessDate } from '../../../utils/dates';
import { formatFileSize } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';

function ArchiveRow({ archive }) {
  const { t } = useTranslation('integration');
  const sharing = useShareStoredFile();
  const { status, sizeBytes, missingPhotoCount, expiresAt, createdAt } = archive;
  const rowProps = { icon: 'folder-zip-outline', title: formatInstant(createdAt) };
  if (status !== 'ready')
    return <ListRow {...rowProps} trailing={<JobStatusBadge status={status} />} />;

  const subtitle = joinDetails(
    formatFileSize(sizeBytes),
    t('archives.availableUntil', { date: formatShortDate(getBusinessDate(expiresAt)) }),
    missingPhotoCount > 0 && t('archives.missingPhotos', { missingPhotoCount }),
  );
  return (
    <ListRow
      {...rowProps}
      subtitle={subtitle}
      trailing={<Icon name="share-variant-outline" color="primary" />}
      disabled={sharing.isPending}
      onPress={() => sharing.mutate(archive)}
    />
  );
}

export default function WorkspaceArchivesScreen() {
  const { t } = useTranslation('integration');
  const list = useWorkspaceArchiveList();
  const creation = useCreateWorkspaceArchive();
  const isPreparing = creation.isPending || list.items?.[0]?.status === 'pending';
  return (
    <Screen title={t('archives.title')}>
      <CardList
        list={list}
        header={
          list.items?.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {t('archives.description')}
            </Text>
          )
        }
        getHeading={() => t('archives.listTitle')}
        renderItem={(archive) => <ArchiveRow archive={archive} />}
        emptyState={{
          icon: 'folder-zip-outline',
          title: t('archives.emptyTitle'),
          message: t('archives.description'),
        }}
      />
      <ActionBar>
        <Button
          needsConnection
          label={t('archives.create')}
          isLoading={isPreparing}
          onPress={creation.mutate}
        />
      </ActionBar>
    </Screen>
  );
}
