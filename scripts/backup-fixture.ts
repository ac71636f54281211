/** Writes this version's backup of made-up data, which the tests of every later release restore. */
import { chmod } from 'node:fs/promises';
import { resolve } from 'node:path';
import manifest from '../package.json';
import { backUp } from '../server/src/backup/back-up';
import { readTables } from '../server/src/backup/catalog';
import { fillEveryTable, STORY } from '../server/src/testing/every-table';
import { startIssuer } from '../server/src/testing/issuer';
import { startTestServer } from '../server/src/testing/test-server';

const path = resolve(`server/src/backup/fixtures/${manifest.version}.tar.gz`);
const issuer = await startIssuer();
const env = { OIDC_ISSUERS: JSON.stringify([issuer.setting]) };
const server = await startTestServer({ now: STORY.begins, env });
try {
  await fillEveryTable(server);
  const proof = await issuer.proof({ email: STORY.nurse }, server.clock.now());
  await server.anonymous.post('/auth/platform', proof).expect(200);
  for (const { name } of await readTables(server.ctx.db)) {
    if (await server.ctx.db(name).first()) continue;
    throw new Error(`${name} has no rows. Add some in server/src/testing/every-table.ts.`);
  }
  const { records, files } = await backUp(server.ctx, path);
  await chmod(path, 0o644);
  console.log(`Wrote ${records} records and ${files} files to ${path}`);
} finally {
  await server.stop();
  await issuer.stop();
}
