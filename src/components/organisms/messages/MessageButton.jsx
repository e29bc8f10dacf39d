import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../atoms/Button';

/** Opens the composer with `params`, from a row of buttons. */
export default function MessageButton({ label, ...params }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  return (
    <Button
      fill
      isCompact
      variant="tonal"
      icon="message-text-outline"
      label={label ?? t('write')}
      onPress={() => navigation.navigate('MessageComposer', params)}
    />
  );
}
