import { calendarApi } from '@hjs/domain/api/calendar';
import { coursesApi, credentialsApi } from '@hjs/domain/api/credentials';
import { filesApi } from '@hjs/domain/api/files';
import { shareLinksApi } from '@hjs/domain/api/share-links';
import { addDays } from '@hjs/domain/rules/calendar';
import type { CredentialInput } from '@hjs/domain/schemas/credential';
import { giveCredential } from '../applying';
import { pdfOf } from '../files';
import { deleting, plain, sample } from './sample';
import { createdId, type World } from './world';

const license = ({ marks, today, fileId }: World): CredentialInput => ({
  kind: 'license',
  name: marks.private,
  number: '00951234',
  issuer: 'Board of Registered Nursing',
  state: 'CA',
  issuedOn: '2020-03-01',
  expiresOn: addDays(today, 45),
  fileId,
  ceHoursRequired: 30,
  renewalUrl: `https://board.example.org/${marks.private}`,
  notes: marks.private,
});

const course = ({ marks, today, credentialId, fileId }: World) => ({
  title: marks.private,
  completedOn: today,
  hours: 1.5,
  credentialIds: [credentialId],
  fileId,
});

const newCourse = async (w: World) => ({ id: await createdId(w.candidate, '/courses', course(w)) });

export const walletSamples = [
  sample(filesApi.upload, (w) => ({ as: w.candidate, file: pdfOf() }), {
    undo: ({ server }, id) => server.ctx.db('files').where({ id }).delete(),
  }),
  ...[filesApi.download, filesApi.describe].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { id: w.fileId } })),
  ),

  plain(credentialsApi.list),
  plain(credentialsApi.demand),
  ...[credentialsApi.get, credentialsApi.viewers].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { id: w.credentialId } })),
  ),
  sample(
    credentialsApi.create,
    (w) => ({ as: w.candidate, body: license(w) }),
    deleting('/credentials'),
  ),
  sample(credentialsApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.credentialId },
    body: { ...license(w), isRenewal: false },
  })),
  sample(credentialsApi.remove, async (w) => ({
    as: w.candidate,
    params: { id: await giveCredential(w.candidate) },
  })),

  plain(coursesApi.list),
  sample(coursesApi.create, (w) => ({ as: w.candidate, body: course(w) }), deleting('/courses')),
  sample(coursesApi.update, async (w) => ({
    as: w.candidate,
    params: await newCourse(w),
    body: course(w),
  })),
  sample(coursesApi.remove, async (w) => ({ as: w.candidate, params: await newCourse(w) })),

  ...Object.values(calendarApi).map(plain),

  plain(shareLinksApi.list),
  sample(
    shareLinksApi.create,
    (w) => ({
      as: w.candidate,
      body: { credentialIds: [w.credentialId], expiresAt: `${addDays(w.today, 7)}T00:00:00Z` },
    }),
    { undo: ({ candidate }, id) => candidate.post(`/share-links/${id}/revoke`).expect(200) },
  ),
  sample(shareLinksApi.revoke, async ({ candidate, credentialId }) => ({
    as: candidate,
    params: { id: await createdId(candidate, '/share-links', { credentialIds: [credentialId] }) },
  })),
];
