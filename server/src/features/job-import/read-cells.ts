import { readField, readTitle } from '@hjs/domain/catalog/read-title';
import type { JobType } from '@hjs/domain/catalog/work';
import { readCertifications } from '@hjs/domain/reader/certifications';
import { hoursPerWeek, NO_REQUIREMENTS, webUrl, weeks } from '@hjs/domain/schemas/job';
import type { z } from 'zod';
import type { Cells, Column } from './columns';
import { RowProblem, type Warn } from './row-problem';

/** Null for a blank cell, and with a warning for one that `read` makes nothing of. */
export function readCell<Value>(
  cells: Cells,
  column: Column,
  warn: Warn,
  read: (cell: string) => Value | null | undefined,
) {
  const cell = cells[column];
  if (!cell || /^(n\/?a|none|null|nan|[-–—]+)$/i.test(cell)) return null;
  const value = read(cell) ?? null;
  if (value === null) warn(new RowProblem(`The ${column} cell was not understood`, cell));
  return value;
}

const STATUS_WORDS = {
  open: /^(re-?)?(open(ed)?|active|published|posted|live|hiring|available|new|current|yes|true|1)$/i,
  closed:
    /\b(closed?|filled|expired|cancell?ed|inactive|archived|deleted|removed|withdrawn|ended|hired|paused|hold|frozen|draft|unpublished|unavailable|not (open|active|available)|no longer)\b|^(no|false|0)$/i,
};

function readStatus(cell: string) {
  const words = cell.replace(/[_.!]/g, ' ').trim();
  if (STATUS_WORDS.closed.test(words)) return 'closed';
  return STATUS_WORDS.open.test(words) ? 'open' : null;
}

const readUrl = (cell: string) => webUrl.safeParse(cell.replace(/^(?=www\.)/i, 'https://')).data;

/** "13" or "13 weeks". */
const numberWith = (unit: RegExp, rule: z.ZodType<number>) => (cell: string) => {
  const [, digits, rest = ''] = /^(\d+(?:[.,]\d\d?)?)[ -]?(\D*)$/.exec(cell) ?? [];
  if (!digits || (rest && !unit.test(rest))) return null;
  return rule.safeParse(Number(digits.replace(',', '.'))).data;
};

const firstOf = (order: JobType[], named: JobType[]) => order.find((type) => named.includes(type));

/** Job boards have no "travel" type and call most jobs "fulltime", so a title can be more exact. */
function readJobType(cell: string, title: string) {
  const stated = firstOf(['travel', 'contract', 'staff', 'per_diem'], readField(cell).jobTypes());
  const inTitle = readTitle(title).jobTypes();
  if (stated === 'contract') return firstOf(['travel'], inTitle) ?? stated;
  if (stated === 'staff') return firstOf(['travel', 'per_diem', 'contract'], inTitle) ?? stated;
  return stated;
}

function readShifts(cell: string) {
  const shifts = readField(cell).shifts();
  return shifts.length > 0 ? shifts : null;
}

function needOf(item: string) {
  if (/prefer|desired|a plus/i.test(item)) return 'preferred';
  return /within|after hire/i.test(item) ? 'later' : 'required';
}

/** "BLS; ACLS within 6 months; CCRN preferred". Each is required unless it says otherwise. */
function readRequirements(cell: string, warn: Warn) {
  const needs = new Map<string, ReturnType<typeof needOf>>();
  const unknown: string[] = [];
  for (const item of cell.split(/[;,|\n]/)) {
    const names = readCertifications(item);
    if (names.length === 0 && item.trim()) unknown.push(item.trim());
    for (const name of names) if (!needs.has(name)) needs.set(name, needOf(item));
  }
  if (needs.size === 0) return null;
  if (unknown.length > 0) warn(new RowProblem('Unknown certification', unknown.join(', ')));
  const having = (need: string) => [...needs.keys()].filter((name) => needs.get(name) === need);
  return {
    ...NO_REQUIREMENTS,
    required: having('required'),
    later: having('later'),
    preferred: having('preferred'),
  };
}

/** The cells that each hold one value. Null leaves a fact to be read from the posting's text. */
export function readCells(cells: Cells, warn: Warn) {
  const read = <Value>(column: Column, reader: (cell: string) => Value | null | undefined) =>
    readCell(cells, column, warn, reader);
  return {
    status: read('status', readStatus),
    url: read('url', readUrl),
    shifts: read('shift', readShifts),
    jobType: read('job_type', (cell) => readJobType(cell, cells.title ?? '')),
    certifications: read('certifications', (cell) => readRequirements(cell, warn)),
    weeks: read('weeks', numberWith(/^w(ee)?ks?\.?$/i, weeks)),
    hoursPerWeek: read('hours_per_week', numberWith(/^h/i, hoursPerWeek)),
  };
}
