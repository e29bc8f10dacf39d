import { useTranslation } from 'react-i18next';

import { InvoiceRow, InvoiceTypeSheet, PagedList, Screen, SearchField } from '../../../components';
import { INVOICE_ICONS } from '../../../constants/invoices';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useSearch } from '../../../hooks/common/useSearch';
import { useInvoiceList } from '../../../hooks/invoices/useInvoices';
import InvoiceFilterBar from './InvoiceFilterBar';

function renderInvoice(invoice) {
  return <InvoiceRow showsCustomer invoice={invoice} />;
}

/** Params: `filters`, with the query parameters of `GET /invoices`. */
export default function InvoiceListScreen({ navigation, route }) {
  const { t } = useTranslation('invoices');
  const search = useSearch();
  const typeSheet = useDisclosure();
  const filters = route.params?.filters ?? {};
  const list = useInvoiceList({ ...filters, q: search.q });
  const isFiltered = [search.q, ...Object.values(filters)].some(Boolean);

  function clearFilters() {
    search.changeText('');
    navigation.setParams({ filters: {} });
  }

  return (
    <Screen
      isRoot
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      {(isFiltered || list.items?.length !== 0) && (
        <InvoiceFilterBar
          filters={filters}
          onChange={(changes) => navigation.setParams({ filters: { ...filters, ...changes } })}
        />
      )}
      <PagedList
        list={list}
        renderItem={renderInvoice}
        emptyState={{
          icon: INVOICE_ICONS.invoice.icon,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={{ label: t('new'), onPress: typeSheet.open }}
        onClearFilters={isFiltered ? clearFilters : undefined}
      />
      {typeSheet.isOpen && <InvoiceTypeSheet onClose={typeSheet.close} />}
    </Screen>
  );
}
