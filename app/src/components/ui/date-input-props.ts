/** Values are wall-clock strings, so no time zone can move a date. */
export const DATE_PATTERNS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" } as const;

export interface DateInputProps {
  label: string;
  mode: keyof typeof DATE_PATTERNS;
  value: string | null;
  onChange: (value: string | null) => void;
  invalid: boolean;
  min?: string;
  max?: string;
}
