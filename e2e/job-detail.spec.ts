import { applyTo, giveCredential } from '../server/src/testing/applying';
import { expectAccessible } from './support/accessibility';
import { openApplySheet } from './support/applying';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { button, heading, review, shown } from './support/screens';

test.use({ serverOptions: { now: '2027-01-06T17:00:00Z' } });

test('a match owns up to an expired license', async ({ page, server, openAs }) => {
  const job = await server.postJob(await server.recruiter());
  const nurse = await server.candidate();
  await giveCredential(nurse, {
    kind: 'license',
    name: 'RN license',
    state: 'CA',
    expiresOn: '2026-12-31',
  });
  await openAs(page, nurse, `/jobs/${job.id}`);
  await expect(
    page.getByText('expired Dec 31, 2026, and this job needs a license for California.'),
  ).toBeVisible();
});

test('a job that was applied to cannot be "Not for me"', async ({ page, server, openAs }) => {
  const job = await server.postJob(await server.recruiter());
  const nurse = await server.candidate();
  await applyTo(nurse, job.id);
  await openAs(page, nurse, `/jobs/${job.id}`);
  await expect(button(page, `Applied to ${job.title}`)).toBeVisible();
  await expect(button(page, 'Not for me')).toBeHidden();
});

test("the browser's Back takes the Apply sheet away with its job", async ({
  page,
  server,
  openAs,
}) => {
  await server.postJob(await server.recruiter());
  await openAs(page, await server.candidate(), '/feed');
  await button(page, /Match score/).click();
  await expect(heading(page, 'Why this matches')).toBeVisible();
  await openApplySheet(page);
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(heading(page, 'Your brief')).toBeVisible();
});

test('a job opened by its link names the multistate license, or why it is excluded', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const covered = await server.postJob(recruiter, { city: 'Miami', state: 'FL' });
  const excluded = await server.postJob(recruiter);
  const nurse = await server.candidate({ licenseStates: ['TX'], multistateFrom: 'TX' });

  await openAs(page, nurse, `/jobs/${covered.id}`);
  await button(page, /Why this matches/).click();
  await expect(page.getByText('Covered by your TX multistate license')).toBeVisible();
  await page.goto(`/app/jobs/${excluded.id}`);
  await expect(heading(page, 'Why this is not in your brief')).toBeVisible();
  await expect(page.getByText('Your profile lists no California RN license')).toBeVisible();
  await expectAccessible(page);
  await expectNothingCutOff(page);
});

test('a job draws its description, its terms and where it came from', async ({
  page,
  server,
  openAs,
}) => {
  const job = await server.postJob(await server.recruiter(), {
    ...{ title: 'Travel RN, Cardiac ICU', jobType: 'travel', shifts: ['night', 'weekend'] },
    ...{ weeks: 13, hoursPerWeek: 36, payMin: 2920, payMax: 3160, payUnit: 'week' },
    url: 'https://www.example.org/jobs/7',
    expiresOn: '2027-02-03',
    description:
      'A 24-bed unit needs a <b>night</b> **nurse**.\n\nSchedule:\n• Three 12-hour nights a week, planned six weeks ahead\n• Every third weekend',
  });
  await page
    .context()
    .route('https://www.example.org/**', (route) => route.fulfill({ body: 'Posting' }));
  await openAs(page, await server.candidate(), `/jobs/${job.id}`);
  for (const text of [
    'Nights, Weekends · 36 hr/wk',
    'Travel · 13 weeks',
    'Every third weekend',
    'Last listed Jan 6',
    'Apply by Feb 3, 2027',
    'A 24-bed unit needs a <b>night</b> **nurse**.',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(heading(page, 'Schedule')).toBeVisible();
  await review(page, 'job-detail-terms');

  const opened = page.context().waitForEvent('page');
  await button(page, /^Original posting.*example\.org/).click();
  await expect(await opened).toHaveURL(job.url);
});
