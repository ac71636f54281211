import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startTestServer } from '../testing/test-server';
import { readAddress } from './address-file';
import { runInServer } from './client';
import { defineCommand } from './command';
import { startOperatorListener } from './listener';

let server;
let listener;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => listener?.stop());
afterAll(() => server.stop());

const addressFile = () => join(server.ctx.settings.dataDir, 'operator.json');

async function listenWith(run) {
  const command = defineCommand({
    name: 'work',
    description: '',
    declare: (declared) => declared,
    input: z.object({ count: z.number('Give a number.') }),
    run,
  });
  listener = await startOperatorListener(server.ctx, [command]);
  return readAddress(server.ctx.settings);
}

const work = (address, progress = () => {}) =>
  runInServer(address, { name: 'work', input: { count: 2 } }, progress);

async function waitForAbort(_input, { progress, signal }) {
  progress('started');
  await once(signal, 'abort');
  throw signal.reason;
}

test('progress reaches the caller while the command is still running', async () => {
  const seen = [];
  const address = await listenWith(async ({ count }, { progress }) => {
    progress('Row 1\nof 2 \u2028 ✓');
    await vi.waitUntil(() => seen.length > 0, 60_000);
    return { text: 'Done.', json: { count } };
  });

  expect(await work(address, (text) => seen.push(text))).toEqual({
    text: 'Done.',
    json: { count: 2 },
  });
  expect(seen).toEqual(['Row 1\nof 2 \u2028 ✓']);
});

test('only the owner can read the key, which is new at each start and gone after a stop', async () => {
  const first = await listenWith(vi.fn());
  expect(statSync(addressFile()).mode & 0o777).toBe(0o600);
  await listener.stop();
  expect(existsSync(addressFile())).toBe(false);

  expect((await listenWith(vi.fn())).key).not.toBe(first.key);
});

test('nothing runs without the key, or through the public port', async () => {
  const run = vi.fn();
  const { port, key } = await listenWith(run);

  expect(await work({ port, key: '' })).toBeNull();
  expect(await work({ port, key: 'x'.repeat(key.length) })).toBeNull();
  expect(await work({ port: Number(new URL(server.url).port), key })).toBeNull();
  expect(run).not.toHaveBeenCalled();
});

test('bad input, an unknown command and a failure each come back as a message', async () => {
  const address = await listenWith(() => Promise.reject(new Error('The file is empty.')));
  const run = (name, input) => runInServer(address, { name, input }, () => {});

  await expect(run('work', { count: 'two' })).rejects.toThrow('count: Give a number.');
  await expect(run('other', {})).rejects.toThrow('has no "other" command');
  await expect(work(address)).rejects.toThrow('The file is empty.');
});

test('a stop interrupts a running command and tells its caller', async () => {
  const address = await listenWith(waitForAbort);

  await expect(work(address, () => void listener.stop())).rejects.toThrow('The server stopped.');
});

test('a caller that goes away interrupts its command', async () => {
  const run = vi.fn(waitForAbort);
  const caller = new AbortController();
  const leave = () => caller.abort(new Error('Interrupted.'));
  const request = { name: 'work', input: { count: 1 } };

  const running = runInServer(await listenWith(run), request, leave, caller.signal);

  await expect(running).rejects.toThrow('Interrupted.');
  await expect(run.mock.results[0].value).rejects.toThrow('The caller went away.');
});

test('a caller that names another database is not sent to this server', async () => {
  await listenWith(vi.fn());

  const databaseUrl = 'postgres://127.0.0.1/another';
  expect(await readAddress({ ...server.ctx.settings, databaseUrl })).toBeNull();
});

test('a server that stops leaves the address of a later one on the same folder', async () => {
  await listenWith(vi.fn());
  const earlier = listener;
  const later = await listenWith(vi.fn());
  await earlier.stop();

  expect(await readAddress(server.ctx.settings)).toEqual(later);
});
