import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../themes';

/** Chips that scroll sideways. `isInset` cancels the padding of the content around them. */
export default function ChipRow({ isInset, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, isInset ? styles.inset : styles.standalone]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  inset: { marginHorizontal: -spacing.lg },
  standalone: { marginVertical: 5 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
