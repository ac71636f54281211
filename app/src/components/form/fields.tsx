import { useEffect, useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/ChipGroup';
import type { Option, Selection } from '@/components/ui/choices';
import { DateField, DateTimeField, type DateFieldProps } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { ToggleRow, type ToggleRowProps } from '@/components/ui/ToggleRow';

/** A kit field's props, with `control` and `name` in place of its value and error. */
type Bound<Values extends FieldValues, Output, Props> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
} & Omit<Props, 'value' | 'onChange' | 'onChangeText' | 'error'>;

/** The schema, not the compiler, ties a field's name to the kind of control that edits it. */
interface Binding<Value> {
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
  error: string | undefined;
}

/** Ties any other control to a form: `const [binding] = useBinding(control, name)`. */
export function useBinding<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  control: Control<Values, unknown, Output>,
  name: Name,
  { isInput = false } = {},
) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref } = field;
  // The form focuses the first invalid field that has a ref. Without this one it would pass over a
  // choice, and open the keyboard for an input further down.
  useEffect(() => {
    if (!isInput) ref({ focus: () => undefined });
  }, [isInput, ref]);
  return [
    { value, onChange, error: fieldState.error?.message },
    { onBlur, ref },
  ] as const;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...props
}: Bound<Values, Output, TextFieldProps> & { /** Empty text is `null`. */ nullable?: boolean }) {
  const [binding, focus] = useBinding(control, name, { isInput: true });
  const { value, onChange, error } = binding as Binding<string>;
  return (
    <TextField
      {...props}
      {...focus}
      value={value ?? ''}
      error={error}
      onChangeText={(text) => onChange(nullable && text === '' ? null : text)}
    />
  );
}

/** Empty text is `null`, and text that is no number is `NaN`, which every schema refuses. */
function readNumber(text: string): number | null {
  if (text.trim() === '') return null;
  const digits = text.trim().replace(/^\$|,(?=\d{3}\b)/g, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : NaN;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, TextFieldProps>) {
  const [binding, focus] = useBinding(control, name, { isInput: true });
  const { value, onChange, error } = binding as Binding<number>;
  // "12." and "12.50" stay as typed for as long as they mean the form's value.
  const [typed, setTyped] = useState('');
  return (
    <TextField
      inputMode="decimal"
      {...props}
      {...focus}
      value={Object.is(readNumber(typed), value) ? typed : String(value ?? '')}
      error={error}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readNumber(text));
      }}
    />
  );
}

interface ChoiceProps extends FieldProps {
  options: readonly Option<string | number>[];
  multiple?: boolean;
  placeholder?: string;
}

function useChoice<Values extends FieldValues, Output>(props: Bound<Values, Output, ChoiceProps>) {
  const { control, name, multiple, ...rest } = props;
  const [{ value, onChange, error }] = useBinding(control, name);
  const selection: Selection<string | number> = multiple
    ? { multiple, value: (value as (string | number)[] | undefined) ?? [], onChange }
    : { value: value as string | number | null, onChange };
  return { ...rest, ...selection, error };
}

export function FormChipGroup<Values extends FieldValues, Output>(
  props: Bound<Values, Output, ChoiceProps>,
) {
  return <ChipGroup {...useChoice(props)} />;
}

export function FormPickerField<Values extends FieldValues, Output>(
  props: Bound<Values, Output, ChoiceProps>,
) {
  return <PickerField {...useChoice(props)} />;
}

export function FormDateField<Values extends FieldValues, Output>(
  props: Bound<Values, Output, DateFieldProps>,
) {
  const [binding] = useBinding(props.control, props.name);
  return <DateField {...props} {...(binding as Binding<string>)} />;
}

export function FormDateTimeField<Values extends FieldValues, Output>(
  props: Bound<Values, Output, Omit<DateFieldProps, 'min' | 'max'>>,
) {
  const [binding] = useBinding(props.control, props.name);
  return <DateTimeField {...props} {...(binding as Binding<string>)} />;
}

export function FormToggleRow<Values extends FieldValues, Output>(
  props: Bound<Values, Output, ToggleRowProps>,
) {
  const [{ value, onChange }] = useBinding(props.control, props.name);
  return <ToggleRow {...props} value={Boolean(value)} onChange={onChange} />;
}
