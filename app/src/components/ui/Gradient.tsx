import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';

import { colors, gradients } from '@/theme/tokens';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** The brand's diagonal gradient. */
export function Gradient({ kind, style, ...rest }: ViewProps & { kind: keyof typeof gradients }) {
  return (
    <LinearGradient
      colors={gradients[kind]}
      start={START}
      end={END}
      style={[{ backgroundColor: colors.brand }, style]}
      {...rest}
    />
  );
}
