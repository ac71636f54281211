import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import lockfile from 'proper-lockfile';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createQueue } from '../../scheduler/queue';
import { scratchDatabase, silentLog } from '../../testing/scratch-database';
import { databaseFolder } from './engine';
import { lockFolder } from './folder-lock';
import { processScope } from './process-identity';

const WRITER = fileURLToPath(new URL('../../testing/endless-writer.ts', import.meta.url));
const scratchFolder = () => scratchDatabase({ clusterUrl: undefined });

async function startWriter(dataDir, firstRow) {
  const child = spawn(process.execPath, ['--import', 'tsx', WRITER, dataDir, String(firstRow)], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const kill = async () => {
    child.kill('SIGKILL');
    await closed;
  };
  onTestFinished(kill);
  const acknowledged = [];
  createInterface(child.stdout).on('line', (line) => acknowledged.push(Number(line)));
  await expect.poll(() => acknowledged.length).toBeGreaterThan(60);
  return { child, acknowledged, kill };
}

function ageLock(dataDir) {
  const longAgo = new Date(Date.now() - 3_600_000);
  fs.utimesSync(`${databaseFolder(dataDir)}.lock`, longAgo, longAgo);
}

it('flushes the write-ahead log to the disk before a commit returns', async () => {
  const { dataDir, open } = await scratchFolder();
  const { knex } = await open();
  await knex.raw('CREATE TABLE notes (n int)');

  const flushed = [];
  const fsync = fs.fsyncSync;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    flushed.push(fs.fstatSync(descriptor).ino);
    fsync(descriptor);
  });
  await knex('notes').insert({ n: 1 });
  spy.mockRestore();

  const { rows } = await knex.raw('SELECT pg_walfile_name(pg_current_wal_lsn()) AS name');
  expect(flushed).toContain(fs.statSync(join(databaseFolder(dataDir), 'pg_wal', rows[0].name)).ino);
});

it('creates a private first database, despite what a crash left of an earlier try', async () => {
  const { dataDir, open } = await scratchFolder();
  const folder = databaseFolder(dataDir);
  fs.renameSync(folder, `${folder}.new`);
  fs.rmSync(join(`${folder}.new`, 'global'), { recursive: true });

  const database = await open();
  await database.knex.raw('CREATE TABLE notes AS SELECT 1 AS n');
  await database.close();
  expect(fs.readdirSync(dataDir)).toEqual(['database']);
  expect(fs.statSync(folder).mode & 0o077).toBe(0);
  expect(await (await open()).knex('notes')).toEqual([{ n: 1 }]);
});

it('vacuums and analyzes only the tables that changed, and checkpoints', async () => {
  const database = await (await scratchFolder()).open();
  const { knex } = database;
  await knex.raw(`CREATE TABLE busy AS SELECT generate_series(1, 1000) AS n`);
  await knex.raw(`CREATE TABLE quiet AS SELECT generate_series(1, 1000) AS n`);
  await database.maintain();
  await knex('busy').where('n', '>', 400).delete();
  const checkpoint = () => knex.first('checkpointLsn').fromRaw('pg_control_checkpoint()');
  const before = await checkpoint();

  await database.maintain();
  const tables = await knex('pgStatUserTables')
    .select('relname', 'vacuumCount', 'analyzeCount', 'nDeadTup')
    .orderBy('relname');
  expect(tables).toEqual([
    { relname: 'busy', vacuumCount: 2, analyzeCount: 2, nDeadTup: 0 },
    { relname: 'quiet', vacuumCount: 1, analyzeCount: 1, nDeadTup: 0 },
  ]);
  expect(await checkpoint()).not.toEqual(before);
});

it('analyzes what an earlier process wrote, or analyzed only in part', async () => {
  const database = await (await scratchFolder()).open();
  const { knex } = database;
  for (const name of ['grown', 'partial']) {
    await knex.raw(
      `CREATE TABLE ${name} AS SELECT generate_series(1, 1000) AS n, 'a'::text AS word`,
    );
  }
  await knex.raw('ANALYZE grown, partial (n)');
  await knex.raw(`INSERT INTO grown SELECT generate_series(1, 9000), 'b'`);
  await knex.raw('SELECT pg_stat_force_next_flush()');
  await knex.raw('SELECT pg_stat_reset()');

  await database.maintain();
  const words = await knex('pgStats')
    .where({ attname: 'word' })
    .orderBy('tablename')
    .pluck('nDistinct');
  expect(words).toEqual([2, 1]);
});

it('loses no acknowledged row or claimed work to kill -9, and restarts without help', async () => {
  const { dataDir, open } = await scratchFolder();
  const acknowledged = [];
  for (const firstRow of [0, 1_000_000]) {
    const writer = await startWriter(dataDir, firstRow);
    await writer.kill();
    acknowledged.push(...writer.acknowledged);
  }

  const database = await open();
  expect(await database.knex('written').pluck('n')).toEqual(expect.arrayContaining(acknowledged));
  const run = vi.fn(async () => {});
  const queue = await createQueue(database, [{ queue: 'held', run }], silentLog);
  await database.knex('pgboss.job').update({ startedOn: new Date(0) });
  await queue.drain({ clock: {}, disk: { isLow: () => false } });
  expect(run.mock.calls.map(([, data]) => data.firstRow)).toEqual(['0', '1000000']);
});

describe('the folder lock', () => {
  it('refuses a second process, even when the first is too busy to refresh it', async () => {
    const { dataDir, open } = await scratchFolder();
    const { child, kill } = await startWriter(dataDir, 0);
    const refusal = `Another server (process ${child.pid}) is already using ${dataDir}`;
    await expect(open()).rejects.toThrow(refusal);

    child.kill('SIGSTOP');
    ageLock(dataDir);
    await expect(open()).rejects.toThrow(refusal);
    await kill();
  });

  it("is taken over when the dead owner's process id now belongs to another", async () => {
    const { dataDir } = await scratchFolder();
    const folder = databaseFolder(dataDir);
    const owner = { pid: process.pid, scope: processScope(), mark: 'an earlier boot' };
    fs.writeFileSync(`${folder}.owner`, JSON.stringify(owner));
    fs.mkdirSync(`${folder}.lock`);

    const unlock = await lockFolder(folder);
    await expect(lockFolder(folder)).rejects.toThrow(`process ${process.pid}`);
    await unlock();
  });

  it('refuses while an owner in another container keeps it fresh', async () => {
    const { dataDir } = await scratchFolder();
    const folder = databaseFolder(dataDir);
    fs.writeFileSync(`${folder}.owner`, JSON.stringify({ pid: 1, scope: 'elsewhere', mark: 'x' }));
    const release = await lockfile.lock(folder);
    let elapsed = 0;
    const hurry = vi.spyOn(performance, 'now').mockImplementation(() => (elapsed += 5000));

    await expect(lockFolder(folder)).rejects.toThrow('in another container');
    hurry.mockRestore();
    await release();
  });
});
