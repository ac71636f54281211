import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import type { Job, JobInput } from '@hjs/domain/schemas/job';
import type { ProfileInput } from '@hjs/domain/schemas/profile';
import type { SignedIn } from '@hjs/domain/schemas/sign-in';
import type { Overrides } from '../context';
import { dueWork } from '../features/all';
import { addRecruiter } from '../features/auth/recruiters';
import { startSession } from '../features/auth/sessions';
import { findOrCreateUser } from '../features/auth/users';
import { runDueWork } from '../scheduler/due-work';
import { startServer } from '../server';
import { readSettings } from '../settings';
import { createClient, type Client } from './client';
import { createTestDatabase } from './database';
import { lastCodeIn, mailsIn, readJsonLines, signInByCode } from './mail-log';
import { ICU_JOB, ICU_NURSE } from './samples';
import { createTestClock } from './test-clock';

export interface TestServerOptions {
  env?: Record<string, string | undefined>;
  /** Stops the clock at this moment. */
  now?: string | Date;
  /** Runs the queue and the due work by themselves, instead of through `runDueWork`. */
  background?: boolean;
  overrides?: Overrides;
}

export type TestUser = Client & { id: string; email: string; token: string };

interface PushLine {
  token: string;
  payload: { kind: string; key: string; title: string; body: string; url: string };
}

export const uniqueEmail = (name = 'user') => `${name}-${randomUUID().slice(0, 8)}@example.com`;

/** The real server on a free port and a fresh database, with its mail and pushes in local logs. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { env, now, background = false, overrides } = options;
  const database = await createTestDatabase({ installed: true });
  const clock = createTestClock(now);
  const start = (port: string) =>
    startServer(
      readSettings({
        PORT: port,
        DATA_DIR: database.dataDir,
        DATABASE_URL: database.databaseUrl,
        LOG_LEVEL: 'error',
        ...env,
      }),
      { clock, background, ...overrides },
    );
  let running = await start('0');
  // Copies of the template would share a key, which no two installations do.
  if (running.ctx.settings.dataDir === database.dataDir) {
    await running.ctx.db('secrets').where({ name: 'hash_key' }).update({ value: randomUUID() });
  }

  const url = () => running.url;
  const anonymous = createClient(url);
  const asUser = ({ token, user }: SignedIn): TestUser => ({
    ...createClient(url, token),
    id: user.id,
    email: user.email,
    token,
  });

  const dataDir = () => running.ctx.settings.dataDir;

  /** A session with no emailed code, which also serves after the clock has jumped a month. */
  async function sessionFor(email: string) {
    const { ctx } = running;
    const user = await findOrCreateUser(ctx, ctx.db, { email, role: 'candidate' });
    return asUser(await startSession(ctx, ctx.db, user));
  }

  return {
    get ctx() {
      return running.ctx;
    },
    get url() {
      return running.url;
    },
    clock,
    anonymous,
    mails: (to?: string) => mailsIn(dataDir(), to),
    codeFor: (email: string) => lastCodeIn(dataDir(), email),
    sessionFor,
    pushes: (token?: string) =>
      readJsonLines<PushLine>(join(dataDir(), 'push.log')).filter(
        (line) => !token || line.token === token,
      ),

    /** Signs in as a user does, by the emailed code. */
    signIn: async (email = uniqueEmail()) => asUser(await signInByCode(url(), dataDir(), email)),
    /** A signed-in candidate who has onboarded as `ICU_NURSE`, with these differences. */
    async candidate(profile: Partial<ProfileInput> = {}, timeZone = 'America/Los_Angeles') {
      const user = await sessionFor(uniqueEmail('candidate'));
      await user.patch('/me', { timeZone }).expect(200);
      await user.put('/profile', { ...ICU_NURSE, ...profile }).expect(200);
      return user;
    },
    async recruiter(name = 'Sam Okafor', organization = 'Harbor Staffing') {
      const email = uniqueEmail('recruiter');
      await addRecruiter(running.ctx, { email, name, organization });
      return sessionFor(email);
    },
    /** Posts `ICU_JOB`, with these differences. */
    async postJob(recruiter: Client, job: Partial<JobInput> = {}) {
      return (await recruiter.post('/jobs', { ...ICU_JOB, ...job }).expect(201)).body as Job;
    },

    /** What a minute of the scheduler does: the due work, then all that is queued. */
    async runDueWork() {
      await runDueWork(running.ctx, dueWork);
      await running.ctx.queue.drain(running.ctx);
    },
    /** Another process on the same PostgreSQL database and clock. The caller stops it. */
    startPeer: () => start('0'),
    /** Stops, runs `whileDown`, and starts again on the same data and port. */
    async restart(whileDown?: () => unknown) {
      await running.stop();
      await whileDown?.();
      running = await start(new URL(running.url).port);
    },
    async stop() {
      await running.stop();
      await database.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
