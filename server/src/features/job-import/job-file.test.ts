import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@hjs/domain/limits';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { csvText } from '../../testing/csv';
import { createImporter } from '../../testing/job-import';
import { startTestServer } from '../../testing/test-server';
import { recordsOf } from './csv-records';

const ROW = {
  id: '1',
  title: 'RN – L&D; "nights"',
  company: 'Clínica Peña',
  location: 'Española, NM',
};
const PLAIN = csvText([ROW]);
const MANY = csvText(
  Array.from({ length: 1500 }, (_, id) => ({
    id,
    title: 'Cook',
    company: 'x'.repeat(40),
    location: 'Reno, NV',
  })),
);

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each([
  ['semicolons', csvText([ROW], ';')],
  ['tabs', csvText([ROW], '\t')],
  ['a byte order mark', `\ufeff${PLAIN}`],
  ['UTF-16', Buffer.from(`\ufeff${csvText([ROW], '\t')}`, 'utf16le')],
  ['Windows-1252', Buffer.from(PLAIN.replace('–', '\x96'), 'latin1')],
  ['NULs that pad a cell', PLAIN.replace('Peña', 'Peña\0\0')],
  ['full-width letters in a value', PLAIN.replace('NM', 'ＮＭ')],
  ['CRLF', PLAIN.replaceAll('\n', '\r\n')],
  ['another header case', PLAIN.replace(/.*/, (header) => header.toUpperCase())],
  ['empty rows', `\n${PLAIN.replaceAll('\n', '\n,,,\n\n')}`],
  ['a title line', `Open jobs; by location, March\n${PLAIN}`],
])('reads a file with %s', async (_, content) => {
  const { load, jobs } = await createImporter(server);
  expect(await load(content)).toMatchObject({ created: 1, skipped: [] });
  expect(await jobs()).toMatchObject([{ title: ROW.title, facility: ROW.company, state: 'NM' }]);
});

it.each(['utf8', 'latin1'])('reads %s whose first accent comes late', async (encoding) => {
  const { load, jobs } = await createImporter(server);
  const blankRows = `${' '.repeat(999)}\n`.repeat(2000);
  await load(Buffer.from(`${MANY}${blankRows}z,RN,Peña,"Reno, NV"\n`, encoding));
  expect((await jobs()).at(-1).facility).toBe('Peña');
});

it.each([
  ['is empty', '', 'is empty'],
  ['is compressed', gzipSync(PLAIN), 'a .gz file, not a CSV'],
  ['is JSON', JSON.stringify([ROW], null, 2), 'not a CSV'],
  ['has no title', 'company,location\nA,"Reno, NV"\n', 'no "title" column'],
  ['has no place', 'title,city\nRN,Reno\n', 'no place'],
  ['repeats a column', 'title,location,Title\nRN,"Reno, NV",LPN\n', 'two "title" columns'],
  ['has day-first dates', 'title,zip,posted\nRN,89501,3/12/2025\nLPN,89501,24/12/2025\n', 'line 3'],
  ['has an endless row', `${MANY}${','.repeat(2 * LIMITS.importRowBytes)}`, 'over 1 MB'],
  ['ends inside quotes', `${MANY}z,"RN`, 'quotation mark'],
  ['has a quote that swallows a row', `${MANY}y,"RN,A,Reno NV\nz,RN,A,"Reno, NV"\n`, 'line 1502'],
])('refuses a file that %s, and saves nothing', async (_, content, cause) => {
  const { load, jobs } = await createImporter(server);
  await expect(load(content)).rejects.toThrow(cause);
  expect(await jobs()).toEqual([]);
});

it('counts empty lines and line breaks in cells when it names a line', async () => {
  const { load } = await createImporter(server);
  const { skipped } = await load(
    '\r\ntitle,zip\r\n\r\n"RN\r\n\r\nICU",89501\r\n\r\nCook,89501\r\n',
  );
  expect(skipped).toMatchObject([{ line: 8 }]);
});

it('refuses a file that is missing or over the limit', async () => {
  const { load } = await createImporter(server);
  const path = join(server.ctx.settings.dataDir, 'huge.csv');
  await expect(load('', { path })).rejects.toThrow('no file at');
  await writeFile(path, PLAIN);
  await truncate(path, LIMITS.importBytes + 1);
  await expect(load('', { path })).rejects.toThrow('over 2 GB');
});

it.each([
  ['"""\n\nWe care"" is our motto"', '"\n\nWe care" is our motto'],
  ['"""Never closed,\nand more"', '"Never closed,\nand more'],
  ['"Magnet" hospital', '"Magnet" hospital'],
  ['Lifts 5\'2" patients', 'Lifts 5\'2" patients'],
])('reads the cell %j, and the row after it', async (cell, description) => {
  const { load, jobs } = await createImporter(server);
  await load(`id,description,title,location\n1,${cell},RN,"Reno, NV"\n2,,LPN,"Reno, NV"\n`);
  expect(await jobs()).toMatchObject([{ description }, { title: 'LPN' }]);
});

it('reads back any cells, wherever the chunks of the file fall', async () => {
  const cell = fc.string({ unit: fc.constantFrom('"', ',', '\n', 'é', 'a', 'long '.repeat(400)) });
  const rows = fc.sample(fc.tuple(cell, cell, cell), { seed: 1, numRuns: 500 });
  const path = join(server.ctx.settings.dataDir, 'any.csv');
  await writeFile(path, csvText(rows.map((row) => ({ ...row }))).replaceAll('\n', '\r\n'));
  const read = [];
  for await (const records of recordsOf(path, ','))
    read.push(...records.map(({ record }) => record));
  expect(read.slice(1)).toEqual(rows.map((row) => row.map((text) => text.trim())));
});

it.each([
  [['02.10.2025', '2025-03-04'], [2]],
  [['02-10-2025', '02/10/2025'], [2]],
  [['02.10.2025', '02.24.2025'], []],
  [['02/10/2025', '02/24/2025', '24/02/2025'], [2]],
  [['24.02.2025', '02.02.2025'], []],
])('of the dates %j, finds the order unclear on the lines %j', async (dates, lines) => {
  const { load } = await createImporter(server);
  const { skipped } = await load(csvText(dates.map((posted, id) => ({ ...ROW, id, posted }))));
  expect(skipped).toEqual(
    lines.map((line) => ({ line, reason: expect.stringContaining('unclear') })),
  );
});
