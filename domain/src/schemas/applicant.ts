import { z } from 'zod';
import { STATES } from '../catalog/states';
import { APPLICATION_STATUSES } from '../rules/application-status';
import { application } from './application';
import { credential } from './credential';
import { flag, id, listOf, page } from './fields';
import { storedFile } from './file';
import { certificationFit } from './job-fit';
import { experience, profile } from './profile';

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
  coverNote: z.string().nullable(),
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
  /** What the job asks for, held against what was disclosed: `missing` means not shared. */
  fit: z.object({
    state: z.enum(STATES),
    coversState: z.boolean(),
    experienceMonths: z.int().nullable(),
    credentials: z.array(certificationFit),
  }),
});
export type Applicant = z.infer<typeof applicant>;

export const applicantsQuery = z.object({
  status: application.shape.status.optional(),
  /** Only those whose license states include the job's. */
  coversState: flag,
  /** Only this one. */
  applicationId: id.optional(),
  page,
});
export type ApplicantsQuery = z.infer<typeof applicantsQuery>;

export const applicantList = listOf(applicant).extend({
  /** On the first page: how many have each status, under `coversState`. A status with none is absent. */
  counts: z.partialRecord(z.enum(APPLICATION_STATUSES), z.int()).optional(),
});
export type ApplicantList = z.infer<typeof applicantList>;
