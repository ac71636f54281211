import type { Level } from '../catalog/work';
import { fromTitle, type Fact } from './fact';
import { everywhere, phrases } from './phrases';

export type StatedLevel = Exclude<Level, 'staff'>;

/** These hold a level's word, but are staff jobs. */
const STAFF =
  everywhere(phrases`(?:case|(?<!(?:patient|resident) )care|utilization|account|disease|transitions?) (?:manager|mgr)s?,
  (?:new )?grad\w*(?: \w+)? (?:welcome|considered|encouraged|accepted)\w*, (?:or|and) new grad\w*,
  new grad\w* (?:or|and|&) experienced, experienced ?/ ?new grad\w*, (?:non|not a|post)[- ](?:new grad|residency),
  resident (?:care|services|assessment)(?! (?:manager|director|supervisor)), residen(?:cy|t) clinic, new grads, medicine residency`);

const LEVELS: [StatedLevel, RegExp][] = [
  [
    'leadership',
    phrases`manager, mgr, director, dir, supervisor, supervising, supv, administrator, a?don, chief,
      a?cno, a?vp, vice president, head nurse, nurse executive, dean of, anm`,
  ],
  [
    'education',
    phrases`educator, instructor, faculty, professor, lecturer, teacher, adjunct, trainer, npd,
      (?:education(?:al)?|training) (?:specialist|coordinator|consultant), (?:professional|staff) development,
      residency (?:program )?coordinator`,
  ],
  [
    'new_grad',
    phrases`new grad\w*, newly (?:graduated|licensed), graduate (?:\w+ ){0,2}(?:nurse|rn|lpn), grad (?:nurse|rn|lpn),
      (?:nurse|rn|lpn) grad(?:uate)?, gn, gpn, residency, resident`,
  ],
];

/** A level other than staff. Only the title tells: descriptions name the people around the job. */
export function readLevel(title: string): Fact<StatedLevel> | null {
  const words = title.replace(STAFF, '');
  const level = LEVELS.find(([, pattern]) => pattern.test(words))?.[0];
  return level ? fromTitle(level, title) : null;
}
