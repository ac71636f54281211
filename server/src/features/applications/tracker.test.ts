import { LIMITS } from '@hjs/domain/limits';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { afterAll, expect, test } from 'vitest';
import { applicantsOf, applicationsOf, applyTo } from '../../testing/applying';
import type { Client } from '../../testing/client';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T17:00:00Z' });
afterAll(() => server.stop());
const recruiter = await server.recruiter();

const EXTERNAL = {
  externalTitle: 'PACU RN',
  externalEmployer: 'Mercy',
  externalPay: '$62/hr',
  appliedAt: '2027-01-02',
};
const addExternal = async (user: Client) =>
  (await user.post('/applications/external', EXTERNAL).expect(201)).body.id;
const fromNow = (ms: number) => new Date(server.clock.now().getTime() + ms).toISOString();
const logInterview = async (user: Client, id: string, startsAt: string) =>
  (await user.post(`/applications/${id}/interviews`, { startsAt, type: 'video' }).expect(201)).body;
const upcoming = async (user: Client) => (await user.get('/interviews/upcoming')).body.items;

async function applied() {
  const [user, job] = [await server.candidate(), await server.postJob(recruiter)];
  const { id } = await applyTo(user, job.id);
  return { user, jobId: job.id, id, path: `/applications/${id}` };
}

test('an interview makes an applied application interviewing, and no other', async () => {
  const user = await server.candidate();
  const [fresh, offered] = [await addExternal(user), await addExternal(user)];
  await user.patch(`/applications/${offered}`, { status: 'offer' }).expect(200);
  for (const id of [fresh, offered]) await logInterview(user, id, fromNow(3 * DAY_MS));
  expect((await user.get(`/applications/${fresh}`)).body.status).toBe('interviewing');
  expect((await user.get(`/applications/${offered}`)).body.status).toBe('offer');
});

test('Upcoming runs from now to 14 × 24 hours, without deleted applications', async () => {
  const { user, id, path } = await applied();
  const times = [14 * DAY_MS + 1000, 14 * DAY_MS, -1000, 0].map(fromNow);
  for (const time of times) await logInterview(user, id, time);
  expect(await upcoming(user)).toMatchObject([{ startsAt: times[3] }, { startsAt: times[1] }]);
  await user.delete(path).expect(204);
  expect(await upcoming(user)).toEqual([]);
});

test.each(['withdrawn', 'rejected'])('an interview leaves Upcoming while %s', async (status) => {
  const { user, id, path } = await applied();
  await logInterview(user, id, fromNow(DAY_MS));
  await user.patch(path, { status }).expect(200);
  expect(await upcoming(user)).toEqual([]);
  await user.patch(path, { status: 'interviewing' }).expect(200);
  expect(await upcoming(user)).toHaveLength(1);
});

test('reminders can read further ahead than Upcoming', async () => {
  const { user, id } = await applied();
  await logInterview(user, id, fromNow(40 * DAY_MS));
  expect((await user.get('/interviews/upcoming?days=41')).body.items).toHaveLength(1);
});

test('the list names the recruiter, a waiting invite and a closed job', async () => {
  const { user, jobId, id } = await applied();
  await applyTo(user, (await server.postJob(recruiter)).id);
  const read = async () => (await applicationsOf(user)).sort((a) => (a.id === id ? -1 : 1));
  const plain = { hasInvite: false, isJobClosed: false, recruiter: { name: 'Sam Okafor' } };
  expect(await read()).toMatchObject([plain, plain]);
  await recruiter.post(`/applications/${id}/invite`).expect(201);
  await recruiter.patch(`/jobs/${jobId}`, { status: 'closed' }).expect(200);
  expect(await read()).toMatchObject([{ hasInvite: true, isJobClosed: true }, plain]);
  const { invite } = (await user.get(`/applications/${id}/invite`)).body;
  await user.post(`/invites/${invite.token}/accept`).expect(200);
  expect(await read()).toMatchObject([{ hasInvite: false }, plain]);
});

