import { createHash } from 'node:crypto';
import { readField } from '@hjs/domain/catalog/read-title';
import { SHIFTS, type Shift } from '@hjs/domain/catalog/work';
import type { ImportedJob } from './read-job';
import type { Row } from './read-row';
import type { StoredJob } from './write-jobs';

/** Ignores case, spacing and punctuation, which change as a file passes between programs. */
export const comparable = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** A spreadsheet may rewrite the id 1042 as 1042.0 or 1,042. Release 0.1.0 stored it as written. */
export function referenceKeys(reference: string): [string, ...string[]] {
  const isNumber = /^(\d+|\d{1,3}([,\s]\d{3})+)(\.0+)?$/.test(reference);
  const plain = isNumber ? reference.replace(/[,\s]|\.0+$/g, '') : reference;
  return plain === reference ? [`ref:${plain}`] : [`ref:${plain}`, `ref:${reference}`];
}

function keyOf({ cells: { reference, title, facility }, place }: Row, shift?: Shift | null) {
  if (reference) return referenceKeys(reference)[0];
  const identity = [title, facility, place.name, place.state, shift].map((part) =>
    comparable(part ?? ''),
  );
  return `row:${createHash('sha256').update(identity.join()).digest('base64url')}`;
}

/** Without a reference the key holds a shift, which is not known before the row is read in full. */
export const possibleKeys = (row: Row) =>
  row.cells.reference
    ? referenceKeys(row.cells.reference)
    : [null, ...SHIFTS].map((shift) => keyOf(row, shift));

/** The key that the row's job gets if it is new. */
export function ownKey(row: Row, { shifts }: ImportedJob) {
  const inColumn = readField(row.cells.shift ?? '').shift();
  return keyOf(row, inColumn ?? (shifts.length === 1 ? shifts[0] : null));
}

type Candidate = Pick<StoredJob, 'importHash' | 'shifts' | 'enteredFacts'> & { importKey: string };

/**
 * A job keeps the key that it was first saved with, although a later release may read another shift
 * from the same row. Release 0.1.0, whose jobs have no hash, never read one from the description,
 * and took several in a cell for "rotating" or for one of them.
 */
export function findUnderOlderKey<Stored extends Candidate>(
  job: ImportedJob,
  candidates: Stored[],
  isTaken: (key: string) => boolean,
) {
  const isStated = ({ enteredFacts }: Pick<Candidate, 'enteredFacts'>) =>
    enteredFacts.includes('shifts');
  if (isStated(job) && job.shifts.length === 1) return undefined;
  const older = candidates.filter(
    ({ importHash, importKey }) => !importHash && !isTaken(importKey),
  );
  return (
    candidates.find(
      (one) => isStated(one) === isStated(job) && one.shifts.join() === job.shifts.join(),
    ) ??
    older.find(({ shifts }) => shifts.includes('rotating')) ??
    older.find(
      ({ shifts }) => !isStated(job) || shifts.every((shift) => job.shifts.includes(shift)),
    )
  );
}
