import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../atoms/Button';

/** A child of `ContactButtons` that opens the composer. */
export default function MessageButton({ customerId, orderId, templateKey }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <Button
      fill
      isCompact
      variant="tonal"
      icon="message-text-outline"
      label={t('write')}
      onPress={() => navigation.navigate('MessageComposer', { customerId, orderId, templateKey })}
    />
  );
}
