import { StyleSheet } from 'react-native';

import { spacing } from '../../themes';
import Column from '../atoms/Column';
import Row from '../atoms/Row';
import SyncMark from '../atoms/SyncMark';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** A document's line. Pressing its text edits it; `children` are its stepper or its amount. */
export default function LineRow({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  syncState,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : Column;
  return (
    <Row gap="md" style={styles.row}>
      <Container onPress={onPress} style={styles.texts}>
        <Row gap="xs">
          <Text variant="bodyStrong">{title}</Text>
          <SyncMark syncState={syncState} />
        </Row>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </Container>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: spacing.lg },
  texts: { flex: 1, paddingVertical: 11 },
});
