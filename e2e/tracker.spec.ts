import {
  applicantsOf,
  applicationsOf,
  applyTo,
  giveCredential,
  giveResume,
  ICU_POSITION,
} from '../server/src/testing/applying';
import { expectAccessible } from './support/accessibility';
import { chooseStatus } from './support/applying';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { button, heading, review } from './support/screens';
import { screenshot } from './support/screenshot';

test.use({ serverOptions: { now: '2027-01-06T17:00:00Z' } });

const EXTERNAL = { externalTitle: 'PACU RN', externalEmployer: 'Mercy', appliedAt: '2027-01-02' };

test('check 5: an external application with an interview in 3 days is Upcoming and Interviewing', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(page, await server.candidate(), '/tracker');
  await expect(heading(page, 'No applications yet')).toBeVisible();
  await screenshot(page, 'tracker-empty');
  await button(page, 'Add external').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Enter the job title.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Job title' }).fill('PACU RN');
  await page.getByRole('textbox', { name: 'Employer' }).fill('Mercy Hospital');
  await page.getByRole('textbox', { name: 'Source' }).fill('A colleague');
  await expectAccessible(page);
  await screenshot(page, 'tracker-external');
  await button(page, 'Save').click();

  await button(page, /PACU RN.*Applied/).click();
  await button(page, 'Log interview').click();
  await page.getByLabel('Date and time').fill('2026-01-09T14:30');
  await expect(page.getByText('This time has passed')).toBeVisible();
  await page.getByLabel('Date and time').fill('2027-01-09T14:30');
  await page.getByRole('radio', { name: 'Video' }).click();
  await page.getByRole('textbox', { name: 'Location or link' }).fill('example.com/room?key=1');
  await screenshot(page, 'tracker-interview');
  await button(page, 'Save').click();
  await expect(button(page, 'Open example.com')).toBeVisible();
  await button(page, 'Back').click();

  await expect(heading(page, 'Interviewing · 1')).toBeVisible();
  await expect(page.getByRole('region', { name: 'Upcoming' })).toContainText(
    'Jan9PACU RNMercy Hospital Sat 2:30 PM · Video example.com',
  );
  await expectAccessible(page);
  await expectNothingCutOff(page);
  await screenshot(page, 'tracker');
});

test('an interview is edited and deleted, and so is its application', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  const { id } = (await nurse.post('/applications/external', EXTERNAL)).body;
  await nurse.post(`/applications/${id}/interviews`, {
    startsAt: '2027-01-08T18:00:00Z',
    type: 'phone',
  });
  await openAs(page, nurse, `/applications/${id}`);
  await button(page, /Fri 10:00 AM · Phone/).click();
  await page.getByRole('radio', { name: 'On-site' }).click();
  await button(page, 'Save').click();
  await button(page, /Fri 10:00 AM · On-site/).click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('An edit that is not saved');
  await button(page, 'Delete interview').click();
  await button(page, 'Delete').click();

  await button(page, 'Edit details').click();
  await page.getByRole('textbox', { name: 'Job title' }).fill('Pre-op RN');
  await button(page, 'Save').click();
  await expect(heading(page, 'Pre-op RN')).toBeVisible();
  await expect(button(page, /10:00 AM/)).toBeHidden();
  await button(page, 'Delete application').click();
  await button(page, 'Delete').click();
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(heading(page, 'No applications yet')).toBeVisible();
});

