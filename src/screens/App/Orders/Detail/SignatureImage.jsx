import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Line, Path } from 'react-native-svg';

import { Text } from '../../../../components';
import { radius } from '../../../../themes';

/** The view box of a stored signature path. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

/** Shows a drawn signature's `path`, or a `typedName`. */
export default function SignatureImage({ label, path, typedName }) {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { backgroundColor: colors.signaturePad, borderColor: colors.outline }]}
    >
      <Svg viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`} style={StyleSheet.absoluteFill}>
        <Line x1={40} y1={230} x2={560} y2={230} stroke={colors.outline} strokeDasharray="6 8" />
        {Boolean(path) && (
          <Path
            d={path}
            fill="none"
            stroke={colors.onSignaturePad}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
      {Boolean(typedName) && (
        <Text
          variant="display"
          color="onSignaturePad"
          align="center"
          numberOfLines={2}
          style={styles.typedName}
        >
          {typedName}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
  },
  typedName: { transform: [{ skewX: '-10deg' }] },
});
