import { accountApi } from '@hjs/domain/api/account';
import { authApi } from '@hjs/domain/api/auth';
import { citiesApi } from '@hjs/domain/api/cities';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { signOut } from '@/api/auth';
import { call } from '@/api/client';
import { QueryView } from '@/components/feedback/QueryView';
import { Text } from '@/components/ui/Text';
import { candidate, recruiter } from '@/testing/accounts';
import { fakeApi, refuse } from '@/testing/fake-api';
import { keychain, phone } from '@/testing/phone';
import { relaunchApp, renderApp, serveAccount, settle, tap } from '@/testing/render';

import { registerLocalData } from './local-data';
import { startSession } from './session';

function Town({ q, persist }) {
  const query = useQuery({
    queryKey: ['town', q],
    queryFn: () => call(citiesApi.search, { query: { q } }),
    meta: { persist },
  });
  return <QueryView query={query}>{({ items }) => <Text>{items[0].name}</Text>}</QueryView>;
}

const home = () => (
  <>
    <Town q="Kept" persist />
    <Town q="Fleeting" persist={false} />
  </>
);

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

const clearLocalData = jest.fn();
registerLocalData(clearLocalData);
const launch = { home };

beforeEach(async () => {
  fakeApi.on(authApi.signOut, undefined);
  fakeApi.on(citiesApi.search, ({ query }) => ({
    items: [{ name: query.q, state: 'CA', lat: 0, lng: 0 }],
  }));
  await renderApp(launch);
  await settle(500);
  jest.clearAllMocks();
});

describe('a launch', () => {
  test('draws stored queries offline, time after time, and only those', async () => {
    fakeApi.network = 'offline';
    await relaunchApp(launch);
    await relaunchApp(launch);
    expect(screen.getByText('Kept')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(await stored()).not.toMatch(/Fleeting|token-/);

    fakeApi.network = 'up';
    await settle(5000);
    expect(await screen.findByText('Fleeting')).toBeOnTheScreen();
    expect(screen.queryByText("You're offline")).toBeNull();
  });

  test('waits for no request, and refreshes what it restored', async () => {
    const never = jest.fn(() => new Promise(() => undefined));
    for (const endpoint of [accountApi.me, accountApi.update, citiesApi.search]) {
      fakeApi.on(endpoint, never);
    }
    await relaunchApp(launch);
    expect(screen.getByText('Kept')).toBeOnTheScreen();
    expect(never).toHaveBeenCalledWith(expect.objectContaining({ query: { q: 'Kept' } }));
  });

  test('sends the time zone', async () => {
    phone.timeZone = 'Pacific/Guam';
    await relaunchApp(launch);
    expect(fakeApi.callsTo(accountApi.update).map(({ body }) => body.timeZone)).toEqual([
      'America/Los_Angeles',
      'Pacific/Guam',
    ]);
  });

  test('does not take a keychain error for a sign-out', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The phone is locked'));
    await relaunchApp(launch);
    expect(screen.queryByLabelText('Email')).toBeNull();
    await tap('button', 'Try again');
    expect(await screen.findByText('Kept')).toBeOnTheScreen();
    expect(clearLocalData).not.toHaveBeenCalled();
  });

  test('ignores a session that outlived a reinstall', async () => {
    await AsyncStorage.clear();
    expect(keychain.size).toBe(1);
    await relaunchApp(launch);
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('starts without a stored cache that is damaged', async () => {
    const log = jest.spyOn(console, 'error').mockImplementation();
    const warning = jest.spyOn(console, 'warn').mockImplementation();
    await AsyncStorage.setItem('query-cache', '{"clientSt');
    await relaunchApp(launch);
    expect(await screen.findByText('Kept')).toBeOnTheScreen();
    log.mockRestore();
    warning.mockRestore();
  });
});

describe('signing out', () => {
  test('works offline, and leaves nothing on the phone once the server has heard', async () => {
    fakeApi.network = 'offline';
    await act(signOut);
    await settle(500);
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    expect(clearLocalData).toHaveBeenCalledTimes(1);
    // The id of the installation belongs to no account.
    expect(await AsyncStorage.getAllKeys()).toEqual(['installation-id']);

    await relaunchApp(launch);
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
    fakeApi.network = 'up';
    await settle(5000);
    expect(fakeApi.callsTo(authApi.signOut)).toHaveLength(1);
    expect(keychain.size).toBe(0);
  });

  test('ends the session on the server', async () => {
    await act(signOut);
    await settle();
    const token = `token-${candidate.user.id}`;
    expect(fakeApi.callsTo(authApi.signOut)).toMatchObject([{ token }]);
  });
});

describe('after the server has ended the session', () => {
  async function signInOffline(me) {
    serveAccount(me);
    fakeApi.network = 'offline';
    await act(() => startSession({ token: 'next', user: me.user }));
    await settle(500);
  }

  beforeEach(async () => {
    fakeApi.on(accountApi.me, refuse(401, 'unauthenticated', 'Sign in to continue.'));
    await relaunchApp(launch);
    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });

  test('the same user finds their data again', async () => {
    await signInOffline(candidate);
    expect(screen.getByText('Kept')).toBeOnTheScreen();
    expect(clearLocalData).not.toHaveBeenCalled();
  });

  test('another user finds none of it', async () => {
    await signInOffline(recruiter);
    expect(screen.queryByText('Kept')).toBeNull();
    expect(clearLocalData).toHaveBeenCalledTimes(1);
    expect(await stored()).not.toMatch(/Kept|nurse@/);
  });
});
