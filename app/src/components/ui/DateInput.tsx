import { dateParts, formatClock, formatDate } from '@hjs/domain/format/dates';
import { localDate, localDateTime, localMoment, momentAt } from '@hjs/domain/rules/calendar';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

import { useTimeZone } from '@/device/time-zone';
import { colors } from '@/theme/tokens';

import { Button } from './Button';
import type { DateInputProps } from './date-input-props';
import { FieldButton } from './FieldButton';
import { Sheet } from './Sheet';

function formatDateTime(dateTime: string) {
  const date = dateTime.slice(0, 10);
  return `${dateParts(date).weekday}, ${formatDate(date)} at ${formatClock(dateTime)}`;
}

/** How each mode's value is shown, read from the picker's moment and given to the picker. */
const MODES = {
  date: {
    show: formatDate,
    fromMoment: localDate,
    toMoment: (date: string, timeZone: string) => localMoment(date, 0, timeZone),
  },
  datetime: { show: formatDateTime, fromMoment: localDateTime, toMoment: momentAt },
};

/** The platform's date picker: a dialog on Android, a calendar in a sheet on iOS. */
export function DateInput({ label, mode, value, onChange, invalid, min, max }: DateInputProps) {
  const [draft, setDraft] = useState<Date | null>(null);
  const timeZoneName = useTimeZone();
  const { show, fromMoment, toMoment } = MODES[mode];
  const range = {
    timeZoneName,
    minimumDate: min ? toMoment(min, timeZoneName) : undefined,
    maximumDate: max ? toMoment(max, timeZoneName) : undefined,
  };

  const accept = (date: Date) => {
    setDraft(null);
    onChange(fromMoment(date, timeZoneName));
  };

  const open = () => {
    const today = fromMoment(new Date(), timeZoneName);
    const nearest = min && today < min ? min : max && today > max ? max : today;
    const start = toMoment(value ?? nearest, timeZoneName);
    if (Platform.OS !== 'android') {
      setDraft(start);
      return;
    }
    // Android has no dialog for both, so the time follows the date.
    const askTime = (day: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        timeZoneName,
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
        text={value ? show(value) : ''}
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
