import { conversationsApi } from '@hjs/domain/api/conversations';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { signOut } from '@/api/auth';
import { toast } from '@/components/feedback/toast';
import { openPath, toAppPath } from '@/routes/open-path';
import { recruiter } from '@/testing/accounts';
import { fakeApi, refuse } from '@/testing/fake-api';
import { phone } from '@/testing/phone';
import { relaunchApp, renderApp, settle, tap } from '@/testing/render';

const HIDDEN_TOO = { includeHiddenElements: true };
const tab = (name) => screen.getByRole('tab', { name });
const heading = (name) => screen.queryByRole('heading', { name });

beforeEach(() => {
  fakeApi.on(conversationsApi.unread, { count: 2 });
  // A credential's screen says which one it was opened for.
  fakeApi.on(credentialsApi.list, { items: [] });
  fakeApi.on(credentialsApi.get, ({ params }) =>
    refuse(403, 'forbidden', `Credential ${params.id}`),
  );
});

async function open(path) {
  act(() => openPath(path));
  await settle();
}

test.each([
  ['/credentials/7', '/credentials/7'],
  ['/applications/7', '/applications/7'],
  ['/app', '/'],
  ['healthcarejobs://invite/abc', '/invite/abc'],
  ['healthcarejobs:///i/abc', '/invite/abc'],
  ['https://jobs.example.com/i/abc', '/invite/abc'],
  ['http://localhost:3000/app/jobs/7?from=mail', '/jobs/7?from=mail'],
  ['exp://192.168.1.20:8081/--/invite/abc', '/invite/abc'],
  ['exp://192.168.1.20:8081', '/'],
])('%s leads to %s', (link, path) => {
  expect(toAppPath(link)).toBe(path);
});

test('a link that launches the app opens its screen, with the tabs behind it', async () => {
  phone.launchUrl = 'healthcarejobs://credentials/7';
  await renderApp();
  expect(await screen.findByText('Credential 7')).toBeOnTheScreen();
  await tap('button', 'Back');
  expect(tab('Feed')).toBeSelected();
});

test('a link is followed once, also when the system rebuilds the screen', async () => {
  phone.launchUrl = 'healthcarejobs://credentials/7';
  await renderApp();
  await relaunchApp();
  expect(tab('Feed')).toBeSelected();
  expect(screen.queryByText('Credential 7')).toBeNull();
});

test('a screen that is already shown is not opened twice', async () => {
  await renderApp({ path: '/credentials/7' });
  await open('/credentials/8');
  await open('/credentials/8');
  await tap('button', 'Back');
  expect(screen.getByText('Credential 7')).toBeOnTheScreen();
});

test("a tab's path closes the screens above the tabs", async () => {
  await renderApp({ path: '/credentials/7' });
  await open('/inbox');
  expect(tab('Inbox, 2')).toBeSelected();
  expect(screen.queryByText('Credential 7', HIDDEN_TOO)).toBeNull();
});

test('each tab keeps its own stack, and a second tap on it returns to the start', async () => {
  await renderApp({ path: '/share-links' });
  expect(tab('Credentials')).toBeSelected();
  await open('/saved');
  await tap('tab', 'Credentials');
  expect(heading('Share links')).toBeOnTheScreen();
  await tap('button', 'Back');
  expect(heading('Credentials')).toBeOnTheScreen();

  await tap('tab', 'Discover');
  expect(heading('Saved')).toBeOnTheScreen();
  await tap('tab', 'Discover');
  expect(heading('Saved')).toBeNull();
  expect(heading('Discover')).toBeOnTheScreen();
});

test("a recruiter has their own tabs, and stays put on a candidate's or an unknown link", async () => {
  await renderApp({ me: recruiter, path: '/credentials/7' });
  await open('/saved');
  await open('/nowhere');
  expect(tab('Jobs')).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Feed' })).toBeNull();
});

test('a malformed link is dropped', async () => {
  await renderApp({ path: '/credentials/%E0%A4%A' });
  expect(tab('Feed')).toBeSelected();
  expect(screen.queryByText('Something went wrong')).toBeNull();
});

test("a link to a tab's screen asks before it closes a form with changes", async () => {
  await renderApp({ path: '/profile/phone' });
  fireEvent.changeText(await screen.findByLabelText(/^Phone number/), '555');
  await open('/tracker');
  await tap('button', 'Keep editing');
  expect(screen.getByDisplayValue('555')).toBeOnTheScreen();

  await open('/tracker');
  await tap('button', 'Discard');
  expect(tab('Tracker')).toBeSelected();
  expect(screen.queryByDisplayValue('555', HIDDEN_TOO)).toBeNull();
});

test('a toast does not outlive sign-out', async () => {
  await renderApp();
  act(() => toast.success('ACLS renewed'));
  expect(await screen.findByText('ACLS renewed')).toBeOnTheScreen();
  await act(signOut);
  await settle();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  expect(screen.queryByText('ACLS renewed')).toBeNull();
});
