import { afterAll, expect, test } from 'vitest';
import { applicationsOf } from '../testing/applying';
import { startTestServer } from '../testing/test-server';
import { loadSampleAccounts } from './accounts';
import { loadSampleApplications } from './applications';

const server = await startTestServer();
afterAll(() => server.stop());

test('loading twice leaves one sample Tracker with an upcoming interview', async () => {
  const { recruiter, candidate } = await loadSampleAccounts(server.ctx);
  const [hirer, user] = await Promise.all(
    [recruiter, candidate].map(({ email }) => server.sessionFor(email)),
  );
  await Promise.all([server.postJob(hirer), server.postJob(hirer)]);
  await loadSampleApplications(server.ctx, candidate);
  await loadSampleApplications(server.ctx, candidate);

  expect(await applicationsOf(user)).toMatchObject([
    { source: 'in_app', status: 'applied' },
    { source: 'in_app', status: 'interviewing' },
    { source: 'external', status: 'applied' },
  ]);
  expect((await user.get('/interviews/upcoming')).body.items).toHaveLength(1);
  const { items, counts } = (await hirer.get('/applicants')).body;
  expect(items[0].experience).toHaveLength(2);
  expect(counts).toEqual({ applied: 5, interviewing: 1 });
});
