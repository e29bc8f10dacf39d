import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '../../../components';
import { usePhotoSource } from '../../../hooks/orders/usePhotoSource';
import { useWorkspace } from '../../../hooks/sync/useWorkspace';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { requestConfirmation, showError } from '../../../stores/feedbackStore';
import { isPhotoUpload } from '../../../sync/flushQueue';
import { radius } from '../../../themes';
import { describeMutation } from './describeMutation';

function QueuedPhoto({ payload }) {
  const { t } = useTranslation('orders');
  const source = usePhotoSource({ photo: { ...payload, syncState: 'pending' } });
  return <Image source={source} alt={t(`photos.${payload.stage}`)} style={styles.photo} />;
}

/** What the user entered in a queued `mutation`, with Discard and, if it failed, Retry. */
export default function ChangeDetails({ mutation }) {
  const { t } = useTranslation('sync');
  const { writeQueue, requestFlush } = useWorkspace();
  const isInFlight = useWriteQueue((state) => state.inFlightIds.includes(mutation.id));
  const { retryMutation, discardMutation } = writeQueue.getState();
  const { content } = describeMutation(mutation);

  async function discardChange() {
    const confirmation = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation))
      await discardMutation(mutation.id).catch(showError);
  }

  return (
    <>
      {isPhotoUpload(mutation) && <QueuedPhoto payload={mutation.payload} />}
      {Boolean(content) && (
        <Card>
          <Text selectable variant="caption">
            {content}
          </Text>
        </Card>
      )}
      <Row>
        <Button
          fill
          variant="outlined"
          label={t('actions.discard')}
          disabled={isInFlight}
          onPress={discardChange}
        />
        {mutation.error && (
          <Button
            fill
            icon="refresh"
            label={t('actions.retry')}
            onPress={() => retryMutation(mutation.id).then(requestFlush, showError)}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: radius.card } });
