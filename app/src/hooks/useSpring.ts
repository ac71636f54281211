import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A value that springs to `target`, or jumps there when the user prefers reduced motion. */
export function useSpring(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const [moved, setMoved] = useState(false);
  const [start] = useState(target);
  const still = useReducedMotion();
  if (!moved && target !== start) setMoved(true);

  useEffect(() => {
    // A list mounts many controls at once, and none of them has anywhere to go yet.
    if (!moved) return;
    if (still) {
      value.setValue(target);
      return;
    }
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 30,
      bounciness: 4,
      useNativeDriver: Platform.OS !== 'web',
    });
    spring.start();
    return () => spring.stop();
  }, [moved, still, target, value]);

  return value;
}
