import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, OrderPlanSheet, OrderRow, PagedList, Screen } from '../../../components';
import { LOCATION_ICONS } from '../../../constants/orders';
import { useUnscheduledOrders } from '../../../hooks/schedule/useSchedule';

const LOCATIONS = ['mobile', 'workshop'];

/** Params: the `proposal` for `OrderPlanSheet`, and `closesOnSave` to plan only one order. */
export default function UnscheduledOrderListScreen({ navigation, route }) {
  const { t } = useTranslation('schedule');
  const { proposal, closesOnSave } = route.params;
  const [location, setLocation] = useState('mobile');
  const [selectedOrder, setSelectedOrder] = useState(null);

  return (
    <Screen title={t('unscheduled.title')} subtitle={t('unscheduled.subtitle')}>
      <ChipRow>
        {LOCATIONS.map((value) => (
          <Chip
            key={value}
            icon={LOCATION_ICONS[value]}
            label={t(`orders:locations.${value}`)}
            isSelected={value === location}
            onPress={() => setLocation(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={useUnscheduledOrders(location)}
        renderItem={(order) => <OrderRow order={order} showsFault onSelect={setSelectedOrder} />}
        emptyState={{
          icon: 'calendar-check-outline',
          tone: 'green',
          title: t('unscheduled.emptyTitle'),
          message: t('unscheduled.emptyMessage'),
        }}
      />
      {selectedOrder && (
        <OrderPlanSheet
          order={selectedOrder}
          proposal={proposal}
          onSaved={closesOnSave ? navigation.goBack : undefined}
          onClose={() => setSelectedOrder(null)}
        />
      )}
    </Screen>
  );
}
