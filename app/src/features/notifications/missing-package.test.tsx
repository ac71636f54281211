import { screen } from '@testing-library/react-native';

import { serveInbox } from '@/testing/fake-inbox';
import { renderApp } from '@/testing/render';

jest.mock('expo-notifications', () => {
  throw new Error('Cannot find native module');
});

it('starts where expo-notifications cannot be loaded, and says so', async () => {
  serveInbox().add({});
  await renderApp({ path: '/profile/notifications' });
  expect(await screen.findByText('Notifications are not available here')).toBeTruthy();
});
