import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, TouchableRipple, useTheme } from 'react-native-paper';

import { useIsOffline } from '../../stores/connectionStore';
import { radius, spacing, TOUCH_TARGET_SIZE } from '../../themes';
import Icon from './Icon';
import Text from './Text';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  outlined: { border: 'outline', foreground: 'primary' },
  tonal: { background: 'surfaceVariant', foreground: 'primary' },
  danger: { border: 'outline', foreground: 'error' },
  disabled: { background: 'surfaceDisabled', foreground: 'onSurfaceDisabled' },
};

/**
 * With `needsConnection`, it is disabled offline and says so under its label. `fill` shares a row's
 * width. Unlike Paper's button, a long label wraps instead of being cut off.
 */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  fill,
  isLoading,
  disabled,
  needsConnection,
  onPress,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBlocked = useIsOffline() && Boolean(needsConnection);
  const { background, border, foreground } = VARIANTS[disabled || isBlocked ? 'disabled' : variant];
  const iconName = isBlocked ? 'cloud-off-outline' : icon;
  const colorStyle = {
    backgroundColor: colors[background],
    borderColor: colors[border ?? background],
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={isBlocked ? `${label}, ${t('states.needsConnection')}` : label}
      aria-busy={isLoading}
      disabled={disabled || isBlocked || isLoading}
      onPress={() => onPress()}
      style={[styles.button, colorStyle, fill && styles.fill]}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        {isLoading && <ActivityIndicator aria-hidden size={18} color={colors[foreground]} />}
        {!isLoading && iconName && (
          <Icon name={iconName} size={isCompact ? 18 : 20} color={foreground} />
        )}
        <View style={styles.texts}>
          <Text variant={isCompact ? 'label' : 'bodyStrong'} color={foreground} align="center">
            {label}
          </Text>
          {isBlocked && (
            <Text variant="small" color={foreground} align="center">
              {t('states.needsConnection')}
            </Text>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', borderRadius: radius.card, borderWidth: 1 },
  fill: { flexGrow: 1, flexShrink: 1 },
  content: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flexShrink: 1 },
  compactContent: { minHeight: TOUCH_TARGET_SIZE - 2, gap: 6, paddingHorizontal: spacing.sm },
});
