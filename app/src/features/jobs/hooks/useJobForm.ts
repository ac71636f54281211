import type { Shift } from '@hjs/domain/catalog/work';
import { jobDraft, type Job } from '@hjs/domain/schemas/job';
import { belongsToRole } from '@hjs/domain/schemas/profile';
import { useState } from 'react';

import { useZodForm } from '@/components/form/useZodForm';

const BLANK = {
  title: '',
  facility: null,
  city: '',
  jobType: 'staff',
  specialty: null,
  shifts: [] as Shift[],
  payMin: null,
  payMax: null,
  payUnit: 'hour',
  unit: null,
  licenseStateRequired: null,
  description: null,
} as const;

/** A required state that is only the job's own stays unset, so that it follows the city. */
const draftOf = (job: Job) => ({
  ...job,
  licenseStateRequired: job.licenseStateRequired === job.state ? null : job.licenseStateRequired,
});

/** The form of a new job, blank or a copy, or of an edit. */
export function useJobForm({ copied, edited }: { copied?: Job; edited?: Job }) {
  const [schema] = useState(() => jobDraft(edited));
  const start = edited ?? (copied && { ...copied, expiresOn: null });
  return useZodForm(schema, start ? draftOf(start) : BLANK, (values) => {
    const { profession, specialty } = values;
    return specialty && !belongsToRole(profession, specialty)
      ? { ...values, specialty: null }
      : values;
  });
}
