import type { Page } from '@playwright/test';
import type { TestServer } from '../server/src/testing/test-server';
import { expectNothingCutOff } from './support/cut-off';
import { card, cards } from './support/feed';
import { expect, test } from './support/fixtures';
import { review } from './support/screens';
import { screenshot } from './support/screenshot';

const NOW = '2027-01-06T20:00:00Z';
const DAY_MS = 86_400_000;

test.use({ serverOptions: { now: NOW } });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

/** Jobs that score 100, 90, 75 and 65 for a night ICU nurse in Oakland. */
async function postJobs(server: TestServer) {
  const recruiter = await server.recruiter();
  const post = (daysOld: number, job: object) => {
    server.clock.set(new Date(Date.parse(NOW) - daysOld * DAY_MS));
    return server.postJob(recruiter, job);
  };
  const travelPay = { payMin: 2850, payMax: 3100, payUnit: 'week' };
  await post(9, {
    title: 'Travel RN, Medical ICU',
    city: 'Fresno',
    jobType: 'travel',
    ...travelPay,
  });
  await post(5, { title: 'RN, Surgical ICU', facility: 'Summit Health', city: 'Redding' });
  const days = await post(2, { title: 'Critical Care Nurse', shift: 'day', unit: '4 West ICU' });
  const best = await post(0, {});
  return { recruiter, best, days };
}

test('check 1: a new RN who onboards for California sees only California RN jobs', async ({
  page,
  server,
  signIn,
}) => {
  const recruiter = await server.recruiter();
  await server.postJob(recruiter, { title: 'Berkeley RN' });
  await server.postJob(recruiter, { title: 'San Diego RN', city: 'San Diego' });
  await server.postJob(recruiter, { title: 'Reno RN', city: 'Reno', state: 'NV' });
  await server.postJob(recruiter, { title: 'Berkeley LPN', profession: 'lpn' });

  await signIn(page, 'new.nurse@example.com');
  await page.getByLabel('Your name').fill('Dana Reyes');
  await button(page, /^Role/).click();
  await page.getByRole('radio', { name: 'Registered nurse' }).click();
  await button(page, 'Continue').click();
  await button(page, /^License states/).click();
  await page.getByRole('checkbox', { name: 'California' }).click();
  await button(page, 'Done').click();
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'ICU', exact: true }).click();
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Nights' }).click();
  await button(page, 'Finish').click();

  await expect(page.getByText('Wed, Jan 6 · 2 matches')).toBeVisible();
  await expect(cards(page)).toHaveCount(2);
  await expect(card(page, 'Berkeley RN')).toHaveAccessibleName(/score 75.*No home city/);
  await expect(card(page, 'San Diego RN')).toBeVisible();
  await review(page, 'feed-no-home');

  await button(page, 'Add home city').click();
  await page.getByRole('searchbox').fill('oakland');
  await button(page, 'Oakland, CA').click();
  await expect(card(page, 'Berkeley RN')).toHaveAccessibleName(/score 100/);
  await expect(button(page, 'Add home city')).toBeHidden();
});

