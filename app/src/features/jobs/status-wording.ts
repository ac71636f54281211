import { formatDay } from '@hjs/domain/format/dates';
import type { ClosedBy } from '@hjs/domain/schemas/job';
import type { RecruiterJob } from '@hjs/domain/schemas/recruiter-job';

export function statusBadgeOf({ status, closesOn }: RecruiterJob) {
  if (status === 'closed') return { label: 'Closed', tone: 'gray', icon: 'lock-closed' } as const;
  if (closesOn)
    return { label: `Closes ${formatDay(closesOn)}`, tone: 'amber', icon: 'time' } as const;
  return { label: 'Open', tone: 'green', icon: 'checkmark-circle' } as const;
}

const REASONS: Record<ClosedBy, string> = {
  person: 'You closed it.',
  import: 'An import left it out or marked it closed.',
  age: 'It went too long without being edited, imported or kept open.',
  expiry: 'Its last day to apply has passed.',
};

export const closingReason = ({ closedBy }: RecruiterJob) => closedBy && REASONS[closedBy];
