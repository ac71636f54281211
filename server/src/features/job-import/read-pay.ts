import type { PayUnit } from '@hjs/domain/catalog/work';
import { LIMITS } from '@hjs/domain/limits';
import type { Job } from '@hjs/domain/schemas/job';
import type { Cells } from './columns';
import { RowProblem, type Warn } from './row-problem';

type Pay = Pick<Job, 'payMin' | 'payMax' | 'payUnit'>;

const NOT_STATED: Pay = { payMin: null, payMax: null, payUnit: null };

const UNIT_WORDS: [PayUnit, RegExp][] = [
  ['hour', /^(h|hr|hrs|hours?|hourly)$/],
  ['week', /^(wk|weeks?|weekly)$/],
  ['year', /^(yr|years?|yearly|annual|annually|annum|salary)$/],
];

function readUnit(text: string) {
  const word = text.toLowerCase().replace(/^(per|an?)\b|[\s/.]/g, '');
  return UNIT_WORDS.find(([, words]) => words.test(word))?.[0] ?? null;
}

/** "$1,850.00", "95k" or "48.50/hr". A comma that does not group thousands is a decimal comma. */
const AMOUNT = /^(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d*)|,(\d\d?))?(k?)((?:\/|per)[a-z]+)?$/;

function readAmount(cell = '') {
  // "DOE", "N/A" and "competitive" are ways to leave pay out.
  if (!/\p{Nd}/u.test(cell)) return { amount: null, unit: '' };
  const match = AMOUNT.exec(cell.toLowerCase().replace(/usd|us\$|[$\s]/g, ''));
  if (!match) return new RowProblem('Unreadable pay', cell);
  const [, whole = '', afterPoint, afterComma, thousands, unit = ''] = match;
  const number = Number(`${whole.replaceAll(',', '')}.${afterPoint ?? afterComma ?? ''}`);
  const amount = Math.round(number * (thousands ? 1000 : 1) * 100) / 100;
  if (amount > LIMITS.pay) return new RowProblem('Pay is too high', cell);
  return { amount: amount || null, unit: unit.replace(/^per/, '') };
}

export function readPay(cells: Cells, warn: Warn): Pay | RowProblem {
  const min = readAmount(cells.pay_min);
  const max = readAmount(cells.pay_max);
  if (min instanceof RowProblem) return min;
  if (max instanceof RowProblem) return max;
  if (min.amount === null && max.amount === null) return NOT_STATED;

  const payUnit = readUnit(cells.pay_unit || min.unit || max.unit);
  if (!payUnit) {
    warn('Pay left out: it is not by the hour, week or year');
    return NOT_STATED;
  }
  // Nobody is paid $1.85 a week: the point groups thousands there, and this is a US format.
  const dotted = [cells.pay_min, cells.pay_max].find((cell) =>
    /^\D*\d{1,3}\.\d{3}$/.test(cell ?? ''),
  );
  if (dotted && payUnit !== 'hour') return new RowProblem('Unreadable pay', dotted);
  if (min.amount && max.amount && min.amount > max.amount) {
    return new RowProblem(
      'Minimum pay is above the maximum',
      `${cells.pay_min} to ${cells.pay_max}`,
    );
  }
  return { payMin: min.amount, payMax: max.amount, payUnit };
}
