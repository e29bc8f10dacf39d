import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Row, Text } from '../../../components';
import { usePhotoSource } from '../../../hooks/orders/usePhotoSource';
import { useWorkspace } from '../../../hooks/sync/useWorkspace';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { requestConfirmation, showError, showSnackbar } from '../../../stores/feedbackStore';
import { isPhotoUpload } from '../../../sync/flushQueue';
import { findFieldRemoval } from '../../../sync/refusedFields';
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
  const { retryMutations, discardMutation } = writeQueue.getState();
  const { content } = describeMutation(mutation);
  const removal = findFieldRemoval(mutation);

  function retryChange(payloadChanges) {
    retryMutations([mutation.id], payloadChanges).then(requestFlush, showError);
  }

  async function discardChange() {
    const confirmation = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    };
    if (!(await requestConfirmation(confirmation))) return;
    // The mutations that were waiting for this one can be sent now.
    if (await discardMutation(mutation.id)) requestFlush();
    else showSnackbar(t('notDiscarded'));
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
      {removal && (
        <Button
          label={t(`sendWithout.${removal.fieldName}`)}
          onPress={() => retryChange(removal.payloadChanges)}
        />
      )}
      <Row>
        <Button
          fill
          variant="outlined"
          label={t('actions.discard')}
          disabled={isInFlight}
          onPress={() => discardChange().catch(showError)}
        />
        {mutation.error && (
          <Button
            fill
            variant={removal ? 'outlined' : 'primary'}
            icon="refresh"
            label={t('actions.retry')}
            onPress={() => retryChange()}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ photo: { height: 160, borderRadius: radius.card } });
