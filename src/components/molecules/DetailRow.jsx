import { StyleSheet } from 'react-native';

import Row from '../atoms/Row';
import Text from '../atoms/Text';

/** A label with its value, inside a card. Renders nothing without a `value`. */
export default function DetailRow({ label, value }) {
  if (!value) return null;
  return (
    <Row gap="lg" align="baseline">
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text fill selectable align="right">
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '50%' } });
