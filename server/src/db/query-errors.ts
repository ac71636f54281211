const SQL_EXCERPT_LENGTH = 200;
const DATA_EXCEPTION_CLASS = '22';
const FIELDS_THAT_QUOTE_VALUES = ['detail', 'hint', 'where', 'internalQuery'];

/**
 * PostgreSQL quotes the offending value or row in its errors, and those may be emails or license
 * numbers. This removes them in place, and keeps `code`, `constraint`, `table` and `column`.
 */
export function scrubQueryError(error: Error & { code?: string }, { sql }: { sql: string }): void {
  const quotedValue = error.code?.startsWith(DATA_EXCEPTION_CLASS) ? /".*"/s : /(?<=: )".*"$/s;
  const reason = error.message.replace(`${sql} - `, '').replace(quotedValue, '"…"');
  const statement = sql.slice(0, SQL_EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  error.message = `${reason} (in: ${statement})`;
  // The first stack repeats the first message, and its frames are only the driver's.
  Error.captureStackTrace(error, scrubQueryError);
  for (const field of FIELDS_THAT_QUOTE_VALUES) Reflect.deleteProperty(error, field);
}