test('an interview is edited and deleted by its owner alone', async () => {
  const [{ user, id }, other] = [await applied(), await server.candidate()];
  const interview = await logInterview(user, id, fromNow(DAY_MS));
  const path = `/interviews/${interview.id}`;
  await other.patch(path, { where: 'Elsewhere' }).expect(404);
  await other.delete(path).expect(404);
  await other.post(`/applications/${id}/interviews`, interview).expect(404);
  await user.patch(path, { where: '4 West', notes: 'Park in B' }).expect(200);
  await user.patch(path, { notes: null }).expect(200);
  expect((await user.patch(path, {})).body).toEqual({ ...interview, where: '4 West' });
  await user.delete(path).expect(204);
  expect(await upcoming(user)).toEqual([]);
});

test('each change of status records who and when', async () => {
  const { user, path } = await applied();
  const start = fromNow(0);
  server.clock.advance(1000);
  await recruiter.patch(path, { status: 'offer' }).expect(200);
  await user.patch(path, { status: 'hired', notes: 'Starts in March' }).expect(200);
  await user.patch(path, { status: 'hired' }).expect(200);
  expect((await user.get(path)).body).toMatchObject({
    notes: 'Starts in March',
    history: [
      { status: 'applied', by: 'candidate', at: start },
      { status: 'offer', by: 'recruiter', at: fromNow(0) },
      { status: 'hired', by: 'candidate', at: fromNow(0) },
    ],
  });
});

test.each(['withdrawn', 'saved'])('only the candidate sets or leaves %s', async (status) => {
  const { user, path } = await applied();
  await recruiter.patch(path, { status }).expect(403);
  await recruiter.patch(path, { notes: 'Mine now' }).expect(403);
  await user.patch(path, { status }).expect(200);
  await recruiter.patch(path, { status: 'applied' }).expect(403);
  await user.patch(path, { status: 'applied' }).expect(200);
});

test('deleting withdraws, still blocks a second application, and can be undone', async () => {
  const { user, jobId, id, path } = await applied();
  await user.patch(path, { status: 'offer', notes: 'Ask about ratios' }).expect(200);
  await user.delete(path).expect(204);
  await user.get(path).expect(404);
  expect((await user.get('/applications')).body).toMatchObject({
    items: [],
    deleted: [{ id, jobId, status: 'offer', terms: { payMin: 78 } }],
  });
  expect(await applicantsOf(recruiter, jobId)).toMatchObject([{ status: 'withdrawn' }]);
  const { body } = await user.post('/applications', { jobId }).expect(409);
  expect(body.error).toMatchObject({ applicationId: id, deleted: true });

  await (await server.candidate()).post(`${path}/restore`).expect(404);
  await user.post(`${path}/restore`).expect(200);
  expect(await applicationsOf(user)).toMatchObject([
    { status: 'offer', notes: 'Ask about ratios' },
  ]);
});

test.each(['hired', 'rejected'])('a deleted application stays %s for good', async (status) => {
  const { user, jobId, path } = await applied();
  await recruiter.patch(path, { status }).expect(200);
  await user.delete(path).expect(204);
  expect(await applicantsOf(recruiter, jobId)).toMatchObject([{ status, canChangeStatus: false }]);
  await recruiter.patch(path, { status: 'offer' }).expect(403);
});

test('an external application is private, editable, not in the future and gone once deleted', async () => {
  const { user, path: inApp } = await applied();
  const path = `/applications/${await addExternal(user)}`;
  await recruiter.patch(path, { status: 'offer' }).expect(404);
  await user.post('/applications/external', { ...EXTERNAL, appliedAt: '2027-01-07' }).expect(400);
  await user.patch(path, { appliedAt: '2027-01-07' }).expect(400);
  await user.patch(inApp, { externalTitle: 'Renamed' }).expect(400);
  const { body } = await user.patch(path, { externalSource: 'A friend' }).expect(200);
  expect(body).toMatchObject({ ...EXTERNAL, source: 'external', externalSource: 'A friend' });
  await user.delete(path).expect(204);
  await user.post(`${path}/restore`).expect(404);
});

test('a full Tracker is listed whole, and refuses more under parallel requests', async () => {
  const user = await server.candidate();
  const id = await addExternal(user);
  await server.ctx.db.raw(
    `insert into applications (user_id, external_title, status, history, applied_at, created_at)
     select user_id, external_title, status, history, applied_at, created_at
     from applications, generate_series(1, ?) where id = ?`,
    [LIMITS.applications - 3, id],
  );
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => user.post('/applications/external', EXTERNAL)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 409, 409, 409]);
  expect(await applicationsOf(user)).toHaveLength(LIMITS.applications);
});
