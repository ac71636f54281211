import { invitesApi } from '@hjs/domain/api/invites';
import { screen } from '@testing-library/react-native';

import { fakeApi, refuse } from '@/testing/fake-api';
import { keychain, phone } from '@/testing/phone';
import { relaunchApp, renderApp } from '@/testing/render';

import { usePendingPath } from './open-path';

const INVITE = 'https://jobs.example.org/i/secret';
const USED = 'This invite has already been used';

beforeEach(() => fakeApi.on(invitesApi.accept, () => refuse(410, 'invite_used', 'Used.')));

test('a used invite gives its error at each tap, and never at a plain launch', async () => {
  phone.launchUrl = INVITE;
  await renderApp();
  expect(await screen.findByText(USED)).toBeOnTheScreen();

  await relaunchApp();
  expect(screen.queryByText(USED)).toBeNull();
  expect([...keychain.values()].join()).not.toContain('secret');

  phone.launchUrl = INVITE;
  await relaunchApp();
  expect(await screen.findByText(USED)).toBeOnTheScreen();
});

test('an invite that waits for sign-in outlives the process', async () => {
  phone.launchUrl = INVITE;
  await renderApp({ me: null });
  screen.unmount();
  usePendingPath.setState(null, true);

  await renderApp();
  expect(fakeApi.callsTo(invitesApi.accept)).toMatchObject([{ params: { token: 'secret' } }]);
});
