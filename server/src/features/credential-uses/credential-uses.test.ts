import { afterAll, expect, test } from 'vitest';
import { endRevocableAccess } from '../../backup/end-access';
import { applyTo, giveCredential } from '../../testing/applying';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer({ now: '2027-01-06T20:00:00Z' });
afterAll(() => server.stop());

const license = (state) => ({ kind: 'license', name: 'RN license', state });

test('the counts are of the matches and open applications that need each credential', async () => {
  const recruiter = await server.recruiter();
  let jobs = 0;
  const post = (requirements, more = {}) =>
    server.postJob(recruiter, { title: `ICU RN ${jobs++}`, requirements, ...more });
  await post({ required: ['BLS', 'ACLS', 'NIHSS', 'PALS'], preferred: ['CCRN', 'TNCC'] });
  await post(
    { required: ['BLS', 'NIHSS', 'NRP'], later: ['ACLS'] },
    { licenseStateRequired: 'TX' },
  );
  await post({ required: ['PALS', 'NIHSS', 'TNCC'] }, { licenseStateRequired: 'AZ' });
  await post({ required: ['BLS', 'CEN'] }, { licenseStateRequired: 'OR' });
  const [open, withdrawn] = [await post({ required: ['BLS'] }), await post({ required: ['BLS'] })];

  const user = await server.candidate({ licenseStates: ['CA', 'TX'], multistateFrom: 'TX' });
  const wallet = {
    california: await giveCredential(user, license('CA')),
    multistate: await giveCredential(user, license('TX')),
    dea: await giveCredential(user, { ...license('CA'), name: 'DEA registration' }),
    cpr: await giveCredential(user, { name: 'CPR card', expiresOn: '2027-02-01' }),
    acls: await giveCredential(user, { name: 'ACLS' }),
    oldAcls: await giveCredential(user, { name: 'ACLS', expiresOn: '2027-01-10' }),
    pals: await giveCredential(user, { name: 'PALS', expiresOn: '2026-11-30' }),
    ccrn: await giveCredential(user, { name: 'CCRN' }),
  };
  await applyTo(user, open.id);
  const { id } = await applyTo(user, withdrawn.id);
  await user.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);

  const { items, lacking } = (await user.get('/credential-demand').expect(200)).body;
  const countsOf = ([name, held]) => {
    const { matches, applications } = items.find(({ credentialId }) => credentialId === held);
    return [name, [matches, applications]];
  };
  expect((await user.get('/feed')).body.matchCount).toBe(3);
  expect(Object.fromEntries(Object.entries(wallet).map(countsOf))).toEqual({
    ...{ california: [1, 1], multistate: [2, 0], dea: [0, 0], cpr: [2, 1] },
    ...{ acls: [2, 0], oldAcls: [0, 0], pals: [2, 0], ccrn: [0, 0] },
  });
  expect(lacking).toEqual([
    { name: 'NIHSS', matches: 3, credentialId: null },
    { name: 'PALS', matches: 2, credentialId: wallet.pals },
    { name: 'NRP', matches: 1, credentialId: null },
  ]);

  await user.put(`/blocks/${recruiter.id}`).expect(204);
  const blocked = (await user.get('/credential-demand')).body;
  expect(blocked.lacking).toEqual([]);
  expect(blocked.items.every(({ matches, applications }) => matches + applications === 0)).toBe(
    true,
  );
});

test('the viewers are the links and recruiters that see a credential now', async () => {
  const user = await server.candidate();
  const [id, other] = [await giveCredential(user), await giveCredential(user)];
  const [sam, ana] = [await server.recruiter(), await server.recruiter('Ana Ruiz', 'Bay Health')];
  const send = async (recruiter, title, sharedCredentialIds = [id]) =>
    applyTo(user, (await server.postJob(recruiter, { title })).id, { sharedCredentialIds });
  const share = async (credentialIds) => (await user.post('/share-links', { credentialIds })).body;
  const [link, revoked] = [await share([id, other]), await share([id]), await share([other])];
  await user.post(`/share-links/${revoked.id}/revoke`).expect(200);
  const [, , toAna] = [await send(sam, 'MICU'), await send(sam, 'SICU'), await send(ana, 'CVICU')];
  await send(await server.recruiter('Lee Park'), 'CCU', [other]);

  const viewers = async () => (await user.get(`/credentials/${id}/viewers`).expect(200)).body;
  expect(await viewers()).toMatchObject({
    links: [{ id: link.id }],
    recruiters: [
      { name: 'Ana Ruiz', organization: 'Bay Health', applications: [{ title: 'CVICU' }] },
      { name: 'Sam Okafor', applications: [{}, {}] },
    ],
  });
  await user.patch(`/applications/${toAna.id}`, { status: 'withdrawn' }).expect(200);
  expect((await viewers()).recruiters).toMatchObject([{ name: 'Sam Okafor' }]);
  const visibility = { experience: true, resume: true, credentials: false };
  await user.patch('/profile', { visibility }).expect(200);
  expect((await viewers()).recruiters).toEqual([]);
});

test('the viewers include those whom a restore has paused, who see it again on resuming', async () => {
  const before = await server.candidate();
  const id = await giveCredential(before);
  const job = await server.postJob(await server.recruiter());
  const application = await applyTo(before, job.id, { sharedCredentialIds: [id] });
  const link = (await before.post('/share-links', { credentialIds: [id] })).body;
  await endRevocableAccess(server.ctx.db, server.clock.now());

  const user = await server.signIn(before.email);
  expect((await user.get(`/credentials/${id}/viewers`).expect(200)).body).toMatchObject({
    links: [{ id: link.id }],
    recruiters: [{ applications: [{ id: application.id }] }],
  });
});
