import { randomUUID } from 'node:crypto';
import { takesIdempotencyKey } from '@hjs/domain/api/endpoint';
import { DAY_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ICU_POSITION } from '../testing/applying';
import { answerOf, nameOf, requestOf } from '../testing/world/sample';
import { samples } from '../testing/world/samples';
import { createWorld, startWorldServer } from '../testing/world/world';

let server, world;
beforeAll(async () => {
  server = await startWorldServer();
  world = await createWorld(server);
});
afterAll(() => server.stop());

const add = (user, key, changes = {}) =>
  user.post('/experiences', { ...ICU_POSITION, ...changes }).set('Idempotency-Key', key);
const countOf = async (user) => (await user.get('/experiences')).body.items.length;

const creates = samples.filter(
  ({ endpoint }) => takesIdempotencyKey(endpoint) || endpoint.storesKey,
);

test.each(creates.map((one) => [nameOf(one.endpoint), one]))(
  'a repeat of %s gets the first answer',
  async (_name, { endpoint, prepare }) => {
    const [url, init] = requestOf(server.url, endpoint, await prepare(world));
    init.headers.set('Idempotency-Key', randomUUID());
    const first = await answerOf(await fetch(url, init));
    expect(first.status).toBe(endpoint.status ?? 200);
    expect(await answerOf(await fetch(url, init))).toEqual(first);
  },
);

test('tries at the same moment store one record', async () => {
  const [nurse, key] = [await server.candidate(), randomUUID()];
  const answers = await Promise.all(Array.from({ length: 8 }, () => add(nurse, key)));
  for (const { status, body } of answers) {
    if (status !== 201) expect(body.error.code).toBe('in_progress');
  }
  expect(await countOf(nurse)).toBe(1);
});

test('a key serves one request of one user', async () => {
  const [nurse, other, key] = [await server.candidate(), await server.candidate(), randomUUID()];
  await add(nurse, key).expect(201);
  const changed = await add(nurse, key, { employer: 'Elsewhere' }).expect(409);
  expect(changed.body.error.code).toBe('key_used');
  await add(other, key).expect(201);
  await add(nurse, 'short').expect(400);
  expect([await countOf(nurse), await countOf(other)]).toEqual([1, 1]);
});

test('a refusal leaves the key free', async () => {
  const key = randomUUID();
  const share = (id) =>
    world.candidate.post('/share-links', { credentialIds: [id] }).set('Idempotency-Key', key);
  expect((await share(randomUUID())).clientError).toBe(true);
  await share(world.credentialId).expect(201);
});

test('a try that a crash cut short is never run again', async () => {
  const [nurse, key] = [await server.candidate(), randomUUID()];
  await add(nurse, key).expect(201);
  await server.ctx.db('receipts').where({ userId: nurse.id }).update({ answer: null });
  expect((await add(nurse, key)).body.error.code).toBe('in_progress');
  server.clock.advance(2 * MINUTE_MS);
  expect((await add(nurse, key)).body.error.code).toBe('key_used');
  expect(await countOf(nurse)).toBe(1);
});

test('a stored row shows neither the key nor the answer, and goes after a day', async () => {
  const key = randomUUID();
  const { body } = await world.recruiter
    .post('/invites', { email: 'invitee@example.com' })
    .set('Idempotency-Key', key);
  const stored = (await server.ctx.db('receipts'))
    .flatMap((row) => [JSON.stringify(row), Buffer.from(row.answer ?? '', 'base64').toString()])
    .join();
  for (const secret of [key, body.token, 'invitee']) expect(stored).not.toContain(secret);

  server.clock.advance(DAY_MS + MINUTE_MS);
  await server.runDueWork();
  expect(await server.ctx.db('receipts')).toEqual([]);
});

test('a field that the route ignores plays no part, however deeply it is nested', async () => {
  const [nurse, key] = [await server.candidate(), randomUUID()];
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  const first = await nurse
    .post('/experiences', `{"extra":${nested},${JSON.stringify(ICU_POSITION).slice(1)}`)
    .set({ 'Idempotency-Key': key, 'Content-Type': 'application/json' })
    .expect(201);
  await add(nurse, key).expect(201, first.body);
  expect(await countOf(nurse)).toBe(1);
});
