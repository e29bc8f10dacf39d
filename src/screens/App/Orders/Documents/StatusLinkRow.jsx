import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '../../../../components';
import { useDisclosure } from '../../../../hooks/common/useDisclosure';
import { useComposeOrderMessage } from '../../../../hooks/orders/useComposeOrderMessage';
import {
  useRevokeStatusLink,
  useStatusLinkAction,
} from '../../../../hooks/orders/useOrderDocuments';
import { getAdapters } from '../../../../services/adapters';
import { openExternalUrl } from '../../../../services/externalApps';
import { requestConfirmation, showSnackbar } from '../../../../stores/feedbackStore';

export default function StatusLinkRow({ order }) {
  const { t } = useTranslation('intake');
  const menu = useDisclosure();
  const { mutate: requestLink } = useStatusLinkAction(order);
  const revocation = useRevokeStatusLink(order);
  const composeMessage = useComposeOrderMessage(order);

  async function revokeLink() {
    const isConfirmed = await requestConfirmation({
      title: t('statusLink.revokeTitle'),
      message: t('statusLink.revokeMessage'),
      confirmLabel: t('statusLink.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revocation.mutate(undefined, { onSuccess: () => showSnackbar(t('statusLink.revoked')) });
  }

  const actions = [
    {
      icon: 'message-text-outline',
      label: t('statusLink.send'),
      needsConnection: true,
      // The request refuses an expired link, which the template would silently leave out.
      onPress: () => requestLink(() => composeMessage('status_link')),
    },
    {
      icon: 'share-variant-outline',
      label: t('statusLink.share'),
      needsConnection: true,
      onPress: () => requestLink(getAdapters().sharing.shareText),
    },
    {
      icon: 'open-in-new',
      label: t('statusLink.open'),
      needsConnection: true,
      onPress: () => requestLink(openExternalUrl),
    },
    order.canEdit && {
      icon: 'link-variant-off',
      tone: 'red',
      label: t('statusLink.revoke'),
      needsConnection: true,
      onPress: revokeLink,
    },
  ];

  return (
    <>
      <ListRow
        icon="link-variant"
        title={t('statusLink.title')}
        subtitle={t('statusLink.description')}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet title={t('statusLink.title')} actions={actions} onClose={menu.close} />
      )}
    </>
  );
}
