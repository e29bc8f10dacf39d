import { useTranslation } from 'react-i18next';

import { Icon, ListRow, PagedList, Row, Screen, SearchField } from '../../../components';
import { useSearch } from '../../../hooks/common/useSearch';
import { useUserList } from '../../../hooks/users/useUsers';
import { formatQuantity } from '../../../utils/formatNumbers';
import { joinDetails } from '../../../utils/text';
import { ROLE_ICONS } from './roleIcons';
import UserStatusBadge from './UserStatusBadge';

function UserRow({ user, onPress }) {
  const { t } = useTranslation();
  const commission = Number(user.commissionPct) > 0 && `${formatQuantity(user.commissionPct)}%`;
  return (
    <ListRow
      icon={ROLE_ICONS[user.role]}
      tone={user.active ? undefined : 'gray'}
      title={user.name}
      subtitle={joinDetails(t(`roles.${user.role}`), commission, user.vanName)}
      trailing={
        <Row gap="xs">
          <UserStatusBadge user={user} />
          <Icon name="chevron-right" />
        </Row>
      }
      onPress={onPress}
    />
  );
}

export default function StaffListScreen({ navigation }) {
  const { t } = useTranslation('staff');
  const search = useSearch();
  const list = useUserList({ q: search.q });
  return (
    <Screen
      title={t('title')}
      headerContent={<SearchField search={search} placeholder={t('searchPlaceholder')} />}
    >
      <PagedList
        list={list}
        renderItem={(user) => (
          <UserRow
            user={user}
            onPress={() => navigation.navigate('StaffDetail', { userId: user.id })}
          />
        )}
        emptyState={{ icon: 'badge-account-outline', title: t('title') }}
        createAction={{ label: t('new'), onPress: () => navigation.navigate('StaffEditor') }}
        onClearFilters={search.q && (() => search.changeText(''))}
      />
    </Screen>
  );
}
