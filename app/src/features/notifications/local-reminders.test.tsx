import { credentialsApi } from '@hjs/domain/api/credentials';
import { reminderNotice } from '@hjs/domain/format/reminder';
import { addDays } from '@hjs/domain/rules/calendar';
import { remindersOf } from '@hjs/domain/rules/reminders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { signOut } from '@/api/auth';
import { clearLocalData } from '@/store/local-data';
import { expireSession } from '@/store/session';
import { candidate, recruiter } from '@/testing/accounts';
import { controlAppState } from '@/testing/app-state';
import { fakeApi } from '@/testing/fake-api';
import { serveInbox } from '@/testing/fake-inbox';
import { notificationCenter, runBackgroundTasks } from '@/testing/fake-notifications';
import { phone } from '@/testing/phone';
import { relaunchApp, renderApp, settle } from '@/testing/render';

const userId = candidate.user.id;
const TODAY = '2027-01-11';
const clockInLosAngeles = (time: string, date = TODAY) =>
  jest.setSystemTime(new Date(`${date}T${time}:00-08:00`));

let inbox: ReturnType<typeof serveInbox>;
let moveTo: ReturnType<typeof controlAppState>;
let wallet = [];

function add(name: string, daysLeft: number) {
  const id = `00000000-0000-4000-8000-${String(wallet.length).padStart(12, '0')}`;
  const credential = {
    ...{ id, userId, name, kind: 'license', number: '95123456', issuer: '', status: 'expiring' },
    ...{ state: null, issuedOn: null, fileId: null },
    expiresOn: addDays(TODAY, daysLeft),
    expirySavedOn: TODAY,
  };
  wallet.push(credential);
  return credential;
}

/** What the server sends today for these credentials. */
const todaysPush = (...credentials) =>
  reminderNotice(userId, {
    date: TODAY,
    at: new Date(),
    reminders: credentials.flatMap(remindersOf).filter(({ date }) => date === TODAY),
  });

beforeEach(async () => {
  await clearLocalData();
  clockInLosAngeles('08:00');
  notificationCenter.permission = 'granted';
  inbox = serveInbox();
  moveTo = controlAppState();
  wallet = [];
  fakeApi.on(credentialsApi.list, () => ({ items: wallet }));
});

