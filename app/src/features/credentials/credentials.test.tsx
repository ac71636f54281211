import { credentialsApi } from '@hjs/domain/api/credentials';
import { shareLinksApi } from '@hjs/domain/api/share-links';
import { compactStatesFor } from '@hjs/domain/catalog/compact';
import { DAY_MS, MINUTE_MS } from '@hjs/domain/rules/calendar';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { openPath } from '@/routes/open-path';
import { candidate } from '@/testing/accounts';
import { fakeApi } from '@/testing/fake-api';
import { notificationCenter } from '@/testing/fake-notifications';
import { relaunchApp, renderApp, settle } from '@/testing/render';

import { ExpiryBanner } from './components/ExpiryBanner';
import { LABEL_WIDTH, placeLabels } from './year-ahead';

const LICENSE = {
  id: '3f0c7f0e-0000-4000-8000-000000000001',
  userId: candidate.user.id,
  kind: 'license',
  name: 'RN license',
  number: '0095104471',
  issuer: 'Board of Registered Nursing',
  state: 'CA',
  issuedOn: null,
  expiresOn: '2027-01-06',
  expirySavedOn: '2026-01-01',
  fileId: null,
  status: 'expiring',
};

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await settle();
  await settle();
}

beforeEach(() => {
  // Half a minute before midnight on January 6 in Los Angeles.
  jest.setSystemTime(new Date('2027-01-07T07:59:30Z'));
  fakeApi.on(credentialsApi.list, { items: [LICENSE] });
  fakeApi.on(credentialsApi.get, LICENSE);
  fakeApi.on(shareLinksApi.list, { items: [] });
});

test('the banner turns to expired at midnight, with no call to the server', async () => {
  await renderApp({ home: ExpiryBanner });
  expect(screen.getByText('RN license · CA expires today')).toBeOnTheScreen();
  fakeApi.network = 'offline';
  await settle(MINUTE_MS);
  expect(screen.getByText('RN license · CA expired Jan 6, 2027')).toBeOnTheScreen();
});

test('every lapsed license that the profile rests on gets a banner', async () => {
  const lapsed = ['TX', 'CA', 'OR'].map((state, at) => ({
    ...LICENSE,
    id: LICENSE.id.replace(/1$/, at),
    state,
    expiresOn: `2026-12-0${3 - at}`,
  }));
  fakeApi.on(credentialsApi.list, { items: lapsed });
  const compact = { multistateFrom: 'TX', compactStates: compactStatesFor('rn', 'TX') };
  const profile = { ...candidate.profile, ...compact, licenseStates: ['CA', 'TX'] };
  await renderApp({ home: ExpiryBanner, me: { ...candidate, profile } });
  expect(screen.getAllByText(/expired/).map(({ props }) => props.children)).toEqual([
    'RN license · TX expired Dec 3, 2026. This affects every compact state.',
    'RN license · CA expired Dec 2, 2026',
  ]);
});

test('offline from a cold start, the list is there with the status of that day', async () => {
  await renderApp({ path: `/credentials/${LICENSE.id}` });
  expect(screen.getByText(LICENSE.number)).toBeOnTheScreen();
  fakeApi.network = 'offline';
  jest.setSystemTime(Date.now() + 3 * DAY_MS);
  await relaunchApp({ path: '/credentials' });
  expect(screen.getByText('1 expired')).toBeOnTheScreen();
  expect(screen.getByText(/••••4471/)).toBeOnTheScreen();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(LICENSE.number);
});

test('an edit never starts from the stored list, and sends only what changed', async () => {
  await renderApp();
  fakeApi.network = 'offline';
  await relaunchApp({ path: `/credentials/${LICENSE.id}/edit` });
  expect(screen.queryByLabelText('Number (optional)')).toBeNull();

  fakeApi.network = 'up';
  fakeApi.on(credentialsApi.update, ({ body }) => ({ ...LICENSE, ...body }));
  await press('Try again');
  expect(screen.getByLabelText('Number (optional)')).toHaveDisplayValue(LICENSE.number);
  fireEvent.changeText(screen.getByLabelText('Issuer (optional)'), 'BRN');
  await press('Save');
  expect(fakeApi.callsTo(credentialsApi.update).map(({ body }) => body)).toEqual([
    { issuer: 'BRN' },
  ]);
});

test('saving the first credential explains notifications before the system asks', async () => {
  fakeApi.on(credentialsApi.create, LICENSE);
  await renderApp({ path: '/credentials/new' });
  await press('RN license');
  await press('Month and year only');
  fireEvent.changeText(screen.getByLabelText('Expiry date (month and year)'), '022029');
  await press('Save');
  expect(fakeApi.callsTo(credentialsApi.create)[0].body).toMatchObject({ expiresOn: '2029-02-28' });
  expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

test('a credential that the stored list does not know yet still opens', async () => {
  fakeApi.on(credentialsApi.list, { items: [] });
  await renderApp();
  act(() => openPath(`/credentials/${LICENSE.id}`));
  expect(await screen.findByText(LICENSE.number)).toBeOnTheScreen();
});

test("a new link goes to the system's share sheet", async () => {
  notificationCenter.permission = 'granted';
  const url = 'https://jobs.example.org/s/token';
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  fakeApi.on(shareLinksApi.create, ({ body }) => ({
    id: LICENSE.id,
    url,
    credentialIds: body.credentialIds,
    createdAt: new Date().toISOString(),
    expiresAt: null,
    revokedAt: null,
    viewCount: 0,
    status: 'active',
  }));
  await renderApp({ path: `/credentials/${LICENSE.id}` });
  await press('Share');
  await press('Create link');
  expect(fakeApi.callsTo(shareLinksApi.create)[0].body).toEqual({ credentialIds: [LICENSE.id] });
  expect(share).toHaveBeenCalledWith(Platform.OS === 'ios' ? { url } : { message: url });
});

test('a link that runs out on the screen shows as expired, with no call to the server', async () => {
  const [createdAt, expiresAt] = ['2027-01-06T08:01:00Z', '2027-01-07T08:01:00Z'];
  const link = { id: LICENSE.id, url: 'https://jobs.example.org/s/token', createdAt, expiresAt };
  const state = { credentialIds: [LICENSE.id], revokedAt: null, viewCount: 0, status: 'active' };
  fakeApi.on(shareLinksApi.list, { items: [{ ...link, ...state }] });
  await renderApp({ path: '/share-links' });
  expect(screen.getByText('Send')).toBeOnTheScreen();
  fakeApi.network = 'offline';
  await settle(2 * MINUTE_MS);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText('Send')).toBeNull();
});

test('labels over the year never overlap or leave the bar, and count every date', () => {
  for (const step of [1, 13, 44, 88, 365]) {
    const dates = Array.from({ length: 365 / step + 1 }, (_, at) => ({ daysLeft: at * step }));
    const labels = placeLabels(dates);
    expect(labels.every(({ gap, start }) => gap >= 0 && start + LABEL_WIDTH <= 1)).toBe(true);
    expect(labels.reduce((sum, { others }) => sum + others + 1, 0)).toBe(dates.length);
  }
});
