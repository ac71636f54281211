import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useSpring } from '@/hooks/useSpring';
import { colors, sizes, space } from '@/theme/tokens';

import type { RouteTable } from './route-table';
import { TABS } from './tabs';

type Tab = RouteTable['tabs'][number];

// iOS has no trait for a single tab, and knows a bar of them only by this older name.
const BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

/** The width that the five labels need at the standard text size, with room to spare. */
const LABELS_WIDTH = 280;

export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: Tab[] }) {
  const hidden = useKeyboardOpen();
  const open = (index: number) => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  };
  return (
    <View
      {...BAR_ROLE}
      style={[styles.bar, { paddingBottom: insets.bottom }, hidden && styles.hidden]}
    >
      {tabs.map((tab, index) => (
        <TabButton
          key={tab.name}
          tab={tab}
          selected={index === state.index}
          onPress={() => open(index)}
        />
      ))}
    </View>
  );
}

const useNoBadge = () => 0;

function TabButton({
  tab,
  selected,
  onPress,
}: {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}) {
  const { name, useBadge = useNoBadge } = tab;
  const count = useBadge();
  const scale = useSpring(selected ? 1.15 : 1);
  const { icon } = TABS[name];
  const fittingScale = Math.max(
    1,
    Math.min(useWindowDimensions().width, sizes.column) / LABELS_WIDTH,
  );
  const color = selected ? colors.brand : colors.caption;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${name}, ${count}` : name}
      // With the largest text sizes, iOS then shows the name enlarged under a resting finger.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      feedback="dim"
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon name={selected ? icon : `${icon}-outline`} size={26} color={color} />
        </Animated.View>
        <CountBadge count={count} style={styles.count} />
      </View>
      <Text variant="pill" color={color} maxFontSizeMultiplier={fittingScale} style={styles.label}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  hidden: { display: 'none' },
  // A long label takes room from the short ones instead of being cut off.
  tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  count: { position: 'absolute', top: -5, left: 17 },
  label: { fontSize: 11 },
});
