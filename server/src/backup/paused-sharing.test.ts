import { expect, test } from 'vitest';
import {
  applicantsOf,
  applyTo,
  giveCredential,
  giveResume,
  uploadNamed,
} from '../testing/applying';
import { scratchArchive, scratchServer } from '../testing/backups';
import { createClient } from '../testing/client';
import { STORY } from '../testing/every-table';
import { backupOf, tokensOf } from '../testing/releases';
import { runCli } from '../testing/server-process';
import { backUp } from './back-up';
import { restore } from './restore';

const createLink = async (nurse, credentialIds) =>
  (await nurse.post('/share-links', { credentialIds }).expect(201)).body;
const pathOf = ({ url }) => new URL(url).pathname;

/** A nurse who has a link out, and has sent a resume and a credential to the job. */
async function sharingNurse(server, job) {
  const nurse = await server.candidate();
  const [resumeId, fileId] = [await giveResume(nurse), await uploadNamed(nurse, 'card.pdf')];
  const sharedCredentialIds = [await giveCredential(nurse, { fileId })];
  const application = await applyTo(nurse, job.id, { includeResume: true, sharedCredentialIds });
  const link = await createLink(nurse, sharedCredentialIds);
  const page = await server.anonymous.get(pathOf(link)).expect(200);
  const linkedFile = new URL(/class="button" href="([^"]+)"/.exec(page.text)[1], link.url).pathname;
  return { ...nurse, resumeId, fileId, sharedCredentialIds, application, link, linkedFile };
}

test('nothing that could have been revoked after a backup works until its owner says so', async () => {
  const [source, path] = [await scratchServer(), await scratchArchive()];
  const sam = await source.recruiter();
  const [job, laterJob] = [await source.postJob(sam), await source.postJob(sam)];
  const [ana, bo] = [await sharingNurse(source, job), await sharingNurse(source, job)];
  const kept = await createLink(ana, ana.sharedCredentialIds);
  const invite = (await sam.post('/invites', { email: bo.email }).expect(201)).body;
  await source.anonymous.post('/auth/code', { email: bo.email }).expect(200);
  await backUp(source.ctx, path);
  await ana.post(`/share-links/${ana.link.id}/revoke`).expect(200);

  const server = await scratchServer();
  await restore(server.ctx, path);

  for (const { token } of [ana, bo, sam]) {
    await createClient(() => server.url, token)
      .get('/me')
      .expect(401);
  }
  const code = source.codeFor(bo.email);
  await server.anonymous.post('/auth/verify', { email: bo.email, code }).expect(401);
  const [nurse, other] = [await server.signIn(ana.email), await server.sessionFor(bo.email)];
  const recruiter = await server.signIn(sam.email);
  await other.post(`/invites/${invite.token}/accept`).expect(410);

  const opens = async (client, address) => (await client.get(address)).ok;
  async function accessTo({ link, linkedFile, application, resumeId, fileId }) {
    const applicants = await applicantsOf(recruiter, job.id);
    const { resume, credentials } = applicants.find(({ id }) => id === application.id);
    return {
      link: [
        await opens(server.anonymous, pathOf(link)),
        await opens(server.anonymous, linkedFile),
      ],
      sent: [resume !== null, credentials.length > 0],
      files: [
        await opens(recruiter, `/files/${resumeId}`),
        await opens(recruiter, `/files/${fileId}`),
      ],
    };
  }
  const [no, yes] = [
    [false, false],
    [true, true],
  ];
  expect(await accessTo(ana)).toEqual({ link: no, sent: no, files: no });
  const paused = async () => (await nurse.get('/me').expect(200)).body.pausedShares?.sort();
  expect(await paused()).toEqual([ana.link.id, kept.id, ana.application.id].sort());
  const statuses = async () =>
    (await nurse.get('/share-links').expect(200)).body.items.map(({ status }) => status).sort();
  expect(await statuses()).toEqual(['paused', 'paused']);

  // What she shares from now on is her own choice, and needs no resuming.
  const fresh = await createLink(nurse, ana.sharedCredentialIds);
  await server.anonymous.get(pathOf(fresh)).expect(200);
  await applyTo(nurse, laterJob.id, {
    includeExperience: true,
    sharedCredentialIds: [await giveCredential(nurse)],
  });
  expect((await applicantsOf(recruiter, laterJob.id))[0].credentials).toHaveLength(1);

  await nurse.post(`/share-links/${ana.link.id}/revoke`).expect(200);
  for (let times = 0; times < 2; times++) await nurse.post('/me/resume-sharing').expect(204);

  expect(await paused()).toBeUndefined();
  expect(await statuses()).toEqual(['active', 'active', 'revoked']);
  await server.anonymous.get(pathOf(kept)).expect(200);
  expect(await accessTo(ana)).toEqual({ link: no, sent: yes, files: yes });
  expect(await accessTo(bo)).toEqual({ link: no, sent: no, files: no });
  await other.post('/me/resume-sharing').expect(204);
  expect(await accessTo(bo)).toEqual({ link: yes, sent: yes, files: yes });
});

test.each([
  { options: [], says: 'paused', session: 401, paused: 3 },
  { options: ['--resume-sharing'], says: 'work as they did', session: 200, paused: 0 },
])('restore $options says what still works', async ({ options, says, session, paused }) => {
  const server = await scratchServer({ now: STORY.isSaved });
  const { dataDir, databaseUrl = '' } = server.ctx.settings;
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };

  await server.restart(async () => {
    const { stdout } = await runCli(['restore', backupOf('0.1.0'), ...options], { env });
    expect(stdout).toContain(says);
  });

  await createClient(() => server.url, tokensOf('0.1.0').session)
    .get('/me')
    .expect(session);
  expect(await server.ctx.db('pausedShares')).toHaveLength(paused);
});
