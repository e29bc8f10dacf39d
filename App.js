import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, FeedbackHost } from './src/components';
import { useAppliedPreferences, useRestoredState } from './src/hooks/common/useStartup';
import RootNavigator from './src/navigation/RootNavigator';
import { fontAssets } from './src/themes/fontAssets';

preventAutoHideAsync();

function StartupGate({ adapters }) {
  const isRestored = useRestoredState(adapters);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return isRestored && (areFontsLoaded || fontError) ? <RootNavigator /> : null;
}

export default function App({ adapters }) {
  const theme = useAppliedPreferences(adapters);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <StartupGate adapters={adapters} />
            </ErrorBoundary>
            <FeedbackHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
