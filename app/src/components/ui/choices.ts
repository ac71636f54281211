export interface Option<T> {
  value: T;
  label: string;
  /** A second line, where the control has room for one. */
  detail?: string;
  /** Other words that find this option in a search. */
  keywords?: readonly string[];
}

/** The value of a control that picks one option, or several with `multiple`. */
export type Selection<T> =
  | { multiple?: false; value: T | null | undefined; onChange: (value: T) => void }
  | { multiple: true; value: readonly T[]; onChange: (value: T[]) => void };

export function isChosen<T>(selection: Selection<T>, value: T): boolean {
  return selection.multiple ? selection.value.includes(value) : selection.value === value;
}

/** Picks `value`, or drops it when it is one of several already picked. */
export function choose<T>(selection: Selection<T>, value: T): void {
  if (!selection.multiple) {
    selection.onChange(value);
    return;
  }
  const others = selection.value.filter((chosen) => chosen !== value);
  selection.onChange(isChosen(selection, value) ? others : [...others, value]);
}

/** "X-ray", "x ray" and "xray" are one. */
const lettersOf = (text: string) => text.toLowerCase().replace(/[\s./-]+/g, '');

/** The options that hold `search`: whole names first, then beginnings, then the rest. */
export function searchOptions<T>(options: readonly Option<T>[], search: string): Option<T>[] {
  const wanted = lettersOf(search);
  if (!wanted) return [...options];
  const exact: Option<T>[] = [];
  const starting: Option<T>[] = [];
  const holding: Option<T>[] = [];
  for (const option of options) {
    const names = [option.label, ...(option.keywords ?? [])].map(lettersOf);
    if (names.includes(wanted)) exact.push(option);
    else if (names.some((name) => name.startsWith(wanted))) starting.push(option);
    else if (names.some((name) => name.includes(wanted))) holding.push(option);
  }
  return [...exact, ...starting, ...holding];
}
