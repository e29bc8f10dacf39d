import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, PagedList, ProductRow, Screen, SearchField } from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { PRODUCT_KIND_ICONS, PRODUCT_KINDS } from '../../../constants/stock';
import { useProductList } from '../../../hooks/catalog/useProducts';
import { useArchiveSearch } from '../../../hooks/common/useArchive';
import { useScanAction } from '../../../hooks/scanner/useScanAction';
import { useHasRole } from '../../../stores/sessionStore';

export default function ProductListScreen({ navigation }) {
  const { t } = useTranslation('catalog');
  const canCreate = useHasRole(OFFICE_ROLES);
  const scanAction = useScanAction();
  const { search, filters, headerProps, clearFilters } = useArchiveSearch();
  const [kind, setKind] = useState();

  return (
    <Screen
      title={t('title')}
      {...headerProps}
      headerContent={
        <SearchField search={search} placeholder={t('searchPlaceholder')} action={scanAction} />
      }
    >
      <ChipRow>
        {[undefined, ...PRODUCT_KINDS].map((value) => (
          <Chip
            key={String(value)}
            label={t(value ? `kindFilters.${value}` : 'filters.all')}
            isSelected={value === kind}
            onPress={() => setKind(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={useProductList({ ...filters, kind })}
        renderItem={(product) => (
          <ProductRow
            product={product}
            onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}
          />
        )}
        emptyState={{
          icon: PRODUCT_KIND_ICONS[kind ?? 'part'],
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
        createAction={
          canCreate && {
            label: t('new'),
            onPress: () => navigation.navigate('ProductEditor', { kind }),
          }
        }
        isArchive={filters.isArchived}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}
