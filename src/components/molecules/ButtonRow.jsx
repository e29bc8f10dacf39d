import { StyleSheet } from 'react-native';

import Row from '../atoms/Row';

/** Compact buttons side by side. One that does not fit moves to the next line. */
export default function ButtonRow({ style, ...props }) {
  return <Row {...props} wrap align="stretch" style={[styles.row, style]} />;
}

// With this gap, three buttons fit a card on a 360 pt screen.
const styles = StyleSheet.create({ row: { columnGap: 6, rowGap: 6 } });
