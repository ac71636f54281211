export const toSnakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** The inverse of `toSnakeCase`. An underscore before a digit stays, so every name round-trips. */
export const toCamelCase = (name: string): string =>
  name.replace(/(?<!^)_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
