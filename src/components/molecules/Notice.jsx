import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, spacing } from '../../themes';
import Icon from '../atoms/Icon';
import Row from '../atoms/Row';
import Text from '../atoms/Text';
import TextButton from '../atoms/TextButton';

/** A tinted message with an optional `action` of `{ label, onPress }`. A banner has no corners. */
export default function Notice({
  text,
  tone = 'blue',
  icon = 'information-outline',
  action,
  isBanner,
}) {
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <Row style={[styles.notice, !isBanner && styles.rounded, { backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text fill variant="caption" color={tone} aria-live="polite" style={styles.text}>
        {text}
      </Text>
      {action && <TextButton {...action} color={tone} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radius.card, paddingHorizontal: spacing.md },
  text: { paddingVertical: 11 },
});
