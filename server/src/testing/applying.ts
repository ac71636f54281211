import type { Applicant, Application, ApplyInput } from '@hjs/domain/schemas/application';
import type { Credential, CredentialInput } from '@hjs/domain/schemas/credential';
import type { List } from '@hjs/domain/schemas/fields';
import type { ExperienceInput } from '@hjs/domain/schemas/profile';
import type { Client } from './client';
import { uploaded } from './files';

export const ICU_POSITION: ExperienceInput = {
  employer: 'Summit Health',
  title: 'Staff Nurse',
  unit: 'Medical ICU',
  startDate: '2020-03-01',
};

/** A tiny PDF whose bytes hold its name, so that a download shows which file it is. */
export const pdfNamed = (name: string) => Buffer.from(`%PDF-1.4\n% ${name}\n%%EOF\n`);

export const uploadNamed = async (user: Client, name: string) =>
  (await uploaded(user, pdfNamed(name), name)).id;

export async function giveResume(user: Client, name = 'resume.pdf') {
  const resumeFileId = await uploadNamed(user, name);
  await user.patch('/profile', { resumeFileId }).expect(200);
  return resumeFileId;
}

export async function giveCredential(user: Client, credential: Partial<CredentialInput> = {}) {
  const bls = { kind: 'certification', name: 'BLS', number: '00224471', expiresOn: '2099-07-31' };
  const answer = await user.post('/credentials', { ...bls, ...credential }).expect(201);
  return (answer.body as Credential).id;
}

export const applyTo = async (user: Client, jobId: string, choices: Partial<ApplyInput> = {}) =>
  (await user.post('/applications', { jobId, ...choices }).expect(201)).body as Application;

export const applicationsOf = async (user: Client) =>
  ((await user.get('/applications').expect(200)).body as List<Application>).items;

export const applicantsOf = async (recruiter: Client, jobId: string) =>
  ((await recruiter.get(`/jobs/${jobId}/applicants`).expect(200)).body as List<Applicant>).items;
