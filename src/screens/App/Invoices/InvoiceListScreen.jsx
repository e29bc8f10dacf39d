import { useTranslation } from 'react-i18next';

import { InvoiceRow, InvoiceTypeSheet, PagedList, Screen, SearchField } from '../../../components';
import { INVOICE_ICONS } from '../../../constants/invoices';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useListFilters } from '../../../hooks/common/useListFilters';
import { useInvoiceList } from '../../../hooks/invoices/useInvoices';
import InvoiceFilterBar from './InvoiceFilterBar';

function renderInvoice(invoice) {
  return <InvoiceRow showsCustomer invoice={invoice} />;
}

/** Params: `filters`, with the query parameters of `GET /invoices`. */
export default function InvoiceListScreen() {
  const { t } = useTranslation('invoices');
  const { search, filters, isFiltered, changeFilters, clearFilters } = useListFilters();
  const typeSheet = useDisclosure();
  const list = useInvoiceList(filters);

  return (
    <Screen
      isRoot
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      {(isFiltered || list.items?.length !== 0) && (
        <InvoiceFilterBar filters={filters} onChange={changeFilters} />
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
        onClearFilters={clearFilters}
      />
      {typeSheet.isOpen && <InvoiceTypeSheet onClose={typeSheet.close} />}
    </Screen>
  );
}