describe('local reminders', () => {
  it('check 6: a license expiring in 30 days has its reminders scheduled, and they need no network', async () => {
    add('RN license', 30);
    await renderApp();
    expect(notificationCenter.schedule()).toEqual([
      '2027-01-11T17:00:00.000Z',
      '2027-02-03T17:00:00.000Z',
      '2027-02-10T17:00:00.000Z',
    ]);
    fakeApi.network = 'offline';
    await relaunchApp();
    clockInLosAngeles('09:00');
    await act(notificationCenter.fireDue);
    expect(notificationCenter.titles()).toEqual(['RN license expires in 30 days']);
    expect(JSON.stringify(notificationCenter.alerts)).not.toContain('3456');
  });

  it('check 6: one added after the hour is raised that day, once, and nothing is set in the past', async () => {
    clockInLosAngeles('14:00');
    await renderApp();
    const license = add('RN license', 30);
    await moveTo('active');
    notificationCenter.swipeAllAway();
    inbox.add(todaysPush(license));
    await relaunchApp();
    expect(notificationCenter.titles()).toEqual(['RN license expires in 30 days']);
    expect(notificationCenter.schedule()).toHaveLength(2);
  });

  it('keep the soonest 60 of 20 credentials, and the background task tops them up', async () => {
    const all = Array.from({ length: 20 }, (_, index) => add(`C${index}`, 61 + index * 8))
      .flatMap(remindersOf)
      .map(({ date }) => date);
    const dates = [...new Set(all)].sort();
    const scheduled = () => notificationCenter.schedule().map((moment) => moment.slice(0, 10));
    await renderApp();
    expect(scheduled()).toEqual(dates.slice(0, 60));

    await moveTo('background');
    clockInLosAngeles('10:00', dates[0]);
    await notificationCenter.fireDue();
    await runBackgroundTasks();
    expect(scheduled()).toEqual(dates.slice(1, 61));
    expect(notificationCenter.titles()).toEqual(['C0 expires in 60 days']);
  });

  it('move with the hour and the zone, without duplicates', async () => {
    add('BLS', 8);
    await renderApp({ path: '/profile/notifications' });
    fireEvent.press(screen.getByText('Reminder time'));
    fireEvent.press(await screen.findByText('Follow my shifts'));
    await settle(500);
    await settle();
    expect(notificationCenter.schedule()).toEqual([
      '2027-01-13T01:00:00.000Z',
      '2027-01-20T01:00:00.000Z',
    ]);
    phone.timeZone = 'Pacific/Guam';
    await moveTo('active');
    expect(notificationCenter.schedule()).toEqual([
      '2027-01-12T07:00:00.000Z',
      '2027-01-19T07:00:00.000Z',
    ]);
  });

  it('raise one that a move east has put in the past, also offline', async () => {
    add('BLS', 7);
    await renderApp();
    fakeApi.network = 'offline';
    phone.timeZone = 'Pacific/Guam';
    await moveTo('active');
    await moveTo('active');
    expect(notificationCenter.titles()).toEqual(['BLS expires in 6 days']);
    expect(notificationCenter.schedule()).toHaveLength(1);
  });

  it('start again with a renewal, and end with a deletion or the setting', async () => {
    clockInLosAngeles('10:00');
    const renewed = add('ACLS', 7);
    add('BLS', 20);
    await renderApp({ path: '/profile/notifications' });
    expect(notificationCenter.tray.size).toBe(1);
    wallet = [{ ...renewed, expiresOn: '2029-01-31' }];
    await moveTo('active');
    expect(notificationCenter.tray.size).toBe(0);
    expect(notificationCenter.schedule().map((moment) => moment.slice(0, 10))).toEqual([
      ...['2028-12-02', '2029-01-01', '2029-01-24', '2029-01-31'],
    ]);
    fireEvent.press(screen.getByText('Expiry reminders'));
    await settle();
    await settle();
    expect(notificationCenter.schedule()).toEqual([]);
  });

  it('reach a new phone at sign-in, without the ones of earlier days', async () => {
    add('BLS', 35);
    clockInLosAngeles('10:00', '2027-01-20');
    notificationCenter.permission = 'undetermined';
    await renderApp();
    fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));
    await settle();
    await settle();
    expect([notificationCenter.schedule().length, notificationCenter.titles()]).toEqual([2, []]);
  });

  it('go at sign-out, also offline', async () => {
    add('BLS', 30);
    await renderApp();
    fakeApi.network = 'offline';
    await act(signOut);
    expect([notificationCenter.schedule(), [...notificationCenter.tasks]]).toEqual([[], []]);
  });

  it('outlast an expired session, until another user signs in', async () => {
    add('BLS', 30);
    await renderApp();
    act(() => expireSession(`token-${userId}`));
    clockInLosAngeles('09:00');
    await act(notificationCenter.fireDue);
    expect([notificationCenter.titles().length, notificationCenter.pending.size]).toEqual([1, 2]);
    screen.unmount();
    await renderApp({ me: recruiter });
    expect([notificationCenter.tray.size, notificationCenter.pending.size]).toEqual([0, 0]);
  });
});

describe('a reminder and its push', () => {
  let push;
  beforeEach(async () => {
    push = todaysPush(add('ACLS', 30));
    await renderApp();
    clockInLosAngeles('09:00');
  });

  async function fireInBackground() {
    await moveTo('background');
    await notificationCenter.fireDue();
  }

  const histories = {
    'was received': async () => {
      await act(notificationCenter.fireDue);
      notificationCenter.swipeAllAway();
    },
    'was tapped': async () => {
      await fireInBackground();
      act(() => notificationCenter.tap());
    },
    'is in the tray': fireInBackground,
    'is running late': () => undefined,
    'fell due with the phone off': async () => {
      await moveTo('background');
      await notificationCenter.turnOn();
    },
  };

  it.each(Object.entries(histories))('alert once when the local one %s', async (_, history) => {
    await history();
    inbox.add(push);
    await moveTo('active');
    await act(notificationCenter.fireDue);
    await relaunchApp();
    expect(notificationCenter.titles()).toEqual(['ACLS expires in 30 days']);
    expect(inbox.waiting).toEqual([]);
  });

  it('alert once when an operator’s own sender delivers it, before or after', async () => {
    const { reminderIds: _, ...payload } = push;
    await act(() => notificationCenter.push(payload));
    await settle();
    await act(notificationCenter.fireDue);
    await act(() => notificationCenter.push(payload));
    inbox.add(push);
    await moveTo('active');
    expect(notificationCenter.titles()).toHaveLength(1);
  });

  it('alert again for a credential that the local one did not know of', async () => {
    await act(notificationCenter.fireDue);
    inbox.add(todaysPush(wallet[0], add('BLS', 7)));
    await moveTo('background');
    await runBackgroundTasks();
    expect(notificationCenter.titles()).toEqual([
      'ACLS expires in 30 days',
      '2 credentials need renewing',
    ]);
  });
});
