/** Values are wall-clock strings, `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`, so no time zone can move a date. */
export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  value: string | null;
  onChange: (value: string | null) => void;
  invalid: boolean;
  min?: string;
  max?: string;
}
