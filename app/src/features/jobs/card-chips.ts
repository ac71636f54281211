import { specialtyLabel, type Specialty } from '@hjs/domain/catalog/specialties';
import { jobTypeLabel, shiftLabel } from '@hjs/domain/catalog/work';
import { formatShifts } from '@hjs/domain/format/job';
import type { PartExplanation } from '@hjs/domain/format/match';
import { firstAndCount } from '@hjs/domain/format/words';
import type { certificationFit } from '@hjs/domain/rules/job-fit';
import type { JobSummary } from '@hjs/domain/schemas/job';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/theme/tokens';

interface JobChip {
  label: string;
  /** Stands in for the label where the row is tight. */
  short?: string;
  /** For screen readers, which cannot see a tick or a cross. */
  spoken?: string;
  tone: Tone;
  icon?: IconName;
}

const SHORT_SPECIALTIES: Partial<Record<Specialty, string>> = {
  emergency: 'ER',
  operating_room: 'OR',
  labor_delivery: 'L&D',
  telemetry: 'Tele',
  step_down: 'PCU',
  pediatrics: 'Peds',
  psychiatric: 'Psych',
  cath_lab: 'Cath/IR',
  long_term_care: 'LTC',
  rehab: 'Rehab',
  case_management: 'Case mgmt',
  primary_care: 'Primary care',
  adult_gero: 'Adult-gero',
  pulmonary_function: 'PFT',
  ambulatory_surgery: 'ASC',
  sterile_compounding: 'Compounding',
  child_adolescent: 'Child/teen',
  medical_social_work: 'Medical',
};

const shortSpecialty = ({ specialty }: JobSummary) =>
  specialty ? SHORT_SPECIALTIES[specialty] : undefined;

/** For a job without a score: its specialty, its shift and its type. */
export function termChips(job: JobSummary): JobChip[] {
  const shifts = formatShifts(job.shifts);
  const chips: (JobChip | false | null)[] = [
    job.status !== 'open' && { label: 'Closed', tone: 'red', icon: 'lock-closed' },
    job.specialty && {
      label: specialtyLabel(job.specialty),
      short: shortSpecialty(job),
      tone: 'gray',
    },
    shifts === null
      ? { label: 'Shift not stated', tone: 'gray' }
      : { label: shifts, short: firstAndCount(job.shifts.map(shiftLabel)), tone: 'gray' },
    { label: jobTypeLabel(job.jobType), tone: 'gray' },
  ];
  return chips.filter((chip) => typeof chip === 'object' && chip !== null);
}

/** A tick, a cross or a question mark for each part of the score but age, which is no fault. */
export const partChips = (job: JobSummary, parts: PartExplanation[]) =>
  parts
    .filter(({ part }) => part !== 'recency')
    .map(({ part, title, chip: label, points, isUnknown, ...wording }): JobChip => {
      if (isUnknown) return { label, short: title, tone: 'gray', icon: 'help' };
      const short = part === 'specialty' ? shortSpecialty(job) : wording.short;
      return points > 0
        ? { label, short, tone: 'green', icon: 'checkmark', spoken: `${label}, fits` }
        : { label, short, tone: 'gray', icon: 'close', spoken: `${label}, does not fit` };
    });

/** What the wallet says of the required certifications: the gap if there is one. */
export function certificationChips(fit: ReturnType<typeof certificationFit>): JobChip[] {
  const chipFor = (word: string, tone: Tone, ...states: string[]): JobChip[] => {
    const names = fit
      .filter(({ need, state }) => need === 'required' && states.includes(state))
      .map(({ name }) => name);
    const [label, short] = [`${word} ${names.join(', ')}`, `${word} ${firstAndCount(names)}`];
    return names.length > 0 ? [{ label, short, tone, icon: 'ribbon' }] : [];
  };
  return [
    ...chipFor('Needs', 'amber', 'missing', 'expired'),
    ...chipFor('Renew', 'amber', 'expiring'),
    ...chipFor('Has', 'blue', 'held'),
  ].slice(0, 1);
}

export const CHIP_GAP = 5;

/** A card's inner width on a phone of 390 points, less a margin for fonts. A narrower row wraps. */
const ROW_WIDTH = 318;

/** About what a chip takes at the usual text size. */
function widthOf({ label, icon }: JobChip) {
  const count = (letters: RegExp) => label.match(letters)?.length ?? 0;
  const narrowing = count(/[ ,./Iijlrtf-]/g) * 3.2;
  const widening = count(/[A-HJ-Z&]/g) * 1.3 + count(/[mw]/gi) * 3.2;
  return 14 + (icon ? 15 : 0) + label.length * 7 - narrowing + widening;
}

const fitsRow = (chips: JobChip[]) =>
  chips.reduce((width, chip) => width + widthOf(chip) + CHIP_GAP, -CHIP_GAP) <= ROW_WIDTH;

/** Shortens the longest labels until the chips share one row; failing that, the last one goes. */
export function inOneRow(chips: JobChip[]): JobChip[] {
  const saving = (chip: JobChip) => chip.label.length - (chip.short ?? chip.label).length;
  let row = chips;
  while (!fitsRow(row)) {
    const longest = row.reduce((one, other) => (saving(other) > saving(one) ? other : one));
    if (saving(longest) <= 0) return inOneRow(chips.slice(0, -1));
    row = row.map((chip) =>
      chip === longest ? { ...chip, label: chip.short ?? chip.label } : chip,
    );
  }
  return row;
}
