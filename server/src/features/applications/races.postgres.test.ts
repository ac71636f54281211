import { afterAll, expect, test } from 'vitest';
import { applicantsOf, applicationsOf, applyTo } from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
const recruiter = await server.recruiter();
const times = <T>(count: number, act: () => PromiseLike<T>) =>
  Promise.all(Array.from({ length: count }, act));

test('twenty parallel applications store one and answer nineteen 409s', async () => {
  const [user, job] = [await server.candidate(), await server.postJob(recruiter)];
  const answers = await times(20, () => user.post('/applications', { jobId: job.id }));
  expect(answers.map(({ status }) => status).sort()).toEqual([201, ...Array(19).fill(409)]);
  expect(await applicationsOf(user)).toHaveLength(1);
});

test('a job that closes at the same moment gives an application or a 410', async () => {
  const users = await times(6, () => server.candidate());
  for (let round = 0; round < 10; round += 1) {
    const { id } = await server.postJob(recruiter);
    const [, ...answers] = await Promise.all([
      recruiter.patch(`/jobs/${id}`, { status: 'closed' }).expect(200),
      ...users.map((user) => user.post('/applications', { jobId: id })),
    ]);
    const statuses = answers.map(({ status }) => status);
    expect(statuses.filter((status) => status !== 201 && status !== 410)).toEqual([]);
    const stored = statuses.filter((status) => status === 201);
    expect(await applicantsOf(recruiter, id)).toHaveLength(stored.length);
  }
});

test("a recruiter's change never overwrites a withdrawal made at the same moment", async () => {
  const user = await server.candidate();
  for (let round = 0; round < 10; round += 1) {
    const { id } = await applyTo(user, (await server.postJob(recruiter)).id);
    await Promise.all([
      user.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200),
      recruiter.patch(`/applications/${id}`, { status: 'offer' }),
    ]);
    expect((await user.get(`/applications/${id}`)).body.status).toBe('withdrawn');
  }
});
