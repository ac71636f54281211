import { applicationsApi, interviewsApi } from '@hjs/domain/api/applications';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { LIMITS } from '@hjs/domain/limits';
import { act } from '@testing-library/react-native';

import { clearLocalData } from '@/store/local-data';
import { icuApplication } from '@/testing/applications';
import { fakeApi } from '@/testing/fake-api';
import { serveInbox } from '@/testing/fake-inbox';
import { notificationCenter, runBackgroundTasks } from '@/testing/fake-notifications';
import { relaunchApp, renderApp } from '@/testing/render';

let inbox;
let startTimes;

beforeEach(async () => {
  await clearLocalData();
  jest.setSystemTime(new Date('2027-01-11T16:00:00Z'));
  notificationCenter.permission = 'granted';
  inbox = serveInbox();
  fakeApi.on(credentialsApi.list, { items: [] });
  fakeApi.on(applicationsApi.list, { items: [icuApplication], deleted: [] });
  fakeApi.on(interviewsApi.upcoming, () => ({
    items: startTimes.map((startsAt, at) => ({
      id: `00000000-0000-4000-8000-${String(at).padStart(12, '0')}`,
      ...{ applicationId: icuApplication.id, startsAt, type: 'video', where: null, notes: null },
    })),
  }));
});

it('reminds a day and an hour before, and follows a change', async () => {
  startTimes = ['2027-01-11T22:30:00.000Z', '2027-02-20T18:00:00.000Z'];
  await renderApp();
  expect(notificationCenter.schedule()).toEqual([
    '2027-01-11T21:30:00.000Z',
    '2027-02-19T18:00:00.000Z',
    '2027-02-20T17:00:00.000Z',
  ]);
  jest.setSystemTime(new Date('2027-01-11T21:30:00Z'));
  await act(notificationCenter.fireDue);
  expect(notificationCenter.titles()).toEqual(['Interview in an hour, at 2:30 PM']);

  startTimes = [];
  await runBackgroundTasks();
  expect(notificationCenter.schedule()).toEqual([]);
});

it('keeps the soonest within the phone’s limit, and none with the kind turned off', async () => {
  startTimes = Array.from({ length: 50 }, (_, day) =>
    new Date(Date.UTC(2027, 1, day + 1)).toISOString(),
  );
  await renderApp();
  expect(notificationCenter.schedule()).toHaveLength(LIMITS.localReminders);
  expect(notificationCenter.schedule()[0]).toBe('2027-01-31T00:00:00.000Z');

  inbox.settings.kinds.application = false;
  await relaunchApp();
  expect(notificationCenter.schedule()).toEqual([]);
});
