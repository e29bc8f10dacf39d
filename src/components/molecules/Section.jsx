import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../themes';
import Column from '../atoms/Column';
import Row from '../atoms/Row';
import Text from '../atoms/Text';
import TextButton from '../atoms/TextButton';

/** A heading above `children`, with an optional `action` of `{ label, icon, onPress }`. */
export default function Section({ title, action, isMinor, children }) {
  return (
    <Column>
      <Row justify="space-between" style={isMinor ? styles.minorHeader : styles.header}>
        <Text
          role="heading"
          variant={isMinor ? 'label' : 'heading'}
          color={isMinor ? 'textSecondary' : 'text'}
        >
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: TOUCH_TARGET_SIZE },
  minorHeader: { minHeight: 30 },
});
