import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';
import { useReducedMotion } from 'react-native-reanimated';

import { recordNavigation } from '../services/crashReporting';
import { createNavigationTheme } from '../themes';
import { useStyles } from '../themes/useStyles';
import { navigationRef } from './navigationRef';
import ScreenLayout from './ScreenLayout';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  animationDuration: 250,
  // From iOS 26 a swipe anywhere goes back by default, also one that draws a signature.
  fullScreenGestureEnabled: false,
};

function renderScreenLayout({ children }) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

export default function RouteStack({ routes }) {
  const theme = useStyles(createNavigationTheme);
  const isMotionReduced = useReducedMotion();

  function getAnimation(route) {
    if (isMotionReduced) return 'none';
    return route.isModal ? 'slide_from_bottom' : 'default';
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={hideAsync}
      onStateChange={() => recordNavigation(navigationRef.getCurrentRoute().name)}
    >
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS}>
        {routes.map((route) => (
          <Stack.Screen
            key={route.name}
            name={route.name}
            component={route.component}
            options={{ animation: getAnimation(route) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