test('cards show what fits and what does not, and a job explains its score', async ({
  page,
  server,
  openAs,
}) => {
  await postJobs(server);
  const nurse = await server.candidate();
  const acls = { kind: 'certification', name: 'ACLS', number: '', issuer: 'AHA' };
  await nurse.post('/credentials', { ...acls, expiresOn: '2027-01-31' }).expect(201);
  await openAs(page, nurse, '/feed');

  await expect(page.getByText('Wed, Jan 6 · 4 matches')).toBeVisible();
  await expect(page.getByText('ACLS expires in 25 days').first()).toBeVisible();
  await expect(card(page, 'Critical Care Nurse')).toHaveAccessibleName(
    'Critical Care Nurse. Harbor General · Berkeley, CA. Match score 75 of 100. New. ICU, fits. ' +
      'Days, does not fit. 5 mi, fits',
  );
  await expect(card(page, 'Travel RN, Medical ICU')).toContainText(/90.*Travel/);
  await expect(page.getByText('9 days ago · 36 hr/wk')).toBeVisible();
  await expect(page.getByText('$2,850–$3,100/wk')).toBeVisible();
  await expect(button(page, 'Apply to Critical Care Nurse')).toBeInViewport({ ratio: 1 });
  await review(page, 'feed');

  await card(page, 'Critical Care Nurse').click();
  const score = button(page, /Why this matches Specialty and distance fit/);
  await expect(score).toHaveAttribute('aria-expanded', 'false');
  await expect(heading(page, 'About the role')).toBeInViewport();
  await review(page, 'job-detail');
  await score.click();
  for (const text of ['Covered by your California RN license', '4 West ICU', 'Jan 4']) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
  for (const name of [
    'Specialty: 40 of 40 points. ICU is one of yours',
    'Shift: 0 of 25 points. Days; you chose nights',
    'Distance: 25 of 25 points. About 5 mi, within your 30',
    'Recency: 10 of 10 points. Posted 2 days ago',
  ]) {
    await expect(page.getByRole('group', { name })).toBeVisible();
  }
  await review(page, 'job-detail-score');
});

test('a job that has closed hides Apply and leaves the Feed', async ({ page, server, openAs }) => {
  const { recruiter, days } = await postJobs(server);
  await openAs(page, await server.candidate(), '/feed');
  await expect(card(page, days.title)).toBeVisible();
  await recruiter.patch(`/jobs/${days.id}`, { status: 'closed' }).expect(200);

  await card(page, days.title).click();
  await expect(heading(page, 'No longer open')).toBeVisible();
  await expect(button(page, `Apply to ${days.title}`)).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByText('3 matches')).toBeVisible();
  await expect(card(page, days.title)).toBeHidden();
});

test('"Not for me" hides a job, and Undo brings it back', async ({ page, server, openAs }) => {
  const { best } = await postJobs(server);
  await openAs(page, await server.candidate(), '/feed');
  const hide = async () => {
    await card(page, best.title).click();
    await button(page, 'Not for me').click();
    await expect(page.getByText('3 matches')).toBeVisible();
  };

  await hide();
  await button(page, 'Undo').click();
  await expect(card(page, best.title)).toBeVisible();

  await hide();
  await button(page, 'Check for new jobs').click();
  await expect(page.getByText('Your brief is up to date.')).toBeVisible();
  await expect(card(page, best.title)).toBeHidden();

  await page.goto(`/app/jobs/${best.id}`);
  await button(page, 'Unhide').click();
  await button(page, 'Back').click();
  await expect(card(page, best.title)).toBeVisible();
});

test('saving shows on the card and in the job, and a failed save is taken back', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const { best } = await postJobs(server);
  const nurse = await server.candidate();
  const savedIds = async () => (await nurse.get('/saved-job-ids')).body.items;
  await openAs(page, nurse, '/feed');

  await button(page, /^Save ICU Registered/).click();
  await expect.poll(savedIds).toEqual([best.id]);
  await card(page, best.title).click();
  await expect(heading(page, 'Why this matches')).toBeVisible();
  await button(page, /^Unsave ICU Registered/).click();
  await expect.poll(savedIds).toEqual([]);

  await context.setOffline(true);
  await button(page, /^Save ICU Registered/).click();
  await expect(page.getByRole('alert')).toContainText(/offline|connection/i);
  await expect(button(page, /^Save ICU Registered/)).toBeVisible();
});

