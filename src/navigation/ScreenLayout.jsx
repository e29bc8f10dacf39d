import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';

import { Column } from '../components';
import { OverlayCountContext } from '../hooks/common/useOverlayRegistration';
import ScreenQueriesProvider from './ScreenQueriesProvider';

/** With its own portal host, a screen's overlays stay on that screen and keep its contexts. */
export default function ScreenLayout({ children }) {
  const navigation = useNavigation();
  const [overlayCount, setOverlayCount] = useState(0);
  const isUnderOverlay = overlayCount > 0;

  // On iOS a back swipe over an overlay would remove the whole screen.
  useEffect(() => {
    if (!isUnderOverlay) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isUnderOverlay]);

  // An overlay's `aria-modal` confines the screen reader on iOS only.
  const isHidden = isUnderOverlay && Platform.OS === 'android';
  return (
    <OverlayCountContext value={setOverlayCount}>
      <ScreenQueriesProvider>
        <Portal.Host>
          <Column fill collapsable={false} aria-hidden={isHidden}>
            {children}
          </Column>
        </Portal.Host>
      </ScreenQueriesProvider>
    </OverlayCountContext>
  );
}
