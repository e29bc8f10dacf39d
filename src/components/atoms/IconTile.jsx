import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from './Icon';

export default function IconTile({ icon, tone, size = 40 }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].container : colors.surfaceVariant;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={tone ?? 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
