import { StyleSheet } from 'react-native';

import Row from '../atoms/Row';
import Text from '../atoms/Text';

/** A label with its value, inside a card. Renders nothing without a `value`. */
export default function DetailRow({ label, value }) {
  if (!value) return null;
  return (
    <Row wrap gap="lg" align="baseline">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

// A value that does not fit beside its label moves to its own line.
const styles = StyleSheet.create({ value: { marginLeft: 'auto', maxWidth: '100%' } });
