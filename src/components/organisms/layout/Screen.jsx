import { useTheme } from 'react-native-paper';

import { useWorkspace } from '../../../hooks/sync/useWorkspace';
import Column from '../../atoms/Column';
import ScreenHeader from './ScreenHeader';
import StatusBanner from './StatusBanner';

/**
 * The frame of every screen: header, status banner and body. `isRoot` is for the bottom tabs.
 * A screen with `TopTabs` passes `hasBanner={false}`, because they show it below themselves.
 * Other props go to `ScreenHeader`.
 */
export default function Screen({
  isRoot,
  hasBanner = true,
  background = 'background',
  headerContent,
  children,
  ...headerProps
}) {
  const isSignedIn = Boolean(useWorkspace());
  return (
    <Column fill style={{ backgroundColor: useTheme().colors[background] }}>
      <ScreenHeader navigationIcon={isRoot ? null : 'back'} {...headerProps}>
        {headerContent}
      </ScreenHeader>
      {isSignedIn && hasBanner && <StatusBanner showsDemoMark={isRoot} />}
      <Column fill>{children}</Column>
    </Column>
  );
}
