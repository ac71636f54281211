import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { routes } from '../features/all';
import { startTestServer } from '../testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

const [greedy, other] = [await server.candidate(), await server.candidate()];
const search = routes.find(
  ({ endpoint }) => endpoint.method === 'get' && endpoint.path === '/jobs',
);
const runSearch = search.handle;

test('another user is answered ahead of most of thirty costly requests', async () => {
  const answered = [];
  vi.spyOn(search, 'handle').mockImplementation(async (request) => {
    await server.ctx.db.raw('select pg_sleep(0.06)');
    return runSearch(request);
  });
  const ask = (user, path) =>
    user
      .get(path)
      .expect(200)
      .then(() => answered.push(path));

  await other.get('/feed');
  const searches = Array.from({ length: 30 }, () => ask(greedy, '/jobs?page=500'));
  await Promise.race(searches);
  await Promise.all([ask(other, '/feed'), ...searches]);
  expect(answered.indexOf('/feed')).toBeLessThan(20);
});

test('a request that hangs or fails does not lock its user out', async () => {
  let release;
  const handle = vi.spyOn(search, 'handle').mockImplementationOnce(async (request) => {
    await new Promise((resolve) => (release = resolve));
    return runSearch(request);
  });
  const hanging = greedy.get('/jobs').then(({ status }) => status);
  await expect.poll(() => handle).toHaveBeenCalled();
  await greedy.get(`/jobs/${greedy.id}`).expect(404);
  await greedy.get('/me').expect(200);
  release();
  expect(await hanging).toBe(200);
});
