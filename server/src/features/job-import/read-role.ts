import { readField, readTitle, type JobText } from '@hjs/domain/catalog/read-title';
import type { StateCode } from '@hjs/domain/catalog/states';
import type { JobType } from '@hjs/domain/catalog/work';
import type { Job } from '@hjs/domain/schemas/job';
import type { Cells } from './columns';
import { RowProblem, type Warn } from './row-problem';

type Role = Pick<Job, 'profession' | 'specialty' | 'shifts' | 'jobType'>;

const firstOf = (order: JobType[], named: JobType[]) => order.find((type) => named.includes(type));

/** Job boards have no "travel" type and call most jobs "fulltime", so a title can be more exact. */
function chooseJobType(inColumn: JobType[], inTitle: JobType[]): JobType {
  const stated = firstOf(['travel', 'contract', 'staff', 'per_diem'], inColumn) ?? 'staff';
  if (stated === 'contract') return firstOf(['travel'], inTitle) ?? stated;
  if (stated === 'staff') return firstOf(['travel', 'per_diem', 'contract'], inTitle) ?? stated;
  return stated;
}

/** Each value comes from its own column or, where that names none, from the title. */
export function readRole(cells: Cells, state: StateCode, warn: Warn): Role | RowProblem {
  const title = readTitle(cells.title ?? '', state);
  const profession = (cells.profession ? readField(cells.profession) : title).profession();
  if (!profession) {
    return cells.profession
      ? new RowProblem('Unknown profession', cells.profession)
      : new RowProblem('No profession in the title', cells.title);
  }

  function read<Id>(column: 'specialty' | 'shift', pick: (text: JobText) => Id | null) {
    const cell = cells[column];
    const stated = cell ? pick(readField(cell)) : null;
    if (cell && !stated) warn(`The ${column} cell was not understood`);
    return stated ?? pick(title);
  }

  const statedTypes = readField(cells.job_type ?? '').jobTypes();
  if (cells.job_type && statedTypes.length === 0) warn('The job_type cell was not understood');
  return {
    profession,
    specialty: read('specialty', (text) => text.specialty(profession)),
    shifts: [read('shift', (text) => text.shift()) ?? []].flat(),
    jobType: chooseJobType(statedTypes, title.jobTypes()),
  };
}
