import partition from 'lodash/partition';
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
import { findBlockedIds } from '../../../sync/flushQueue';
import { formatInstant } from '../../../utils/dates';
import FailedChangeCard from './FailedChangeCard';
import WaitingChangeRow from './WaitingChangeRow';

export default function UnsyncedChangesScreen() {
  const { t } = useTranslation('sync');
  const { requestFlush } = useWorkspace();
  const mutations = useWriteQueue((state) => state.mutations);
  const isSending = useWriteQueue((state) => state.inFlightIds.length > 0);
  const lastSyncTime = useLastSyncTime();
  const [failedMutations, waitingMutations] = partition(mutations, 'error');
  const blockedIds = findBlockedIds(mutations);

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
          <Section isMinor title={t('needsDecision')}>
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
              {waitingMutations.map((mutation) => (
                <WaitingChangeRow
                  key={mutation.id}
                  mutation={mutation}
                  isBlocked={blockedIds.has(mutation.id)}
                />
              ))}
            </Card>
          </Section>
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
