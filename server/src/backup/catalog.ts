import type { Db } from '../db/database';
import { MIGRATIONS_TABLE } from '../db/migrate';
import { runVerbatim } from '../db/sql';

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
  bytes: number;
}

const IN_SCHEMA = '(select oid from pg_namespace where nspname = current_schema())';
const notOfExtension = (oid: string) =>
  `not exists (select from pg_depend where objid = ${oid} and deptype = 'e')`;

const OUR_TABLES = `
  select oid from pg_class
  where relnamespace = ${IN_SCHEMA} and relkind = 'r' and ${notOfExtension('pg_class.oid')}`;

const rowsOf = async <Row>(db: Db, sql: string) =>
  (await runVerbatim(db, 'catalog', sql)).rows as Row[];

/** Read from the database itself, so that no table or column can be forgotten. */
export const readTables = (db: Db) =>
  rowsOf<Table>(
    db,
    `select relname as name, pg_table_size(oid) as bytes, (
       select json_agg(
         json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
         order by attnum
       )
       from pg_attribute
       where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
     ) as columns
     from pg_class where oid in (${OUR_TABLES}) and not starts_with(relname, '${MIGRATIONS_TABLE}')
     order by relname`,
  );

/** All that migrations create, as `drop` names it: "table users", "function stamp_job()". */
export async function readObjects(db: Db) {
  const rows = await rowsOf<{ object: string }>(
    db,
    `select 'table ' || oid::regclass as object from (${OUR_TABLES}) as tables
     union all
     select 'function ' || oid::regprocedure from pg_proc
     where pronamespace = ${IN_SCHEMA} and ${notOfExtension('pg_proc.oid')}`,
  );
  return rows.map(({ object }) => object);
}

/**
 * The statements that lift foreign keys and triggers for a load, and put them back. A table's owner
 * may run them. A trigger enabled `always` stays on: that is how a stamp asks to be made anew.
 */
export const readLoadGuards = (db: Db) =>
  rowsOf<{ lift: string; replace: string }>(
    db,
    `select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
       format('alter table %s add constraint %I %s', conrelid::regclass, conname,
         pg_get_constraintdef(oid)) as replace
     from pg_constraint where contype = 'f' and conrelid in (${OUR_TABLES})
     union all
     select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
       format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
     from pg_trigger where not tgisinternal and tgenabled = 'O' and tgrelid in (${OUR_TABLES})`,
  );
