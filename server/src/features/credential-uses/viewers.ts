import { applicationTitle } from '@hjs/domain/format/application';
import type { CredentialViewers } from '@hjs/domain/schemas/credential';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { liveApplications, type ApplicationRow } from '../../db/tables/applications';
import { disclose } from '../applications/disclosure';
import { requireCredential } from '../credentials/policy';
import { isOpen } from '../share-links/policy';
import { listShareLinks } from '../share-links/service';

type Recruiter = CredentialViewers['recruiters'][number];
type Sent = ApplicationRow & Omit<Recruiter, 'applications'> & { recruiterId: string };

/** It asks `disclose`, so it names exactly those whose Applicants view shows the credential. */
async function recruitersSeeing(db: Db, userId: string, credentialId: string) {
  const sent = await liveApplications(db)
    .join('users as recruiters', 'recruiters.id', 'jobs.recruiterId')
    .where('applications.userId', userId)
    .whereRaw('? = any(shared_credential_ids)', [credentialId])
    .whereNull('recruiters.deletedAt')
    .orderBy(['recruiters.name', 'applications.createdAt'])
    .select<Sent[]>('applications.*', 'jobs.recruiterId', 'recruiters.name', 'organization');

  const recruiters = new Map<string, Recruiter>();
  // With no `id` none counts as paused: one tap resumes it, as it does a paused link.
  const resumed = sent.map(({ id, ...application }) => ({ ...application, applicationId: id }));
  for (const { sending, credentials } of await disclose(db, resumed)) {
    if (!credentials.some(({ id }) => id === credentialId)) continue;
    const { applicationId: id, recruiterId, name, organization } = sending;
    const recruiter = recruiters.get(recruiterId) ?? { name, organization, applications: [] };
    recruiter.applications.push({ id, title: applicationTitle(sending) });
    recruiters.set(recruiterId, recruiter);
  }
  return [...recruiters.values()];
}

export async function readViewers(ctx: Context, userId: string, credentialId: string) {
  await requireCredential(ctx.db, userId, credentialId);
  const links = (await listShareLinks(ctx, userId))
    .filter(({ status, credentialIds }) => isOpen(status) && credentialIds.includes(credentialId))
    .map(({ id, createdAt }) => ({ id, createdAt }));
  return { links, recruiters: await recruitersSeeing(ctx.db, userId, credentialId) };
}
