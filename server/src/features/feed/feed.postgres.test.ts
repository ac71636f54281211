import { LIMITS } from '@hjs/domain/limits';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { RunningServer } from '../../server';
import { createClient } from '../../testing/client';
import { startTestServer, type TestServer } from '../../testing/test-server';
import { dailyBriefs } from './schedule';

let server: TestServer;
let peer: RunningServer;

beforeEach(async () => {
  server = await startTestServer({ now: '2027-01-06T14:00:00Z' });
  peer = await server.startPeer();
});
afterEach(async () => {
  await peer.stop();
  await server.stop();
});

it('queues and announces a date once across processes', async () => {
  const nurse = await server.candidate();
  await server.postJob(await server.recruiter());
  await nurse.post('/device-tokens', { token: nurse.id, platform: 'ios' });
  await nurse.patch('/notification-settings', { kinds: { brief: true } }).expect(200);

  const contexts = [server.ctx, peer.ctx];
  await Promise.all([...contexts, ...contexts].map((ctx) => dailyBriefs.run(ctx)));
  expect(await server.ctx.db('pgboss.job').where({ name: 'briefs' })).toHaveLength(1);
  await Promise.all(contexts.map((ctx) => ctx.queue.drain(ctx)));
  expect(await server.ctx.db('briefs')).toHaveLength(1);
  expect(server.pushes(nurse.id)).toHaveLength(1);
});

it("sees another process's write, also one that commits after a later one", async () => {
  const recruiter = await server.recruiter();
  const { token } = await server.candidate();
  const onPeer = createClient(() => peer.url, token);
  const refresh = async () => (await onPeer.post('/feed/refresh').expect(200)).body.items;
  const { id } = await server.postJob(recruiter, { licenseStateRequired: 'NV' });
  expect(await refresh()).toHaveLength(0);

  await server.ctx.db.transaction(async (slow) => {
    await slow('jobs').where({ id }).update({ licenseStateRequired: 'CA' });
    await server.postJob(recruiter, { title: 'MICU Nurse' });
    expect(await refresh()).toHaveLength(1);
  });
  expect(await refresh()).toHaveLength(2);
});

it('keeps the cap on saved jobs under parallel requests', async () => {
  const { db } = server.ctx;
  const nurse = await server.candidate();
  const { id } = await server.postJob(await server.recruiter());
  const { rows } = await db.raw<{ rows: { id: string }[] }>(
    `insert into jobs (recruiter_id, title, city, state, lat, lng, job_type, profession,
       license_state_required, posted_at)
     select recruiter_id, title, city, state, lat, lng, job_type, profession, state, posted_at
     from jobs, generate_series(1, ?) where id = ? returning id`,
    [LIMITS.savedJobs + 5, id],
  );
  const racing = rows.splice(0, 6);
  const markedAt = server.clock.now();
  await db('savedJobs').insert(rows.map((job) => ({ userId: nurse.id, jobId: job.id, markedAt })));

  const answers = await Promise.all(racing.map((job) => nurse.put(`/saved-jobs/${job.id}`)));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409, 409, 409]);
  await nurse.put(`/saved-jobs/${rows[0]?.id}`).expect(204);
});
