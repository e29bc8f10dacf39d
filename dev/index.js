import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { deviceAdapters } from '../src/adapters';
import { navigationRef } from '../src/navigation/navigationRef';
import PhoneFrame, { isDesktopWindow } from './PhoneFrame';
import { browserAdapters } from './stand-ins';

const isBrowser = Platform.OS === 'web';

function Root() {
  return <App adapters={isBrowser ? browserAdapters : deviceAdapters} />;
}

if (isBrowser) {
  // Screenshot scenes open routes through this reference.
  globalThis.navigationRef = navigationRef;
}

registerRootComponent(isBrowser && isDesktopWindow() ? PhoneFrame : Root);
