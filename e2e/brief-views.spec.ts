import { DAY_MS, HOUR_MS } from '@hjs/domain/rules/calendar';
import type { Page } from '@playwright/test';
import { giveCredential } from '../server/src/testing/applying';
import { card, cards } from './support/feed';
import { expect, test } from './support/fixtures';
import { button, heading, review, shown } from './support/screens';

/** 00:30 in Oakland. */
const NOW = '2027-01-06T08:30:00Z';

test.use({ serverOptions: { now: NOW } });

const choice = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

test('New and All reach the matches outside the 20, and a quiet day says since when', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const nurse = await server.candidate();
  server.clock.set(new Date(Date.parse(NOW) - 2 * DAY_MS + 12 * HOUR_MS));
  for (let count = 0; count < 20; count++) {
    server.clock.advance(1000);
    await server.postJob(recruiter, { title: `ICU Nurse ${count}` });
  }
  await nurse.post('/feed/refresh').expect(200);
  server.clock.set(NOW);
  await openAs(page, nurse, '/feed');
  await expect(shown(page, 'Nothing new since Mon, Jan 4.')).toBeVisible();
  await choice(page, '0 new').click();
  await expect(heading(page, 'Nothing new since Mon, Jan 4')).toBeVisible();
  await review(page, 'feed-nothing-new');

  const weekly = { jobType: 'travel', payMin: 2900, payMax: 3200, payUnit: 'week' } as const;
  await server.postJob(recruiter, { title: 'Travel Days', shift: 'day', ...weekly });
  server.clock.advance(1000);
  await server.postJob(recruiter, { title: 'Well Paid Days', shift: 'day', payMax: 120 });
  await page.reload();
  await expect(shown(page, 'best 20 of 22 matches')).toBeVisible();
  await expect(choice(page, 'Today’s 20')).toBeChecked();
  await expect(cards(page).first()).toHaveAccessibleName(/^ICU Nurse 19\./);

  await choice(page, '2 new').click();
  await expect(cards(page)).toHaveText([/Well Paid Days.*New/, /Travel Days.*New/]);
  await review(page, 'feed-new');
  await card(page, 'Travel Days').click();
  await expect(heading(page, 'About the role')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Travel Days')).toContainText('Viewed');

  await choice(page, 'All 22').click();
  await expect(cards(page).first()).toHaveAccessibleName(/^ICU Nurse 19\./);
  for (const [order, first] of [
    ['Hourly pay', 'Well Paid Days'],
    ['Weekly pay', 'Travel Days'],
    ['Newest', 'Well Paid Days'],
  ]) {
    await choice(page, order).click();
    await expect(cards(page).first()).toContainText(first);
  }
  await review(page, 'feed-all');
});

test('a card keeps its chips on one row, and its look-alikes in the job', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const asking = (...required: string[]) => ({ requirements: { required } });
  server.clock.advance(-2 * HOUR_MS);
  const lookAlike = { title: 'ICU Nurse', hoursPerWeek: 36, ...asking('BLS', 'ACLS') };
  await server.postJob(recruiter, { ...lookAlike, payMax: 101 });
  server.clock.advance(-1000);
  await server.postJob(recruiter, lookAlike);
  await server.postJob(recruiter, lookAlike);
  await server.postJob(recruiter, {
    ...{ title: 'Travel Labor Nurse', specialty: 'labor_delivery', jobType: 'travel', weeks: 13 },
    ...asking('NRP', 'NIHSS', 'BLS'),
  });
  await server.postJob(recruiter, {
    ...{ title: 'Nurse Manager', specialty: 'case_management', city: 'San Diego' },
    ...{ shifts: ['day', 'evening', 'weekend'], level: 'leadership', ...asking('BLS') },
  });
  server.clock.set(NOW);
  const nurse = await server.candidate({
    specialties: ['icu', 'labor_delivery', 'case_management'],
  });
  for (const name of ['BLS', 'ACLS'])
    await giveCredential(nurse, { name, expiresOn: '2028-01-31' });
  await openAs(page, nurse, '/feed');

  await expect(card(page, 'ICU Nurse')).toContainText(/ICU.*Nights.*5 mi.*Has BLS, ACLS/);
  await expect(shown(page, '2 hours ago · 36 hr/wk · 3 openings')).toBeVisible();
  await expect(card(page, 'Travel Labor Nurse')).toContainText('Needs');
  await expect(shown(page, '2 hours ago · 36 hr/wk · 13 weeks')).toBeVisible();
  await expect(card(page, 'Nurse Manager')).toContainText(/Leadership role.*Days \+2.*\d+ mi/);
  const rowHeights = await page
    .getByTestId('chips')
    .evaluateAll((rows) => rows.map((row) => row.clientHeight));
  expect(rowHeights).toEqual([22, 22, 22]);
  await expect(button(page, 'Apply to Nurse Manager')).toBeInViewport({ ratio: 1 });
  await review(page, 'feed-cards');

  await card(page, 'ICU Nurse').click();
  const others = button(page, /^Posted 2 hours ago/);
  await expect(others).toHaveCount(2);
  await others.first().scrollIntoViewIfNeeded();
  await review(page, 'job-other-openings');
  await others.first().click();
  await expect(others.first()).toContainText('$78–$101/hr');
});

test('a thin brief offers the jobs nearby that state no details', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  for (let count = 0; count < 6; count++) {
    await server.postJob(recruiter, { title: `LVN ${count}`, profession: 'lpn' });
  }
  await server.ctx.db('jobs').update({ specialty: null, shifts: [] });
  await openAs(page, await server.candidate({ profession: 'lpn' }), '/feed');

  await expect(heading(page, 'Near you, details not stated')).toBeInViewport();
  await expect(button(page, /^LVN \d\. /)).toHaveCount(5);
  await expect(cards(page)).toHaveCount(0);
  await review(page, 'feed-nearby');
  await button(page, 'See all 6 near you').click();
  await expect(page).toHaveURL(/\/feed\/nearby$/);
  await expect(button(page, /^LVN \d\. /).first()).toBeVisible();
  await review(page, 'nearby');
});

test('with no open job for the role, it says so and offers to tell', async ({
  page,
  server,
  openAs,
}) => {
  await server.postJob(await server.recruiter());
  const nurse = await server.candidate({ profession: 'lpn' });
  await openAs(page, nurse, '/feed');
  await expect(heading(page, /^No open LPN.* jobs in California$/)).toBeVisible();
  await expect(button(page, 'Widen preferences')).toBeHidden();
  await review(page, 'feed-no-jobs');

  await button(page, 'Tell me when one comes').click();
  await expect(shown(page, 'You will get a notification')).toBeVisible();
  await expect
    .poll(async () => (await nurse.get('/notification-settings')).body.kinds.brief)
    .toBe(true);
});
