import type { Feed } from '@hjs/domain/schemas/feed';
import type { JobInput } from '@hjs/domain/schemas/job';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestServer, type TestUser } from './test-server';

const NOON_IN_OAKLAND = '2027-01-06T20:00:00Z';

export const read = async (user: TestUser, path = '/feed') =>
  (await user.get(path).expect(200)).body as Feed;
export const refresh = async (user: TestUser) =>
  (await user.post('/feed/refresh').expect(200)).body as Feed;
export const ids = ({ items }: Feed) => items.map(({ job }) => job.id);
export const scores = ({ items }: Feed) => items.map(({ score }) => score);

/** One server for a test file. Each test starts at noon in Oakland, with no open job. */
export function useJobBoard() {
  let server: TestServer;
  let recruiter: TestUser;
  let posted = 0;

  async function clear() {
    server.clock.set(NOON_IN_OAKLAND);
    await server.ctx.db('jobs').where({ status: 'open' }).update({ status: 'closed' });
  }
  beforeAll(async () => {
    server = await startTestServer({ now: NOON_IN_OAKLAND });
    recruiter = await server.recruiter();
  });
  beforeEach(clear);
  afterAll(() => server.stop());

  /** Unless it is given a title, it has no look-alike. */
  const post = (job: Partial<JobInput> = {}) =>
    server.postJob(recruiter, { title: `Nurse ${String(++posted)}`, ...job });

  return {
    get server() {
      return server;
    },
    clear,
    post,
    /** Resolves with their ids, newest first. */
    postMany: async (count: number, job: Partial<JobInput> = {}) => {
      const jobIds: string[] = [];
      while (jobIds.length < count) {
        server.clock.advance(1);
        jobIds.unshift((await post(job)).id);
      }
      return jobIds;
    },
    edit: (id: string, changes: object) => recruiter.patch(`/jobs/${id}`, changes).expect(200),
  };
}
