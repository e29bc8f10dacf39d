import { StyleSheet } from 'react-native';
import { FAB, useTheme } from 'react-native-paper';

import { useBottomInset } from '../../hooks/common/useBottomInset';
import { spacing } from '../../themes';

/** The space that scrolling content leaves at its end, to stay clear of the button. */
export const CREATE_BUTTON_CLEARANCE = 88;

/** The gold floating button. `isExtended` shows its label. */
export default function CreateButton({ label, isExtended, onPress }) {
  const { colors } = useTheme();
  const bottom = useBottomInset() + spacing.lg;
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
