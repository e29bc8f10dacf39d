import { DEFAULT_UNIT } from '../../constants/pricing';
import { useCompany } from '../../stores/sessionStore';
import { formatDecimalInput } from '../../utils/formatNumbers';
import { getInitialValues } from '../../utils/formValues';
import { productSchema } from '../../validation/products';
import { useDraftForm } from '../common/useDraft';
import { useSaveProduct } from './useProducts';

const EMPTY_PRODUCT = {
  kind: 'part',
  name: '',
  sku: '',
  barcode: '',
  unit: DEFAULT_UNIT,
  gtuCode: null,
  isSplitPayment: false,
};

const MERGE_RULES = { linkedFields: [['unit', 'priceNet', 'vatRate']] };

/** The form that edits `product`, or creates one from `initialValues`. */
export function useProductForm({ product, initialValues, draftKey, onSave }) {
  const vatRate = useCompany().defaultVatRate;
  const saveProduct = useSaveProduct(product);
  return useDraftForm({
    draftKey,
    hasServerValues: Boolean(product),
    mergeRules: MERGE_RULES,
    isOnlineCreate: !product,
    initialValues: {
      ...getInitialValues({ ...EMPTY_PRODUCT, vatRate }, product ?? initialValues),
      priceNet: formatDecimalInput(product?.priceNet),
      costNet: formatDecimalInput(product?.costNet),
      minStock: formatDecimalInput(product?.minStock),
    },
    validationSchema: productSchema,
    async onSubmit(values, changedValues, attempt) {
      const savedProduct = await saveProduct(values, changedValues, attempt);
      await onSave?.(savedProduct);
      return savedProduct;
    },
  });
}
