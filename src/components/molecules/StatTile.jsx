import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Card from '../atoms/Card';
import FittedText from '../atoms/FittedText';
import Icon from '../atoms/Icon';
import Row from '../atoms/Row';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

const MAX_LARGE_VALUE_LENGTH = 12;

/** One headline figure. Tiles in a `Row` share its width. */
export default function StatTile({ icon, tone, label, value, caption, onPress }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.container}>
      <Card style={styles.card}>
        <Row>
          <Icon name={icon} size={18} color={tone} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </Row>
        <FittedText variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'bodyStrong' : 'title'}>
          {value}
        </FittedText>
        {Boolean(caption) && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </Card>
    </Container>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  card: { flexGrow: 1, gap: spacing.xs, paddingRight: spacing.xs },
});
