import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Button from '../atoms/Button';
import IconTile from '../atoms/IconTile';
import Text from '../atoms/Text';

/** Fills a screen that has nothing to show. `action` holds the props of its `Button`. */
export default function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxxl,
  },
  texts: { gap: spacing.sm, alignSelf: 'stretch' },
});
