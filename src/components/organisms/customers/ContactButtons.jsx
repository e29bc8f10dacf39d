import { useTranslation } from 'react-i18next';

import { callPhone, navigateToAddress } from '../../../services/externalApps';
import Button from '../../atoms/Button';
import ButtonRow from '../../molecules/ButtonRow';

/** Call and Navigate, where there is a `phone` or an `address`, followed by `children`. */
export default function ContactButtons({ phone, address, style, children }) {
  const { t } = useTranslation();
  if (!phone && !address && !children) return null;
  return (
    <ButtonRow style={style}>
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
    </ButtonRow>
  );
}
