import { useTranslation } from 'react-i18next';

import { OptionSheet, OrderRow, PagedList, Screen, SearchField } from '../../../components';
import { SCHEDULE_ICON } from '../../../constants/orders';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useListFilters } from '../../../hooks/common/useListFilters';
import { useOrderList } from '../../../hooks/orders/useOrders';
import { useScanAction } from '../../../hooks/scanner/useScanAction';
import OrderFilterBar from './OrderFilterBar';

const SORT_ORDERS = ['newest', 'oldest', 'due_date'];

function renderOrder(order) {
  return <OrderRow order={order} />;
}

/** Params: `filters`, with the query parameters of `GET /orders`. */
export default function OrderListScreen({ navigation }) {
  const { t } = useTranslation('orders');
  const { search, filters, isFiltered, changeFilters, clearFilters } = useListFilters();
  const scanAction = useScanAction();
  const sortSheet = useDisclosure();
  const list = useOrderList(filters);

  return (
    <Screen
      isRoot
      title={t('title')}
      actions={[
        {
          icon: SCHEDULE_ICON,
          label: t('schedule:title'),
          onPress: () => navigation.navigate('Schedule'),
        },
        { icon: 'sort', label: t('sort.title'), onPress: sortSheet.open },
      ]}
      headerContent={
        <SearchField search={search} placeholder={t('searchPlaceholder')} action={scanAction} />
      }
    >
      {(isFiltered || list.items?.length !== 0) && (
        <OrderFilterBar filters={filters} onChange={changeFilters} />
      )}
      <PagedList
        list={list}
        renderItem={renderOrder}
        emptyState={{
          icon: 'clipboard-text-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={{ label: t('new'), onPress: () => navigation.navigate('OrderEditor') }}
        onClearFilters={clearFilters}
      />
      {sortSheet.isOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={filters.sort ?? 'newest'}
          onChange={(value) => changeFilters({ sort: value })}
          onClose={sortSheet.close}
        />
      )}
    </Screen>
  );
}
