import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { INVOICE_ICONS } from '../../../constants/invoices';
import { getInvoiceKind } from '../../../utils/invoices';
import ActionSheet from '../../molecules/ActionSheet';

/** Opens the editor for the chosen type. With `isFinal`, the order has advances to deduct. */
export default function InvoiceTypeSheet({ orderId, isFinal, onClose }) {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const types = ['invoice', !isFinal && 'receipt', orderId && 'advance', 'proforma'];

  function buildAction(type) {
    const kind = getInvoiceKind({ type, isFinal });
    return {
      ...INVOICE_ICONS[type],
      label: t(`types.${kind}`),
      subtitle: t(`typeHints.${kind}`),
      needsConnection: true,
      onPress: () => navigation.navigate('InvoiceEditor', { type, orderId }),
    };
  }

  return (
    <ActionSheet
      title={t('new')}
      actions={types.filter(Boolean).map(buildAction)}
      onClose={onClose}
    />
  );
}
