import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, PagedList, Row, Screen, SearchField, Text, Touchable } from '../../../components';
import { INSPECTION_ICON } from '../../../constants/orders';
import { useSearch } from '../../../hooks/common/useSearch';
import { useDueDeviceList } from '../../../hooks/inspections/useInspections';
import { spacing } from '../../../themes';
import { formatShortDate } from '../../../utils/dates';
import { getDeviceKindDetail } from '../../../utils/devices';
import { joinDetails } from '../../../utils/text';
import InspectionActions from './InspectionActions';
import ServiceDateBadge from './ServiceDateBadge';

function DueDeviceCard({ device }) {
  const navigation = useNavigation();
  return (
    <Card isList style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
        style={styles.summary}
      >
        <Row align="flex-start">
          <Text fill variant="bodyStrong" numberOfLines={2}>
            {device.customerName}
          </Text>
          <ServiceDateBadge date={device.nextServiceDate} />
        </Row>
        <Row align="flex-start">
          <Text fill variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(getDeviceKindDetail(device), device.name)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatShortDate(device.nextServiceDate)}
          </Text>
        </Row>
      </Touchable>
      <InspectionActions
        device={device}
        openOrder={device.openOrder}
        canRemind={Boolean(device.customerPhone || device.customerEmail)}
      />
    </Card>
  );
}

function renderDevice(device) {
  return <DueDeviceCard device={device} />;
}

export default function DueDeviceListScreen({ navigation }) {
  const { t } = useTranslation('schedule');
  const search = useSearch();
  return (
    <Screen
      title={t('due.title')}
      subtitle={t('due.subtitle')}
      headerContent={<SearchField search={search} placeholder={t('due.searchPlaceholder')} />}
    >
      <PagedList
        isPlain
        list={useDueDeviceList({ q: search.q })}
        renderItem={renderDevice}
        emptyState={{
          icon: INSPECTION_ICON,
          title: t('due.emptyTitle'),
          message: t('due.emptyMessage'),
          action: {
            variant: 'outlined',
            label: t('due.showDevices'),
            onPress: () => navigation.navigate('Devices'),
          },
        }}
        onClearFilters={search.q ? () => search.changeText('') : undefined}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  summary: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
