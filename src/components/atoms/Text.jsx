import { StyleSheet } from 'react-native';
import { Text as PaperText, useTheme } from 'react-native-paper';

import { getThemeColor, typography } from '../../themes';

/** `variant` is a key of `typography`. `color` is a palette key or a tone. */
export default function Text({ variant = 'body', color = 'text', align, fill, style, ...props }) {
  const theme = useTheme();
  const textStyle = { color: getThemeColor(theme, color), textAlign: align };
  return (
    <PaperText
      {...props}
      style={[typography[variant], textStyle, fill ? styles.fill : styles.shrink, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shrink: { flexShrink: 1 } });
