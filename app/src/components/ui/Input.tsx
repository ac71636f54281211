import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE } from '@/theme/tokens';

import { inputStyles } from './Field';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input that also works in a sheet, which must know of it to clear the keyboard. */
export function Input({ style, ...rest }: InputProps) {
  // The sheet's input throws on blur in a browser, where the keyboard needs no help anyway.
  const inSheet = useBottomSheetInternal(true) !== null && Platform.OS !== 'web';
  const Component = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return (
    <Component
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.placeholder}
      style={[inputStyles.text, style]}
      {...rest}
    />
  );
}
