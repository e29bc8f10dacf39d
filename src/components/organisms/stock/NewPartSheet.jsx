import { useTranslation } from 'react-i18next';

import { useProductForm } from '../../../hooks/catalog/useProductForm';
import FormSheet from '../forms/FormSheet';
import ProductFields from './ProductFields';

/** Creates a part without leaving the order or document that needs it. */
export default function NewPartSheet({ initialValues, isOverScanner, onCreate, onClose }) {
  const { t } = useTranslation('catalog');
  const form = useProductForm({ initialValues, onSave: onCreate });
  return (
    <FormSheet
      needsConnection
      form={form}
      title={t('new')}
      submitLabel={t('save')}
      onClose={onClose}
    >
      <ProductFields values={form.values} isOverScanner={isOverScanner} />
    </FormSheet>
  );
}
