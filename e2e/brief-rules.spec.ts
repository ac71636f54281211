import type { TestServer } from '../server/src/testing/test-server';
import { card, cards } from './support/feed';
import { expect, test } from './support/fixtures';
import { button, heading, review, shown, textbox, toggle } from './support/screens';

test.use({ serverOptions: { now: '2027-01-06T20:00:00Z' } });

async function postJobs(server: TestServer) {
  const recruiter = await server.recruiter();
  const ivermont = { facility: 'Ivermont General Hospital' };
  const post = (title: string, job = {}) => server.postJob(recruiter, { title, ...job });
  await post('Far Nurse', { city: 'Fresno' });
  await post('Supervisor', { level: 'leadership' });
  await post('Low Pay', { payMin: 40, payMax: 50 });
  await post('Per Diem', { jobType: 'per_diem' });
  await post('Ivermont Nurse', ivermont);
  return post('Manager', { ...ivermont, level: 'leadership', jobType: 'per_diem' });
}

test('"Fewer like it" sets rules by their true counts, and Undo takes all back', async ({
  page,
  server,
  openAs,
}) => {
  const job = await postJobs(server);
  await openAs(page, await server.candidate(), `/jobs/${job.id}`);
  await button(page, 'Not for me').click();
  await expect(shown(page, '5 matches')).toBeVisible();
  await review(page, 'hidden-toast');
  await button(page, 'Fewer like it').click();

  await expect(heading(page, 'Hidden from your briefs')).toBeVisible();
  await expect(toggle(page, 'Too far')).toContainText(
    'Only within my 30 miles, or travel jobs · hides 1',
  );
  await expect(toggle(page, 'This employer')).toContainText('Ivermont General Hospital · hides 1');
  await toggle(page, 'This employer').click();
  await review(page, 'fewer-like-it');
  for (const rule of ['Too far', 'Leadership roles', 'Per diem jobs']) {
    await toggle(page, rule).click();
  }
  await expect(shown(page, 'Jan 6 · 1 match')).toBeVisible();

  await button(page, /Pay is too low/).click();
  await textbox(page, 'Dollars per hour').fill('lots');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter an amount above 0.')).toBeVisible();
  await review(page, 'minimum-pay');
  await textbox(page, 'Dollars per hour').fill('$60');
  await button(page, 'Save').click();
  await expect(button(page, /Pay is too low/)).toContainText('At least $60/hr · hides 1');

  await button(page, 'Undo').click();
  await expect(shown(page, '6 matches')).toBeVisible();
  await expect(button(page, 'Rules')).toBeVisible();
});

test('Undo also takes back a rule that is still being saved', async ({ page, server, openAs }) => {
  const [job, nurse] = [await postJobs(server), await server.candidate()];
  await openAs(page, nurse, `/jobs/${job.id}`);
  await button(page, 'Not for me').click();
  await button(page, 'Fewer like it').click();

  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/profile', (route) => held.then(() => route.continue()));
  await toggle(page, 'This employer').click();
  await button(page, 'Undo').click();
  release();

  await expect(heading(page, 'Hidden from your briefs')).toBeHidden();
  expect((await nurse.get('/me')).body.profile.briefRules.hiddenEmployers).toEqual([]);
});

test('one screen lists all that is hidden, and restores it', async ({ page, server, openAs }) => {
  const job = await postJobs(server);
  const nurse = await server.candidate({
    briefRules: {
      ...{ minPay: { hour: 60 }, withinCommute: true, hiddenEmployers: [job.facility] },
      ...{ hiddenJobTypes: ['per_diem'], hiddenLevels: ['leadership'] },
    },
  });
  await nurse.put(`/hidden-jobs/${job.id}`).expect(204);
  await openAs(page, nurse, '/feed');
  await expect(heading(page, 'No matches left')).toBeVisible();
  await expect(button(page, '5 rules')).toBeVisible();
  await review(page, 'feed-all-hidden');

  await button(page, 'See what is hidden').click();
  await expect(toggle(page, 'Hide far jobs')).toContainText('hides 1');
  await review(page, 'brief-rules');
  await button(page, /Pay per hour/).click();
  await button(page, 'No minimum').click();
  for (const rule of ['Hide far jobs', 'Per diem jobs', 'Leadership roles']) {
    await toggle(page, rule).click();
  }
  await button(page, 'Restore Manager').scrollIntoViewIfNeeded();
  await review(page, 'brief-rules-hidden');
  await button(page, 'Restore Ivermont General Hospital').click();
  await button(page, 'Restore Manager').click();
  await expect(shown(page, /^None\./)).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, '6 matches')).toBeVisible();
});

test('Preferences leads to the rules, where a failed change is taken back', async ({
  page,
  context,
  server,
  openAs,
}) => {
  await openAs(page, await server.candidate(), '/preferences');
  await button(page, /Brief rules/).click();
  await expect(toggle(page, 'Contract jobs')).toContainText('Hides none');
  await context.setOffline(true);
  await toggle(page, 'Contract jobs').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(toggle(page, 'Contract jobs')).not.toBeChecked();
});

for (const [answer, left] of [
  ['Hide far jobs', 1],
  ['Keep them', 2],
] as const) {
  test(`"Local only" offers the commute rule once: ${answer}`, async ({ page, server, openAs }) => {
    const recruiter = await server.recruiter();
    await server.postJob(recruiter, { title: 'Near' });
    await server.postJob(recruiter, { title: 'Far', city: 'Fresno' });
    const nurse = await server.candidate({ travelPref: 'local_only' });
    await openAs(page, nurse, '/feed');
    await expect(shown(page, '1 job here is beyond your 30 miles.')).toBeVisible();
    await review(page, 'commute-offer');

    await button(page, answer).click();
    await expect
      .poll(async () => (await nurse.get('/me')).body.profile.briefRules)
      .toHaveProperty('withinCommute');
    await page.reload();
    await expect(card(page, 'Near')).toBeVisible();
    await expect(cards(page)).toHaveCount(left);
    await expect(button(page, answer)).toBeHidden();
  });
}
