import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, Screen, SearchField, SupplierRow, SupplierSheet } from '../../../components';
import { useArchiveSearch } from '../../../hooks/common/useArchive';
import { useSupplierList } from '../../../hooks/suppliers/useSuppliers';
import { showSnackbar } from '../../../stores/feedbackStore';

export default function SupplierListScreen() {
  const { t } = useTranslation('catalog');
  const { search, filters, headerProps, clearFilters } = useArchiveSearch();
  const [editor, setEditor] = useState(null);
  return (
    <Screen
      title={t('suppliers.title')}
      {...headerProps}
      headerContent={<SearchField search={search} placeholder={t('suppliers.searchPlaceholder')} />}
    >
      <PagedList
        list={useSupplierList(filters)}
        renderItem={(supplier) => (
          <SupplierRow supplier={supplier} onPress={() => setEditor({ supplier })} />
        )}
        emptyState={{
          icon: 'truck-delivery-outline',
          title: t('suppliers.emptyTitle'),
          message: t('suppliers.emptyMessage'),
        }}
        createAction={{ label: t('suppliers.new'), onPress: () => setEditor({}) }}
        isArchive={filters.isArchived}
        onClearFilters={clearFilters}
      />
      {editor && (
        <SupplierSheet
          supplier={editor.supplier}
          onSave={() => showSnackbar(t('suppliers.saved'))}
          onClose={() => setEditor(null)}
        />
      )}
    </Screen>
  );
}
