import { authApi } from '@hjs/domain/api/auth';
import { fireEvent, screen } from '@testing-library/react-native';

import { candidate } from '@/testing/accounts';
import { fakeApi, refuse } from '@/testing/fake-api';
import { relaunchApp, renderApp, serveAccount, tap } from '@/testing/render';

async function askForCode(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await tap('button', 'Send code');
}

async function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await tap('button', 'Sign in');
}

beforeEach(async () => {
  serveAccount(candidate);
  fakeApi.on(authApi.requestCode, { expiresInMinutes: 10, digits: 6, emailed: true });
  fakeApi.on(authApi.verify, ({ body }) =>
    body.code === '012345'
      ? { token: 'fresh', user: candidate.user }
      : refuse(401, 'wrong_code', 'That code is not right.'),
  );
  await renderApp({ me: null });
});

test('signs in with a pasted code', async () => {
  await askForCode(' Nurse@Example.com ');
  await enterCode('012 345\n');
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
  expect(fakeApi.callsTo(authApi.verify)).toMatchObject([{ body: { email: 'nurse@example.com' } }]);
});

test('sends nothing to an address that is not one', async () => {
  await askForCode('nurse@');
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(fakeApi.callsTo(authApi.requestCode)).toEqual([]);
});

test('spends no try on a short code', async () => {
  await askForCode('nurse@example.com');
  await enterCode('123');
  expect(screen.getByText('Enter all six digits.')).toBeOnTheScreen();
  expect(fakeApi.callsTo(authApi.verify)).toEqual([]);
});

test('shows why a code was refused, and sends a new one', async () => {
  await askForCode('nurse@example.com');
  await enterCode('999999');
  expect(screen.getByText('That code is not right.')).toBeOnTheScreen();
  expect(fakeApi.callsTo(authApi.verify)).toHaveLength(1);

  await tap('button', 'Resend code');
  expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  expect(fakeApi.callsTo(authApi.requestCode)).toHaveLength(2);
});

test('keeps the address when offline, and when coming back to change it', async () => {
  fakeApi.network = 'offline';
  await askForCode('nurse@example.com');
  expect(screen.getByText(/Can't reach the server/)).toBeOnTheScreen();

  fakeApi.network = 'up';
  await tap('button', 'Send code');
  await tap('button', 'Change email');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nurse@example.com');
});

test('stays at the code step through a restart, for as long as the code works', async () => {
  await askForCode('nurse@example.com');
  await relaunchApp();
  expect(await screen.findByLabelText('Six-digit code')).toBeOnTheScreen();
  jest.setSystemTime(Date.now() + 10 * 60_000);
  await relaunchApp();
  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
});

test('announces no email that was not sent, and takes a long code', async () => {
  await askForCode('nurse@example.com');
  fakeApi.on(authApi.requestCode, { expiresInMinutes: 10, digits: 18, emailed: false });
  await tap('button', 'Resend code');
  expect(screen.queryByText(/We sent a new code/)).toBeNull();
  expect(screen.getByText(/we sent no new one/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('18-digit code'), '123 456 789 012 345 678');
  await tap('button', 'Sign in');
  expect(fakeApi.callsTo(authApi.verify)).toMatchObject([{ body: { code: '123456789012345678' } }]);
});
