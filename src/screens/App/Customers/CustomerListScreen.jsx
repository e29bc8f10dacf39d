import { useTranslation } from 'react-i18next';

import { CustomerRow, PagedList, Screen, SearchField } from '../../../components';
import { useArchiveSearch } from '../../../hooks/common/useArchive';
import { useCustomerList } from '../../../hooks/customers/useCustomers';

export default function CustomerListScreen({ navigation }) {
  const { t } = useTranslation('customers');
  const { search, filters, headerProps, clearFilters } = useArchiveSearch();
  const list = useCustomerList(filters);

  return (
    <Screen
      isRoot
      title={t('title')}
      {...headerProps}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      <PagedList
        list={list}
        renderItem={(customer) => (
          <CustomerRow
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        )}
        emptyState={{
          icon: 'account-group-outline',
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={{ label: t('new'), onPress: () => navigation.navigate('CustomerEditor') }}
        isArchive={filters.isArchived}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
