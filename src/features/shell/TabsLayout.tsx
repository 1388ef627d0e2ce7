import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Icon, type IconName } from '@ui/components/Icon';
import { MAX_CONTENT_WIDTH, PRESSED_OPACITY, RADIUS, SPACING, TOUCH_TARGET } from '@ui/metrics';
import { usePalette } from '@ui/theme';

import { renderScreenLayout } from './screenLayout';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Watch', icon: 'anchor' },
  { routeName: 'history', label: 'History', icon: 'history' },
  { routeName: 'crew', label: 'Crew', icon: 'account-multiple-outline' },
  { routeName: 'settings', label: 'Settings', icon: 'tune-variant' },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();
  const activeRouteName = state.routes[state.index]?.name;
  const barStyle = {
    backgroundColor: palette.surface,
    borderColor: palette.divider,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isActive = routeName === activeRouteName;
        const color = isActive ? palette.text : palette.textMuted;
        const backgroundColor = isActive ? palette.accentContainer : palette.surface;
        return (
          <Pressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(routeName)}
            style={({ pressed }) => [styles.tab, pressed && { opacity: PRESSED_OPACITY }]}
          >
            <View style={[styles.indicator, { backgroundColor }]}>
              <Icon name={icon} size={22} color={color} />
            </View>
            <Text variant="labelMedium" maxFontSizeMultiplier={1.4} style={{ color }}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: MAX_CONTENT_WIDTH / TABS.length,
    minHeight: TOUCH_TARGET.main,
  },
  indicator: { borderRadius: RADIUS.pill, paddingHorizontal: SPACING.lg, paddingVertical: 3 },
});
