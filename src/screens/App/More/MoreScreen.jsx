import Constants from 'expo-constants';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Screen, ScrollContent, Section, Text } from '../../../components';
import { endSession } from '../../../hooks/auth/useAuth';
import { useWriteQueue } from '../../../hooks/sync/useWriteQueue';
import { listRoutes, MENU_GROUPS } from '../../../navigation/routes';
import { requestConfirmation } from '../../../stores/feedbackStore';
import { useCompany, useCurrentUser } from '../../../stores/sessionStore';
import { joinDetails } from '../../../utils/text';

function SignOutButton() {
  const { t } = useTranslation('settings');
  const { isDemo } = useCompany();
  const unsyncedCount = useWriteQueue((state) => state.mutations.length);

  function getWarning() {
    if (isDemo) return t('signOut.demoWarning');
    return unsyncedCount > 0
      ? t('signOut.unsyncedWarning', { count: unsyncedCount })
      : t('signOut.message');
  }

  async function signOut() {
    const confirmation = {
      title: t('signOut.title'),
      message: getWarning(),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) await endSession();
  }

  return <Button variant="danger" icon="logout" label={t('signOut.action')} onPress={signOut} />;
}

export default function MoreScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const company = useCompany();
  const routesByGroup = groupBy(listRoutes(user.role), 'menu.group');

  return (
    <Screen isRoot title={t('more')}>
      <ScrollContent>
        <Card isList>
          <ListRow
            icon="account-outline"
            title={user.name}
            subtitle={joinDetails(t(`roles.${user.role}`), user.email)}
            onPress={() => navigation.navigate('Profile')}
          />
          <ListRow
            icon="domain"
            title={company.name}
            subtitle={t('workspaceCode', { code: company.workspaceCode })}
          />
        </Card>
        {MENU_GROUPS.filter((group) => routesByGroup[group]).map((group) => (
          <Section key={group} isMinor title={t(`groups.${group}`)}>
            <Card isList>
              {routesByGroup[group].map(({ name, menu }) => (
                <ListRow
                  key={name}
                  icon={menu.icon}
                  title={t(menu.labelKey)}
                  onPress={() => navigation.navigate(name)}
                />
              ))}
            </Card>
          </Section>
        ))}
        <SignOutButton />
        <Text variant="small" color="textSecondary" align="center">
          Serwo {Constants.expoConfig?.version}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
