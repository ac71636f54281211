import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from '../../testing/test-server';

let server: TestServer;
let recruiter: TestUser;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-06T20:00:00Z' });
  recruiter = await server.recruiter();
});
afterAll(() => server.stop());

it('saves a job once, for one user, without applying, and keeps it after it closes', async () => {
  const [nurse, other] = [await server.candidate(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const savedAt = server.clock.now().toISOString();
  await nurse.put(`/saved-jobs/${job.id}`).expect(204);
  server.clock.advance(1000);
  await nurse.put(`/saved-jobs/${job.id}`).expect(204);
  await other.delete(`/saved-jobs/${job.id}`).expect(204);
  await recruiter.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);

  const items = [{ job: { ...job, status: 'closed' }, savedAt }];
  await nurse.get('/saved-jobs').expect(200, { items });
  await nurse.get('/saved-job-ids').expect(200, { items: [job.id] });
  await other.get('/saved-jobs').expect(200, { items: [] });
  expect((await nurse.get('/applications').expect(200)).body.items).toEqual([]);

  await nurse.delete(`/saved-jobs/${job.id}`).expect(204);
  await nurse.get('/saved-job-ids').expect(200, { items: [] });
});

it('lists 20 a page, last saved first', async () => {
  const nurse = await server.candidate();
  const saved = [];
  for (let count = 0; count < 21; count++) {
    const { id } = await server.postJob(recruiter);
    server.clock.advance(1);
    await nurse.put(`/saved-jobs/${id}`).expect(204);
    saved.unshift({ job: { id } });
  }
  const page = async (number: number) => (await nurse.get(`/saved-jobs?page=${number}`)).body;
  expect(await page(1)).toMatchObject({ items: saved.slice(0, 20), nextPage: 2 });
  expect(await page(2)).toMatchObject({ items: saved.slice(20) });
});

it('refuses a job that does not exist', async () => {
  const nurse = await server.candidate();
  await nurse.put(`/saved-jobs/${nurse.id}`).expect(404);
});
