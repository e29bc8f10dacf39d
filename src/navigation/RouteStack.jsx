import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hideAsync } from 'expo-splash-screen';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { recordNavigation } from '../services/crashReporting';
import { createNavigationTheme } from '../themes';
import { useStyles } from '../themes/useStyles';
import { navigationRef } from './navigationRef';

const Stack = createNativeStackNavigator();

// With its own portal host, a screen's sheets stay on that screen and keep its contexts.
function renderScreenLayout({ children }) {
  return <Portal.Host>{children}</Portal.Host>;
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
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{ headerShown: false, animationDuration: 250 }}
      >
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