test('both sides share one status, and withdrawing ends what the recruiter sees', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  await nurse.post('/experiences', ICU_POSITION);
  await giveResume(nurse);
  const { id } = await applyTo(nurse, job.id, {
    includeResume: true,
    includeExperience: true,
    sharedCredentialIds: [await giveCredential(nurse, { issuer: 'American Heart Association' })],
  });
  await recruiter.patch(`/jobs/${job.id}`, { payMin: 70 });

  await openAs(otherPage, recruiter, '/recruiter/applicants');
  await expect(otherPage.getByText('No. 00224471')).toBeVisible();
  const download = otherPage.waitForEvent('download');
  await button(otherPage, 'View resume.pdf').click();
  expect((await download).suggestedFilename()).toBe('resume.pdf');
  await chooseStatus(otherPage, 'Offer');
  await expect(otherPage.getByRole('dialog')).toBeHidden();
  await expect(button(otherPage, /^Dana Reyes.*Offer/)).toBeVisible();
  await expectAccessible(otherPage);
  await expectNothingCutOff(otherPage);
  await screenshot(otherPage, 'applicants');

  await openAs(page, nurse, `/applications/${id}`);
  await expect(page.getByText('by the recruiter')).toBeVisible();
  await expect(page.getByText('Now $70–$96/hr')).toBeVisible();
  await button(page, 'Edit notes').click();
  await page.getByRole('textbox', { name: 'Notes' }).fill('Pay went down');
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await expect(page.getByText('Pay went down')).toBeVisible();
  await expectAccessible(page);
  await expectNothingCutOff(page, { mayTruncate: /Harbor General/ });
  await screenshot(page, 'application');

  await chooseStatus(page, 'Withdrawn');
  await button(page, 'Cancel').click();
  expect(await applicationsOf(nurse)).toMatchObject([{ status: 'offer' }]);
  await page.getByRole('radio', { name: 'Withdrawn' }).click();
  await button(page, 'Withdraw').click();
  await expect(page.getByText('You withdrew')).toBeVisible();

  await button(otherPage, /All applicants to this job/).click();
  await expect(heading(otherPage, job.title)).toBeVisible();
  await expect(otherPage.getByText('Withdrawn').first()).toBeAttached();
  await expect(button(otherPage, /Change status|View resume/)).toBeHidden();
  await screenshot(otherPage, 'applicants-withdrawn');

  await chooseStatus(page, 'Saved');
  await expect(page.getByText('You set this aside')).toBeVisible();
  await chooseStatus(page, 'Applied');
  await expect(heading(page, 'Share this application again?')).toBeVisible();
  expect(await applicantsOf(recruiter, job.id)).toMatchObject([{ resume: null }]);
  await button(page, 'Share again').click();
  await expect(button(otherPage, 'View resume.pdf')).toBeVisible();
});

test('a deleted application to a closed job comes back by Undo, or from Deleted', async ({
  page,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const { id } = await applyTo(nurse, job.id);
  await nurse.patch(`/applications/${id}`, { notes: 'Ask about ratios' }).expect(200);
  await recruiter.post(`/applications/${id}/invite`).expect(201);
  await recruiter.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);
  await openAs(page, nurse, '/tracker');
  const card = button(page, /\$78–\$96\/hr.*Invite waiting.*Job closed/);
  await expect(card).toBeVisible();
  await review(page, 'tracker-news');
  const remove = async () => {
    await card.click();
    await expect(page.getByText('Ask about ratios')).toBeVisible();
    await expect(page.getByText('Sent to Sam Okafor, Harbor Staffing')).toBeVisible();
    await button(page, 'Delete application').click();
    await button(page, 'Delete').click();
  };

  await remove();
  await button(page, 'Undo').click();
  await button(page, 'Restore').click();
  await remove();
  await button(page, 'Show all: Deleted').click();
  await review(page, 'tracker-deleted');
  await button(page, `Restore ${job.title}`).click();
  await button(page, 'Restore').click();
  await expect(card).toBeVisible();
});

test('hundreds of applications fold into groups and can be searched', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  const add = (externalTitle: string) =>
    nurse.post('/applications/external', { ...EXTERNAL, externalTitle });
  await nurse.patch(`/applications/${(await add('Flight Nurse')).body.id}`, { status: 'offer' });
  for (let count = 1; count <= 300; count += 1) await add(`Staff RN ${count}`).expect(201);
  await openAs(page, nurse, '/tracker');

  await expect(heading(page, 'Applied · 300')).toBeVisible();
  await screenshot(page, 'tracker-long');
  await expect(button(page, /Flight Nurse|Staff RN/).first()).toContainText('Flight Nurse');
  await button(page, 'Show all: Applied').click();
  expect(await button(page, /Staff RN/).count()).toBeLessThan(50);
  await page.getByRole('searchbox', { name: 'Search applications' }).fill('mercy 257');
  await expect(button(page, /Staff RN/)).toHaveText([/Staff RN 257/]);

  await button(page, 'Add external').click();
  await page.getByRole('textbox', { name: 'Job title' }).fill('School Nurse');
  await page.getByRole('textbox', { name: 'Employer' }).fill('Unified District');
  await page.getByRole('textbox', { name: 'Pay' }).fill('$51/hr');
  await page.getByLabel('Date applied').fill('2026-10-01');
  await button(page, 'Save').click();
  await expect(button(page, /School Nurse.*\$51\/hr/)).toBeInViewport();
});

test('an upcoming interview can be read offline, before the Tracker was ever opened', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  const { id } = await applyTo(nurse, (await server.postJob(await server.recruiter())).id);
  const interview = { startsAt: '2027-01-08T18:00:00Z', type: 'onsite', where: 'North lobby' };
  await nurse.post(`/applications/${id}/interviews`, interview).expect(201);
  await openAs(page, nurse, '/feed');
  await page.waitForFunction(() =>
    ['North lobby', 'ICU Registered Nurse'].every((part) =>
      localStorage.getItem('query-cache')?.includes(part),
    ),
  );
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Tracker' }).click();
  await expect(page.getByRole('region', { name: 'Upcoming' })).toContainText('North lobby');
});
