import { afterAll, expect, test } from 'vitest';
import { ICU_NURSE } from '../../testing/samples';
import { startTestServer } from '../../testing/test-server';

const server = await startTestServer();
afterAll(() => server.stop());

const TEXAN = { licenseStates: ['TX', 'FL'], multistateFrom: 'TX' };
const { homeLat, homeLng, homeCity, ...required } = ICU_NURSE;

test('the profile is null before onboarding, and starts with everything visible', async () => {
  const user = await server.signIn();
  expect((await user.get('/me')).body.profile).toBeNull();
  await user.put('/profile', required).expect(200);
  expect((await user.get('/me')).body.profile).toMatchObject({
    homeLat: null,
    compactStates: [],
    visibility: { experience: true, credentials: true, resume: true },
  });
});

test('an omitted field keeps its value, and null clears it', async () => {
  const user = await server.candidate();
  await user.patch('/profile', { visibility: { resume: false } }).expect(200);
  await user.patch('/profile', { visibility: { experience: false } }).expect(200);
  expect((await user.put('/profile', required)).body).toMatchObject({
    homeLat,
    homeLng,
    homeCity,
    visibility: { experience: false, credentials: true, resume: false },
  });
  const cleared = await user.put('/profile', { ...required, homeLat: null, homeLng: null });
  expect(cleared.body).toMatchObject({ homeLat: null, homeLng: null, homeCity: null });
});

test.each([
  ['turning it off', { multistateFrom: null }, ['TX', 'FL']],
  ['changing role', { profession: 'nurse_practitioner', specialties: ['general'] }, ['TX', 'FL']],
  ['giving up the home state', { licenseStates: ['FL'] }, ['FL']],
])('%s removes only what the multistate license added', async (_, changes, licenseStates) => {
  const user = await server.candidate(TEXAN);
  expect((await user.get('/me')).body.profile.compactStates).toContain('AZ');
  const { body } = await user.patch('/profile', changes).expect(200);
  expect(body).toMatchObject({ licenseStates, multistateFrom: null, compactStates: [] });
});

test.each([
  ['displayName', { displayName: '  ' }],
  ['displayName', { displayName: 'Dana\u0000' }],
  ['licenseStates', { licenseStates: [] }],
  ['shifts', { shifts: [] }],
  ['specialties', { profession: 'pharmacist' }],
  ['homeLat', { homeLng: null }],
  ['multistateFrom', { multistateFrom: 'CA' }],
  ['multistateFrom', { multistateFrom: 'TX' }],
])('a fault in %s is named and changes nothing: %j', async (field, changes) => {
  const user = await server.candidate();
  const { body } = await user.put('/profile', { ...ICU_NURSE, ...changes }).expect(400);
  expect(Object.keys(body.error.fields)).toEqual([field]);
  expect((await user.get('/me')).body.profile).toMatchObject(ICU_NURSE);
});

test('the time zone and the phone are checked and saved apart', async () => {
  const user = await server.candidate();
  await user.patch('/me', { timeZone: 'Mars/Olympus' }).expect(400);
  await user.patch('/me', { phone: 'call me' }).expect(400);
  await user.patch('/me', { phone: '(555) 010-0199' }).expect(200);
  await user.patch('/me', {}).expect(200);
  const { body } = await user.patch('/me', { timeZone: 'Pacific/Guam' });
  expect(body.user).toMatchObject({ phone: '(555) 010-0199', timeZone: 'Pacific/Guam' });
});
