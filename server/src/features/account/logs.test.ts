import { appendFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { LOG_BYTES } from '../../log';
import { credentialHolder } from '../../testing/reminders';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-11T20:00:00Z' });
afterAll(() => server.stop());

const LOGS = ['mail.log', 'push.log'];
const pathOf = (name) => join(server.ctx.settings.dataDir, name);
const logNames = () => readdirSync(pathOf('')).filter((name) => name.includes('.log'));
const logsWith = (text) => logNames().filter((name) => readFileSync(pathOf(name)).includes(text));

async function remindThenFillLogs(name) {
  const holder = await credentialHolder(server);
  await holder.add(name, 30);
  await server.runDueWork();
  for (const log of LOGS) appendFileSync(pathOf(log), `${'{}'.padEnd(LOG_BYTES)}\n`);
  return holder;
}

test('a full log replaces the one before it, and the purge reaches both parts', async () => {
  await remindThenFillLogs('Oldest');
  const older = await remindThenFillLogs('Older');
  const dana = await credentialHolder(server);
  await dana.add('Newest', 30);
  await server.runDueWork();
  expect(logNames()).toEqual(LOGS.flatMap((log) => [log, `${log}.1`]));
  expect(logsWith('Oldest')).toEqual([]);
  expect(logsWith('Older')).toEqual(['mail.log.1', 'push.log.1']);
  for (const log of LOGS) expect(statSync(pathOf(log)).size).toBeLessThan(2000);

  const phone = await older.client();
  await phone.delete('/me').expect(204);
  await server.runDueWork();
  expect(['Older', phone.id, phone.email].flatMap(logsWith)).toEqual([]);
  expect(logsWith('Newest')).toEqual(LOGS);
});
