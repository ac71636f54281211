import { readFileSync } from 'node:fs';
import { LIMITS } from '@hjs/domain/limits';
import { expect, test } from 'vitest';

const ROW = /^\|[^|]+\| ([\d,]+) ?(\w*)[^|]*\|[^|]+\| `(\w+)` +\|$/gm;
const SCALES: Record<string, number> = { KB: 2 ** 10, MB: 2 ** 20, megapixels: 1e6 };

test('docs/limits.md states every limit, as the code has it', () => {
  const page = readFileSync(new URL('../../docs/limits.md', import.meta.url), 'utf8');
  const stated = [...page.matchAll(ROW)].map(([, amount = '', unit = '', name]) => [
    name,
    Number(amount.replaceAll(',', '')) * (SCALES[unit] ?? 1),
  ]);
  expect(stated.sort()).toEqual(Object.entries(LIMITS).sort());
});
