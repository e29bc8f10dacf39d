import { useTranslation } from 'react-i18next';

import { Card, Column, DetailRow, Divider, IconTile, Row, Text } from '../../../components';
import { useCompany } from '../../../stores/sessionStore';
import { formatQuantity } from '../../../utils/formatNumbers';
import { ROLE_ICONS } from './roleIcons';
import UserStatusBadge from './UserStatusBadge';

export default function UserCard({ user }) {
  const { t } = useTranslation('staff');
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={ROLE_ICONS[user.role]} size={52} />
          <Column fill>
            <Text variant="heading">{user.name}</Text>
            <Row wrap>
              <Text color="textSecondary">{t(`roles.${user.role}`)}</Text>
              <UserStatusBadge user={user} />
            </Row>
          </Column>
        </Row>
        <Divider />
        <DetailRow label={t('auth:workspaceCode')} value={useCompany().workspaceCode} />
        <DetailRow label={t('contact.email')} value={user.email} />
        <DetailRow
          label={t('fields.commission')}
          value={user.commissionPct && `${formatQuantity(user.commissionPct)}%`}
        />
        <DetailRow label={t('fields.van')} value={user.vanName} />
      </Column>
    </Card>
  );
}
