import { useTranslation } from 'react-i18next';

import { OptionSheet, OrderRow, PagedList, Screen, SearchField } from '../../../components';
import { SCHEDULE_ICON } from '../../../constants/orders';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSearch } from '../../../hooks/common/useSearch';
import { useOrderList } from '../../../hooks/orders/useOrders';
import { useScanAction } from '../../../hooks/scanner/useScanAction';
import OrderFilterBar from './OrderFilterBar';

const SORT_ORDERS = ['newest', 'oldest', 'due_date'];

function renderOrder(order) {
  return <OrderRow order={order} />;
}

/** The filters live in `route.params.filters`, so another screen can open a filtered list. */
export default function OrderListScreen({ navigation, route }) {
  const { t } = useTranslation('orders');
  const search = useSearch();
  const scanAction = useScanAction();
  const sortSheet = useDisclosure();
  const { sort, ...filters } = route.params?.filters ?? {};
  const list = useOrderList({ ...filters, sort, q: search.q });
  const isFiltered = Boolean(search.q) || Object.values(filters).some(Boolean);

  function changeFilters(changes) {
    navigation.setParams({ filters: { ...filters, sort, ...changes } });
  }

  function clearFilters() {
    search.changeText('');
    navigation.setParams({ filters: { sort } });
  }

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
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {sortSheet.isOpen && (
        <OptionSheet
          title={t('sort.title')}
          options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sort ?? 'newest'}
          onChange={(value) => changeFilters({ sort: value })}
          onClose={sortSheet.close}
        />
      )}
    </Screen>
  );
}
