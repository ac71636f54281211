import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Page } from '@playwright/test';
import { markListed } from '../server/src/features/jobs/listings';
import { applyTo } from '../server/src/testing/applying';
import { csvText } from '../server/src/testing/csv';
import { createImporter } from '../server/src/testing/job-import';
import { expect, test } from './support/fixtures';
import { button, review, shown, textbox } from './support/screens';

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const card = (page: Page, title: string) => button(page, `More for ${title}`);
const jobsOf = async (recruiter, status = 'open') =>
  (await recruiter.get(`/recruiter/jobs?status=${status}`).expect(200)).body.items;

async function pick(page: Page, field: RegExp, name: string) {
  await button(page, field).click();
  await radio(page, name).click();
}

async function chooseCity(page: Page, search: string, name: string) {
  await button(page, /^City/).click();
  await page.getByRole('searchbox', { name: 'City or ZIP' }).fill(search);
  await button(page, name).click();
}

test('a recruiter signs in to Jobs and posts a first job', async ({ page, server, signIn }) => {
  const recruiter = await server.recruiter();
  await signIn(page, recruiter.email);
  await expect(shown(page, 'No open jobs')).toBeVisible();
  await review(page, 'recruiter-jobs-empty');

  await button(page, 'Post a job').click();
  await button(page, 'Post job').click();
  for (const message of ['Enter the facility.', 'Choose a city.', 'Describe the role.']) {
    await expect(shown(page, message)).toBeVisible();
  }
  await review(page, 'job-form-errors');

  await textbox(page, 'Job title').fill('Night ICU Nurse');
  await textbox(page, 'Facility').fill('Harbor General');
  await chooseCity(page, 'Oakland', 'Oakland, CA');
  await pick(page, /^Role/, 'Pharmacist');
  await pick(page, /^Specialty/, 'Retail');
  await pick(page, /^Role/, 'Registered nurse');
  await expect(button(page, 'Specialty')).toBeVisible();
  await pick(page, /^Specialty/, 'ICU');
  await page.getByRole('checkbox', { name: 'Nights' }).click();
  await textbox(page, /^Minimum pay/).fill('78.50');
  await textbox(page, /^Maximum pay/).fill('70');
  await textbox(page, 'Description').fill('Three nights a week.');
  await button(page, 'Post job').click();
  await expect(shown(page, 'The maximum cannot be below the minimum.')).toBeVisible();
  await review(page, 'job-form-pay');

  await textbox(page, /^Maximum pay/).fill('96');
  await page.context().setOffline(true);
  await button(page, 'Post job').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await page.context().setOffline(false);
  await button(page, 'Post job').click();

  await expect(shown(page, 'Staff · Nights')).toBeVisible();
  await expect(shown(page, '$78.50–$96/hr')).toBeVisible();
  expect(await jobsOf(recruiter)).toMatchObject([
    { title: 'Night ICU Nurse', city: 'Oakland', specialty: 'icu', licenseStateRequired: 'CA' },
  ]);
});

test('a job leads to its applicants and to an invite', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  await server.postJob(recruiter, {
    title: 'Travel Registered Nurse, Cardiothoracic Intensive Care, 13 weeks',
    facility: 'Northwestern Community Memorial Medical Center',
    jobType: 'travel',
    payMin: 2850,
    payMax: 3100,
    payUnit: 'week',
  });
  const job = await server.postJob(recruiter);
  await applyTo(await server.candidate(), job.id);
  await openAs(page, recruiter);
  await expect(shown(page, '1 applicant')).toBeVisible();
  await review(page, 'recruiter-jobs');

  await applyTo(await server.candidate({ displayName: 'Lee Tran' }), job.id);
  await button(page, /^ICU Registered Nurse/).click();
  await expect(shown(page, 'Lee Tran')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '2 applicants')).toBeVisible();

  await card(page, job.title).click();
  await expect(button(page, /^Duplicate/)).toBeInViewport({ ratio: 1 });
  await review(page, 'recruiter-job-actions');
  await button(page.getByRole('dialog'), /^Invite candidate/).click();
  await expect(textbox(page, "Candidate's email")).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`jobId=${job.id}`));
});

test('a copy shows at once, whatever was searched for', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, { unit: '4 West' });
  const other = await server.postJob(recruiter, { title: 'Float RN', city: 'Fresno' });
  await openAs(page, recruiter);
  await expect(card(page, other.title)).toBeVisible();
  await page.getByRole('searchbox').fill('berkeley');
  await expect(card(page, other.title)).toBeHidden();
  await card(page, job.title).click();
  await button(page, /^Duplicate/).click();
  await chooseCity(page, 'Reno', 'Reno, NV');
  await button(page, 'Post job').click();

  await expect(shown(page, 'Harbor General · Reno, NV')).toBeVisible();
  expect(await jobsOf(recruiter)).toMatchObject([
    { title: job.title, unit: '4 West', payMax: 96, licenseStateRequired: 'NV' },
    other,
    job,
  ]);
});

