import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLUMN, HAIRLINE, RADIUS, usePalette } from '@/lib/theme/theme';

const TABS = [
  { name: 'index', title: 'Today', icon: 'newspaper-o' },
  { name: 'revise', title: 'Revise', icon: 'refresh' },
  { name: 'test', title: 'Test', icon: 'check-square-o' },
  { name: 'search', title: 'Search', icon: 'search' },
] as const;

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { surface, hairline, accentTint } = usePalette();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { backgroundColor: surface, borderColor: hairline, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const isActive = state.routes[state.index]?.name === name;
          const tone = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.lozenge, isActive && { backgroundColor: accentTint }]}>
                <Icon name={icon} tone={tone} size={18} />
              </View>
              <Text variant="tiny" tone={tone}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export const TabsLayout = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {TABS.map(({ name, title }) => (
      <Tabs.Screen key={name} name={name} options={{ title }} />
    ))}
  </Tabs>
);

const styles = StyleSheet.create({
  bar: { borderTopWidth: HAIRLINE, alignItems: 'center' },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN.reading },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 7 },
  lozenge: {
    width: 36,
    height: 28,
    borderRadius: RADIUS.chip,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
