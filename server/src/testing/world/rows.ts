import type { Db } from '../../db/database';

/** Every row of every table, as text. */
async function allRows(db: Db) {
  const { rows: tables } = await db.raw<{ rows: { name: string }[] }>(
    `select tablename::text as name from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.map(({ name }) =>
    db.raw(`select ?::text as source, to_jsonb(one)->>'id' as id, one::text as text from ?? one`, [
      name,
      name,
    ]),
  );
  const { rows } = await db.raw<{ rows: { source: string; id: string | null; text: string }[] }>(
    selects.map(() => '?').join(' union all '),
    selects,
  );
  return rows;
}

export const idsIn = (text: string) => text.match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

/**
 * The rows that name these users, or name a row that does, and so on. Anyone may refer to a job, so
 * the search does not go on from one.
 */
export async function rowsOf(db: Db, userIds: string[]) {
  const rows = (await allRows(db)).map((row) => ({ ...row, named: idsIn(row.text) }));
  const ids = new Set(userIds);
  const theirs = () => rows.filter(({ named }) => named.some((id) => ids.has(id)));
  for (let known = 0; known < ids.size;) {
    known = ids.size;
    for (const { source, id } of theirs()) if (id !== null && source !== 'jobs') ids.add(id);
  }
  const texts = theirs().map(({ source, text }) => `${source} ${text}`);
  return { ids, rows: texts.sort() };
}
