import { useTranslation } from 'react-i18next';

import { RecordScanner } from '../../../components';
import { OFFICE_ROLES } from '../../../constants/roles';
import { PRODUCT_KINDS } from '../../../constants/stock';
import { useGetMatchRoute } from '../../../hooks/scanner/useScanLookup';
import { useHasRole } from '../../../stores/sessionStore';

const KINDS = [...PRODUCT_KINDS, 'device', 'order'];

/** Opens the product, device or order that a code identifies. */
export default function ScannerScreen({ navigation }) {
  const { t } = useTranslation('scanner');
  const canCreateProduct = useHasRole(OFFICE_ROLES);
  const getMatchRoute = useGetMatchRoute();

  async function openMatch(match) {
    const route = await getMatchRoute(match);
    if (navigation.isFocused()) navigation.replace(...route);
  }

  return (
    <RecordScanner
      kinds={KINDS}
      title={t('title')}
      notFoundTitle={t('notFound.any')}
      createActions={[
        canCreateProduct && {
          label: t('catalog:new'),
          onPress: (barcode) => navigation.replace('ProductEditor', { barcode }),
        },
        {
          label: t('devices:new'),
          onPress: (serial) => navigation.replace('DeviceEditor', { serial }),
        },
      ]}
      onMatch={openMatch}
    />
  );
}
