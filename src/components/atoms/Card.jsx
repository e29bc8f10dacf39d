import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../themes';
import { useStyles } from '../../themes/useStyles';
import Divider from './Divider';

/** A padded card. With `isList`, its children are edge-to-edge rows between dividers. */
export default function Card({ isList, style, children }) {
  const styles = useStyles(createStyles);
  if (!isList) return <View style={[styles.card, styles.padded, style]}>{children}</View>;

  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radius.card,
      borderWidth: 1,
      overflow: 'hidden',
    },
    padded: { padding: spacing.lg, gap: spacing.sm },
  });
