import { StyleSheet } from 'react-native';

import { spacing } from '../../themes';
import Text from './Text';

/** The error, or else the hint, under a field. */
export default function FieldMessage({ errorText, hint }) {
  if (!errorText && !hint) return null;
  return (
    <Text
      variant="small"
      color={errorText ? 'red' : 'textSecondary'}
      role={errorText ? 'alert' : undefined}
      style={styles.message}
    >
      {errorText || hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
});
