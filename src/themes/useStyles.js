import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

/** Returns `createStyles(theme)` for the current theme. */
export function useStyles(createStyles) {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
