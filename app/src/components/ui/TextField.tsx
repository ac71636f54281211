import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme/tokens';

import { Field, inputStyles, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  error,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error ?? hint}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          inputStyles.box,
          input.multiline && styles.multiline,
          focused && inputStyles.focused,
          Boolean(error) && inputStyles.invalid,
          style,
        ]}
        {...input}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 112, paddingVertical: space.md, textAlignVertical: 'top' },
});
