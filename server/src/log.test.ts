import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createLog, LOG_BYTES } from './log';
import { readSettings } from './settings';

test('a full LOG_FILE replaces the one before it', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'log-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const [current, older] = [join(folder, 'server.log'), join(folder, 'server1.log')];
  writeFileSync(older, 'oldest\n');
  writeFileSync(current, '\n'.repeat(LOG_BYTES));

  const log = createLog('info', readSettings({ LOG_FILE: current }).logFile);
  log.info('Newest');
  const head = () => readFileSync(current, 'utf8').slice(0, 100);
  await expect.poll(head).toContain('Newest');
  log.close();
  expect(readdirSync(folder)).toEqual(['server.log', 'server1.log']);
  expect(statSync(older).size).toBe(LOG_BYTES);
});
