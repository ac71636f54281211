/** Writes this version's backup of made-up data, which the tests of every later release restore. */
import { chmod } from 'node:fs/promises';
import { resolve } from 'node:path';
import manifest from '../package.json';
import { backUp } from '../server/src/backup/back-up';
import { readTables } from '../server/src/backup/catalog';
import { fillEveryTable, STORY } from '../server/src/testing/every-table';
import { startTestServer } from '../server/src/testing/test-server';

const path = resolve(`server/src/backup/fixtures/${manifest.version}.tar.gz`);
const server = await startTestServer({ now: STORY.begins });
try {
  await fillEveryTable(server);
  for (const { name } of await readTables(server.ctx.db)) {
    if (await server.ctx.db(name).first()) continue;
    throw new Error(`${name} has no rows. Add some in server/src/testing/every-table.ts.`);
  }
  const { records, files } = await backUp(server.ctx, path);
  await chmod(path, 0o644);
  console.log(`Wrote ${records} records and ${files} files to ${path}`);
} finally {
  await server.stop();
}
