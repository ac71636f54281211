import { feedApi, hiddenJobsApi } from '@hjs/domain/api/feed';
import { jobsApi, savedJobsApi } from '@hjs/domain/api/jobs';
import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { fakeApi, refuse } from '@/testing/fake-api';
import { icuJob } from '@/testing/jobs';
import { relaunchApp, renderApp, tap } from '@/testing/render';

const ID = '00000000-0000-4000-8000-000000000001';
const job = { ...icuJob, id: ID, facility: null, payMin: 78.5 };
const parts = { specialty: 40, shift: 25, distance: 25, recency: 10 };
const empty = {
  ...{ date: '2027-01-06', builtAt: '2027-01-06T14:00:00.000Z', items: [], nearby: [] },
  ...{ matchCount: 0, newCount: 0, nearbyCount: 0, lastNewOn: null, emptyCause: 'preferences' },
};
const item = { job, score: 100, parts, isNew: true, isViewed: false, openings: 1 };
const brief = { ...empty, items: [item], matchCount: 1, newCount: 1, emptyCause: null };

beforeEach(() => {
  fakeApi.on(feedApi.get, brief);
  fakeApi.on(feedApi.suggestions, { items: [] });
  fakeApi.on(jobsApi.get, { ...job, quotes: [] });
  fakeApi.on(hiddenJobsApi.get, { hidden: false });
  fakeApi.on(savedJobsApi.ids, { items: [] });
});

test('pulling down rebuilds the brief', async () => {
  fakeApi.on(feedApi.get, empty);
  fakeApi.on(feedApi.refresh, brief);
  await renderApp();
  expect(await screen.findByText('No matches today.')).toBeOnTheScreen();

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText('Wed, Jan 6 · 1 match')).toBeOnTheScreen();
  expect(screen.getByText('$78.50–$96/hr')).toBeOnTheScreen();
});

test('a cold start offline shows the last brief, and its jobs open', async () => {
  await renderApp();
  await screen.findByText('ICU Nurse');
  fakeApi.network = 'offline';
  await relaunchApp();

  expect(await screen.findByText('This is your saved brief from Wed, Jan 6.')).toBeOnTheScreen();
  await tap('button', /^ICU Nurse\./);
  expect(await screen.findByText('Three nights a week.')).toBeOnTheScreen();
});

test('a job that could not be hidden stays, with the reason', async () => {
  fakeApi.on(hiddenJobsApi.hide, refuse(409, 'limit_reached', 'You can hide up to 5,000 jobs.'));
  await renderApp();
  await tap('button', /^ICU Nurse\./);
  await tap('button', 'Not for me');

  expect(await screen.findByText('You can hide up to 5,000 jobs.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Not for me' })).toBeOnTheScreen();
});
