import { applicationsApi, interviewsApi } from '@hjs/domain/api/applications';
import { credentialsApi } from '@hjs/domain/api/credentials';
import { experiencesApi } from '@hjs/domain/api/profile';
import { FIRST_PREFERENCES } from '@hjs/domain/rules/apply-choices';
import { screen } from '@testing-library/react-native';

import { haptics } from '@/device/haptics';
import { icuApplication } from '@/testing/applications';
import { fakeApi } from '@/testing/fake-api';
import { icuJob as JOB } from '@/testing/jobs';
import { relaunchApp, renderApp, settle, tap } from '@/testing/render';

import { forgetApplying } from './apply-store';
import { ApplyButton } from './components/ApplyButton';

const stored = ({ clientId }) => ({ ...icuApplication, clientId });

const launch = (job = JOB) => ({
  home: () => <ApplyButton job={job} />,
});
const sent = () => fakeApi.callsTo(applicationsApi.apply).map(({ body }) => body);

beforeEach(() => {
  forgetApplying();
  fakeApi.on(applicationsApi.preferences, FIRST_PREFERENCES);
  fakeApi.on(applicationsApi.apply, ({ body }) => stored(body));
  fakeApi.on(applicationsApi.list, () => ({ items: sent().map(stored), deleted: [] }));
  for (const { list } of [credentialsApi, experiencesApi]) fakeApi.on(list, { items: [] });
  fakeApi.on(interviewsApi.upcoming, { items: [] });
});

test('a double tap sends nothing, and sending gives a haptic and the Tracker', async () => {
  const success = jest.spyOn(haptics, 'success');
  await renderApp(launch());
  await tap('button', 'Apply to ICU Nurse', { pageX: 200, pageY: 800 });
  await tap('button', 'Send application', { pageX: 204, pageY: 797 });
  expect(sent()).toEqual([]);

  await settle(500);
  await tap('button', 'Send application', { pageX: 204, pageY: 797 });
  expect(await screen.findByText('Application sent')).toBeTruthy();
  expect(sent()).toMatchObject([{ jobId: JOB.id, sharedCredentialIds: [] }]);
  expect(success).toHaveBeenCalledTimes(1);
});

test('after a start with no connection the sheet opens whole, and queues nothing', async () => {
  await renderApp(launch());
  fakeApi.network = 'offline';
  await relaunchApp(launch());
  await tap('button', 'Apply to ICU Nurse');
  expect(screen.getByText('Sample Nurse · RN · CA · ICU · Nights')).toBeTruthy();
  await settle(500);
  await tap('button', 'Send application');
  expect(await screen.findByText(/Your choices are kept/)).toBeTruthy();

  fakeApi.network = 'up';
  await settle(10_000);
  expect(sent()).toEqual([]);
});

test('a closed job has no Apply', async () => {
  await renderApp(launch({ ...JOB, status: 'closed' }));
  expect(screen.getByRole('tab', { name: 'Tracker' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Apply/ })).toBeNull();
});
