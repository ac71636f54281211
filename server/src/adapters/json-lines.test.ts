import { appendFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readJsonLines } from '../testing/mail-log';
import { appendJsonLine, eraseLines } from './json-lines';

const folder = mkdtempSync(join(tmpdir(), 'json-lines-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('erasing loses no line that is appended, or erased by another, meanwhile', async () => {
  const path = join(folder, 'busy.log');
  const records = Array.from({ length: 3000 }, (_, n) => ({ n, text: `Zoë 🩺\u2028\r ${n % 3}` }));
  appendFileSync(path, records.map((record) => `${JSON.stringify(record)}\n`).join(''));
  const later = Array.from({ length: 300 }, (_, n) => ({ later: n }));

  await Promise.all([
    eraseLines(path, {}, (line) => line.endsWith(' 1"}')),
    eraseLines(path, {}, (line) => line.endsWith(' 2"}')),
    (async () => {
      for (const record of later) await appendJsonLine(path, record);
    })(),
  ]);
  const kept = records.map((record) => (record.n % 3 === 0 ? record : {}));
  expect(readJsonLines(path)).toEqual([...kept, ...later]);
});

test('a line that a crash cut inside a character moves no later one', async () => {
  const path = join(folder, 'torn.log');
  appendFileSync(path, Buffer.from('{"a":"🩺').subarray(0, -2));
  appendFileSync(path, '\n{"name":"Zoë"}\n{"name":"Sam"}\n');
  await eraseLines(path, {}, (line) => line.includes('Zoë'));
  const [, ...lines] = readFileSync(path, 'utf8').trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([{}, { name: 'Sam' }]);
});
