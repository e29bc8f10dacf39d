import { useTranslation } from 'react-i18next';

import {
  Amount,
  BalanceBadge,
  ChipRow,
  Column,
  FilterChip,
  ListRow,
  PagedList,
  Screen,
  SearchField,
} from '../../../components';
import { useListFilters } from '../../../hooks/common/useListFilters';
import { usePayableCategories, usePayableList } from '../../../hooks/payments/usePayables';
import { formatShortDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const STATUS_FILTERS = {
  open: { isOpen: true },
  overdue: { isOverdue: true },
  settled: { isOpen: false },
};

function PayableRow({ payable, onPress }) {
  const { supplierName, docNumber, issueDate, category, gross, paid, balance, dueDate } = payable;
  return (
    <ListRow
      icon="cart-outline"
      title={supplierName}
      subtitle={`${docNumber}\n${joinDetails(formatShortDate(issueDate), category)}`}
      trailing={
        <Column align="flex-end" gap="xs">
          <Amount value={gross} variant="bodyStrong" />
          <BalanceBadge paid={paid} balance={balance} dueDate={dueDate} />
        </Column>
      }
      onPress={onPress}
    />
  );
}

export default function PayableListScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const { search, filters, isFiltered, changeFilters, clearFilters } = useListFilters();
  const categories = usePayableCategories();
  const { status, category, q } = filters;
  const list = usePayableList({ ...STATUS_FILTERS[status], category, q });

  return (
    <Screen
      title={t('payable.listTitle')}
      headerContent={<SearchField search={search} placeholder={t('payable.searchPlaceholder')} />}
    >
      {(isFiltered || list.items?.length !== 0) && (
        <ChipRow>
          <FilterChip
            label={t('payable.status')}
            options={Object.keys(STATUS_FILTERS).map((value) => ({
              value,
              label: t(`payable.statusFilters.${value}`),
            }))}
            value={status}
            onChange={(value) => changeFilters({ status: value })}
          />
          <FilterChip
            label={t('payable.category')}
            options={categories.map((value) => ({ value, label: value }))}
            value={category}
            onChange={(value) => changeFilters({ category: value })}
          />
        </ChipRow>
      )}
      <PagedList
        list={list}
        renderItem={(payable) => (
          <PayableRow
            payable={payable}
            onPress={() => navigation.navigate('PayableDetail', { payableId: payable.id })}
          />
        )}
        emptyState={{
          icon: 'cart-outline',
          title: t('payable.emptyTitle'),
          message: t('payable.emptyMessage'),
        }}
        createAction={{
          label: t('payable.new'),
          onPress: () => navigation.navigate('PayableEditor'),
        }}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
