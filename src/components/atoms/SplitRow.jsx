import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Row from './Row';

const MIN_TEXT_WIDTH = 116;

/** `children` beside `trailing`, which moves under them when it would leave them too narrow. */
export default function SplitRow({ trailing, align, fill, children }) {
  return (
    <Row wrap gap="md" justify="flex-end" align={align} fill={fill} style={styles.row}>
      <View style={styles.texts}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH },
});
