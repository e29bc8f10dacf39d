import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { useBottomInset } from '../../hooks/common/useBottomInset';
import { usePullToRefresh } from '../../hooks/common/useRefresh';
import { spacing } from '../../themes';
import { CREATE_BUTTON_CLEARANCE } from '../molecules/CreateButton';

/** The scrolling, padded body of a screen of cards. `onRefresh` enables pull to refresh. */
export default function ScrollContent({ onRefresh, hasCreateButton, children }) {
  const refreshProps = usePullToRefresh(onRefresh);
  const paddingBottom = useBottomInset() + (hasCreateButton ? CREATE_BUTTON_CLEARANCE : spacing.lg);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
