import { colors, radii, sizes, space } from '@/theme/tokens';

import type { DateInputProps } from './date-input-props';

// Without a maximum, browsers accept years of six digits.
const LATEST = { date: '9999-12-31', datetime: '9999-12-31T23:59' };

/** The browser's own date input. */
export function DateInput({ label, mode, value, onChange, invalid, min, max }: DateInputProps) {
  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      value={value ?? ''}
      min={min}
      max={max ?? LATEST[mode]}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: sizes.input,
        paddingInline: space.lg,
        border: `1.5px solid ${invalid ? colors.danger : colors.border}`,
        borderRadius: radii.lg,
        outlineColor: colors.brand,
        background: colors.input,
        color: value ? colors.text : colors.placeholder,
        font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
      }}
    />
  );
}
