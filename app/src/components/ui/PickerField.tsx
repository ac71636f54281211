import { useState } from 'react';

import type { ChipGroupProps } from './ChipGroup';
import { isChosen } from './choices';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { PickerSheet } from './PickerSheet';

type PickerFieldProps<T> = ChipGroupProps<T> & { placeholder?: string };

/** A labelled choice among many options, made in a searchable sheet. */
export function PickerField<T extends string | number>(props: PickerFieldProps<T>) {
  const { label, hint, error, options, placeholder = 'Choose' } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.filter((option) => isChosen(props, option.value));
  return (
    <Field label={label} hint={hint} error={error}>
      <FieldButton
        label={label}
        text={chosen.map((option) => option.label).join(', ')}
        placeholder={placeholder}
        icon="chevron-down"
        invalid={Boolean(error)}
        onPress={() => setOpen(true)}
      />
      <PickerSheet {...props} title={label} open={open} onClose={() => setOpen(false)} />
    </Field>
  );
}
