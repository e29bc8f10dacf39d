import { View } from 'react-native';

import { spacing } from '../../themes';

/** Vertical layout. `gap` is a key of `spacing`. */
export default function Column({ gap, align, fill, style, ...props }) {
  const layout = { rowGap: spacing[gap], alignItems: align, flex: fill ? 1 : undefined };
  return <View {...props} style={[layout, style]} />;
}