test('closing asks first, and a closed job can be reopened', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  const { title } = await server.postJob(recruiter);
  await openAs(page, recruiter);
  await card(page, title).click();
  await button(page, 'Close this job').click();
  await button(page, 'Cancel').click();
  expect(await jobsOf(recruiter)).toHaveLength(1);

  await button(page, 'Close this job').click();
  await button(page, 'Close job').click();
  await expect(shown(page, 'No open jobs')).toBeVisible();
  await radio(page, 'Closed').click();
  await card(page, title).click();
  await button(page, 'Reopen this job').click();
  await expect(shown(page, 'No closed jobs')).toBeVisible();
  await radio(page, 'Open').click();
  await expect(card(page, title)).toBeVisible();
});

test('an edit changes only what was edited', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, { unit: '4 West', licenseStateRequired: 'NV' });
  await openAs(page, recruiter);
  await button(page, `Edit ${job.title}`).click();
  await textbox(page, /^Unit/).fill('');
  await textbox(page, 'Facility').fill('');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter the facility.')).toBeVisible();

  await recruiter.patch(`/jobs/${job.id}`, { payMax: 99 }).expect(200);
  await textbox(page, 'Facility').fill('Lakeside');
  await button(page, 'Save').click();
  await expect(shown(page, 'Lakeside · Berkeley, CA')).toBeVisible();
  expect(await jobsOf(recruiter)).toMatchObject([
    { ...job, facility: 'Lakeside', unit: null, payMax: 99, listedAt: expect.any(String) },
  ]);
});

test('among 300 imported jobs, one with unstated terms is found, edited and closed', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, load } = await createImporter(server);
  const rows = Array.from({ length: 299 }, (_, n) => ({ title: `RN ${n}`, location: 'Reno, NV' }));
  await load(csvText([...rows, { title: 'Staff RN', location: 'Fresno, CA' }]));
  await openAs(page, recruiter);

  await expect(shown(page, '0 applicants').first()).toBeVisible();
  const [{ title: onSecondPage }] = (await recruiter.get('/recruiter/jobs?page=2')).body.items;
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    expect(await card(page, onSecondPage).isVisible()).toBe(true);
  }).toPass({ intervals: [200] });

  await page.getByRole('searchbox').fill('fres');
  await expect(shown(page, '0 applicants')).toHaveCount(1);
  await button(page, 'Edit Staff RN').click();
  await textbox(page, 'Job title').fill('Float RN');
  await review(page, 'job-form-imported');
  await button(page, 'Save').click();
  await card(page, 'Float RN').click();
  await button(page, 'Close this job').click();
  await button(page, 'Close job').click();

  await button(page, 'Search closed jobs').click();
  await expect(card(page, 'Float RN')).toBeVisible();
  expect(await jobsOf(recruiter, 'closed')).toMatchObject([
    { title: 'Float RN', facility: null, shift: null, payUnit: null, description: null },
  ]);
});

test('the optional fields and a ZIP code are saved', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, { description: 'BLS required.' });
  await openAs(page, recruiter);
  await button(page, `Edit ${job.title}`).click();
  await chooseCity(page, '77082', 'Houston, TX');
  await page.getByRole('checkbox', { name: 'Days' }).click();
  await radio(page, 'Leadership').click();
  await button(page, /^Preferred certifications/).click();
  await page.getByRole('checkbox', { name: 'ACLS' }).click();
  await button(page, 'Done').click();
  await textbox(page, /^Least experience/).fill('18');
  await textbox(page, 'Hours a week').fill('37.5');
  await textbox(page, /^Contract length/).fill('13');
  await textbox(page, /^Link/).fill('example.org/jobs/7');
  await button(page, 'Save').click();
  await expect(
    shown(page, 'Enter a web address that starts with https:// or http://.'),
  ).toBeVisible();
  await review(page, 'job-form-optional');
  await textbox(page, /^Link/).fill('https://example.org/jobs/7');
  await button(page, 'Save').click();

  await expect(shown(page, 'Staff · Nights, Days')).toBeVisible();
  const [{ lat, lng }] = (await recruiter.get('/cities?q=77082')).body.items;
  expect(await jobsOf(recruiter)).toMatchObject([
    {
      ...{ zip: '77082', lat, lng, level: 'leadership', hoursPerWeek: 37.5, weeks: 13 },
      requirements: { required: ['BLS'], preferred: ['ACLS'], experienceMonths: 18 },
      url: 'https://example.org/jobs/7',
    },
  ]);
});

test('jobs about to close are kept with one tap, and a closed one says why', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  for (const [title, days] of [
    ['Fresh', 1],
    ['Old', 40],
    ['Older', 43],
    ['Gone', 46],
  ]) {
    const { id } = await server.postJob(recruiter, { title });
    await markListed(server.ctx.db, [id], new Date(server.clock.now() - days * DAY_MS));
  }
  await server.runDueWork();
  await openAs(page, recruiter);
  await radio(page, 'Closing').click();
  await expect(page.getByText(/^Closes \w+ \d+$/)).toHaveCount(2);
  await expect(card(page, 'Fresh')).toBeHidden();
  await expect(shown(page, '2 jobs are about to close.')).toBeVisible();
  await review(page, 'recruiter-jobs-closing');

  await button(page, 'Keep open').click();
  await expect(card(page, 'Fresh')).toBeVisible();
  await expect(page.getByText(/^Closes |about to close/)).toHaveCount(0);
  await radio(page, 'Closed').click();
  await expect(page.getByText(/^It went too long without/)).toBeVisible();
  await review(page, 'recruiter-jobs-closed');
});
