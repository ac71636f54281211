import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { routes } from '../features/all';
import { fieldsOf, withField } from '../testing/world/fields';
import { idsIn, rowsOf } from '../testing/world/rows';
import { nameOf, send, undo, type Answer, type Call } from '../testing/world/sample';
import { samples } from '../testing/world/samples';
import { createWorld, startWorldServer, type World } from '../testing/world/world';

vi.mock('@hjs/domain/limits', () => import('../testing/unlimited-rates'));

const server = await startWorldServer();
afterAll(() => server.stop());

let owners: World;
let others: World;
let deleted: World;

beforeAll(async () => {
  owners = await createWorld(server);
  others = await createWorld(server);
  deleted = await createWorld(server);
  await server.runDueWork();
  // After the due work, so that their rows still wait for the purge.
  await deleted.candidate.delete('/me').expect(204);
  await deleted.recruiter.delete('/me').expect(204);
});

const ownersRows = () => rowsOf(server.ctx.db, [owners.candidate.id, owners.recruiter.id]);
const inputOf = ({ params, query, body }: Call) => ({ params, query, body });

/** Without the owner's marks, since an answer may repeat what its caller sent. */
const unmarked = (body: unknown) =>
  JSON.stringify(body)?.replace(new RegExp(Object.values(owners.marks).join('|'), 'g'), 'other');

function expectNoLeak({ text }: Answer, ownersIds: Set<string>, role?: string) {
  const { marks, recruiter } = owners;
  const secrets = [marks.private, marks.shared, recruiter.email, owners.deviceToken];
  if (role !== 'candidate') secrets.push(marks.posted, recruiter.id, owners.jobId);
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  expect(idsIn(text).filter((id) => id !== recruiter.id && ownersIds.has(id))).toEqual([]);
}

/** Here an id only narrows what the caller has, so one that is not theirs matches nothing. */
const FILTERS = ['query.partnerId', 'query.applicationId', 'body.ids.0'];

/** The fields that name a record which a caller of this role has no business with. */
const foreignFields = (call: Call, ownersIds: Set<string>, role?: string) =>
  fieldsOf(inputOf(call)).filter(
    ({ value }) =>
      ownersIds.has(value as string) ||
      value === owners.deviceToken ||
      (value === owners.jobId && role === 'recruiter'),
  );

test('every route has a sample request', () => {
  const sampled = new Set(samples.map(({ endpoint }) => endpoint));
  const missing = routes.filter(({ endpoint }) => !sampled.has(endpoint));
  expect(missing.map(({ endpoint }) => nameOf(endpoint))).toEqual([]);
});

test('only these routes are open to someone who is not signed in', () => {
  const open = routes.filter(({ endpoint }) => endpoint.access === 'public');
  expect(open.map(({ endpoint }) => nameOf(endpoint)).sort()).toEqual([
    'GET /cities',
    'GET /health',
    'GET /meta',
    'GET /openapi.json',
    'POST /auth/code',
    'POST /auth/platform',
    'POST /auth/platform/code',
    'POST /auth/verify',
  ]);
});

describe.each(samples.map((one) => [nameOf(one.endpoint), one] as const))('%s', (_, sample) => {
  const { endpoint, prepare } = sample;
  const { access } = endpoint;

  test('serves its owner, and shows and changes nothing for anyone else', async () => {
    let call = await prepare(owners);
    const before = await ownersRows();
    const strangers = [
      { as: undefined },
      { as: deleted.candidate },
      { as: deleted.recruiter },
      { as: others.candidate, role: 'candidate' },
      { as: others.recruiter, role: 'recruiter' },
    ];

    for (const { as, role } of strangers) {
      const answer = await send(server.url, endpoint, { ...call, as, body: unmarked(call.body) });
      expectNoLeak(answer, before.ids, role);
      const foreign = foreignFields(call, before.ids, role).map(({ path }) => path.join('.'));
      if (access === 'public') call = await prepare(owners);
      else if (role === undefined) expect(answer.status).toBe(401);
      else if (access !== 'user' && access !== role) expect(answer.status).toBe(403);
      else if (foreign.some((path) => !FILTERS.includes(path)))
        expect(answer.status, answer.text).toBe(404);
      else expect(answer.status).toBeLessThan(500);
    }
    if (sample.signsOut) others = await createWorld(server);

    // A request that is otherwise the stranger's own, with one of the owner's ids slipped in.
    const role = call.as === owners.recruiter ? 'recruiter' : 'candidate';
    for (const { path, value } of foreignFields(call, before.ids, role)) {
      const mixed = withField(await prepare(others), path, value);
      const answer = await send(server.url, endpoint, mixed);
      expectNoLeak(answer, before.ids, role);
      if (!FILTERS.includes(path.join('.'))) expect(answer.status, path.join('.')).toBe(404);
    }
    expect((await ownersRows()).rows).toEqual(before.rows);

    const answer = await send(server.url, endpoint, call);
    const success = endpoint.answer || endpoint.transfer ? (endpoint.status ?? 200) : 204;
    expect(answer.status, answer.text).toBe(success);
    if (endpoint.answer) {
      const body = JSON.parse(answer.text);
      expect(body).toEqual(endpoint.answer.parse(body));
    }
    if (role === 'recruiter') expect(answer.text).not.toContain(owners.marks.private);
    await undo(owners, sample, answer);
  });
});

/** All that the reading routes show to one of a world's two people. */
async function everythingSeenBy(world: World, viewer: 'candidate' | 'recruiter') {
  const texts = [];
  for (const { endpoint, prepare } of samples.filter((one) => one.endpoint.method === 'get')) {
    const call = { ...(await prepare(world)), as: world[viewer] };
    texts.push((await send(server.url, endpoint, call)).text);
  }
  return texts.join('\n');
}

test('a recruiter reads what their applicant shared and no more, until the account is deleted', async () => {
  const world = await createWorld(server);
  expect(await everythingSeenBy(world, 'candidate')).toContain(world.marks.private);
  expect(await everythingSeenBy(world, 'candidate')).not.toContain(world.recruiter.email);

  const seen = await everythingSeenBy(world, 'recruiter');
  expect(seen).toContain(world.marks.shared);
  expect(seen).not.toContain(world.marks.private);
  expect(seen).not.toContain(world.phone);

  await world.candidate.delete('/me').expect(204);
  expect(await everythingSeenBy(world, 'recruiter')).not.toContain(world.marks.shared);
});
