import { useTranslation } from 'react-i18next';

import { DeviceRow, PagedList, Screen, SearchField } from '../../../components';
import { useArchiveSearch } from '../../../hooks/common/useArchive';
import { useDeviceList } from '../../../hooks/devices/useDevices';

export default function DeviceListScreen({ navigation }) {
  const { t } = useTranslation('devices');
  const { search, filters, headerProps, clearFilters } = useArchiveSearch();
  return (
    <Screen
      title={t('title')}
      {...headerProps}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      <PagedList
        list={useDeviceList(filters)}
        renderItem={(device) => <DeviceRow showsOwner device={device} />}
        emptyState={{ icon: 'devices', title: t('emptyTitle'), message: t('emptyMessage') }}
        createAction={{ label: t('new'), onPress: () => navigation.navigate('DeviceEditor') }}
        isArchive={filters.isArchived}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
