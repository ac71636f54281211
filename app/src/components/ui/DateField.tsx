import { localDateTime, momentAt } from '@hjs/domain/rules/calendar';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '@/device/time-zone';

import type { DateInputProps } from './date-input-props';
import { DateInput } from './DateInput';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface DateFieldProps extends FieldProps, Pick<DateInputProps, 'min' | 'max'> {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** Adds a button that empties the field. */
  clearable?: boolean;
}

/** A calendar date, as `YYYY-MM-DD`. */
export function DateField(props: DateFieldProps) {
  return <LabelledDateInput {...props} mode="date" />;
}

/** An instant, as an ISO string, shown and picked in the phone's time zone. */
export function DateTimeField({ value, onChange, ...rest }: Omit<DateFieldProps, 'min' | 'max'>) {
  const timeZone = useTimeZone();
  return (
    <LabelledDateInput
      {...rest}
      mode="datetime"
      value={value && localDateTime(new Date(value), timeZone)}
      onChange={(local) => onChange(local && momentAt(local, timeZone).toISOString())}
    />
  );
}

function LabelledDateInput(props: DateFieldProps & Pick<DateInputProps, 'mode'>) {
  const { hint, error, value, clearable, ...input } = props;
  return (
    <Field label={input.label} hint={hint} error={error}>
      <View style={styles.row}>
        <View style={styles.input}>
          <DateInput {...input} value={value || null} invalid={Boolean(error)} />
        </View>
        {clearable && value ? (
          <IconButton
            icon="close-circle"
            label={`Clear ${input.label}`}
            variant="quiet"
            onPress={() => input.onChange(null)}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1 },
});
