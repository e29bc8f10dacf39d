import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, Card, Divider, LabeledText } from '../../../components';
import { getAdapters } from '../../../services/adapters';
import { showError } from '../../../stores/feedbackStore';
import { useSessionStore } from '../../../stores/sessionStore';

export default function ApiKeySecretSheet({ secret, onClose }) {
  const { t } = useTranslation('integration');
  const serverUrl = useSessionStore((state) => state.session?.serverUrl);
  const footer = (
    <>
      <Button
        icon="share-variant-outline"
        label={t('keys.share')}
        onPress={() => getAdapters().sharing.shareText(secret).catch(showError)}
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
        <LabeledText label={t('keys.secret')} value={secret} variant="bodyStrong" />
        <Divider />
        <LabeledText label={t('keys.serverAddress')} value={serverUrl} />
      </Card>
    </BottomSheet>
  );
}
