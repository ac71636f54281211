import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Logger } from 'winston';
import { toCamelCase, toSnakeCase } from './column-names';
import { discardOldPlans } from './prepared';

const SQL_EXCERPT_LENGTH = 200;
const DATA_EXCEPTION_CLASS = '22';
const FIELDS_THAT_QUOTE_VALUES = ['detail', 'hint', 'where', 'internalQuery'];

/**
 * PostgreSQL quotes the offending value or row in its errors, and those may be emails or license
 * numbers. This removes them in place, and keeps `code`, `constraint`, `table` and `column`.
 */
function scrubQueryError(error: Error & { code?: string }, { sql }: { sql: string }): void {
  const quotedValue = error.code?.startsWith(DATA_EXCEPTION_CLASS) ? /".*"/s : /(?<=: )".*"$/s;
  const reason = error.message.replace(`${sql} - `, '').replace(quotedValue, '"…"');
  const statement = sql.slice(0, SQL_EXCERPT_LENGTH).replace(/\s+/g, ' ').trim();
  error.message = `${reason} (in: ${statement})`;
  // The first stack repeats the first message, and its frames are only the driver's.
  Error.captureStackTrace(error, scrubQueryError);
  for (const field of FIELDS_THAT_QUOTE_VALUES) Reflect.deleteProperty(error, field);
}

const ARRAY_OF = { text: 1009, int8: 1016, date: 1182 };

type ListParser = (text: string) => (string | null)[];

function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, INT8, NUMERIC } = pg.types.builtins;
  const types = new pg.TypeOverrides();
  const parseList = types.getTypeParser(ARRAY_OF.text) as unknown as ListParser;
  // A calendar day is not an instant: as a Date it would shift with the server's time zone.
  types.setTypeParser(DATE, String);
  types.setTypeParser(ARRAY_OF.date, parseList);
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  types.setTypeParser(ARRAY_OF.int8, (text) =>
    parseList(text).map((item) => (item === null ? null : Number(item))),
  );
  return types;
}

const fieldNames = new Map<string, string>();

function fieldNameOf(column: string) {
  let name = fieldNames.get(column);
  if (name === undefined) fieldNames.set(column, (name = toCamelCase(column)));
  return name;
}

function prepareConnection(client: pg.Client, done: (error?: Error) => void): void {
  // Columns are renamed once per result, before the driver builds its rows. That costs nothing per
  // row, covers `raw` and `pluck`, and cannot reach into JSON values.
  client.connection.prependListener('rowDescription', ({ fields }: { fields: pg.FieldDef[] }) => {
    for (const field of fields) field.name = fieldNameOf(field.name);
  });
  // Compiling a query takes longer than any of ours runs.
  client.query(`SET TIME ZONE 'UTC'; SET DateStyle = 'ISO, MDY'; SET jit = off`, done);
}

interface PoolSettings extends Knex.PoolConfig {
  /** Runs each time that the pool lends a connection. */
  beforeLending?: () => Promise<void>;
}

/** The one Knex set-up, so that names, types and errors are the same on both engines. */
export function createKnex(
  connection: object,
  { beforeLending, ...pool }: PoolSettings,
  log: Logger,
): Knex {
  const settings: object = { ...connection, types: createTypeParsers() };
  const warn = (message: unknown) => void log.warn(String(message));
  const validate = async (client: pg.Client) => {
    await beforeLending?.();
    await discardOldPlans(client);
    return true;
  };
  return knex({
    client: 'pg',
    connection: settings,
    pool: { ...pool, validate, afterCreate: prepareConnection },
    wrapIdentifier: (name, quote) => quote(toSnakeCase(name)),
    compileSqlOnError: false,
    log: { warn, error: warn, deprecate: warn, enableColors: false },
  }).on('query-error', scrubQueryError);
}
