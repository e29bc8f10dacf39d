import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { useBottomInset } from '../../hooks/common/useBottomInset';
import { spacing } from '../../themes';
import { MIN_SNACKBAR_OFFSET, useSnackbarClearance } from './snackbarOffset';

const BUTTON_HEIGHT = 56;

/** The space that scrolling content leaves at its end, to stay clear of the button. */
export const CREATE_BUTTON_CLEARANCE = BUTTON_HEIGHT + 2 * spacing.lg;

/** The gold floating button. `isExtended` shows its label. */
export default function CreateButton({ label, isExtended, onPress }) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.lg;
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  useSnackbarClearance((isAboveTabBar ? MIN_SNACKBAR_OFFSET : 0) + spacing.lg + BUTTON_HEIGHT);
  return (
    <FAB
      icon="plus"
      label={isExtended ? label : undefined}
      accessibilityLabel={label}
      color={colors.onAccent}
      onPress={() => onPress()}
      style={[styles.button, { bottom, backgroundColor: colors.accent }]}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', right: spacing.lg } });
