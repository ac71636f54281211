import { useState, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { acceptPress } from '@/device/double-tap';
import { colors, radii, shadows, space } from '@/theme/tokens';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card tappable. Its own buttons then belong in `footer`. */
  onPress?: () => void;
  /** Replaces the card's text as its name for screen readers. */
  label?: string;
  /** A last row that may hold buttons. A tap beside them still presses the card. */
  footer?: ReactNode;
  /** Styles the box around `children`: its gap, direction or padding. */
  contentStyle?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, footer, contentStyle, style }: CardProps) {
  const [pressed, setPressed] = useState(false);
  const content = [styles.content, Boolean(footer) && styles.aboveFooter, contentStyle];

  if (!onPress) {
    return (
      <View style={[styles.card, style]}>
        <View style={content}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    );
  }

  const press = {
    onPress: (event: GestureResponderEvent) => acceptPress(event) && onPress(),
    onPressIn: () => setPressed(true),
    onPressOut: () => setPressed(false),
  };
  // The footer is the button's sibling, because a screen reader cannot reach a button in a button.
  return (
    <View style={[styles.card, pressed && styles.pressed, style]}>
      <Pressable role="button" aria-label={label} style={content} {...press}>
        {children}
      </Pressable>
      {footer ? (
        <Pressable accessible={false} tabIndex={-1} style={styles.footer} {...press}>
          {footer}
        </Pressable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.xl, backgroundColor: colors.card, boxShadow: shadows.card },
  pressed: { backgroundColor: colors.tint },
  content: { padding: space.lg, gap: space.sm, borderRadius: radii.xl },
  aboveFooter: { paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
