import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createClient } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { signInByCode } from '../testing/mail-log';
import { REPOSITORY, runCli, startServerProcess } from '../testing/server-process';

const ADD_PAT = ['add-recruiter', '--email', 'Pat@Example.com', '--name', 'Pat Lee'];

async function installation(options?) {
  const {
    dataDir,
    databaseUrl = '',
    remove,
  } = await createTestDatabase({ installed: true, ...options });
  onTestFinished(remove);
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
}

const embeddedInstallation = () => installation({ clusterUrl: undefined });

async function serve(options) {
  const server = await startServerProcess(options);
  onTestFinished(async () => {
    await server.stop();
  });
  return server;
}

async function signIn(server, dataDir, email) {
  const { token } = await signInByCode(server.url, dataDir, email);
  return createClient(() => server.url, token);
}

async function account(server, dataDir, email) {
  const client = await signIn(server, dataDir, email);
  return (await client.get('/me').expect(200)).body;
}

function expectOneErrorLine({ code, stdout, stderr }, message) {
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr).toMatch(/^error: .*\n$/);
  expect(stderr).toMatch(message);
}

describe('start', () => {
  test('serves without sample data, takes operator commands and stops cleanly', async () => {
    const env = await installation({ installed: false });
    const server = await serve({ env });
    expect(await (await fetch(`${server.url}/meta`)).json()).toMatchObject({ sampleData: false });

    const added = await runCli([...ADD_PAT, '--organization', 'Bay Staffing', '--json'], { env });

    const { user } = await account(server, env.DATA_DIR, 'pat@example.com');
    expect(user).toMatchObject({
      role: 'recruiter',
      name: 'Pat Lee',
      organization: 'Bay Staffing',
    });
    expect(added.stderr).toBe('');
    expect(JSON.parse(added.stdout)).toEqual({ id: user.id, email: 'pat@example.com' });
    expect((await server.stop()).code).toBe(0);
    expect(existsSync(join(env.DATA_DIR, 'operator.json'))).toBe(false);
  });

  test('a second server on the same data folder is refused, and the first goes on', async () => {
    const env = await embeddedInstallation();
    const server = await serve({ env });

    const second = await runCli(['start'], { env: { ...env, PORT: '0' } });

    expectOneErrorLine(second, `Another server (process ${server.pid}) is already using`);
    expect((await runCli(ADD_PAT, { env })).code).toBe(0);
    expect((await account(server, env.DATA_DIR, 'pat@example.com')).user.role).toBe('recruiter');
  });

  test('a port in use is named', async () => {
    const PORT = new URL((await serve({ env: await installation() })).url).port;

    const second = await runCli(['start'], { env: { ...(await installation()), PORT } });

    expectOneErrorLine({ ...second, stdout: '' }, `Port ${PORT} is in use`);
  });

  test('production is refused without its settings', async () => {
    const env = { ...(await installation()), NODE_ENV: 'production' };

    expectOneErrorLine(await runCli(['start'], { env }), /SMTP_URL.*PUBLIC_URL.*TRUST_PROXY/);
  });
});

describe('an operator command', () => {
  test('works with no server, also after a crash left its address behind', async () => {
    const env = await installation();
    await (await serve({ env })).stop('SIGKILL');
    expect(existsSync(join(env.DATA_DIR, 'operator.json'))).toBe(true);

    const added = await runCli(ADD_PAT, { env });

    expect(added).toMatchObject({ code: 0, stdout: 'Added the recruiter pat@example.com.\n' });
    const server = await serve({ env });
    expect((await account(server, env.DATA_DIR, 'pat@example.com')).user.role).toBe('recruiter');
  });

  test('says in one line what is wrong', async () => {
    const env = await installation();
    const server = await serve({ env });
    await account(server, env.DATA_DIR, 'pat@example.com');
    const run = (args) => runCli(args, { env });

    expectOneErrorLine(await run(ADD_PAT), 'belongs to a candidate');
    expectOneErrorLine(await run(['add-recruiter', '--email', 'pat', '--name', 'Pat']), 'email');
    expectOneErrorLine(await run(['add-recruiter', '--name', 'Pat']), '--email');
  });

  test('through npm, a relative path is the caller’s', async () => {
    const { DATA_DIR } = await embeddedInstallation();

    const { code, stdout } = await runCli([...ADD_PAT, '--json'], {
      program: ['npm', '--prefix', REPOSITORY, 'run', '--silent', 'operator', '--'],
      env: { DATA_DIR: basename(DATA_DIR) },
      cwd: dirname(DATA_DIR),
    });

    expect(code).toBe(0);
    const again = await runCli([...ADD_PAT, '--json'], { env: { DATA_DIR } });
    expect(again.stdout).toBe(stdout);
  });
});

test('the demo keeps to its own folder, loads once and is never served as real', async () => {
  const real = await embeddedInstallation();
  const before = readdirSync(real.DATA_DIR);
  const demoFolder = join(real.DATA_DIR, 'demo-data');
  const env = {
    ...real,
    NODE_ENV: 'production',
    DATABASE_URL: 'unusable',
    SMTP_URL: 'unusable',
    S3_URL: 'unusable',
    S3_ACCESS_KEY_ID: 'real',
  };

  const first = await serve({ command: 'demo', env });
  expect(first.output.stdout).toMatch(/nurse@example\.com[^]*recruiter@example\.com/);
  expect(await (await fetch(`${first.url}/meta`)).json()).toMatchObject({ sampleData: true });
  expect((await account(first, demoFolder, 'recruiter@example.com')).user.role).toBe('recruiter');
  const nurse = await signIn(first, demoFolder, 'nurse@example.com');
  await nurse.patch('/profile', { displayName: 'Changed' }).expect(200);
  await first.stop();

  const second = await serve({ command: 'demo', env });
  const { profile } = await account(second, demoFolder, 'nurse@example.com');
  expect(profile).toMatchObject({
    displayName: 'Changed',
    profession: 'rn',
    licenseStates: ['CA'],
  });
  await second.stop();

  expect(readdirSync(real.DATA_DIR).sort()).toEqual([...before, 'demo-data'].sort());
  expectOneErrorLine(await runCli(['start'], { env: { DATA_DIR: demoFolder } }), 'sample data');
});
