import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDisclosure } from '../../../hooks/common/useDisclosure';
import { spacing } from '../../../themes';
import IconButton from '../../atoms/IconButton';
import Row from '../../atoms/Row';
import Text from '../../atoms/Text';
import ActionSheet from '../../molecules/ActionSheet';

const NAVIGATION_ICONS = { back: 'arrow-left', close: 'close' };

/**
 * `navigationIcon` is "back", "close" or null. `actions` are icon buttons of
 * `{ icon, label, onPress }`, and `menuActions` go in an `ActionSheet`. Both skip false entries.
 */
export default function ScreenHeader({
  title,
  subtitle,
  navigationIcon = 'back',
  onClose,
  actions = [],
  menuActions = [],
  color = 'header',
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const headerStyle = {
    paddingTop: useSafeAreaInsets().top,
    backgroundColor: useTheme().colors[color],
  };

  return (
    <View style={headerStyle}>
      <Row gap="none" style={styles.bar}>
        {navigationIcon && (
          <IconButton
            icon={NAVIGATION_ICONS[navigationIcon]}
            color="onHeader"
            label={t(`actions.${navigationIcon}`)}
            onPress={onClose ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant="title" color="onHeader" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} {...action} color="onHeader" />
        ))}
        {menuActions.some(Boolean) && (
          <IconButton
            icon="dots-vertical"
            color="onHeader"
            label={t('actions.more')}
            onPress={menu.open}
          />
        )}
      </Row>
      {children && <View style={styles.content}>{children}</View>}
      {menu.isOpen && <ActionSheet title={title} actions={menuActions} onClose={menu.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: 6 },
  titles: { flex: 1, paddingHorizontal: 10, paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
