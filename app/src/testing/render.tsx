import { accountApi, type Me } from '@hjs/domain/api/account';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { App } from '@/App';
import { openPath } from '@/routes/open-path';
import { startSession, useSessionStore } from '@/store/session';

import { candidate } from './accounts';
import { fakeApi } from './fake-api';

interface Launch {
  /** Draws a component of the test's own in place of the first tab's screen. */
  home?: ComponentType;
  /** Who is signed in. With `null`, the app starts from whatever the phone has stored. */
  me?: Me | null;
  /** A path to open, as from a notification. */
  path?: string;
}

const firstScreens = [
  [require('@/features/feed/screens/FeedScreen'), 'FeedScreen'],
  [require('@/features/jobs/screens/RecruiterJobsScreen'), 'RecruiterJobsScreen'],
].map(([module, name]) => [module, name, module[name]]);

/** Lets pending promises, and timers up to `ms` away, run. */
export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Presses a control by its role and name, and lets the press take effect. `at` makes it a touch. */
export async function tap(
  role: string,
  name: string | RegExp,
  at?: { pageX: number; pageY: number },
) {
  const control = await screen.findByRole(role, { name });
  fireEvent.press(control, at && { nativeEvent: { ...at, timestamp: performance.now() } });
  await settle();
}

/** Answers the account's own calls as `me`. */
export function serveAccount(me: Me) {
  fakeApi.on(accountApi.me, me);
  fakeApi.on(accountApi.update, ({ body }) => ({ ...me, user: { ...me.user, ...body } }));
}

/** Launches the whole app over `fakeApi`. */
export async function renderApp({ home: Home, me = candidate, path }: Launch = {}) {
  if (me) {
    serveAccount(me);
    await startSession({ token: `token-${me.user.id}`, user: me.user });
  }
  if (path) openPath(path);
  const FirstScreen = () => <Home />;
  for (const [module, name, real] of firstScreens) module[name] = Home ? FirstScreen : real;
  render(<App />);
  // The stored session, the stored queries, the account, and the first screen's own queries.
  for (let stage = 0; stage < 4; stage++) await settle();
}

/** Closes the app and launches it again, with only what it stored. */
export async function relaunchApp(launch: Omit<Launch, 'me'> = {}) {
  await settle(500);
  screen.unmount();
  useSessionStore.setState(useSessionStore.getInitialState(), true);
  await renderApp({ ...launch, me: null });
}
