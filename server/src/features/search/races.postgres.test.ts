import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createSubscriber } from '../../testing/saved-searches';
import { startTestServer } from '../../testing/test-server';
import { digests as digestWork } from './digests';
import { closeVersion } from './list-versions';
import { findNewMatches } from './new-matches';
import { currentSearchIndex } from './search-index';

let server, recruiter, subscriber;
beforeEach(async () => {
  server = await startTestServer({ now: '2027-01-06T20:00:00Z' });
  recruiter = await server.recruiter();
  subscriber = await createSubscriber(server);
});
afterEach(() => server.stop());

it('sends each digest once when several processes run them together', async () => {
  const subscribers = [subscriber];
  while (subscribers.length < 12) subscribers.push(await createSubscriber(server));
  for (const { save } of subscribers) await Promise.all(Array.from({ length: 10 }, () => save()));
  await server.postJob(recruiter);

  server.clock.set('2027-01-07T14:00:00Z');
  const peer = await server.startPeer();
  await Promise.all([server.ctx, peer.ctx, server.ctx].map((ctx) => digestWork.run(ctx)));
  await peer.stop();

  const sent = await server.ctx.db('notifications').where({ kind: 'saved_search' }).pluck('url');
  expect(sent).toHaveLength(120);
  expect(new Set(sent).size).toBe(120);
});

it('announces a job once when it commits while the digest runs', async () => {
  const { db } = server.ctx;
  const job = await server.postJob(recruiter, { city: 'Fresno' });
  await subscriber.save();

  const slowWrite = await db.transaction();
  await slowWrite('jobs').where({ id: job.id }).update({ lat: 37.8, lng: -122.3 });
  server.clock.set('2027-01-07T14:00:00Z');
  const digestRun = digestWork.run(server.ctx);
  await vi.waitUntil(() => db('pg_locks').where({ locktype: 'advisory', granted: false }).first(), {
    timeout: 30_000,
  });
  await slowWrite.commit();
  await digestRun;
  await server.runDueWork();
  server.clock.set('2027-01-08T14:00:00Z');
  await server.runDueWork();

  expect(subscriber.digests().map(({ title }) => title)).toEqual(['1 new job for “ICU near home”']);
});

it('announces a job once when it is edited while the digest runs', async () => {
  const { db } = server.ctx;
  await subscriber.save();
  const [search] = await db('savedSearches');
  const job = await server.postJob(recruiter);

  const newIn = async (version, seenVersion) => {
    const index = await currentSearchIndex(server.ctx);
    const run = { version, now: server.clock.now() };
    const hits = await findNewMatches(db, index, { ...search, seenVersion }, run);
    return hits.map((hit) => hit.job.id);
  };

  const today = await db.transaction(closeVersion);
  await recruiter.patch(`/jobs/${job.id}`, { title: 'ICU Charge Nurse' }).expect(200);
  expect(await newIn(today, search.seenVersion)).toEqual([job.id]);
  expect(await newIn(await db.transaction(closeVersion), today)).toEqual([]);
});
