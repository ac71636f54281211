import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../testing/database';
import { runCli } from '../../testing/server-process';

it('imports from the command line, as text or as JSON alone', async () => {
  const { dataDir, databaseUrl = '', remove } = await createTestDatabase();
  onTestFinished(remove);
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  await runCli(['add-recruiter', '--email', 'pat@example.com', '--name', 'Pat Lee'], { env });
  const file = join(dataDir, 'jobs.csv');
  await writeFile(file, 'title,zip,notes\nRN,94607,a\nCook,94607,b\n');
  const command = ['import-jobs', file, '--recruiter', 'Pat@Example.com'];

  const dry = await runCli([...command, '--dry-run'], { env });
  expect(dry.stdout).toMatch(/Ignored columns: "notes"\s+Dry run, nothing saved: 1 created/);
  expect(dry.stderr).toContain('2 of 2 rows');

  const real = await runCli([...command, '--json'], { env });
  expect(JSON.parse(real.stdout)).toEqual({
    created: 1,
    updated: 0,
    unchanged: 0,
    reopened: 0,
    closed: 0,
    warnings: [],
    skipped: [{ line: 3, reason: 'No profession in the title or description: "Cook"' }],
  });

  await writeFile(file, 'title,zip\n');
  const refused = await runCli([...command, '--close-missing'], { env });
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('--force') });
  const forced = await runCli([...command, '--close-missing', '--force', '--json'], { env });
  expect(JSON.parse(forced.stdout)).toMatchObject({ closed: 1 });
});
