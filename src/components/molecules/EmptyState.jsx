import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';
import Button from '../atoms/Button';
import IconTile from '../atoms/IconTile';
import Text from '../atoms/Text';

/** Fills a screen that has nothing to show. `action` holds the props of its `Button`. */
export default function EmptyState({ icon, tone, title, message, action, children }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={96} />
      <View style={styles.content}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.content}>{children}</View>}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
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
  content: { gap: spacing.sm, alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%' },
});
