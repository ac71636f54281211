type Path = string[];

const isBranch = (value: unknown): value is object => typeof value === 'object' && value !== null;

/** Every value inside `whole`, lists and objects included, with the way to it. */
export const fieldsOf = (whole: unknown, path: Path = []): { path: Path; value: unknown }[] =>
  isBranch(whole)
    ? Object.entries(whole).flatMap(([key, value]: [string, unknown]) => [
        { path: [...path, key], value },
        ...fieldsOf(value, [...path, key]),
      ])
    : [];

/** A copy of `whole` with one value replaced. A path that is not there changes nothing. */
export function withField<Whole>(whole: Whole, [key, ...rest]: Path, value: unknown): Whole {
  if (key === undefined) return value as Whole;
  if (!isBranch(whole) || !(key in whole)) return whole;
  const replaced = withField(Reflect.get(whole, key) as unknown, rest, value);
  return Object.assign(Array.isArray(whole) ? [] : {}, whole, { [key]: replaced });
}
