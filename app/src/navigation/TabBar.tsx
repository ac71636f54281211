import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Animated, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useUnreadCount } from '@/api/conversations';
import { useUrgentCount } from '@/api/credentials';
import { useReceivedInvites } from '@/api/invites';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useKeyboardOpen } from '@/hooks/useKeyboardOpen';
import { useSpring } from '@/hooks/useSpring';
import type { TabName } from '@/routes/routes';
import { colors, sizes, space } from '@/theme/tokens';

const useNoBadge = () => 0;
const useInboxCount = () => useUnreadCount() + useReceivedInvites().length;

/** `icon` is the filled Ionicon; an idle tab shows its outline. A badge of 0 is hidden. */
const TABS = {
  FeedTab: { label: 'Feed', icon: 'sparkles', useBadge: useNoBadge },
  DiscoverTab: { label: 'Discover', icon: 'search', useBadge: useNoBadge },
  InboxTab: { label: 'Inbox', icon: 'chatbubbles', useBadge: useInboxCount },
  TrackerTab: { label: 'Tracker', icon: 'checkmark-done', useBadge: useNoBadge },
  CredentialsTab: { label: 'Credentials', icon: 'ribbon', useBadge: useUrgentCount },
  JobsTab: { label: 'Jobs', icon: 'briefcase', useBadge: useNoBadge },
  ApplicantsTab: { label: 'Applicants', icon: 'people', useBadge: useNoBadge },
} as const;

// iOS has no trait for a single tab, and knows a bar of them only by this older name.
const BAR_ROLE =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar' } as const)
    : ({ role: 'tablist' } as const);

/** The width that the five labels need at the standard text size, with room to spare. */
const LABELS_WIDTH = 280;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const hidden = useKeyboardOpen();
  const open = (index: number) => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  };
  return (
    <View
      {...BAR_ROLE}
      style={[styles.bar, { paddingBottom: insets.bottom }, hidden && styles.hidden]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          tab={route.name as TabName}
          selected={index === state.index}
          onPress={() => open(index)}
        />
      ))}
    </View>
  );
}

function TabButton({
  tab,
  selected,
  onPress,
}: {
  tab: TabName;
  selected: boolean;
  onPress: () => void;
}) {
  const { label, icon, useBadge } = TABS[tab];
  const count = useBadge();
  const scale = useSpring(selected ? 1.15 : 1);
  const fittingScale = Math.max(
    1,
    Math.min(useWindowDimensions().width, sizes.column) / LABELS_WIDTH,
  );
  const color = selected ? colors.brand : colors.caption;
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? `${label}, ${count}` : label}
      // With the largest text sizes, iOS then shows the name enlarged under a resting finger.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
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
        {label}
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
