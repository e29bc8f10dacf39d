import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components';
import { STOCK_DOCUMENT_ICONS, STOCK_DOCUMENT_TYPES } from '../../../constants/stock';

export default function DocumentTypeSheet({ warehouseId, onClose }) {
  const { t } = useTranslation('stock');
  const navigation = useNavigation();
  const actions = STOCK_DOCUMENT_TYPES.map((type) => ({
    ...STOCK_DOCUMENT_ICONS[type],
    label: t(`types.${type}`),
    subtitle: t(`typeHints.${type}`),
    onPress: () => navigation.navigate('StockDocumentEditor', { type, warehouseId }),
  }));
  return <ActionSheet title={t('documents.new')} actions={actions} onClose={onClose} />;
}
