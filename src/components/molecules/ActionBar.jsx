import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';

/** The bar at the bottom of a screen that holds its primary action. */
export default function ActionBar({ onLayout, children }) {
  const styles = useStyles(createStyles);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View onLayout={onLayout} style={[styles.bar, { paddingBottom }]}>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      gap: spacing.md,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
