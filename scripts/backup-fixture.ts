/**
 * Writes one installation of made-up data as this version stores it: a backup, a data folder and a
 * PostgreSQL database. The tests of every later release open all three.
 */
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import manifest from '../package.json';
import { backUp } from '../server/src/backup/back-up';
import { readTables } from '../server/src/backup/catalog';
import { dueWork } from '../server/src/features/all';
import { runDueWork } from '../server/src/scheduler/due-work';
import { applyTo, giveCredential } from '../server/src/testing/applying';
import { fillEveryTable, STORY } from '../server/src/testing/every-table';
import { startIssuer } from '../server/src/testing/issuer';
import { startPostgres } from '../server/src/testing/postgres-cluster';
import { runCli } from '../server/src/testing/server-process';
import { startTestServer, type TestServer } from '../server/src/testing/test-server';

const folder = resolve(`server/src/backup/fixtures/${manifest.version}`);
const archive = join(folder, 'backup.tar.gz');

function saveOutput(name: string, program: string, args: string[]) {
  const output = execFileSync(program, args, { maxBuffer: Infinity });
  const params = { [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS };
  return writeFile(join(folder, name), brotliCompressSync(output, { params }));
}

/** Leaves work in every queue. Some of it has failed once, as when the mail server is down. */
async function leaveWorkQueued(server: TestServer) {
  const { ctx } = server;
  const run = (...names: string[]) =>
    runDueWork(
      ctx,
      dueWork.filter(({ name }) => names.includes(name)),
    );
  const nurse = await server.signIn(STORY.nurse);
  await giveCredential(nurse, { name: 'BLS', number: '77', expiresOn: '2027-02-06' });
  const recruiter = await server.signIn(STORY.recruiter);
  const applicant = await server.candidate();
  const job = await server.postJob(recruiter, { title: 'Clinic RN', licenseStateRequired: 'OR' });
  const application = await applyTo(applicant, job.id);

  server.clock.set(STORY.isSaved);
  await run('unread messages');
  ctx.mailer.send = ctx.push.send = () => Promise.reject(new Error('Out of service'));
  await ctx.queue.drain(ctx);
  await run('daily briefs', 'credential reminders');
  await recruiter.post(`/applications/${application.id}/invite`).ok(({ ok }) => ok);

  const [conversationId] = await ctx.db('conversations').pluck('id');
  const leftByCrash = { socketId: randomUUID(), expiresAt: server.clock.now() };
  await ctx.db('openConversations').insert({ ...leftByCrash, conversationId, userId: nurse.id });
  return nurse.token;
}

async function savePostgres(dataDir: string) {
  const cluster = await startPostgres({ fsync: false });
  try {
    const env = { DATABASE_URL: cluster.url, DATA_DIR: join(dataDir, 'on-postgres') };
    const { code, stderr } = await runCli(['restore', archive, '--resume-sharing'], { env });
    if (code !== 0) throw new Error(stderr);
    await saveOutput('postgres.sql.br', 'pg_dump', ['--inserts', '--no-owner', cluster.url]);
  } finally {
    await cluster.stop();
  }
}

const issuer = await startIssuer();
const env = { OIDC_ISSUERS: JSON.stringify([issuer.setting]) };
const server = await startTestServer({ now: STORY.begins, env });
try {
  const invite = await fillEveryTable(server);
  const proof = await issuer.proof({ email: STORY.nurse }, server.clock.now());
  await server.anonymous.post('/auth/platform', proof).expect(200);
  const session = await leaveWorkQueued(server);
  const empty = [];
  for (const { name } of await readTables(server.ctx.db)) {
    if (!(await server.ctx.db(name).first())) empty.push(name);
  }
  if (empty.length > 0) {
    throw new Error(`Add rows to ${empty.join(', ')} in server/src/testing/every-table.ts.`);
  }

  await mkdir(folder);
  await writeFile(join(folder, 'tokens.json'), `${JSON.stringify({ session, invite }, null, 2)}\n`);
  const { dataDir } = server.ctx.settings;
  const tar = ['-c', '--exclude=./*.log', '--owner=0', '--group=0', '-C', dataDir, '.'];
  await server.restart(() => saveOutput('data-folder.tar.br', 'tar', tar));
  const { records, files } = await backUp(server.ctx, archive);
  await chmod(archive, 0o644);
  await savePostgres(dataDir);
  console.log(`Wrote ${records} records and ${files} files to ${folder}`);
} finally {
  await server.stop();
  await issuer.stop();
}
