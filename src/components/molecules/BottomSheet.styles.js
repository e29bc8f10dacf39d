import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../themes';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    dismissArea: { flexGrow: 1 },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
    footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  });
