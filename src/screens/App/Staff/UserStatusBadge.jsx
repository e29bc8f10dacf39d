import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** Renders nothing for a user who can sign in. */
export default function UserStatusBadge({ user }) {
  const { t } = useTranslation('staff');
  if (!user.active) return <Badge label={t('statuses.disabled')} />;
  return user.isInvited ? <Badge tone="amber" label={t('statuses.invited')} /> : null;
}
