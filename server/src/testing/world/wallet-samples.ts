import { credentialsApi } from '@hjs/domain/api/credentials';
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
});

export const walletSamples = [
  sample(filesApi.upload, (w) => ({ as: w.candidate, file: pdfOf() }), {
    undo: ({ server }, id) => server.ctx.db('files').where({ id }).delete(),
  }),
  ...[filesApi.download, filesApi.describe].map((endpoint) =>
    sample(endpoint, (w) => ({ as: w.candidate, params: { id: w.fileId } })),
  ),

  plain(credentialsApi.list),
  sample(credentialsApi.get, (w) => ({ as: w.candidate, params: { id: w.credentialId } })),
  sample(
    credentialsApi.create,
    (w) => ({ as: w.candidate, body: license(w) }),
    deleting('/credentials'),
  ),
  sample(credentialsApi.update, (w) => ({
    as: w.candidate,
    params: { id: w.credentialId },
    body: license(w),
  })),
  sample(credentialsApi.remove, async (w) => ({
    as: w.candidate,
    params: { id: await giveCredential(w.candidate) },
  })),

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
