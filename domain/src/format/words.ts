/** "1,200", whatever the language of the device. */
export const formatNumber = (value: number) => value.toLocaleString('en-US');

/** "1 day", "1,200 days", "2 matches" */
export const countOf = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "ICU · Nights", without the parts that are missing. */
export const joinWithDots = (parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** "Days +2", where there is no room for all three. */
export const firstAndCount = ([first = '', ...rest]: readonly string[]) =>
  rest.length > 0 ? `${first} +${rest.length}` : first;
