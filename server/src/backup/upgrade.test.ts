import { describe, expect, test } from 'vitest';
import { applicantsOf, applicationsOf, pdfNamed } from '../testing/applying';
import { scratchArchive, scratchServer } from '../testing/backups';
import { createClient } from '../testing/client';
import { STORY } from '../testing/every-table';
import { archiveContents, backupOf, installationOf, RELEASES, tokensOf } from '../testing/releases';
import { backUp } from './back-up';
import { restore } from './restore';

/**
 * Each `table` or `table.column` that a migration rewrites or drops on purpose, with the reason.
 * Every other value must come through unchanged. New tables and columns need no entry.
 */
const REWRITTEN = [
  'jobs.changed_in', // A transaction id, which means something only in its own cluster.
  'jobs.search_terms', // Worked out from the job.
  'jobs.listed_in', // Now `list_version`.
  'open_edition', // Now `job_list_version`.
  'past_listings', // Folded into `list_version`.
  'saved_searches.seen_edition', // Now `seen_version`.
  'jobs.shift', // Now the list `shifts`.
  'applications.terms', // They gain `shifts`.
];

async function expectNothingLost({ ctx }, release) {
  const path = await scratchArchive();
  await backUp(ctx, path);
  const [before, after] = [await archiveContents(backupOf(release)), await archiveContents(path)];
  for (const [table, rows] of Object.entries(before.tables)) {
    if (REWRITTEN.includes(table)) continue;
    const kept = Object.keys(rows[0]).filter((name) => !REWRITTEN.includes(`${table}.${name}`));
    const valuesIn = (all = []) => all.map((row) => JSON.stringify(row, kept)).sort();
    expect(valuesIn(after.tables[table]), table).toEqual(expect.arrayContaining(valuesIn(rows)));
  }
  expect(after.files).toEqual(before.files);
  expect(after.work).toEqual(expect.arrayContaining(before.work));
}

const itemsOf = async (user, path) => (await user.get(path).expect(200)).body.items;

async function expectRecordsServed(server, nurse) {
  const { id } = (await itemsOf(nurse, '/credentials')).find(({ kind }) => kind === 'license');
  const { body: license } = await nurse.get(`/credentials/${id}`).expect(200);
  expect(license).toMatchObject({ ...STORY.license, status: 'expiring' });
  await nurse.get(`/files/${license.fileId}`).expect(200, pdfNamed('license.pdf'));
  const [{ url }] = await itemsOf(nurse, '/share-links');
  await server.anonymous.get(new URL(url).pathname).expect(200, /00951234/);
  const [application] = await applicationsOf(nurse);
  expect(application.status).toBe('interviewing');
  const nights = { title: 'ICU RN', payMin: 78, shift: 'night', shifts: ['night'] };
  const { body: applied } = await nurse.get(`/applications/${application.id}`).expect(200);
  expect(applied).toMatchObject({ terms: nights, job: nights });
  const recruiter = await server.sessionFor(STORY.recruiter);
  expect(await applicantsOf(recruiter, application.jobId)).toMatchObject([
    { credentials: [{ number: STORY.license.number }] },
  ]);
  const [conversation] = await itemsOf(nurse, '/conversations');
  const messages = await itemsOf(nurse, `/conversations/${conversation.id}/messages`);
  expect(messages).toMatchObject([{ text: STORY.message }]);
  for (const path of ['/experiences', '/saved-jobs', '/saved-searches', '/interviews/upcoming']) {
    expect(await itemsOf(nurse, path)).toHaveLength(1);
  }
}

/** What was queued is done once, what had been sent is not sent again, and the rest follows. */
async function expectWorkCarriesOn(server, nurse, release) {
  async function sentBy(work) {
    const [pushes, mails] = [server.pushes(STORY.phone).length, server.mails().length];
    await work();
    await work();
    const pushed = server.pushes(STORY.phone).slice(pushes);
    const mailed = server.mails().slice(mails);
    return [
      ...pushed.map(({ payload }) => `${payload.kind}: ${payload.title}: ${payload.body}`),
      ...mailed.map(({ subject }) => `mail: ${subject}`),
    ].sort();
  }
  const like = (...patterns) => patterns.map((pattern) => expect.stringMatching(pattern));

  expect(await sentBy(() => server.ctx.queue.drain(server.ctx))).toEqual(
    like(/^brief/, /^cred.*BLS/, /^mail.*BLS/, /^mail: New message/, /^mail.*invit/, /^message/),
  );
  // Release 0.1.0 owed recruiters no email about their applicants.
  const owed = release === '0.1.0' ? [] : [/^mail: 1 new applicant$/];
  expect(await sentBy(server.runDueWork)).toEqual(
    like(...owed, /^mail: 2 new/, /^saved_search: 2 new .*ICU Charge Nurse/),
  );
  expect(await server.ctx.db('users').whereNotNull('deletedAt')).toEqual([]);
  const titles = (await itemsOf(nurse, '/feed')).map(({ job }) => job.title);
  expect(titles.sort()).toEqual(['CVICU', STORY.unannouncedJob, 'ICU Float Nurse']);

  server.clock.set('2027-01-28T18:00:00Z');
  expect(await sentBy(server.runDueWork)).toEqual(like(/^cred.*7 days/, /^mail.*7 days/));
}

async function expectWhole(server, release) {
  await expectNothingLost(server, release);
  const { session, invite } = tokensOf(release);
  const nurse = createClient(() => server.url, session);
  await expectRecordsServed(server, nurse);
  await (await server.sessionFor(STORY.invitee)).post(`/invites/${invite}/accept`).expect(200);
  await expectWorkCarriesOn(server, nurse, release);
}

describe.each(RELEASES)(
  'what release %s stored opens whole, and its queued work is done',
  (release) => {
    test('from its data folder, or under test:postgres from its database', async () => {
      const server = await scratchServer({
        now: STORY.isSaved,
        env: await installationOf(release),
      });
      await expectWhole(server, release);
    });

    test('from its backup', async () => {
      const server = await scratchServer({ now: STORY.isSaved });
      await server.runDueWork();
      await restore(server.ctx, backupOf(release), { resumeSharing: true });
      await expectWhole(server, release);
    });
  },
);
