import { jobsApi, recruiterJobsApi } from '@hjs/domain/api/jobs';
import { fireEvent, screen } from '@testing-library/react-native';

import { recruiter } from '@/testing/accounts';
import { fakeApi } from '@/testing/fake-api';
import { icuJob } from '@/testing/jobs';
import { renderApp, tap } from '@/testing/render';

const imported = {
  ...icuJob,
  ...{ title: 'Staff RN', specialty: null, shift: null, shifts: [], facility: null },
  ...{ payMin: null, payMax: null, payUnit: null, description: null },
  requirements: { required: ['BLS'], later: [], preferred: [], experienceMonths: 12 },
};

test('pay is added to an imported job with its unit, and nothing else is sent', async () => {
  const update = jest.fn(({ body }) => ({ ...imported, ...body }));
  fakeApi.on(recruiterJobsApi.list, {
    items: [{ ...imported, applicantCount: 3, closedBy: null, closesOn: null }],
  });
  fakeApi.on(recruiterJobsApi.closing, { count: 0 });
  fakeApi.on(jobsApi.get, { ...imported, quotes: [] });
  fakeApi.on(jobsApi.update, update);
  await renderApp({ me: recruiter });
  expect(await screen.findByText('3 applicants')).toBeOnTheScreen();

  await tap('button', 'Edit Staff RN');
  fireEvent.changeText(await screen.findByLabelText('Minimum pay ($)'), '52.50');
  await tap('button', 'Save');
  expect(await screen.findByText('Choose a pay unit.')).toBeOnTheScreen();

  await tap('radio', 'Per hour');
  await tap('button', 'Save');
  expect(update.mock.calls.map(([{ body }]) => body)).toEqual([{ payMin: 52.5, payUnit: 'hour' }]);
});
