import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { colors } from '@/theme/tokens';

import { Button } from './Button';
import { DATE_PATTERNS, type DateInputProps } from './date-input-props';
import { FieldButton } from './FieldButton';
import { Sheet } from './Sheet';

const SHOWN = { date: 'MMM d, yyyy', datetime: "EEE, MMM d, yyyy 'at' h:mm a" };

/** The platform's date picker: a dialog on Android, a calendar in a sheet on iOS. */
export function DateInput({ label, mode, value, onChange, invalid, min, max }: DateInputProps) {
  const [draft, setDraft] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? parseISO(min) : undefined,
    maximumDate: max ? parseISO(max) : undefined,
  };

  const accept = (date: Date) => {
    setDraft(null);
    onChange(format(date, DATE_PATTERNS[mode]));
  };

  const open = () => {
    const today = format(new Date(), DATE_PATTERNS[mode]);
    const nearest = min && today < min ? min : max && today > max ? max : today;
    const start = parseISO(value ?? nearest);
    if (Platform.OS !== 'android') {
      setDraft(start);
      return;
    }
    // Android has no dialog for both, so the time follows the date.
    const askTime = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value: day,
        onValueChange: (_, at) => accept(at),
      });
    DateTimePickerAndroid.open({
      ...range,
      mode: 'date',
      value: start,
      onValueChange: (_, day) => (mode === 'date' ? accept(day) : askTime(day)),
    });
  };

  return (
    <>
      <FieldButton
        label={label}
        text={value ? format(parseISO(value), SHOWN[mode]) : ''}
        placeholder={mode === 'date' ? 'Choose a date' : 'Choose a date and time'}
        icon="calendar-outline"
        invalid={invalid}
        onPress={open}
      />
      {draft && (
        <Sheet
          open
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button label="Done" size="large" onPress={() => accept(draft)} />}
        >
          <DateTimePicker
            {...range}
            mode={mode}
            display="inline"
            themeVariant="light"
            accentColor={colors.brand}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
