import { localDate } from '@hjs/domain/rules/calendar';
import { credentialStatus } from '@hjs/domain/rules/credential-status';
import type { Applicant, Disclosure } from '@hjs/domain/schemas/applicant';
import type { Application } from '@hjs/domain/schemas/application';
import type { ApplicationRow } from '../../db/tables/applications';
import { presentFile } from '../files/presenter';
import { presentExperience } from '../profile/experiences';
import type { Disclosed } from './disclosure';
import { recruiterMayChange, type ReceivedRow } from './policy';

/** For the candidate alone: it holds their notes. A recruiter gets `presentApplicant`. */
export const presentApplication = (row: ApplicationRow): Application => ({
  id: row.id,
  userId: row.userId,
  jobId: row.jobId,
  clientId: row.clientId,
  source: row.jobId === null ? 'external' : 'in_app',
  externalTitle: row.externalTitle,
  externalEmployer: row.externalEmployer,
  externalSource: row.externalSource,
  status: row.status,
  appliedAt: row.appliedAt,
  notes: row.notes,
  terms: row.terms,
  includeExperience: row.includeExperience,
  includeResume: row.resumeFileId !== null,
  resumeFileId: row.resumeFileId,
  sharedCredentialIds: row.sharedCredentialIds,
});

export function presentDisclosure(disclosed: Disclosed, now: Date): Disclosure {
  const { profile, experience, resume, credentials } = disclosed;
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

export const presentApplicant = (disclosed: Disclosed<ReceivedRow>, now: Date): Applicant => ({
  id: disclosed.sending.id,
  jobId: disclosed.sending.jobId,
  jobTitle: disclosed.sending.jobTitle,
  status: disclosed.sending.status,
  appliedAt: disclosed.sending.appliedAt,
  canChangeStatus: recruiterMayChange(disclosed.sending),
  ...presentDisclosure(disclosed, now),
});
