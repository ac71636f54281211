import { expect, onTestFinished, test } from 'vitest';
import { holdingSchema, withMigrator } from '../db/migrate';
import { SILENT_SERVER } from '../db/opener';
import { scratchArchive } from '../testing/backups';
import { installationOf } from '../testing/releases';
import { silentLog } from '../testing/scratch-database';
import { launch } from '../testing/server-process';
import { openDatabase } from '../db/database';

test('a backup waits for an upgrade, and an upgrade for a backup, and each says so', async () => {
  const env = { ...(await installationOf('0.1.0')), PORT: '0' };
  const { knex, close } = await openDatabase({ databaseUrl: env.DATABASE_URL, log: silentLog });
  onTestFinished(close);

  const backup = await withMigrator(knex, async () => {
    const waiting = await launch(['backup', await scratchArchive()], { env });
    await expect.poll(() => waiting.output.stderr).toContain('Waiting for a restore or upgrade');
    return waiting;
  });
  expect((await backup.ended).code).toBe(0);

  const server = await holdingSchema(knex, SILENT_SERVER, async () => {
    const waiting = await launch(['start'], { env });
    onTestFinished(() => void waiting.child.kill('SIGKILL'));
    await expect.poll(() => waiting.output.stdout).toContain('Waiting for a backup');
    return waiting;
  });
  await expect.poll(() => server.output.stdout).toContain('is running');
  server.child.kill();
  expect((await server.ended).code).toBe(0);
});
