import { z } from 'zod';
import { STATES } from '../catalog/states';
import { SHIFTS } from '../catalog/work';
import { LIMITS } from '../limits';
import { APPLICATION_STATUSES } from '../rules/application-status';
import { credential, credentialIds } from './credential';
import {
  calendarDate,
  flag,
  id,
  instant,
  listOf,
  optionalText,
  page,
  requiredText,
  text,
} from './fields';
import { storedFile } from './file';
import { job } from './job';
import { certificationFit } from './job-fit';
import { experience, profile } from './profile';
import { ROLES } from './user';

export const INTERVIEW_TYPES = ['phone', 'video', 'onsite'] as const;
export type InterviewType = (typeof INTERVIEW_TYPES)[number];

export const interview = z.object({
  id,
  applicationId: id,
  startsAt: instant,
  type: z.enum(INTERVIEW_TYPES),
  where: z.string().nullable(),
  notes: z.string().nullable(),
});
export type Interview = z.infer<typeof interview>;

export const interviewInput = z.object({
  startsAt: instant,
  type: z.enum(INTERVIEW_TYPES, 'Choose a type.'),
  /** A place, a phone number or a link. */
  where: optionalText(LIMITS.interviewPlaceLength),
  notes: optionalText(LIMITS.notesLength),
});
export type InterviewInput = z.infer<typeof interviewInput>;

export const interviewChanges = interviewInput.partial();
export type InterviewChanges = z.infer<typeof interviewChanges>;

export const upcomingQuery = z.object({
  days: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(LIMITS.interviewDaysAhead)
    .default(LIMITS.upcomingDays),
});

const applicationStatus = z.enum(APPLICATION_STATUSES, 'Choose a status.');

/** The parts of a job that are frozen at applying. */
export const jobTerms = job.pick({
  title: true,
  facility: true,
  city: true,
  state: true,
  jobType: true,
  shift: true,
  shifts: true,
  payMin: true,
  payMax: true,
  payUnit: true,
});
export type JobTerms = z.infer<typeof jobTerms>;

const seenPay = z.number().min(0).max(LIMITS.pay).nullable();

/** The terms that must not have changed since the candidate saw them. A job has all of them. */
export const seenTerms = jobTerms.pick({ state: true, jobType: true, payUnit: true }).extend({
  facility: text(LIMITS.titleLength).nullable(),
  city: text(LIMITS.titleLength),
  shifts: z.array(z.enum(SHIFTS)),
  payMin: seenPay,
  payMax: seenPay,
});
export type SeenTerms = z.infer<typeof seenTerms>;

const statusChange = z.object({ status: applicationStatus, by: z.enum(ROLES), at: instant });
export type StatusChange = z.infer<typeof statusChange>;

/** As its candidate sees it. `jobId` and `terms` are null for an external application. */
export const application = z.object({
  id,
  userId: id,
  jobId: id.nullable(),
  clientId: id.nullable(),
  source: z.enum(['in_app', 'external']),
  externalTitle: z.string().nullable(),
  externalEmployer: z.string().nullable(),
  externalSource: z.string().nullable(),
  externalPay: z.string().nullable(),
  status: applicationStatus,
  appliedAt: calendarDate,
  notes: z.string(),
  terms: jobTerms.nullable(),
  includeExperience: z.boolean(),
  includeResume: z.boolean(),
  resumeFileId: id.nullable(),
  sharedCredentialIds: z.array(id),
  coverNote: z.string().nullable(),
  /** Who receives it. Null for an external application, and once their account is deleted. */
  recruiter: job.shape.recruiter.nullable(),
  isJobClosed: z.boolean(),
  /** An invitation to chat about this job is waiting. */
  hasInvite: z.boolean(),
});
export type Application = z.infer<typeof application>;

export const applicationDetail = application.extend({
  /** The job as it is now, to hold against `terms`. */
  job: job.nullable(),
  /** Oldest first. */
  history: z.array(statusChange),
  interviews: z.array(interview),
});
export type ApplicationDetail = z.infer<typeof applicationDetail>;

/** `status` is the one that restoring brings back. */
const deletedApplication = application
  .pick({ id: true, status: true, appliedAt: true })
  .extend({ jobId: id, terms: jobTerms });
export type DeletedApplication = z.infer<typeof deletedApplication>;

/** An application to another posting of what looks like the same job. */
export const lookAlikeApplication = application.pick({
  id: true,
  appliedAt: true,
  recruiter: true,
});
export type LookAlikeApplication = z.infer<typeof lookAlikeApplication>;

export const applicationList = z.object({
  items: z.array(application),
  /** The latest deleted applications to our jobs, which can be restored. */
  deleted: z.array(deletedApplication),
});
export type ApplicationList = z.infer<typeof applicationList>;

/** What to send with an application. Whatever is left out is not shared. */
export const applyInput = z.object({
  jobId: id,
  includeExperience: z.boolean().optional(),
  includeResume: z.boolean().optional(),
  /** The PDF that `includeResume` sends, where it is not to be the profile's present one. */
  resumeFileId: id.nullish(),
  sharedCredentialIds: credentialIds.optional(),
  coverNote: optionalText(LIMITS.coverNoteLength),
  /** If the job's terms now differ from these, the answer is 409 `terms_changed`. */
  seenTerms: seenTerms.optional(),
  /** Sending the same id again answers with the application that it made, instead of a 409. */
  clientId: id.optional(),
});
export type ApplyInput = z.infer<typeof applyInput>;

/** The last choices on the Apply sheet. A credential never offered before is not declined. */
export const applyPreferences = z.object({
  includeExperience: z.boolean(),
  includeResume: z.boolean(),
  declinedCredentialIds: z.array(id),
});
export type ApplyPreferences = z.infer<typeof applyPreferences>;

const applicationNotes = text(LIMITS.notesLength);
const notesOrNone = applicationNotes.nullable().transform((notes) => notes ?? '');

export const externalInput = z.object({
  externalTitle: requiredText(LIMITS.titleLength, 'Enter the job title.'),
  externalEmployer: requiredText(LIMITS.titleLength, 'Enter the employer.'),
  /** Where the job was found, such as a job board or a referral. */
  externalSource: optionalText(LIMITS.titleLength),
  /** As the candidate writes it, such as "$62/hr plus nights". */
  externalPay: optionalText(LIMITS.nameLength),
  appliedAt: calendarDate,
  notes: notesOrNone.optional(),
});
export type ExternalInput = z.infer<typeof externalInput>;

/** The rule of `appliedAt` that depends on the user's own date. */
export const externalInputOn = (today: string) =>
  externalInput.refine(({ appliedAt }) => appliedAt <= today, {
    path: ['appliedAt'],
    error: 'Choose today or an earlier date.',
  });

/** A recruiter changes only `status`. An application to one of our jobs adds only `notes`. */
export const applicationChanges = externalInput
  .extend({
    status: applicationStatus,
    /** With false, a status that would give the recruiter access again is 409 `confirm_required`. */
    resumeSharing: z.boolean(),
  })
  .partial();
export type ApplicationChanges = z.infer<typeof applicationChanges>;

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
