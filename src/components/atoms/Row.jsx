import { View } from 'react-native';

import { spacing } from '../../themes';

/** Horizontal layout. `gap` is a key of `spacing`, or "none". */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  fill,
  style,
  ...props
}) {
  const layout = {
    flexDirection: 'row',
    columnGap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}
