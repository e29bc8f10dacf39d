import { useTranslation } from 'react-i18next';

import {
  ActionBar,
  Button,
  Notice,
  QueryBoundary,
  Screen,
  ScrollContent,
} from '../../../components';
import { useUser } from '../../../hooks/users/useUsers';
import { useCurrentUser } from '../../../stores/sessionStore';
import AccountActions from './AccountActions';
import UserCard from './UserCard';

export default function StaffDetailScreen({ navigation, route }) {
  const { t } = useTranslation('staff');
  const { userId } = route.params;
  const userQuery = useUser(userId);
  const isOwnAccount = useCurrentUser().id === userId;
  const profileAction = {
    label: t('profile.title'),
    onPress: () => navigation.navigate('Profile'),
  };

  return (
    <Screen title={t('detailTitle')}>
      <QueryBoundary query={userQuery}>
        {(user) => (
          <>
            <ScrollContent isRefreshable>
              <UserCard user={user} />
              {isOwnAccount ? (
                <Notice text={t('ownAccount')} action={profileAction} />
              ) : (
                <AccountActions user={user} />
              )}
            </ScrollContent>
            <ActionBar>
              <Button
                icon="pencil-outline"
                label={t('edit')}
                onPress={() => navigation.navigate('StaffEditor', { userId })}
              />
            </ActionBar>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
