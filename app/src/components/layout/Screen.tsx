import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Action } from '@/components/ui/Button';
import { Fab } from '@/components/ui/Fab';
import { colors, space } from '@/theme/tokens';

import { BottomClearance } from './clearance';
import { InvalidFields, useErrorsInView } from './errors-in-view';
import { useFocusedInputInView } from './useFocusedInputInView';

interface ScreenProps {
  header: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The "add" button at the bottom right. */
  fab?: Action;
  /** Turn off for content that scrolls by itself, such as a `QueryList`; it then has no gutters. */
  scroll?: boolean;
  /** A white page, for forms. */
  plain?: boolean;
  children: ReactNode;
}

export function Screen({ header, footer, fab, scroll = true, plain, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const followsInput = useFocusedInputInView(scroller, content);
  const invalidFields = useErrorsInView(scroller, content);
  const aboveTabBar = useContext(TabBarLayoutContext) !== undefined;
  const homeBar = aboveTabBar ? 0 : insets.bottom;
  const clearance = (footer || fab ? 0 : homeBar) + space.lg;

  return (
    <View style={[styles.fill, { backgroundColor: plain ? colors.card : colors.page }]}>
      {header}
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scroller}
            {...followsInput}
            keyboardShouldPersistTaps="handled"
            // A page of text alone must still scroll from a keyboard.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
          >
            <View
              ref={content}
              style={[styles.content, plain && styles.roomy, { paddingBottom: clearance }]}
            >
              <InvalidFields value={invalidFields}>{children}</InvalidFields>
            </View>
          </ScrollView>
        ) : (
          <BottomClearance value={clearance}>{children}</BottomClearance>
        )}
      </View>
      {fab && (
        <View style={[styles.fab, { marginBottom: footer ? 0 : homeBar }]}>
          <Fab {...fab} />
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: homeBar + space.md }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.md },
  roomy: { gap: space.lg, paddingHorizontal: space.xl, paddingTop: space.xl },
  fab: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
