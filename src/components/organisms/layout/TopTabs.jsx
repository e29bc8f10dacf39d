import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../../../themes';
import { useStyles } from '../../../themes/useStyles';
import Icon from '../../atoms/Icon';
import Text from '../../atoms/Text';
import Touchable from '../../atoms/Touchable';
import StatusBanner from './StatusBanner';

const Tab = createMaterialTopTabNavigator();

function TabBar({ tabs, activeName, onSelect }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      <View role="tablist" style={styles.tabList}>
        {tabs.map(({ name, label, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? 'accent' : 'onHeaderSecondary';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              aria-label={label}
              onPress={() => onSelect(name)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={icon} size={20} color={color} />
              <Text variant="smallStrong" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

/**
 * Icon tabs that continue the header. `tabs` are `{ name, label, icon, content }` or false.
 * `banner` shows under the status banner on every tab.
 */
export default function TopTabs({ tabs, banner }) {
  const visibleTabs = tabs.filter(Boolean);

  const renderTabBar = ({ state, navigation }) => (
    <>
      <TabBar
        tabs={visibleTabs}
        activeName={state.routeNames[state.index]}
        onSelect={navigation.navigate}
      />
      <StatusBanner />
      {banner}
    </>
  );

  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={renderTabBar}
      screenOptions={{ lazy: true, animationEnabled: false }}
    >
      {visibleTabs.map(({ name, content, swipeEnabled = true }) => (
        <Tab.Screen key={name} name={name} options={{ swipeEnabled }}>
          {() => content}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.header },
    barContent: { flexGrow: 1 },
    tabList: { flexGrow: 1, flexDirection: 'row' },
    tab: {
      flexGrow: 1,
      minWidth: TOUCH_TARGET_SIZE,
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xs,
      paddingTop: spacing.xs,
      paddingBottom: spacing.sm,
      borderBottomWidth: 3,
      borderBottomColor: colors.header,
    },
    activeTab: { borderBottomColor: colors.accent },
  });
