import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '../../../hooks/common/useBottomInset';
import { usePullToRefresh } from '../../../hooks/common/useRefresh';
import { spacing } from '../../../themes';
import { CREATE_BUTTON_CLEARANCE } from '../../molecules/CreateButton';

/**
 * The scrolling, padded body of a screen of cards. `isRefreshable` enables pull to refresh.
 * With `hasInputs`, it keeps the focused input above the keyboard.
 */
export default function ScrollContent({ isRefreshable, hasCreateButton, hasInputs, children }) {
  const refreshProps = usePullToRefresh();
  const paddingBottom = useBottomInset() + (hasCreateButton ? CREATE_BUTTON_CLEARANCE : spacing.lg);
  const Container = hasInputs ? KeyboardAwareScrollView : ScrollView;
  return (
    <Container
      {...(hasInputs && { bottomOffset: spacing.xxxl })}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
