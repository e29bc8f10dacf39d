import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { spacing } from '../../themes';
import Icon from '../atoms/Icon';
import IconTile from '../atoms/IconTile';
import Row from '../atoms/Row';
import SplitRow from '../atoms/SplitRow';
import SyncMark from '../atoms/SyncMark';
import Text from '../atoms/Text';

const countLines = (text) => text.split('\n').length;

/**
 * A row of a list or card. One with `onPress` ends in a chevron, unless `trailing` is given.
 * `badge` sits under the texts, which then keep the row's whole width.
 */
export default function ListRow({
  icon,
  tone,
  title,
  subtitle,
  badge,
  syncState,
  trailing,
  onPress,
  ...pressableProps
}) {
  const content = (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <SplitRow
        fill
        trailing={trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
      >
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <SyncMark syncState={syncState} />
        </Row>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={countLines(subtitle) + 1}>
            {subtitle}
          </Text>
        )}
        {badge && <Row style={styles.badge}>{badge}</Row>}
      </SplitRow>
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple role="button" {...pressableProps} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  badge: { marginTop: spacing.xs },
});
