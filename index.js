import { registerRootComponent } from 'expo';

import App from './App';
import { deviceAdapters } from './src/adapters';
import { startCrashReporting } from './src/services/crashReporting';

function Root() {
  return <App adapters={deviceAdapters} />;
}

startCrashReporting();
registerRootComponent(Root);
