import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, Text } from '../../../components';
import { getAdapters } from '../../../services/adapters';
import { useSessionStore } from '../../../stores/sessionStore';

export default function ApiKeySecretSheet({ secret, onClose }) {
  const { t } = useTranslation('integration');
  const serverUrl = useSessionStore((state) => state.session?.serverUrl);
  const footer = (
    <>
      <Button
        icon="share-variant-outline"
        label={t('keys.share')}
        onPress={() => getAdapters().sharing.shareText(secret)}
      />
      <Button variant="outlined" label={t('actions.done')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet
      icon="check"
      tone="green"
      title={t('keys.createdTitle')}
      subtitle={t('keys.createdMessage')}
      footer={footer}
      onClose={onClose}
    >
      <Card>
        <Text variant="label" color="textSecondary">
          {t('keys.secret')}
        </Text>
        <Text selectable variant="bodyStrong">
          {secret}
        </Text>
        <Text variant="label" color="textSecondary">
          {t('keys.serverAddress')}
        </Text>
        <Text selectable>{serverUrl}</Text>
      </Card>
    </BottomSheet>
  );
}
