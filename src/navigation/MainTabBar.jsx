import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedText, Icon, Touchable } from '../components';
import { radius } from '../themes';
import { useStyles } from '../themes/useStyles';

export default function MainTabBar({ tabs, state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, tab }, index) => {
        const isActive = index === state.index;
        const color = isActive ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={t(tab.labelKey)}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={tab.icon} size={24} color={color} />
            </View>
            <FittedText variant="smallStrong" color={color}>
              {t(tab.labelKey)}
            </FittedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
    indicator: {
      width: 56,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
    },
    activeIndicator: { backgroundColor: colors.surfaceVariant },
  });
