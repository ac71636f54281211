import { Text as NativeText, type TextProps as NativeProps, type TextStyle } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '@/theme/tokens';

interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  /** A color from the theme. */
  color?: string;
  weight?: TextStyle['fontWeight'];
  center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = colors.text,
  weight,
  center,
  heading,
  style,
  ...rest
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={[
        typography[variant],
        { color },
        weight !== undefined && { fontWeight: weight },
        center && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
