import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen, ProductFields, QueryBoundary, SegmentedField } from '../../../components';
import { PRODUCT_KIND_ICONS } from '../../../constants/stock';
import { useProductForm } from '../../../hooks/catalog/useProductForm';
import { useProduct } from '../../../hooks/catalog/useProducts';

function ProductForm({ product, initialValues }) {
  const { t } = useTranslation('catalog');
  const navigation = useNavigation();
  const draftKey = product
    ? `product:${product.id}`
    : ['newProduct', initialValues.kind, initialValues.barcode].join(':');
  const form = useProductForm({ product, initialValues, draftKey });
  const openProduct = ({ id }) => navigation.replace('ProductDetail', { productId: id });
  return (
    <FormScreen
      needsConnection
      form={form}
      title={t(product ? 'edit' : 'new')}
      submitLabel={t('save')}
      successMessage={t('saved')}
      onSubmitted={product ? undefined : openProduct}
    >
      {!product && (
        <SegmentedField
          isLabelHidden
          name="kind"
          label={t('fields.kind')}
          options={Object.entries(PRODUCT_KIND_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`kinds.${value}`),
          }))}
        />
      )}
      <ProductFields values={form.values} />
    </FormScreen>
  );
}

function EditProductForm({ productId }) {
  const { t } = useTranslation('catalog');
  return (
    <QueryBoundary query={useProduct(productId)} screenTitle={t('edit')}>
      {(product) => <ProductForm product={product} />}
    </QueryBoundary>
  );
}

/** Params: `productId` to edit, or an optional `kind` and `barcode` for a new product. */
export default function ProductEditorScreen({ route }) {
  const { productId, ...initialValues } = route.params ?? {};
  return productId ? (
    <EditProductForm productId={productId} />
  ) : (
    <ProductForm initialValues={initialValues} />
  );
}
