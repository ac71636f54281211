import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Always decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 20, color = colors.secondary }: IconProps) {
  return (
    // The box holds the icon's place while the font loads.
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center' }}>
      <Ionicons name={name} size={size} color={color} />
    </View>
  );
}
