import { LIMITS } from '@hjs/domain/limits';

/** Each column, with the other names that job boards and spreadsheets give it. */
const OTHER_NAMES = {
  reference: ['id', 'ref', 'job_id', 'requisition_id'],
  title: ['job_title'],
  facility: ['company', 'employer', 'company_name', 'facility_name'],
  city: [],
  state: [],
  location: [],
  zip: ['zip_code', 'postal_code'],
  profession: [],
  specialty: ['speciality'],
  shift: ['shifts'],
  job_type: ['employment_type'],
  pay_min: ['min_amount', 'min_pay'],
  pay_max: ['max_amount', 'max_pay'],
  pay_unit: ['interval'],
  unit: [],
  description: ['job_description'],
  posted: ['date_posted', 'posted_at', 'posted_date'],
  expires: ['valid_through', 'closing_date', 'expires_on', 'expires_at', 'expiration_date'],
  status: ['job_status'],
  url: ['job_url', 'job_url_direct', 'apply_url', 'link'],
  weeks: ['contract_weeks'],
  hours_per_week: ['weekly_hours'],
  certifications: ['required_certifications'],
} satisfies Record<string, string[]>;

export type Column = keyof typeof OTHER_NAMES;

/** These hold free text. Every other cell is read for a value. */
export const STORED_AS_WRITTEN: Column[] = [
  'reference',
  'title',
  'facility',
  'unit',
  'description',
];

/** A row's trimmed cells. A column that the file lacks is absent, which is not the same as blank. */
export type Cells = Partial<Record<Column, string>>;

interface Header {
  positions: Map<Column, number>;
  ignored: string[];
  width: number;
}

const spelling = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '');

/** A column's own name outranks its other names, so `reference` wins over `id` beside it. */
export function readHeader(names: string[]): Header {
  const spellings = names.map(spelling);
  const positions = new Map<Column, number>();
  for (const column of Object.keys(OTHER_NAMES) as Column[]) {
    const position = [column, ...OTHER_NAMES[column]]
      .map((name) => spellings.indexOf(spelling(name)))
      .find((at) => at >= 0);
    if (position !== undefined) positions.set(column, position);
  }
  const used = new Set(positions.values());
  const ignored = names.filter((name, at) => name !== '' && !used.has(at));
  return { positions, ignored, width: names.length };
}

/** Why rows under this header cannot be loaded, if they cannot. */
export function headerProblem({ positions, ignored }: Header): string | null {
  const has = (column: Column) => positions.has(column);
  if (!has('title')) return 'The file has no "title" column.';
  if (!has('location') && !has('zip') && !(has('city') && has('state'))) {
    return 'The file has no place: it needs a "location" column, or "city" and "state".';
  }
  const repeated = [...positions.keys()].find((column) =>
    ignored.some((name) => spelling(name) === spelling(column)),
  );
  return repeated ? `The file has two "${repeated}" columns. Remove one.` : null;
}

export function cellsOf({ positions }: Header, record: string[]): Cells {
  const cells: Cells = {};
  for (const [column, at] of positions) {
    const cell = record[at] ?? '';
    // No value is longer than an address. Full-width digits and no-break spaces become plain ones.
    cells[column] = STORED_AS_WRITTEN.includes(column)
      ? cell
      : cell.slice(0, LIMITS.urlLength + 1).normalize('NFKC');
  }
  return cells;
}
