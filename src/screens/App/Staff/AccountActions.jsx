import { useTranslation } from 'react-i18next';

import { ActionRow, Card, Notice } from '../../../components';
import { useDisclosure } from '../../../hooks/common/useDisclosure';
import {
  useResendInvitation,
  useSetUserActive,
  useSetUserPassword,
} from '../../../hooks/users/useUsers';
import { requestConfirmation, showError, showSnackbar } from '../../../stores/feedbackStore';
import PasswordSheet from './PasswordSheet';

function createFeedback(successMessage) {
  return { onSuccess: () => showSnackbar(successMessage), onError: showError };
}

function InvitationRow({ user }) {
  const { t } = useTranslation('staff');
  const { mutate, isPending } = useResendInvitation(user.id);
  return (
    <ActionRow
      needsConnection
      icon="email-sync-outline"
      label={t('invitation.resend')}
      isLoading={isPending}
      onPress={() => mutate(undefined, createFeedback(t('invitation.sent', { email: user.email })))}
    />
  );
}

function ActivationRow({ user: { id, name, active } }) {
  const { t } = useTranslation('staff', { keyPrefix: active ? 'disable' : 'enable' });
  const { mutate, isPending } = useSetUserActive(id);

  async function toggleAccount() {
    const isConfirmed =
      !active ||
      (await requestConfirmation({
        title: t('title'),
        message: t('message', { name }),
        confirmLabel: t('action'),
        isDestructive: true,
      }));
    if (isConfirmed) mutate(!active, createFeedback(t('done')));
  }

  return (
    <ActionRow
      needsConnection
      tone={active ? 'red' : 'green'}
      icon={active ? 'account-off-outline' : 'account-check-outline'}
      label={t('action')}
      isLoading={isPending}
      onPress={toggleAccount}
    />
  );
}

/** What the owner can do with another user's account. */
export default function AccountActions({ user }) {
  const { t } = useTranslation('staff');
  const passwordSheet = useDisclosure();
  const passwordChange = useSetUserPassword(user.id);
  const isInvited = user.active && user.isInvited;
  return (
    <>
      {isInvited && (
        <Notice tone="amber" icon="email-fast-outline" text={t('invitation.pending')} />
      )}
      {!user.active && <Notice tone="gray" icon="account-off-outline" text={t('disabledNotice')} />}
      <Card isList>
        {isInvited && <InvitationRow user={user} />}
        {user.active && (
          <ActionRow icon="lock-reset" label={t('password.set')} onPress={passwordSheet.open} />
        )}
        <ActivationRow user={user} />
      </Card>
      {passwordSheet.isOpen && (
        <PasswordSheet
          title={t('password.set')}
          subtitle={user.name}
          notice={t('password.otherNotice')}
          mutation={passwordChange}
          onClose={passwordSheet.close}
        />
      )}
    </>
  );
}
