import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../db/database';
import { operatorCommands } from '../operator/commands/all';
import { embeddedSettings, schemaOf, scratchArchive } from '../testing/backups';
import { archiveContents, backupOf, installationOf } from '../testing/releases';
import { scratchDatabase, silentLog } from '../testing/scratch-database';
import { launch, runCli, startServerProcess } from '../testing/server-process';

const addRecruiter = (name) => ['add-recruiter', '--email', `${name}@example.com`, '--name', name];
const refusal = (message) => ({ code: 1, stdout: '', stderr: expect.stringContaining(message) });

async function launched(args, env) {
  const process = await launch(args, { env: { ...env, PORT: '0' } });
  onTestFinished(async () => {
    process.child.kill('SIGKILL');
    await process.ended;
  });
  return process;
}

async function accountsIn(env) {
  const { stdout } = await runCli(['backup', await scratchArchive(), '--json'], { env });
  return JSON.parse(stdout).accounts;
}

/** A push module that holds up the process which loads it, just after it has opened the database. */
async function createGate() {
  const folder = dirname(await scratchArchive());
  const [PUSH_SENDER, closed] = [join(folder, 'push.mjs'), join(folder, 'closed')];
  fs.writeFileSync(
    PUSH_SENDER,
    `import fs from 'node:fs';
     fs.writeFileSync(${JSON.stringify(closed)}, '');
     while (fs.existsSync(${JSON.stringify(closed)})) await new Promise((go) => setTimeout(go, 20));
     export const send = () => {};`,
  );
  return {
    PUSH_SENDER,
    reached: () => expect.poll(() => fs.existsSync(closed)).toBe(true),
    open: () => fs.rmSync(closed),
  };
}

test('the wrong settings create nothing and replace no backup', async () => {
  const path = await scratchArchive();
  const cwd = dirname(path);
  const good = fs.readFileSync(backupOf('0.1.0'));
  fs.writeFileSync(path, good);
  const creators = operatorCommands.filter(({ mayCreate }) => mayCreate);
  expect(creators.map(({ name }) => name).sort()).toEqual(['add-recruiter', 'restore']);

  expect(await runCli(['backup', path], { cwd })).toEqual(refusal(`no installation in ${cwd}`));
  const importJobs = ['import-jobs', path, '--recruiter', 'pat@example.com'];
  const mistyped = { cwd, env: { DATA_DIR: 'typo' } };
  expect(await runCli(importJobs, mistyped)).toEqual(refusal('no installation in'));
  expect(fs.readdirSync(cwd)).toEqual(['backup.tar.gz']);

  const { dataDir, databaseUrl = '', open } = await scratchDatabase();
  const empty = await open();
  await empty.knex.raw('drop schema public cascade; create schema public');
  await empty.close();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  expect(await runCli(['backup', path], { env })).toEqual(refusal('no installation in'));
  expect((await runCli(addRecruiter('pat'), { env })).stderr).toMatch(/^Created a new install/);
  expect(await runCli(['backup', path], { env })).toEqual(refusal('of another installation'));
  expect(fs.readFileSync(path)).toEqual(good);
});

test('only a start upgrades: a backup takes an older release as it is', async () => {
  const [env, path] = [await installationOf('0.1.0'), await scratchArchive()];
  async function stored() {
    const place = { dataDir: env.DATA_DIR, databaseUrl: env.DATABASE_URL, log: silentLog };
    const { knex, close } = await openDatabase(place);
    const { rows } = await knex.raw(`select indexdef from pg_indexes where schemaname = 'pgboss'`);
    const state = [await schemaOf({ db: knex }), await knex('knexMigrations'), rows];
    await close();
    return state;
  }
  const before = await stored();
  fs.copyFileSync(backupOf('0.1.0'), path);

  expect((await runCli(['backup', path], { env })).code).toBe(0);
  expect(await runCli(addRecruiter('pat'), { env })).toEqual(refusal('from an older release'));

  expect(await stored()).toEqual(before);
  // It holds what that release's own backup did, so that release can restore it.
  const [ours, theirs] = [await archiveContents(path), await archiveContents(backupOf('0.1.0'))];
  expect(ours.manifest.createdAt).not.toBe(theirs.manifest.createdAt);
  for (const { tables, manifest } of [ours, theirs]) {
    manifest.createdAt = '';
    for (const job of tables.jobs) delete job.changed_in;
    for (const rows of Object.values(tables)) rows.sort((a, b) => a.id?.localeCompare(b.id) ?? 0);
  }
  expect({ ...ours, work: ours.work.sort() }).toEqual({ ...theirs, work: theirs.work.sort() });
  const { stdout } = await (await startServerProcess({ env })).stop();
  expect(stdout).toMatch(/^Upgrading the database/);
});

test('a copy of a running server’s data folder is an installation of its own', async () => {
  const env = await embeddedSettings();
  const live = await startServerProcess({ env });
  onTestFinished(async () => void (await live.stop()));
  await runCli(addRecruiter('pat'), { env });
  const folder = dirname(await scratchArchive());
  const [copy, link] = [{ DATA_DIR: join(folder, 'copy') }, { DATA_DIR: join(folder, 'link') }];
  const started = { DATA_DIR: join(folder, 'started') };
  // As a snapshot of the disk would be: of one moment.
  process.kill(live.pid, 'SIGSTOP');
  for (const { DATA_DIR } of [copy, started])
    fs.cpSync(env.DATA_DIR, DATA_DIR, { recursive: true });
  process.kill(live.pid, 'SIGCONT');
  fs.symlinkSync(env.DATA_DIR, link.DATA_DIR);

  expect((await runCli(addRecruiter('lee'), { env: copy })).code).toBe(0);
  const second = await startServerProcess({ env: started });
  onTestFinished(async () => void (await second.stop()));
  for (const name of ['ana', 'bo']) await runCli(addRecruiter(name), { env: started });

  expect(await Promise.all([link, copy, started].map(accountsIn))).toEqual([1, 2, 3]);
  await second.stop();
});

test('a start waits for a command, and a command for a start, and each says so', async () => {
  const [env, first, second] = [await embeddedSettings(), await createGate(), await createGate()];
  const command = await launched(addRecruiter('pat'), { ...env, PUSH_SENDER: first.PUSH_SENDER });
  await first.reached();

  const server = await launched(['start'], { ...env, PUSH_SENDER: second.PUSH_SENDER });
  const impatient = await launched(addRecruiter('lee'), env);
  const waiting = `Waiting for the "add-recruiter" command (process ${command.child.pid}) to finish…\n`;
  await expect.poll(() => server.output.stdout).toBe(waiting);
  await expect.poll(() => impatient.output.stderr).toBe(waiting);
  impatient.child.kill('SIGINT');
  expect(await impatient.ended).toEqual(refusal('Interrupted'));
  first.open();
  expect((await command.ended).code).toBe(0);

  await second.reached();
  const backup = await launched(['backup', await scratchArchive()], env);
  await expect
    .poll(() => backup.output.stderr)
    .toContain(`the server (process ${server.child.pid})`);
  second.open();
  expect(await backup.ended).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('1 account'),
  });
  expect(server.child.exitCode).toBeNull();
});
