import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { radius, spacing } from '../../themes';
import Text from './Text';

export default function Badge({ label, tone = 'gray' }) {
  const backgroundColor = useTheme().tones[tone].container;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="smallStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
