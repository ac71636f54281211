import pg from 'pg';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { runVerbatim } from '../db/sql';
import { workers } from '../features/all';
import type { Table } from './catalog';
import { parseJson, workRows } from './format';

/** The statement that inserts a JSON list of rows whose values are these columns' text. */
export function insertInto(table: Table, columns: string[]) {
  const values = columns.map((name, at) => {
    const type = table.columns.find((column) => column.name === name)?.type;
    if (!type) throw new Error(`The backup has a column ${table.name}.${name} of its own.`);
    return `(value ->> ${at})::${type}`;
  });
  const names = columns.map((name) => pg.escapeIdentifier(name));
  return `insert into ${pg.escapeIdentifier(table.name)} (${names.join()})
    select ${values.join()} from jsonb_array_elements($1::jsonb)`;
}

export async function loadRows(trx: Db, insert: string, content: Buffer) {
  await runVerbatim(trx, 'restore', insert, [content.toString()]);
}

export async function loadWork(ctx: Context, trx: Db, content: Buffer) {
  const rows = workRows.parse(parseJson(content));
  for (const queue of new Set(rows.map(([name]) => name))) {
    const worker = workers.find((one) => one.queue === queue);
    if (!worker) throw new Error(`The backup has work for an unknown queue, "${queue}".`);
    const items = rows.filter(([name]) => name === queue).map(([, data]) => parseJson(data));
    await ctx.queue.send(trx, worker, items as never[]);
  }
}

/**
 * Stores files so that it can take them back. A key that holds bytes is left alone, since they never
 * change and the installation being moved may still be serving them from the same bucket.
 */
export function createFileLoader({ storage }: Context) {
  const added: string[] = [];
  return {
    async load(key: string, content: Buffer) {
      const present = await storage.get(key);
      if (present) return void present.destroy();
      added.push(key);
      await storage.put(key, content);
    },
    async undo() {
      for (const key of added) await storage.delete(key);
    },
  };
}
