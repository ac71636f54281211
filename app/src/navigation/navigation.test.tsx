import { act, screen } from '@testing-library/react-native';

import { DetailHeader } from '@/components/layout/DetailHeader';
import { Text } from '@/components/ui/Text';
import { recruiter } from '@/testing/accounts';
import { phone } from '@/testing/phone';
import { relaunchApp, renderApp, settle, tap } from '@/testing/render';

import { openPath, toAppPath } from './open-path';

const Inbox = () => <Text>Messages</Text>;
const Note = ({ route }) => <DetailHeader title={`Note ${route.params.id}`} />;

const features = [
  {
    tabs: { Inbox: { component: Inbox, useBadge: () => 2 } },
    screens: {
      Note: {
        component: Note,
        path: 'notes/:id',
        role: 'candidate',
      },
    },
  },
];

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
  phone.launchUrl = 'healthcarejobs://notes/7';
  await renderApp({ features });
  expect(screen.getByText('Note 7')).toBeOnTheScreen();
  await tap('button', 'Back');
  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('a link is followed once, also when the system rebuilds the screen', async () => {
  phone.launchUrl = 'healthcarejobs://notes/7';
  await renderApp({ features });
  await relaunchApp({ features });
  expect(screen.getByText('Home')).toBeOnTheScreen();
  expect(screen.queryByText('Note 7')).toBeNull();
});

test('a screen that is already shown is not opened twice', async () => {
  await renderApp({ features, path: '/notes/7' });
  await open('/notes/8');
  await open('/notes/8');
  await tap('button', 'Back');
  expect(screen.getByText('Note 7')).toBeOnTheScreen();
});

test("a tab's path closes the screens above the tabs", async () => {
  await renderApp({ features, path: '/notes/7' });
  await open('/inbox');
  expect(screen.getByRole('tab', { name: 'Inbox, 2' })).toBeSelected();
  expect(screen.queryByText('Note 7', { includeHiddenElements: true })).toBeNull();
});

test("a recruiter has their own tabs, and stays put on a candidate's or an unknown link", async () => {
  await renderApp({ features, me: recruiter, path: '/notes/7' });
  await open('/nowhere');
  expect(screen.getByRole('tab', { name: 'Jobs' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Feed' })).toBeNull();
});

test('a malformed link is dropped', async () => {
  await renderApp({ features, path: '/notes/%E0%A4%A' });
  expect(screen.queryByText('Something went wrong')).toBeNull();
});
