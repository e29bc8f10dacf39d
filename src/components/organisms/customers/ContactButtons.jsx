import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { callPhone, navigateToAddress } from '../../../services/externalApps';
import Button from '../../atoms/Button';
import Row from '../../atoms/Row';

/** Call and Navigate, where there is a `phone` or an `address`, followed by `children`. */
export default function ContactButtons({ phone, address, style, children }) {
  const { t } = useTranslation();
  if (!phone && !address && !children) return null;
  return (
    <Row wrap align="stretch" style={[styles.row, style]}>
      {Boolean(phone) && (
        <Button
          fill
          isCompact
          variant="tonal"
          icon="phone-outline"
          label={t('contact.call')}
          onPress={() => callPhone(phone)}
        />
      )}
      {Boolean(address) && (
        <Button
          fill
          isCompact
          variant="tonal"
          icon="navigation-variant-outline"
          label={t('contact.navigate')}
          onPress={() => navigateToAddress(address)}
        />
      )}
      {children}
    </Row>
  );
}

// Three buttons fit a card on a 360 pt screen. With larger text, the last one wraps.
const styles = StyleSheet.create({ row: { columnGap: 6, rowGap: 6 } });
