import { csvText } from '../server/src/testing/csv';
import { createImporter } from '../server/src/testing/job-import';
import { createSubscriber } from '../server/src/testing/saved-searches';
import { expect, test } from './support/fixtures';
import { button, review } from './support/screens';

// A Wednesday. On Monday the 11th, 06:00 in Los Angeles is 14:00 UTC.
test.use({ serverOptions: { now: '2027-01-06T18:00:00Z' }, timezoneId: 'America/Los_Angeles' });

const card = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}\\.`) });
const searchFor = (page, text) => page.getByRole('searchbox', { name: 'Search jobs' }).fill(text);

async function postJobs(server) {
  const recruiter = await server.recruiter();
  const post = (job) => server.postJob(recruiter, job);
  return {
    recruiter,
    micu: await post({ title: 'MICU Nurse' }),
    nicu: await post({ title: 'NICU Nurse', specialty: 'nicu', shift: 'day', city: 'San Jose' }),
    travel: await post({ title: 'Travel ICU RN', jobType: 'travel', city: 'Austin', state: 'TX' }),
  };
}

test('check 2: with location denied, a city field appears and results load by the typed city', async ({
  page,
  server,
  openAs,
}) => {
  await postJobs(server);
  await openAs(page, await server.candidate(), '/discover');
  await expect(card(page, 'MICU Nurse')).toBeVisible();
  await review(page, 'discover');

  // The browser refuses every permission that a test has not granted.
  await button(page, 'Near me').click();
  await expect(page.getByText('Location is off for this app, so choose a city.')).toBeVisible();
  await review(page, 'discover-denied');
  await page.getByRole('button', { name: /^City/ }).click();
  await page.getByRole('searchbox', { name: 'City or ZIP' }).fill('austin');
  await button(page, 'Austin, TX').click();

  await expect(button(page, 'Remove Within 50 mi of Austin, TX')).toBeVisible();
  await expect(card(page, 'Travel ICU RN')).toContainText('Your profile lists no Texas RN license');
  await expect(card(page, 'MICU Nurse')).toBeHidden();
});

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 37.803, longitude: -122.272 },
  });

  test('near me, the filter sheet and the keyword narrow the list', async ({
    page,
    server,
    openAs,
  }) => {
    await postJobs(server);
    await openAs(page, await server.candidate(), '/discover');
    await button(page, 'Near me').click();
    await expect(button(page, 'Remove Within 50 mi of Oakland, CA')).toBeVisible();
    await expect(card(page, 'NICU Nurse')).toBeVisible();
    await expect(card(page, 'MICU Nurse')).not.toContainText('license');
    await expect(card(page, 'Travel ICU RN')).toBeHidden();

    await button(page, 'Filters, 1').click();
    await page.getByRole('checkbox', { name: 'Travel' }).click();
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await button(page, 'Filters, 1').click();
    await page.getByRole('radio', { name: '10 mi' }).click();
    await page.getByRole('checkbox', { name: 'Days' }).click();
    await page.getByRole('button', { name: /^Specialty/ }).click();
    await page.getByRole('checkbox', { name: 'NICU', exact: true }).click();
    await button(page, 'Done').click();
    await review(page, 'discover-filters');
    await button(page, 'Apply 3 filters').click();
    await expect(page.getByRole('heading', { name: 'No jobs found' })).toBeVisible();
    await review(page, 'discover-empty');

    await button(page, 'Remove Within 10 mi of Oakland, CA').click();
    await expect(card(page, 'NICU Nurse')).toBeVisible();
    await expect(card(page, 'MICU Nurse')).toBeHidden();

    await searchFor(page, 'icu');
    await button(page, 'Show all jobs').click();
    await expect(card(page, 'NICU Nurse')).toBeVisible();
    await searchFor(page, 'icu');
    await expect(card(page, 'NICU Nurse')).toBeHidden();
    await expect(card(page, 'MICU Nurse')).toBeVisible();
  });
});

test('Discover says how it read the words, and a saved search keeps the new filters', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, micu } = await postJobs(server);
  await server.postJob(recruiter, { title: 'MICU Nurse' });
  await server.postJob(recruiter, {
    title: 'Pharmacist',
    profession: 'pharmacist',
    specialty: 'retail',
  });
  await openAs(page, await server.candidate(), '/discover');
  await expect(page.getByText('3 jobs')).toBeVisible();
  await button(page, 'Remove RN only').click();
  await expect(page.getByText('4 jobs')).toBeVisible();
  await button(page, 'My role').click();

  await searchFor(page, 'critcal care nights texas');
  await expect(page.getByText('Showing results for “critical care nights texas”.')).toBeVisible();
  await expect(card(page, 'Travel ICU RN')).toBeVisible();
  await review(page, 'discover-understood');
  await button(page, 'Remove Texas').click();
  await expect(page.getByRole('searchbox', { name: 'Search jobs' })).toHaveValue(
    'critical care nights',
  );

  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('switch', { name: /^My license states/ }).click();
  await page.getByRole('radio', { name: 'Last 3 days' }).click();
  await page.getByRole('textbox', { name: 'Minimum pay' }).fill('60');
  await review(page, 'discover-more-filters');
  await button(page, 'Apply 3 filters').click();
  await expect(page.getByText('1 job', { exact: true })).toBeVisible();
  await expect(page.getByText(/\d\smi.+2\sopenings/)).toBeVisible();

  for (const name of ['First', 'Second']) {
    await button(page, 'Save search').click();
    await expect(
      page.getByText(/nights”.+\$60\/hr\sor\smore.+Last\s3\sdays.+My\slicense/),
    ).toBeVisible();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await button(page, 'Save').click();
    await expect(
      page.getByText(name === 'First' ? 'Search saved' : /already saved it as “First”/),
    ).toBeVisible();
  }
  await button(page, 'Cancel').click();
  await card(page, 'MICU Nurse').click();
  await expect(page.getByText(micu.description)).toBeVisible();
});

test('more results load on scrolling, and a failed search can be tried again', async ({
  page,
  server,
  openAs,
}) => {
  const rows = Array.from({ length: 25 }, (_, at) => ({
    title: `RN number ${at + 1}`,
    location: 'Oakland, CA',
    posted: `2026-12-${String(25 - at).padStart(2, '0')}`,
  }));
  await (await createImporter(server)).load(csvText(rows));
  await page.route('**/jobs?*', (route) => route.abort());
  await openAs(page, await server.candidate(), '/discover');
  await expect(button(page, 'Try again')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();

  await card(page, 'RN number 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(card(page, 'RN number 25')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('check 3: a weekly search brings one notification on Monday, which leads to the new job', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter } = await postJobs(server);
  const { user, digests } = await createSubscriber(server);
  await openAs(page, user, '/discover');
  await searchFor(page, 'icu');
  await button(page, 'Save search').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await button(page, 'Save').click();
  await expect(page.getByText('Name this search.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('ICU anywhere');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await review(page, 'save-search');
  await button(page, 'Save').click();
  await expect(page.getByText('Search saved')).toBeVisible();

  await server.postJob(recruiter, { title: 'SICU Charge Nurse' });
  server.clock.set('2027-01-11T14:00:00Z');
  await server.runDueWork();
  await expect.poll(digests).toMatchObject([{ title: '1 new job for “ICU anywhere”' }]);
  server.clock.set('2027-01-18T14:00:00Z');
  await server.runDueWork();
  expect(digests()).toHaveLength(1);

  await page.goto(`${server.url}/app${digests()[0].url}`);
  await expect(card(page, 'SICU Charge Nurse')).toContainText('New');
  await expect(card(page, 'MICU Nurse')).not.toContainText('New');
  await review(page, 'saved-search');
  await page.reload();
  await expect(card(page, 'SICU Charge Nurse')).not.toContainText('New');
});

test('saved jobs show when they have closed, and can be unsaved', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, micu } = await postJobs(server);
  const user = await server.candidate();
  await user.put(`/saved-jobs/${micu.id}`).expect(204);
  await recruiter.patch(`/jobs/${micu.id}`, { status: 'closed' }).expect(200);
  await openAs(page, user, '/discover');
  await button(page, 'Save NICU Nurse').click();
  await button(page, 'Saved').click();

  await expect(card(page, 'MICU Nurse')).toContainText('Closed');
  await expect(card(page, 'NICU Nurse')).toBeVisible();
  await review(page, 'saved-jobs');
  await button(page, 'Unsave MICU Nurse').click();
  await expect(card(page, 'MICU Nurse')).toBeHidden();
  await button(page, 'Unsave NICU Nurse').click();
  await expect(page.getByRole('heading', { name: 'No saved jobs' })).toBeVisible();
});

test('saved searches are run, edited and deleted, and an eleventh is refused', async ({
  page,
  server,
  openAs,
}) => {
  await postJobs(server);
  const { user, save } = await createSubscriber(server);
  for (let count = 1; count < 10; count++) await save({ name: `Search ${count}` });
  server.clock.advance(1000);
  await save({ name: 'ICU near home', place: 'Oakland, CA' });
  await openAs(page, user, '/discover');
  await searchFor(page, 'nicu');
  await button(page, 'Save search').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'You can save up to 10 searches. Delete one first.',
  );
  await button(page, 'Close').click();

  await button(page, 'Saved').click();
  await page.getByRole('radio', { name: 'Searches' }).click();
  await expect(page.getByText('“icu” · Within 25 mi of Oakland, CA')).toBeVisible();
  await review(page, 'saved-searches');
  await button(page, 'Edit ICU near home').click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Run ICU near home').click();
  await expect(page.getByText('Saved search · Weekly')).toBeVisible();
  await expect(card(page, 'MICU Nurse')).toBeVisible();
  await expect(card(page, 'Travel ICU RN')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Delete ICU near home').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Run ICU near home')).toBeHidden();
  expect((await user.get('/saved-searches')).body.items).toHaveLength(9);
});
