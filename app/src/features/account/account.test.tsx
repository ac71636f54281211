import { accountApi } from '@hjs/domain/api/account';
import { authApi } from '@hjs/domain/api/auth';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { experiencesApi } from '@hjs/domain/api/profile';
import { act, screen } from '@testing-library/react-native';

import { call } from '@/api/client';
import { registerLocalData } from '@/store/local-data';
import { currentSession } from '@/store/session';
import { fakeApi, refuse } from '@/testing/fake-api';
import { renderApp, tap } from '@/testing/render';

test('the phone forgets the account only once the server has deleted it', async () => {
  const clearLocalData = jest.fn();
  registerLocalData(clearLocalData);
  fakeApi.on(credentialsApi.list, { items: [] });
  fakeApi.on(experiencesApi.list, { items: [] });
  fakeApi.on(authApi.signOut, refuse(401, 'unauthorized', 'Sign in again.'));
  await renderApp({ path: '/profile' });
  clearLocalData.mockClear();

  fakeApi.on(accountApi.remove, refuse(503, 'unavailable', 'Try again later.'));
  await tap('button', 'Delete account');
  await tap('button', 'Delete');
  expect(currentSession()).not.toBeNull();
  expect(clearLocalData).not.toHaveBeenCalled();

  fakeApi.on(accountApi.remove, () => undefined);
  await tap('button', 'Delete account');
  await tap('button', 'Delete');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(clearLocalData).toHaveBeenCalled();
});

describe('an account that is gone', () => {
  const gone = refuse(401, 'account_gone', 'This account was deleted.');
  const clearLocalData = jest.fn();
  registerLocalData(clearLocalData);
  beforeEach(async () => {
    fakeApi.on(credentialsApi.list, { items: [] });
    fakeApi.on(experiencesApi.list, { items: [] });
    await renderApp({ path: '/profile' });
    clearLocalData.mockClear();
    fakeApi.on(accountApi.me, gone);
  });

  test('is forgotten when the answer to its deletion was lost', async () => {
    fakeApi.on(accountApi.remove, refuse(502, 'bad_gateway', 'No answer.'));
    await tap('button', 'Delete account');
    await tap('button', 'Delete');
    expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
    expect(clearLocalData).toHaveBeenCalled();
  });

  test('is forgotten by a phone that did not delete it', async () => {
    await act(() => call(accountApi.me).catch(() => undefined));
    expect(currentSession()).toBeNull();
    expect(clearLocalData).toHaveBeenCalled();
  });
});
