import { useTranslation } from 'react-i18next';

import { PRODUCT_KIND_ICONS } from '../../../constants/stock';
import { useProductList } from '../../../hooks/catalog/useProducts';
import RecordPicker from '../layout/RecordPicker';
import ProductRow from './ProductRow';

/**
 * Searches the catalogue, also offline. It calls `onClose` before `onSelect(product)` or
 * `onFreeText(searchText)`. `getSubtitle(product)` replaces the SKU under a product's name.
 */
export default function ProductPicker({
  kind,
  freeTextLabel,
  getSubtitle,
  onSelect,
  onFreeText,
  onClose,
}) {
  const { t } = useTranslation('catalog');

  function selectProduct(product) {
    onClose();
    onSelect(product);
  }

  function selectFreeText(searchText) {
    onClose();
    onFreeText(searchText);
  }

  return (
    <RecordPicker
      title={t(`choose.${kind ?? 'any'}`)}
      searchPlaceholder={t('searchPlaceholder')}
      useList={useProductList}
      filters={{ kind }}
      renderItem={(product) => (
        <ProductRow
          product={product}
          subtitle={getSubtitle?.(product)}
          onPress={() => selectProduct(product)}
        />
      )}
      emptyState={{
        icon: PRODUCT_KIND_ICONS[kind ?? 'part'],
        title: t('emptyTitle'),
        message: t(onFreeText ? 'pickerEmptyMessage' : 'emptyMessage'),
      }}
      createAction={
        onFreeText && { label: freeTextLabel ?? t('customItem'), onPress: selectFreeText }
      }
      onClose={onClose}
    />
  );
}
