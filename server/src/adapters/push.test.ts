import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../settings';
import { createPushSender } from './push';

async function senderFrom(source: string) {
  const folder = await mkdtemp(join(tmpdir(), 'push-sender-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'my sender.mjs');
  await writeFile(path, source);
  return { path, sender: await createPushSender(readSettings({ PUSH_SENDER: path })) };
}

it('sends through the module that PUSH_SENDER names', async () => {
  const { path, sender } = await senderFrom(`
    import { writeFile } from 'node:fs/promises';
    export const send = (...given) => writeFile(new URL(import.meta.url + '.out'), JSON.stringify(given));
  `);
  const payload = { kind: 'brief', key: 'k', title: 'T', body: 'B', url: '/feed' } as const;
  await sender.send('token', payload, 'ios');
  expect(JSON.parse(await readFile(`${path}.out`, 'utf8'))).toEqual(['token', payload, 'ios']);
});

it('refuses a module that fails to load or has no send', async () => {
  await expect(senderFrom('export const other = 1;')).rejects.toThrow('function named send');
  await expect(senderFrom('throw new Error("No key");')).rejects.toThrow(/did not load.*No key/);
});
