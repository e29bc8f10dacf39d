import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../themes';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.header },
    content: { flexGrow: 1 },
    brand: { flexGrow: 1, justifyContent: 'center', padding: spacing.xxl },
    accountLinks: { marginVertical: -spacing.sm },
    panel: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.xxl,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
  });
