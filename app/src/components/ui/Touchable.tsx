import { useState, type KeyboardEvent } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { acceptPress } from '@/device/double-tap';
import { haptics } from '@/device/haptics';
import { useSpring } from '@/hooks/useSpring';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Buttons shrink under the finger; rows, which are too wide for that, only dim. */
  feedback?: 'shrink' | 'dim';
}

/** The base of every control: a role, a visible press, a light haptic, and one action for a double tap. */
export function Touchable({
  onPress,
  style,
  feedback = 'shrink',
  role = 'button',
  disabled,
  ...rest
}: TouchableProps) {
  const [pressed, setPressed] = useState(false);
  const scale = useSpring(pressed && feedback === 'shrink' ? 0.95 : 1);

  // Browsers press only real buttons with the space bar.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPress={(event) => {
        if (!acceptPress(event)) return;
        haptics.tap();
        onPress();
      }}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, { transform: [{ scale }] }, pressed && { opacity: 0.75 }]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}
