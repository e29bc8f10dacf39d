import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import { useSnackbarClearance } from './snackbarOffset';

/** The bar at the bottom of a screen that holds its primary action. */
export default function ActionBar({ onLayout, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useSnackbarClearance(height - insets.bottom);

  function handleLayout(event) {
    setHeight(event.nativeEvent.layout.height);
    onLayout?.(event);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
    >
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
