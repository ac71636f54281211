import { knownCredential, termHint } from '@hjs/domain/catalog/find-credentials';
import { formatDate } from '@hjs/domain/format/dates';
import { readMonthAndYear, writeMonthAndYear } from '@hjs/domain/rules/expiry-dates';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/theme/tokens';

import type { CredentialForm } from '../hooks/useCredentialForm';

interface ExpiryFieldProps {
  form: CredentialForm;
  label?: string;
  /** A likely date. It is only offered: the field stays empty until the user takes it. */
  suggestion?: string;
}

/** The expiry date, by its day or, as many cards print it, by month and year. */
export function ExpiryField({ form, label = 'Expiry date', suggestion }: ExpiryFieldProps) {
  const { field, fieldState } = useController({ control: form.control, name: 'expiresOn' });
  const value = field.value as string | null | undefined;
  const { onChange } = field;
  const error = fieldState.error?.message;
  const known = knownCredential(useWatch({ control: form.control, name: 'name' }));
  const hint = known && termHint(known);
  /** What is typed in the month field, or null while the day is asked for. */
  const [month, setMonth] = useState<string | null>(null);

  const typeMonth = (text: string) => {
    setMonth(text);
    onChange(readMonthAndYear(text));
  };
  // Looking at the other way of entry must not move a date, so only a month's end fills the field.
  const showMonth = () => {
    const text = value ? writeMonthAndYear(value) : '';
    setMonth(readMonthAndYear(text) === value ? text : '');
  };
  const monthHint = (date: string) =>
    month
      ? `Saved as ${formatDate(date)}, the month's last day.`
      : `Stays ${formatDate(date)} unless you enter a month.`;
  const accept = () => {
    setMonth(null);
    onChange(suggestion);
  };

  return (
    <View style={styles.field}>
      {month === null ? (
        <DateField label={label} hint={hint} error={error} value={value} onChange={onChange} />
      ) : (
        <TextField
          label={`${label} (month and year)`}
          placeholder="MM/YYYY"
          inputMode="numeric"
          autoFocus
          value={month}
          onChangeText={typeMonth}
          hint={value ? monthHint(value) : hint}
          error={error && !value ? 'Enter the month and year, like 03/2029 or 032029.' : error}
        />
      )}
      <View style={styles.chips}>
        {suggestion !== undefined && value !== suggestion && (
          <Chip icon="sparkles" label={`Use ${formatDate(suggestion)}`} onPress={accept} />
        )}
        {month === null ? (
          <Chip icon="card-outline" label="Month and year only" onPress={showMonth} />
        ) : (
          <Chip icon="calendar-outline" label="Exact day" onPress={() => setMonth(null)} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
