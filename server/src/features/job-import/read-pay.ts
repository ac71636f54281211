import type { PayUnit } from '@hjs/domain/catalog/work';
import { LIMITS } from '@hjs/domain/limits';
import type { Job } from '@hjs/domain/schemas/job';
import type { Cells } from './columns';
import { RowProblem, type Warn } from './row-problem';

type Pay = Pick<Job, 'payMin' | 'payMax' | 'payUnit'>;

const NOT_STATED: Pay = { payMin: null, payMax: null, payUnit: null };

const UNIT_WORDS: [PayUnit, RegExp][] = [
  ['hour', /^(h|hr|hrs|hours?|hourly|hourlyrate)$/],
  ['week', /^(wk|weeks?|weekly)$/],
  ['year', /^(yr|years?|yearly|annual|annually|annum|salary|salaried)$/],
];

/** An amount outside these was filed under the wrong unit, as a salary "per hour" is. */
const BELIEVABLE: Record<PayUnit, { least: number; most: number }> = {
  hour: { least: 2, most: 2000 },
  week: { least: 100, most: 50_000 },
  year: { least: 5000, most: LIMITS.pay },
};

/** A range wider than this, such as $20 to $180 an hour, is a form's placeholder. */
const WIDEST_RANGE = 6;

function readUnit(text: string) {
  const word = text
    .toLowerCase()
    .replace(/[\s/._-]/g, '')
    .replace(/^(per|an?(?=[hwy]))/, '');
  return UNIT_WORDS.find(([, words]) => words.test(word))?.[0] ?? null;
}

const WAYS_TO_LEAVE_OUT = /^(\$? *[-–—]*|n\/?a|nan|null|none|doe|tbd|competitive|negotiable)$/i;

/** "$1,850.00", "95k" or "48.50/hr". A comma that does not group thousands is a decimal comma. */
const AMOUNT =
  /^(\d{1,3}(?:,\d{3})+|\d+)(?:\.(\d*)|,(\d\d?))?(k?)\+?((?:\/|per|an?)[a-z]+|hourly|weekly|yearly|hr)?$/;

const toTheCent = (amount: number) => Math.round(amount * 100) / 100 || null;

function readAmount(cell: string, warn: Warn) {
  // A spreadsheet writes a wide number in a narrow column as 1.05E+05.
  if (/^\d(\.\d+)?e\+?\d\d?$/i.test(cell)) return { amount: toTheCent(Number(cell)), unit: '' };
  const match = AMOUNT.exec(cell.toLowerCase().replace(/usd|us\$|dollars|[$\s]/g, ''));
  if (!match && !WAYS_TO_LEAVE_OUT.test(cell)) warn(new RowProblem('Unreadable pay', cell));
  const [, whole = '0', afterPoint, afterComma, thousands, unit = ''] = match ?? [];
  const number = Number(`${whole.replaceAll(',', '')}.${afterPoint ?? afterComma ?? ''}`);
  return { amount: toTheCent(number * (thousands ? 1000 : 1)), unit };
}

/** One cell may hold both ends: "$45 - $60/hr". */
function amountCells({ pay_min: min = '', pay_max: max = '' }: Cells) {
  const range = min && max ? [] : (min || max).split(/(?<=[\da-z] ?)(?:[-–—]|to)(?= ?\$?\d)/i);
  return range.length === 2 ? range : [min, max];
}

/** Pay that cannot be trusted is left out with a warning, and the job still loads. */
export function readPay(cells: Cells, warn: Warn): Pay {
  const texts = amountCells(cells);
  const ends = texts.map((cell) => readAmount(cell, warn));
  const [payMin = null, payMax = null] = ends.map(({ amount }) => amount);
  if (payMin === null && payMax === null) return NOT_STATED;

  const leftOut = (why: string) => {
    const stated = `${texts.filter(Boolean).join(' to ')} ${cells.pay_unit ?? ''}`.trim();
    warn(new RowProblem(`Pay left out, since ${why}`, stated));
    return NOT_STATED;
  };
  const unitWords = [cells.pay_unit ?? '', ...ends.map(({ unit }) => unit)].filter(Boolean);
  const [payUnit, otherUnit] = new Set(unitWords.map(readUnit));
  if (payUnit === undefined) return leftOut('it has no unit');
  if (otherUnit !== undefined) return leftOut('it has two units');
  if (payUnit === null) return leftOut('it is not by the hour, week or year');

  const { least, most } = BELIEVABLE[payUnit];
  if ([payMin, payMax].some((amount) => amount !== null && (amount < least || amount > most))) {
    return leftOut('the amount does not fit its unit');
  }
  if (payMin && payMax && payMin > payMax) return leftOut('the minimum is above the maximum');
  if (payMin && payMax && payMax > payMin * WIDEST_RANGE) return leftOut('the range is too wide');
  return { payMin, payMax, payUnit };
}
