import { randomBytes } from 'node:crypto';
import { LIMITS } from '@hjs/domain/limits';
import type { Installation } from '../installation';
import type { Db } from '../db/database';
import { createDiskGuard } from '../db/disk-space';
import { NO_TIME_LIMITS } from '../db/sql';
import type { Table } from './catalog';
import type { TextRow } from './format';

const BATCH_ROWS = 500;
const AS_TEXT = { rowMode: 'array', types: { getTypeParser: () => String } };

type ReadBatches = (query: string) => AsyncIterable<TextRow[]>;

function hasRoomForCopy({ settings }: Installation, tables: Table[]) {
  const bytes = tables.reduce((sum, table) => sum + table.bytes, 0);
  return !createDiskGuard(settings.dataDir, LIMITS.freeDiskBytes + 2 * bytes).isLow();
}

/**
 * Lets `work` read each query's rows, once, as they all were at one moment. An open transaction
 * would take the embedded engine's only connection, so there the engine sets the rows aside on
 * disk if they fit, and requests get their turn between batches.
 */
export async function withSnapshot(
  ctx: Installation,
  tables: Table[],
  queries: string[],
  work: (read: ReadBatches) => Promise<void>,
) {
  const setAside = ctx.database.embedded && hasRoomForCopy(ctx, tables);
  const prefix = `backup_${randomBytes(4).toString('hex')}`;
  const cursorOf = (query: string) => `${prefix}_${queries.indexOf(query)}`;

  const readFrom = (db: Db) =>
    async function* (query: string) {
      for (;;) {
        const { rows } = await db
          .raw<{ rows: TextRow[] }>(`fetch ${BATCH_ROWS} from ${cursorOf(query)}`)
          .options(AS_TEXT);
        if (rows.length > 0) yield rows;
        if (rows.length < BATCH_ROWS) return;
      }
    };

  await ctx.db.transaction(
    async (trx) => {
      await trx.raw(`${NO_TIME_LIMITS}; set local extra_float_digits = 3`);
      const hold = setAside ? 'with hold' : '';
      for (const query of queries) {
        await trx.raw(`declare ${cursorOf(query)} no scroll cursor ${hold} for ${query}`);
      }
      if (!setAside) await work(readFrom(trx));
    },
    { isolationLevel: 'repeatable read', readOnly: true },
  );
  if (!setAside) return;
  try {
    await work(readFrom(ctx.db));
  } finally {
    await ctx.db.raw(queries.map((query) => `close ${cursorOf(query)}`).join(';'));
  }
}
