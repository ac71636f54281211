import { join } from 'node:path';
import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { connectChat, introduce } from '../testing/chat-socket';
import { createClient } from '../testing/client';
import { createTestDatabase } from '../testing/database';
import { mailsIn, readJsonLines } from '../testing/mail-log';
import { startPostgres } from '../testing/postgres-cluster';
import { credentialHolder } from '../testing/reminders';
import { ICU_JOB, ICU_NURSE } from '../testing/samples';
import { ICU_SEARCH } from '../testing/saved-searches';
import { runCli, startServerProcess } from '../testing/server-process';
import { startTestServer } from '../testing/test-server';
import { createWriteLoad, signInTo, via } from '../testing/write-load';

const cluster = await startPostgres();
afterAll(() => cluster.stop());

async function emptyInstallation() {
  const { dataDir, databaseUrl, remove } = await createTestDatabase({ clusterUrl: cluster.url });
  onTestFinished(remove);
  return { DATA_DIR: dataDir, DATABASE_URL: databaseUrl, TRUST_PROXY: '1' };
}

async function start(env) {
  const server = await startServerProcess({ env });
  onTestFinished(async () => void (await server.stop()));
  return { ...server, dataDir: env.DATA_DIR };
}

/** Two processes, started together on an empty database, with a job posted on the first. */
async function startPair() {
  const env = await emptyInstallation();
  const [first, second] = await Promise.all([start(env), start(env)]);
  await runCli(['add-recruiter', '--email', 'pat@example.com', '--name', 'Pat'], { env });
  const recruiter = await signInTo(first, 'pat@example.com');
  const nurse = await signInTo(second, 'dana@example.com');
  await nurse.put('/profile', ICU_NURSE).expect(200);
  const { body: job } = await recruiter.post('/jobs', ICU_JOB).expect(201);
  return { env, first, second, recruiter, nurse, job };
}

const matchesOf = async (nurse) =>
  (await nurse.post('/feed/refresh').expect(200)).body.items.map(({ job }) => job.id);

test('both serve one service, and lose nothing to a crash or a database restart', async () => {
  const { env, first, second, recruiter, nurse, job } = await startPair();
  expect(await matchesOf(nurse)).toEqual([job.id]);
  const conversationId = await introduce(recruiter, nurse);
  const phone = await connectChat(second.url, nurse);
  await (await connectChat(first.url, recruiter)).say(conversationId, 'Hello');
  expect(await phone.next('message.new')).toMatchObject({ text: 'Hello' });

  const load = createWriteLoad(recruiter, job.id);
  const moreWrites = () => expect.poll(load.count).toBeGreaterThan(load.count() + 30);
  const [onFirst, onSecond] = [load.start(first), load.start(second)];
  await moreWrites();
  await first.stop('SIGKILL');
  await onFirst.stop();
  await moreWrites();
  expect(await onSecond.stop()).toEqual([]);

  const third = await start(env);
  const interrupted = [load.start(second), load.start(third)];
  await moreWrites();
  await cluster.restart();
  await Promise.all(interrupted.map((writers) => writers.stop()));
  for (const { url } of [second, third]) {
    await expect.poll(async () => (await fetch(`${url}/health`)).status).toBe(200);
  }
  await load.verify(second.url);

  // The phone's socket outlives the restart, and is told to catch up once events flow again.
  const hints = () => phone.all('resync').length;
  await expect.poll(hints).toBeGreaterThan(0);
  await (await connectChat(third.url, recruiter)).say(conversationId, 'Still there?');
  expect(await phone.next('message.new')).toMatchObject({ text: 'Still there?' });
  const another = { ...ICU_JOB, title: 'MICU Nurse' };
  const { body: later } = await via(third.url, recruiter).post('/jobs', another).expect(201);
  expect(await matchesOf(nurse)).toEqual([later.id, job.id]);
});

test('each brief, digest and reminder is sent once', async () => {
  const env = await emptyInstallation();
  // Real processes read the real clock, so the users live where it is now about noon.
  const offset = new Date().getUTCHours() - 12;
  const timeZone = `Etc/GMT${offset < 0 ? '' : '+'}${offset}`;
  const yesterday = await startTestServer({ env, now: new Date(Date.now() - DAY_MS) });
  const holders = [];
  for (let n = 0; n < 25; n++) {
    const holder = await credentialHolder(yesterday, timeZone);
    const user = await holder.client();
    await user.patch('/notification-settings', { kinds: { brief: true } }).expect(200);
    await user.post('/saved-searches', ICU_SEARCH).expect(201);
    await holder.add('RN', 31);
    holders.push({ phone: holder.token, email: user.email });
  }
  await yesterday.postJob(await yesterday.recruiter());
  await yesterday.stop();

  const servers = await Promise.all([start(env), start(env)]);
  const pushes = () => readJsonLines(join(env.DATA_DIR, 'push.log'));
  await expect.poll(() => pushes().length).toBeGreaterThanOrEqual(holders.length * 3);
  const database = new pg.Client(env.DATABASE_URL);
  await database.connect();
  await expect.poll(async () => (await database.query('table pgboss.job')).rows).toEqual([]);
  await database.end();
  await Promise.all(servers.map((server) => server.stop()));

  for (const { phone, email } of holders) {
    const kinds = pushes().flatMap(({ token, payload }) => (token === phone ? payload.kind : []));
    expect(kinds.sort()).toEqual(['brief', 'credential_expiry', 'saved_search']);
    const mails = mailsIn(env.DATA_DIR, email);
    expect(mails.filter(({ subject }) => subject.includes('30 days'))).toHaveLength(1);
  }
});

test('they share the sign-in limit of the address that the proxy names', async () => {
  const env = await emptyInstallation();
  const servers = await Promise.all([start(env), start(env)]);
  const ask = ({ url }, forwardedFor) =>
    createClient(() => url)
      .post('/auth/code', { email: 'not an address' })
      .set('X-Forwarded-For', forwardedFor);

  await Promise.all(
    servers.map(async (server) => {
      for (let n = 0; n < LIMITS.signInCallsPerQuarterHour / 2; n++) {
        await ask(server, '203.0.113.7').expect(400);
      }
    }),
  );
  for (const server of servers) {
    await ask(server, '203.0.113.7').expect(429);
    await ask(server, '198.51.100.1, 203.0.113.7').expect(429);
    await ask(server, '203.0.113.8').expect(400);
  }
});
