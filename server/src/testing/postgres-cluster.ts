import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { appendFile, chown, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './free-port';

const run = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

interface PostgresCluster {
  url: string;
  /** Drops every connection and comes back on the same port with the same data. */
  restart(): Promise<void>;
  /** Stops the cluster and deletes its files. */
  stop(): Promise<void>;
}

/** Starts a throwaway cluster on loopback from the installed PostgreSQL binaries. */
export async function startPostgres({ fsync = true } = {}): Promise<PostgresCluster> {
  const binaries = await findBinaries();
  const owner = await unprivilegedOwner();
  const folder = await mkdtemp(join(tmpdir(), 'hjs-postgres-'));
  const data = join(folder, 'data');
  const logFile = join(folder, 'server.log');
  const passwordFile = join(folder, 'password');
  const password = randomBytes(16).toString('hex');

  const tool = (name: string, ...args: string[]) =>
    run(join(binaries, name), ['--pgdata', data, ...args], { cwd: folder, ...owner });
  const control = async (...args: string[]) => {
    await tool('pg_ctl', '--wait', '--timeout=120', '--log', logFile, ...args);
  };
  const stop = async () => {
    if (existsSync(join(data, 'postmaster.pid'))) await control('stop', '--mode=immediate');
    await rm(folder, { recursive: true, force: true });
  };

  try {
    await writeFile(passwordFile, password);
    if (owner) await chown(folder, owner.uid, owner.gid);
    await tool(
      'initdb',
      '--username=postgres',
      `--pwfile=${passwordFile}`,
      '--auth=password',
      '--encoding=UTF8',
      `--locale=${process.platform === 'linux' ? 'C.UTF-8' : 'en_US.UTF-8'}`,
      '--no-sync',
    );
    const port = await freePort();
    await appendFile(
      join(data, 'postgresql.conf'),
      `listen_addresses = '127.0.0.1'
       port = ${port}
       unix_socket_directories = ''
       max_connections = 300
       fsync = ${fsync}\n`,
    );
    await control('start');
    return {
      url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
      restart: () => control('restart', '--mode=fast'),
      stop,
    };
  } catch (cause) {
    const serverLog = await readFile(logFile, 'utf8').catch(() => '');
    await stop();
    throw new Error(`PostgreSQL did not start. ${serverLog}`, { cause });
  }
}

async function findBinaries(): Promise<string> {
  const configured = await run('pg_config', ['--bindir']).then(
    ({ stdout }) => [stdout.trim()],
    () => [],
  );
  const debianVersions = await readdir(DEBIAN_VERSIONS).catch(() => []);
  const found = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...configured,
    ...debianVersions
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))));
  if (!found) {
    throw new Error('PostgreSQL was not found. Install version 15 or later, with initdb on PATH.');
  }
  return found;
}

/** PostgreSQL refuses to run as root. */
async function unprivilegedOwner(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}
