import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the icon action of a header or a search field that opens the scanner. */
export function useScanAction() {
  const { t } = useTranslation('scanner');
  const navigation = useNavigation();
  return { icon: 'barcode-scan', label: t('title'), onPress: () => navigation.navigate('Scanner') };
}
