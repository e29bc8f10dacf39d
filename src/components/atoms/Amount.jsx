import { StyleSheet } from 'react-native';

import { formatMoney } from '../../utils/formatNumbers';
import Text from './Text';

/** An amount in złoty, with tabular digits. It never wraps or truncates. */
export default function Amount({ value, ...props }) {
  return (
    <Text {...props} style={styles.amount}>
      {formatMoney(value)}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
