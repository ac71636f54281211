import { compactStatesFor } from '@hjs/domain/catalog/compact';
import { monthsWorked } from '@hjs/domain/format/experience';
import { localDate } from '@hjs/domain/rules/calendar';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import { certificationFit, type Asking } from '@hjs/domain/rules/job-fit';
import { coversState } from '@hjs/domain/rules/license';
import type { Applicant, Application, Disclosure } from '@hjs/domain/schemas/application';
import type { Credential } from '@hjs/domain/schemas/credential';
import type { ApplicationNews, ApplicationRow } from '../../db/tables/applications';
import { presentFile } from '../files/presenter';
import { presentExperience } from '../profile/experiences';
import { isShared, type Disclosed } from './disclosure';
import type { ReceivedRow } from './policy';

/** For the candidate alone: it holds their notes. A recruiter gets `presentApplicant`. */
export const presentApplication = (row: ApplicationRow & ApplicationNews): Application => ({
  id: row.id,
  userId: row.userId,
  jobId: row.jobId,
  clientId: row.clientId,
  source: row.jobId === null ? 'external' : 'in_app',
  externalTitle: row.externalTitle,
  externalEmployer: row.externalEmployer,
  externalSource: row.externalSource,
  externalPay: row.externalPay,
  status: row.status,
  appliedAt: row.appliedAt,
  notes: row.notes,
  terms: row.terms,
  includeExperience: row.includeExperience,
  includeResume: row.resumeFileId !== null,
  resumeFileId: row.resumeFileId,
  sharedCredentialIds: row.sharedCredentialIds,
  coverNote: row.coverNote,
  recruiter: row.recruiter,
  isJobClosed: row.isJobClosed,
  hasInvite: row.hasInvite,
});

export const presentFit = (
  job: Asking,
  wallet: Pick<Credential, 'name' | 'expiresOn'>[],
  today: string,
) => certificationFit(job, wallet, today).map(({ name, need, state }) => ({ name, need, state }));

export function presentDisclosure(disclosed: Disclosed, now: Date): Disclosure {
  const { profile, coverNote, experience, resume, credentials } = disclosed;
  const today = localDate(now, profile.timeZone);
  return {
    profile: {
      displayName: profile.displayName,
      profession: profile.profession,
      licenseStates: profile.licenseStates,
      multistateFrom: profile.multistateFrom,
      specialties: profile.specialties,
      shifts: profile.shifts,
    },
    coverNote,
    experience: experience.map(presentExperience),
    resume: resume && presentFile(resume),
    credentials: credentials.map((credential) => ({
      id: credential.id,
      kind: credential.kind,
      name: credential.name,
      number: credential.number,
      issuer: credential.issuer,
      state: credential.state,
      expiresOn: credential.expiresOn,
      fileId: credential.fileId,
      file: credential.file && presentFile(credential.file),
      status: credentialStatus(credential.expiresOn, today),
    })),
  };
}

export function presentApplicant(disclosed: Disclosed<ReceivedRow>, now: Date): Applicant {
  const { sending: row } = disclosed;
  const disclosure = presentDisclosure(disclosed, now);
  const { profile, experience, credentials } = disclosure;
  const today = localDate(now, disclosed.profile.timeZone);
  const compactStates = compactStatesFor(profile.profession, profile.multistateFrom);
  return {
    id: row.id,
    jobId: row.jobId,
    jobTitle: row.jobTitle,
    status: row.status,
    appliedAt: row.appliedAt,
    canChangeStatus: isShared(row),
    ...disclosure,
    fit: {
      state: row.licenseStateRequired,
      coversState: coversState({ ...profile, compactStates }, row.licenseStateRequired),
      experienceMonths: experience.length > 0 ? monthsWorked(experience, today) : null,
      credentials: presentFit(row, credentials, today),
    },
  };
}
