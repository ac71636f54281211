import { notificationsApi } from '@hjs/domain/api/notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { clearLocalData } from '@/store/local-data';
import { useSessionStore } from '@/store/session';
import { recruiter } from '@/testing/accounts';
import { controlAppState } from '@/testing/app-state';
import { fakeApi, refuse } from '@/testing/fake-api';
import { serveInbox } from '@/testing/fake-inbox';
import { notificationCenter, runBackgroundTasks } from '@/testing/fake-notifications';
import { relaunchApp, renderApp, settle } from '@/testing/render';

import { drainInbox } from './inbox';
import { useNotificationArrival } from './push-service';
import { dismissNotifications } from './tray';

const SETTINGS = '/profile/notifications';
let inbox: ReturnType<typeof serveInbox>;
let moveTo: ReturnType<typeof controlAppState>;

beforeEach(async () => {
  await clearLocalData();
  notificationCenter.permission = 'granted';
  inbox = serveInbox();
  moveTo = controlAppState();
});

const launch = (more = {}) => renderApp({ me: recruiter, ...more });

describe('the inbox', () => {
  it('registers one lasting token, and again when the server has dropped it', async () => {
    await launch();
    await relaunchApp();
    const lost = jest.fn(() => ({ items: [] })).mockReturnValueOnce(refuse(404, 'not_found', '.'));
    fakeApi.on(notificationsApi.inbox, lost);
    await moveTo('active');
    const [first, ...later] = fakeApi.callsTo(notificationsApi.registerDevice).map((c) => c.body);
    expect(first).toEqual({ token: expect.any(String), platform: Platform.OS });
    expect(later).toEqual([first, first]);
  });

  it('raises each item once, through overlapping calls and a lost confirmation', async () => {
    await launch();
    for (let item = 0; item < 55; item++) inbox.add({ title: `Reply ${item}` });
    const waiting = inbox.waiting;
    await act(() => Promise.all([drainInbox(), drainInbox(), drainInbox()]));
    inbox.waiting = waiting;
    notificationCenter.swipeAllAway();
    await relaunchApp();
    expect(notificationCenter.titles()).toEqual(waiting.map(({ title }) => title));
    expect(inbox.waiting).toEqual([]);
  });

  it('is taken by the background task, with no screen and no session in memory', async () => {
    await launch();
    await moveTo('background');
    screen.unmount();
    useSessionStore.setState(useSessionStore.getInitialState(), true);
    inbox.add({ title: 'A reply' });
    expect(await runBackgroundTasks()).toEqual([1]);
    expect(notificationCenter.titles()).toEqual(['A reply']);
  });

  it('waits out a lost connection', async () => {
    await launch();
    inbox.add({ title: 'A reply' });
    fakeApi.network = 'offline';
    await moveTo('active');
    expect(notificationCenter.titles()).toEqual([]);
    fakeApi.network = 'up';
    await settle(5000);
    await settle();
    expect(notificationCenter.titles()).toEqual(['A reply']);
  });

  it('tells features of their own kind of news, also without permission', async () => {
    notificationCenter.permission = 'denied';
    const heard = jest.fn();
    function Home() {
      useNotificationArrival(({ kind, title }) => kind === 'application' && heard(title));
      return null;
    }
    await launch({ home: Home });
    inbox.add({ kind: 'application', title: 'A new applicant' });
    inbox.add({ kind: 'message' });
    await moveTo('active');
    expect(heard.mock.calls).toEqual([['A new applicant']]);
    expect(inbox.waiting).toEqual([]);
  });

  it('leaves the tray when its screen has been seen', async () => {
    inbox.add({ url: '/conversations/1' });
    inbox.add({ url: '/conversations/2', key: 'other' });
    await launch();
    dismissNotifications('/conversations/1');
    await settle();
    expect([...notificationCenter.tray.keys()]).toEqual(['other']);
  });
});

describe('a tap', () => {
  beforeEach(async () => {
    inbox.add({ url: SETTINGS });
    await launch();
  });

  it('opens its screen in the running app', async () => {
    act(() => notificationCenter.tap());
    expect(await screen.findByText('Notify me about')).toBeTruthy();
  });

  it('opens its screen from a cold start, and not again at the next', async () => {
    screen.unmount();
    notificationCenter.tap();
    useSessionStore.setState(useSessionStore.getInitialState(), true);
    await renderApp({ me: null });
    expect(await screen.findByText('Notify me about')).toBeTruthy();
    await relaunchApp();
    expect(screen.queryByText('Notify me about')).toBeNull();
  });
});

describe('permission', () => {
  it('is explained before the system asks', async () => {
    notificationCenter.permission = 'undetermined';
    await launch();
    expect(notificationCenter.permission).toBe('undetermined');
    fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));
    await settle();
    expect(notificationCenter.permission).toBe('granted');
  });

  it('is not brought up again after "Not now", except by the banner', async () => {
    notificationCenter.permission = 'undetermined';
    await launch();
    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));
    await relaunchApp({ path: SETTINGS });
    expect(screen.queryByText('Turn on notifications?')).toBeNull();
    expect(screen.getByRole('button', { name: 'Turn on' })).toBeTruthy();
  });

  it('when denied shows a banner that opens the settings, until it is granted there', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    notificationCenter.permission = 'denied';
    await launch({ path: SETTINGS });
    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
    expect(openSettings).toHaveBeenCalled();
    notificationCenter.permission = 'granted';
    await moveTo('active');
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});
