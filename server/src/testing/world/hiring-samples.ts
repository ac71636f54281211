import { randomUUID } from 'node:crypto';
import { applicantsApi, applicationsApi, interviewsApi } from '@hjs/domain/api/applications';
import { conversationsApi } from '@hjs/domain/api/conversations';
import { invitesApi } from '@hjs/domain/api/invites';
import { seenTerms, type ApplyInput } from '@hjs/domain/schemas/application';
import type { CreatedInvite, ReceivedInvite } from '@hjs/domain/schemas/invite';
import { applyTo } from '../applying';
import { ICU_JOB } from '../samples';
import { uniqueEmail } from '../test-server';
import { deleting, plain, sample } from './sample';
import { createdId, type World } from './world';

const newJobId = async ({ server, bystander }: World) => (await server.postJob(bystander)).id;

const choices = (w: World, jobId: string): ApplyInput => ({
  jobId,
  includeExperience: true,
  includeResume: true,
  resumeFileId: w.resumeFileId,
  sharedCredentialIds: [w.credentialId],
  coverNote: w.marks.shared,
  seenTerms: seenTerms.parse({ ...ICU_JOB, shifts: [ICU_JOB.shift] }),
  clientId: randomUUID(),
});

const applicantFilters = ({ applicationId }: World) => ({
  status: 'interviewing' as const,
  coversState: true,
  applicationId,
  page: 1,
});

export async function newInviteToken({ recruiter, candidate, jobId }: World) {
  const invite = { email: candidate.email, jobId, sendEmail: false };
  return ((await recruiter.post('/invites', invite).expect(201)).body as CreatedInvite).token;
}

/** A new applicant, and the invite that waits for them. */
async function newInvitedApplicant({ server, recruiter, jobId }: World) {
  const applicant = await server.candidate();
  await recruiter.post(`/applications/${(await applyTo(applicant, jobId)).id}/invite`).expect(201);
  const { body } = await applicant.get('/received-invites').expect(200);
  return { applicant, params: { id: (body as { items: [ReceivedInvite] }).items[0].id } };
}

export const hiringSamples = [
  plain(applicationsApi.list),
  plain(applicationsApi.preferences),
  ...[applicationsApi.get, invitesApi.applicationChat].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { id: w.applicationId } })),
  ),
  ...[applicationsApi.fit, applicationsApi.lookAlikes].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { id: w.jobId } })),
  ),
  sample(applicationsApi.preview, (w) => ({ as: w.candidate, body: choices(w, w.jobId) })),
  sample(
    applicationsApi.apply,
    async (w) => ({ as: w.candidate, body: choices(w, await newJobId(w)) }),
    deleting('/applications'),
  ),
  sample(
    applicationsApi.addExternal,
    (w) => ({ as: w.candidate, body: w.inputs.external }),
    deleting('/applications'),
  ),
  sample(applicationsApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.externalId },
    body: { ...w.inputs.external, status: 'offer' as const, resumeSharing: false },
  })),
  sample(applicationsApi.update, (w) => ({
    as: w.recruiter,
    params: { id: w.applicationId },
    body: { status: 'offer' as const },
  })),
  sample(applicationsApi.remove, async (w) => ({
    as: w.candidate,
    params: { id: (await applyTo(w.candidate, await newJobId(w))).id },
  })),
  sample(applicationsApi.restore, async (w) => {
    const { id } = await applyTo(w.candidate, await newJobId(w));
    await w.candidate.delete(`/applications/${id}`).expect(204);
    return { as: w.candidate, params: { id } };
  }),

  sample(interviewsApi.upcoming, (w) => ({ as: w.candidate, query: { days: 30 } })),
  sample(
    interviewsApi.create,
    (w) => ({ as: w.candidate, params: { id: w.applicationId }, body: w.inputs.interview }),
    deleting('/interviews'),
  ),
  sample(interviewsApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.interviewId },
    body: w.inputs.interview,
  })),
  sample(interviewsApi.remove, async ({ candidate, applicationId, inputs }) => {
    const path = `/applications/${applicationId}/interviews`;
    return { as: candidate, params: { id: await createdId(candidate, path, inputs.interview) } };
  }),

  sample(applicantsApi.latest, (w) => ({ as: w.recruiter, query: applicantFilters(w) })),
  sample(applicantsApi.ofJob, (w) => ({
    as: w.recruiter,
    params: { id: w.jobId },
    query: applicantFilters(w),
  })),

  sample(invitesApi.create, (w) => ({
    as: w.recruiter,
    body: { email: uniqueEmail(), jobId: w.jobId, sendEmail: true },
  })),
  sample(invitesApi.accept, async (w) => ({
    as: w.candidate,
    params: { token: await newInviteToken(w) },
    body: { confirm: false },
  })),
  sample(invitesApi.sent, (w) => ({ as: w.recruiter, query: { page: 1 } })),
  sample(invitesApi.cancel, async (w) => ({
    as: w.recruiter,
    params: (await newInvitedApplicant(w)).params,
  })),
  plain(invitesApi.received),
  sample(invitesApi.dismiss, async (w) => {
    const { applicant, params } = await newInvitedApplicant(w);
    return { as: applicant, params };
  }),
  sample(invitesApi.inviteApplicant, async (w) => ({
    as: w.recruiter,
    params: { id: (await applyTo(await w.server.candidate(), w.jobId)).id },
  })),
  sample(invitesApi.applicantChats, (w) => ({ as: w.recruiter, params: { id: w.jobId } })),

  sample(conversationsApi.list, (w) => ({
    as: w.recruiter,
    query: { page: 1, partnerId: w.candidate.id },
  })),
  plain(conversationsApi.unread),
  sample(conversationsApi.get, (w) => ({ as: w.recruiter, params: { id: w.conversationId } })),
  sample(conversationsApi.messages, (w) => ({
    as: w.candidate,
    params: { id: w.conversationId },
    query: { page: 1, after: 0, before: 100 },
  })),
];
