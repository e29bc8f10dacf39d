import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Card,
  Column,
  EmptyState,
  Screen,
  ScrollContent,
  Section,
} from '../../../components';
import { useWorkspace } from '../../../hooks/sync/useWorkspace';
import { useLastSyncTime, useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { showError } from '../../../stores/feedbackStore';
import { findBlockedIds } from '../../../sync/flushQueue';
import { formatInstant } from '../../../utils/dates';
import FailedChangeCard from './FailedChangeCard';
import WaitingChangeRow from './WaitingChangeRow';

const PAGE_SIZE = 50;

export default function UnsyncedChangesScreen() {
  const { t } = useTranslation('sync');
  const { writeQueue, requestFlush } = useWorkspace();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const mutations = useWriteQueue((state) => state.mutations);
  const isSending = useWriteQueue((state) => state.inFlightIds.length > 0);
  const lastSyncTime = useLastSyncTime();
  const [failedMutations, waitingMutations] = partition(mutations, 'error');
  const blockedIds = findBlockedIds(mutations);

  function retryFailedChanges() {
    const failedIds = failedMutations.map(({ id }) => id);
    writeQueue.getState().retryMutations(failedIds).then(requestFlush, showError);
  }

  return (
    <Screen
      title={t('title')}
      subtitle={lastSyncTime && t('lastSynced', { time: formatInstant(lastSyncTime) })}
      hasBanner={false}
    >
      <ScrollContent>
        {mutations.length === 0 && (
          <EmptyState
            icon="cloud-check-outline"
            tone="green"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
          />
        )}
        {failedMutations.length > 0 && (
          <Section
            isMinor
            title={t('needsDecision')}
            action={
              failedMutations.length > 1 && { label: t('retryAll'), onPress: retryFailedChanges }
            }
          >
            <Column gap="md">
              {failedMutations.map((mutation) => (
                <FailedChangeCard key={mutation.id} mutation={mutation} />
              ))}
            </Column>
          </Section>
        )}
        {waitingMutations.length > 0 && (
          <Section isMinor title={t('waiting')}>
            <Card isList>
              {waitingMutations.slice(0, rowCount).map((mutation) => (
                <WaitingChangeRow
                  key={mutation.id}
                  mutation={mutation}
                  isBlocked={blockedIds.has(mutation.id)}
                />
              ))}
            </Card>
          </Section>
        )}
        {waitingMutations.length > rowCount && (
          <Button
            variant="tonal"
            label={t('showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </ScrollContent>
      {waitingMutations.some(({ id }) => !blockedIds.has(id)) && (
        <ActionBar>
          <Button
            icon="cloud-upload-outline"
            label={t('sendNow')}
            isLoading={isSending}
            onPress={requestFlush}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
