import { pathOf } from '@hjs/domain/api/endpoint';
import { DAY_MS } from '@hjs/domain/rules/calendar';
import { errorAnswer } from '@hjs/domain/schemas/error';
import fc from 'fast-check';
import { afterAll, describe, expect, test, vi } from 'vitest';
import type { z } from 'zod';
import { pages } from '../features/all';
import { unsubscribeUrlOf } from '../features/notifications/unsubscribe';
import {
  BAD_BODIES,
  BAD_SEGMENTS,
  impossibleLike,
  NEVER_IN_A_BODY,
  NEVER_IN_A_QUERY,
  oddInPlaceOf,
  toJson,
} from '../testing/world/bad-values';
import { fieldsOf, withField } from '../testing/world/fields';
import { newInviteToken } from '../testing/world/hiring-samples';
import {
  answerOf,
  nameOf,
  requestOf,
  send,
  undo,
  type Answer,
  type Call,
} from '../testing/world/sample';
import { samples } from '../testing/world/samples';
import { createWorld, startWorldServer } from '../testing/world/world';

vi.mock('@hjs/domain/limits', () => import('../testing/unlimited-rates'));

const server = await startWorldServer();
afterAll(() => server.stop());
const world = await createWorld(server);

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 8);

function expectRefusal({ status, text }: Answer, what: string) {
  expect(`${status} ${text.slice(0, 300)}`, what).toMatch(
    /^(400|404|413|415) |^401 .*invalid_token/,
  );
  const { message } = errorAnswer.parse(JSON.parse(text)).error;
  expect(message, what).toMatch(/\w+ \w+/);
  expect(message.length, what).toBeLessThan(4000);
}

const withInput = samples
  .filter(({ endpoint }) => endpoint.body ?? endpoint.query ?? endpoint.path.includes(':'))
  .map((sample) => [nameOf(sample.endpoint), sample] as const);

describe.each(withInput)('%s', (_, sample) => {
  const { endpoint, prepare } = sample;
  const part = endpoint.body ? 'body' : 'query';
  const schema = endpoint[part];
  const sendWith = (call: Call, input: unknown) =>
    send(server.url, endpoint, { ...call, [part]: part === 'body' ? toJson(input) : input });

  test('refuses what is malformed, with a message', async () => {
    const call = await prepare(world);
    const [{ search }, init] = requestOf(server.url, endpoint, call);
    for (const name of Object.keys(call.params ?? {})) {
      for (const segment of BAD_SEGMENTS) {
        const path = pathOf(endpoint.path.replace(`:${name}`, segment), call.params);
        const answer = await answerOf(await fetch(server.url + path + search, init));
        // Taking an unknown job off a list, or asking if it is on one, is no fault.
        if (answer.ok && segment === '00000000-0000-0000-0000-000000000000') continue;
        expectRefusal(answer, segment.slice(0, 40));
      }
    }

    for (const body of endpoint.body ? BAD_BODIES : []) {
      expectRefusal(await send(server.url, endpoint, { ...call, body }), body.slice(0, 40));
    }

    const never = Object.entries(part === 'body' ? NEVER_IN_A_BODY : NEVER_IN_A_QUERY);
    for (const { path, value } of fieldsOf(call[part])) {
      for (const [what, bad] of [...never, ...impossibleLike(value).map((one) => [one, one])]) {
        const answer = await sendWith(call, withField(call[part], path, bad));
        expectRefusal(answer, `${path.join('.')}: ${what}`);
      }
    }
  });

  if (!schema) return;

  test('takes or refuses odd values, and never fails', async () => {
    const fields = fieldsOf((await prepare(world))[part]);
    const edit = fc.oneof(
      ...fields.map(({ path, value }) => fc.tuple(fc.constant(path), oddInPlaceOf(value))),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 2 }), async (edits) => {
        const call = await prepare(world);
        const input = edits.reduce((so, [path, value]) => withField(so, path, value), call[part]);
        const answer = await sendWith(call, input);
        expect(answer.status, answer.text).toBeLessThan(500);
        if (!answer.ok) errorAnswer.parse(JSON.parse(answer.text));
        else endpoint.answer?.parse(JSON.parse(answer.text));
        if (part === 'body' && !schema.safeParse(JSON.parse(toJson(input))).success) {
          expectRefusal(answer, 'a body that breaks the schema');
        }
        await undo(world, sample, answer);
      }),
      { numRuns: RUNS_PER_FIELD * fields.length },
    );
  });
});