test('an empty brief offers changes that fill it in one tap', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  await server.postJob(recruiter, { title: 'ER Days', specialty: 'emergency', shift: 'day' });
  await server.postJob(recruiter, { title: 'NICU Days', specialty: 'nicu', shift: 'day' });
  await server.postJob(recruiter, { title: 'Travel ICU', jobType: 'travel' });
  await openAs(page, await server.candidate({ travelPref: 'local_only' }), '/feed');

  await expect(heading(page, 'No matches today.')).toBeVisible();
  await expect(button(page, /: \d more/)).toHaveCount(3);
  await review(page, 'feed-empty');

  await button(page, 'Add day shifts: 2 more').click();
  await expect(cards(page)).toHaveCount(2);
  await expect(button(page, /: \d more/)).toHaveText([/Include travel jobs: 1 more/]);
  await button(page, 'Undo').click();

  await button(page, 'Widen preferences').click();
  await page.getByRole('radio', { name: 'Travel only' }).click();
  await page.getByRole('checkbox', { name: 'NICU' }).click();
  await button(page, /^Save/).click();
  await expect(card(page, 'Travel ICU')).toBeVisible();
  await expect(card(page, 'NICU Days')).toContainText('outside your travel-only preference');
});

test('offline, a cold start shows the last brief, but never to another account', async ({
  page,
  server,
  openAs,
  signIn,
}) => {
  const { days } = await postJobs(server);
  await openAs(page, await server.candidate(), '/feed');
  await expect(card(page, days.title)).toBeVisible();
  const stored = () => page.evaluate(() => localStorage.getItem('query-cache'));
  await expect.poll(stored).toContain(days.id);

  // A phone has the app itself on board, so only the API goes away.
  const isApi = ({ pathname }: URL) => !pathname.startsWith('/app');
  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(page.getByText('This is your saved brief from Wed, Jan 6.')).toBeVisible();
  await review(page, 'feed-offline');
  await card(page, days.title).click();
  await button(page, /Why this matches/).click();
  await expect(page.getByText('Days; you chose nights')).toBeVisible();
  await expect(page.getByText('Three 12-hour shifts a week')).toBeVisible();

  // The first account's session ends without a sign-out, and the second one's brief never arrives.
  await server.ctx.db('sessions').delete();
  await page.unroute(isApi);
  await page.route(`${server.url}/feed`, (route) => route.abort());
  await page.goto('/app/feed');
  await signIn(page, (await server.candidate()).email);
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(cards(page)).toHaveCount(0);
  expect(await stored()).not.toContain(days.id);
});

test('a warm start draws the brief while every request is still waiting', async ({
  page,
  server,
  openAs,
}) => {
  const { best } = await postJobs(server);
  await openAs(page, await server.candidate(), '/feed');
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('query-cache')))
    .toContain(best.id);

  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    () => undefined,
  );
  await page.reload();
  await card(page, best.title).click();
  await expect(heading(page, 'Why this matches')).toBeVisible();
});

test('long names are shown in full on a narrow phone', async ({ page, server, openAs }) => {
  const title =
    'Registered Nurse II, Cardiothoracic and Neurosurgical Intensive Care, Weekend Program';
  const facility = 'Saint Bartholomew Regional Medical Center and Children’s Hospital';
  const pay = { payMin: 128_500.5, payMax: 172_250.75, payUnit: 'year' } as const;
  await server.postJob(await server.recruiter(), { title, facility, unit: facility, ...pay });
  await openAs(page, await server.candidate(), '/feed');

  await expect(card(page, title)).toBeVisible();
  await review(page, 'feed-long');
  await card(page, title).click();
  await expect(heading(page, 'Why this matches')).toBeVisible();
  await expect(heading(page, 'About the role').locator('..')).toContainText(title + facility);
  await screenshot(page, 'job-long');
  await expectNothingCutOff(page, { mayTruncate: /^(Registered Nurse II|Saint Bartholomew.*CA)/ });
});

test('an empty brief speaks of no license to a role without one, and leads to search', async ({
  page,
  server,
  openAs,
}) => {
  const role = {
    profession: 'medical_assistant',
    specialty: 'front_office',
    shift: 'day',
  } as const;
  await server.postJob(await server.recruiter(), role);
  const assistant = await server.candidate({
    profession: 'medical_assistant',
    specialties: ['general'],
  });
  await openAs(page, assistant, '/feed');
  await expect(page.getByText('No open job matches your states and preferences')).toBeVisible();
  await button(page, 'Search all jobs').click();
  await expect(page).toHaveURL(/\/app\/discover$/);
});
