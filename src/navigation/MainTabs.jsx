import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { usePendingPhotoRecovery } from '../hooks/orders/useAddPhotos';
import MoreScreen from '../screens/App/More/MoreScreen';
import { useCurrentUser } from '../stores/sessionStore';
import MainTabBar from './MainTabBar';
import { listTabs } from './routes';
import ScreenQueriesProvider from './ScreenQueriesProvider';

const Tab = createBottomTabNavigator();
const MORE_TAB = {
  name: 'More',
  component: MoreScreen,
  tab: { icon: 'menu', labelKey: 'settings:more' },
};

function renderTabLayout({ children }) {
  return <ScreenQueriesProvider>{children}</ScreenQueriesProvider>;
}

export default function MainTabs() {
  usePendingPhotoRecovery();
  const tabs = [...listTabs(useCurrentUser().role), MORE_TAB];
  return (
    <Tab.Navigator
      screenLayout={renderTabLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <MainTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