test('the samples fill every field, so that each one is tried', async () => {
  const unfilled = new Set<string>();
  const filled = new Set<string>();
  for (const [name, { endpoint, prepare }] of withInput) {
    const call = await prepare(world);
    for (const part of ['query', 'body'] as const) {
      const declared = (endpoint[part] as z.ZodObject | undefined)?.shape ?? {};
      for (const field of Object.keys(declared)) unfilled.add(`${name} ${field}`);
      for (const field of Object.keys(call[part] ?? {})) filled.add(`${name} ${field}`);
    }
  }
  expect([...unfilled].filter((field) => !filled.has(field))).toEqual([]);
});

test('an upload that is no well-formed form is refused', async () => {
  const opening = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';
  const type = fc.constantFrom(
    ...['multipart/form-data; boundary=b', 'multipart/form-data', 'application/json', 'text'],
  );
  const piece = fc.oneof(
    fc.constantFrom(opening, '\r\n--b--\r\n', '--b\r\n', '\r\n', '\u0000', 'GIF89a'),
    fc.constant('--b\r\nContent-Disposition: form-data; name="a[__proto__][0]"\r\n\r\n1\r\n'),
    fc.string({ unit: 'binary' }),
  );
  await fc.assert(
    fc.asyncProperty(type, fc.array(piece), async (contentType, pieces) => {
      const response = await fetch(`${server.url}/files`, {
        method: 'POST',
        headers: { Authorization: `Bearer ${world.candidate.token}`, 'Content-Type': contentType },
        body: pieces.join(''),
      });
      expectRefusal(await answerOf(response), contentType);
    }),
  );
});

test('a public page refuses a malformed address, and minds no query', async () => {
  const token = world.shareLink.url.split('/').at(-1) ?? '';
  const unsubscribe = await unsubscribeUrlOf(server.ctx, world.candidate.id);
  const [userId, signature] = unsubscribe.split('/').slice(-2);
  const calendar = (await world.candidate.post('/calendar-link')).body.url.split('/').at(-1);
  const valid: Record<string, Record<string, string>> = {
    '/calendar/:token.ics': { token: calendar.replace('.ics', '') },
    '/unsubscribe/:userId/:signature': { userId, signature },
    '/s/:token': { token },
    '/s/:token/files/:fileId': { token, fileId: world.fileId },
    '/i/:token': { token: await newInviteToken(world) },
  };
  const served = pages.flatMap((page) => page(server.ctx).stack).map(({ route }) => route?.path);
  const withParams = new Set(served.filter((path) => path?.includes(':')));
  expect([...withParams].sort()).toEqual(Object.keys(valid).sort());

  for (const [path, params] of Object.entries(valid)) {
    const query = '?token=%00&fileId[]=%FF';
    expect((await answerOf(await fetch(server.url + pathOf(path, params) + query))).ok).toBe(true);
    for (const name of Object.keys(params)) {
      for (const segment of BAD_SEGMENTS) {
        const address = pathOf(path.replace(`:${name}`, segment), params);
        const { status, text } = await answerOf(await fetch(server.url + address));
        expect([400, 404], address.slice(0, 60)).toContain(status);
        expect(text).toMatch(/no longer active|does not work|could not find|malformed/);
      }
    }
  }
});

test('the scheduled work copes with all that was accepted', async () => {
  const [errors, warnings] = [vi.spyOn(server.ctx.log, 'error'), vi.spyOn(server.ctx.log, 'warn')];
  server.clock.advance(8 * DAY_MS);
  await server.postJob(world.bystander);
  await server.runDueWork();
  expect(server.pushes(world.deviceToken)).not.toEqual([]);
  expect([...errors.mock.calls, ...warnings.mock.calls]).toEqual([]);
});
