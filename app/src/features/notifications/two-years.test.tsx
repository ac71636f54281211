import { credentialsApi } from '@hjs/domain/api/credentials';
import { addDays, localMoment } from '@hjs/domain/rules/calendar';
import { LAST_DAY, LICENSE, REMINDERS, START, STEPS } from '@hjs/domain/testing/two-years';

import { candidate } from '@/testing/accounts';
import { controlAppState } from '@/testing/app-state';
import { fakeApi } from '@/testing/fake-api';
import { serveInbox } from '@/testing/fake-inbox';
import { notificationCenter } from '@/testing/fake-notifications';
import { phone } from '@/testing/phone';
import { relaunchApp, renderApp } from '@/testing/render';

test('the phone raises four reminders a term with the hours then missing, by itself', async () => {
  const license = {
    ...{ id: '3f0c7f0e-0000-4000-8000-000000000001', userId: candidate.user.id, kind: 'license' },
    ...{ number: '', issuer: '', state: null, issuedOn: null, fileId: null, status: 'valid' },
    ...{ ...LICENSE, ceHoursLogged: 0, expirySavedOn: START.on },
  };
  fakeApi.on(credentialsApi.list, () => ({ items: [license] }));
  serveInbox();
  const moveTo = controlAppState();
  notificationCenter.permission = 'granted';
  phone.timeZone = START.timeZone;
  const setClock = (date, hour) => jest.setSystemTime(localMoment(date, hour, phone.timeZone));
  setClock(START.on, 7);
  await renderApp();
  await moveTo('background');
  const hours = [];

  for (let date = START.on; date <= LAST_DAY; date = addDays(date, 1)) {
    for (const hour of [8, 9]) {
      setClock(date, hour);
      await notificationCenter.fireDue();
      const isNew = notificationCenter.alerts.length > hours.length;
      if (isNew) hours.push(new Date().toISOString().slice(0, 13));
    }
    if (!(date in STEPS)) continue;
    const { expiresOn, timeZone = phone.timeZone, logged } = STEPS[date];
    setClock(date, 12);
    phone.timeZone = timeZone;
    Object.assign(
      license,
      { ceHoursLogged: logged },
      expiresOn && { expiresOn, expirySavedOn: date },
    );
    await moveTo('active');
    if (expiresOn || date.endsWith('20')) await relaunchApp();
    await moveTo('background');
  }

  const raised = notificationCenter.alerts.map(({ title, body }, at) => [hours[at], title, body]);
  expect(raised).toEqual(REMINDERS);
}, 120_000);
