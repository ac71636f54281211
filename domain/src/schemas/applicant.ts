import { z } from 'zod';
import { application } from './application';
import { credential } from './credential';
import { experience } from './experience';
import { id } from './fields';
import { storedFile } from './file';
import { profile } from './profile';

export const applicantProfile = profile.pick({
  displayName: true,
  profession: true,
  licenseStates: true,
  multistateFrom: true,
  specialties: true,
  shifts: true,
});
export type ApplicantProfile = z.infer<typeof applicantProfile>;

/** All that a recruiter learns about a candidate. What is withheld looks like what is absent. */
export const disclosure = z.object({
  profile: applicantProfile,
  experience: z.array(experience),
  resume: storedFile.nullable(),
  credentials: z.array(
    credential
      .pick({
        id: true,
        kind: true,
        name: true,
        number: true,
        issuer: true,
        state: true,
        expiresOn: true,
        fileId: true,
        status: true,
      })
      .extend({ file: storedFile.nullable() }),
  ),
});
export type Disclosure = z.infer<typeof disclosure>;

/** An application as the job's recruiter sees it. `id` is the application's. */
export const applicant = disclosure.extend({
  ...application.pick({ id: true, status: true, appliedAt: true }).shape,
  jobId: id,
  jobTitle: z.string(),
  /** False once the candidate has withdrawn it, set it aside or deleted it. */
  canChangeStatus: z.boolean(),
});
export type Applicant = z.infer<typeof applicant>;
