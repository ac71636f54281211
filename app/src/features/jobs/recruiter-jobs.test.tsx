import { jobsApi } from '@hjs/domain/api/jobs';
import { recruiterJobsApi } from '@hjs/domain/api/recruiter-jobs';
import { fireEvent, screen } from '@testing-library/react-native';

import { recruiter } from '@/testing/accounts';
import { fakeApi } from '@/testing/fake-api';
import { renderApp, tap } from '@/testing/render';

const { id } = recruiter.user;
const imported = {
  ...{ id, recruiterId: id, title: 'Staff RN', status: 'open', postedAt: '2027-01-06T12:00:00Z' },
  ...{ city: 'Reno', state: 'NV', licenseStateRequired: 'NV', lat: 39.5, lng: -119.8 },
  ...{ jobType: 'staff', profession: 'rn', specialty: null, shift: null, facility: null },
  ...{ payMin: null, payMax: null, payUnit: null, unit: null, description: null },
};

test('pay is added to an imported job with its unit, and nothing else is sent', async () => {
  const update = jest.fn(({ body }) => ({ ...imported, ...body }));
  fakeApi.on(recruiterJobsApi.list, { items: [{ ...imported, applicantCount: 3 }] });
  fakeApi.on(jobsApi.get, imported);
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
