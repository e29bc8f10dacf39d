import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, ListRow, PagedList, Screen, TextButton } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { useApiKeyList, useRevokeApiKey } from '../../../hooks/integration/useIntegration';
import { requestConfirmation } from '../../../stores/feedbackStore';
import { formatInstant } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import ApiKeySecretSheet from './ApiKeySecretSheet';
import NewApiKeySheet from './NewApiKeySheet';

function ApiKeyRow({ apiKey: { id, name, lastCharacters, lastSyncedAt, revokedAt } }) {
  const { t } = useTranslation('integration');
  const revocation = useRevokeApiKey();

  async function revokeKey() {
    const confirmation = {
      title: t('keys.revokeTitle', { name }),
      message: t('keys.revokeMessage'),
      confirmLabel: t('keys.revoke'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) revocation.mutate(id);
  }

  return (
    <ListRow
      icon="key-outline"
      tone={revokedAt ? 'gray' : undefined}
      title={name}
      subtitle={joinDetails(
        `…${lastCharacters}`,
        lastSyncedAt
          ? t('keys.lastSynced', { time: formatInstant(lastSyncedAt) })
          : t('keys.neverSynced'),
      )}
      trailing={
        revokedAt ? (
          <Badge label={t('keys.revoked')} />
        ) : (
          <TextButton color="red" label={t('keys.revoke')} onPress={revokeKey} />
        )
      }
    />
  );
}

export default function IntegrationScreen() {
  const { t } = useTranslation('integration');
  const newKeySheet = useDisclosure();
  const [secret, setSecret] = useState(null);
  return (
    <Screen title={t('keys.title')} subtitle={t('keys.subtitle')}>
      <PagedList
        list={useApiKeyList()}
        renderItem={(apiKey) => <ApiKeyRow apiKey={apiKey} />}
        emptyState={{
          icon: 'link-variant',
          title: t('keys.emptyTitle'),
          message: t('keys.emptyMessage'),
        }}
        createAction={{ label: t('keys.new'), isExtended: true, onPress: newKeySheet.open }}
      />
      {newKeySheet.isOpen && (
        <NewApiKeySheet
          onCreate={(apiKey) => setSecret(apiKey.secret)}
          onClose={newKeySheet.close}
        />
      )}
      {secret && <ApiKeySecretSheet secret={secret} onClose={() => setSecret(null)} />}
    </Screen>
  );
}
