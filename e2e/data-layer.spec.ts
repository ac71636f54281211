import { DAY_MS } from '@hjs/domain/rules/calendar';
import type { Locator, Page } from '@playwright/test';
import {
  applicationsOf,
  applyTo,
  giveCredential,
  giveResume,
} from '../server/src/testing/applying';
import { pdfOf } from '../server/src/testing/files';
import { choosePdf } from './support/applying';
import { acquaintances, composer } from './support/chat';
import { expect, test } from './support/fixtures';
import { button, heading, shown, textbox, toggle } from './support/screens';
import { screenshot } from './support/screenshot';

const TITLE = 'ICU Registered Nurse';
const card = (page: Page, title = TITLE) => button(page, new RegExp(`^${title}\\.`));
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const profileOf = async (nurse) => (await nurse.get('/me')).body.profile;
const stored = (page: Page) => page.evaluate(() => localStorage.getItem('query-cache'));

async function setUp(server) {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  return { recruiter, nurse, job: await server.postJob(recruiter) };
}

async function chooseRole(page: Page, name: string) {
  await button(page, /^Role/).click();
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Resolves once the app's socket has signed in. Call it before the page opens. */
const connected = (page: Page) =>
  new Promise((resolve) => page.on('websocket', (socket) => socket.on('framereceived', resolve)));

/** Cuts off the API but not the app's own files, which a phone has installed. */
const cutOffApi = (page: Page) =>
  page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );

/** The next write to this address reaches the server, and its answer never comes back. */
async function loseAnswer(page: Page, address: string, andThen?: () => Promise<unknown>) {
  let lost = false;
  await page.route(address, async (route) => {
    if (lost || route.request().method() === 'GET') return route.fallback();
    lost = true;
    await route.fetch();
    await andThen?.();
    await route.abort();
  });
}

/** Two taps on one spot, whatever is there by the second. */
const doubleTap = (control: Locator) => control.dblclick({ delay: 40 });

test.describe('stale lists', () => {
  test('Discover and Saved follow on focus', async ({ page, server, openAs }) => {
    const { recruiter, nurse, job } = await setUp(server);
    await nurse.put(`/saved-jobs/${job.id}`).expect(204);
    await openAs(page, nurse, '/discover');
    await button(page, 'Saved').click();
    await expect(heading(page, 'Saved')).toBeVisible();
    await expect(shown(page, '–$96/hr')).toBeVisible();

    await recruiter.patch(`/jobs/${job.id}`, { payMax: 90 }).expect(200);
    await button(page, 'Back').click();
    await expect(shown(page, '–$90/hr')).toBeVisible();

    await recruiter.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);
    await button(page, 'Saved').click();
    await expect(card(page)).toContainText('Closed');
    await expect(button(page, `Apply to ${TITLE}`)).toBeHidden();
  });

  test('what Job Detail learns, every list shows', async ({ page, server, openAs }) => {
    const { recruiter, nurse, job } = await setUp(server);
    await openAs(page, nurse, '/feed');
    await expect(card(page)).toBeVisible();
    await tab(page, 'Discover').click();
    await expect(page.getByText('–$96/hr')).toHaveCount(2);

    await recruiter.patch(`/jobs/${job.id}`, { payMax: 90 }).expect(200);
    await card(page).click();
    await expect(heading(page, 'About the role')).toBeVisible();
    await cutOffApi(page);
    await expect(page.getByText('–$96/hr')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(page.getByText('–$90/hr')).toHaveCount(2);
  });

  test('open screens follow the other side', async ({ page, otherPage, server, openAs }) => {
    const { recruiter, nurse, job } = await setUp(server);
    await giveResume(nurse, 'Dana Reyes.pdf');
    const { id } = await applyTo(nurse, job.id, {
      includeResume: true,
      sharedCredentialIds: [await giveCredential(nurse)],
    });
    await nurse.patch('/notification-settings', { kinds: { application: false } }).expect(200);
    const sockets = [connected(page), connected(otherPage)];
    await openAs(page, nurse, `/applications/${id}`);
    await openAs(otherPage, recruiter, '/recruiter/applicants');
    const number = otherPage.getByText('No. 00224471');
    await expect(number).toBeVisible();
    await expect(button(page, 'Delete application')).toBeVisible();
    await Promise.all(sockets);

    await recruiter.patch(`/applications/${id}`, { status: 'offer' }).expect(200);
    await expect(page.getByText('by the recruiter')).toBeVisible();

    await nurse.patch('/profile', { visibility: { credentials: false } }).expect(200);
    await expect(number).toBeHidden();
    await nurse.patch('/profile', { visibility: { credentials: true } }).expect(200);
    await expect(number).toBeVisible();
    await nurse.patch(`/applications/${id}`, { status: 'withdrawn' }).expect(200);
    await expect(number).toBeHidden();
    expect(await stored(otherPage)).not.toContain('Dana Reyes');
  });
});

test.describe('overwrites', () => {
  test('Preferences opens fresh and sends only the change', async ({ page, server, openAs }) => {
    const nurse = await server.candidate();
    await openAs(page, nurse, '/profile');
    await expect(heading(page, 'Profile')).toBeVisible();
    await nurse.patch('/profile', { shifts: ['day'] }).expect(200);
    await button(page, /^Specialties and preferences/).click();
    await expect(checkbox(page, 'Days')).toBeChecked();

    await nurse.patch('/profile', { specialties: ['nicu'] }).expect(200);
    await textbox(page, /^Longest commute/).fill('12');
    await button(page, 'Save').click();
    await expect(shown(page, 'Preferences saved')).toBeVisible();
    expect(await profileOf(nurse)).toMatchObject({ specialties: ['nicu'], maxCommuteMiles: 12 });
  });

  test('so does an application', async ({ page, server, openAs }) => {
    const nurse = await server.candidate();
    const input = { externalTitle: 'PACU RN', externalEmployer: 'Mercy', appliedAt: '2024-01-02' };
    const path = `/applications/${(await nurse.post('/applications/external', input)).body.id}`;
    await openAs(page, nurse, path);
    await expect(button(page, 'Edit details')).toBeVisible();
    await nurse.patch(path, { notes: 'Called Sam' }).expect(200);
    await button(page, 'Edit details').click();
    await expect(textbox(page, /^Notes/)).toHaveValue('Called Sam');

    await nurse.patch(path, { notes: 'Sam called back' }).expect(200);
    await textbox(page, 'Job title').fill('Pre-op RN');
    await button(page, 'Save').click();
    await expect(heading(page, 'Pre-op RN')).toBeVisible();
    expect(await applicationsOf(nurse)).toMatchObject([{ notes: 'Sam called back' }]);
  });
});

test.describe('lost responses', () => {
  test('sending, deleting and accepting end as they did', async ({ page, server, openAs }) => {
    const { recruiter, nurse } = await setUp(server);
    await loseAnswer(page, `${server.url}/applications`);
    await loseAnswer(page, `${server.url}/applications/*`);
    await loseAnswer(page, '**/accept');
    await openAs(page, nurse, '/feed');
    await button(page, `Apply to ${TITLE}`).click();
    await button(page, 'Send application').click();
    await expect(button(page, 'Back to your brief')).toBeVisible();

    await button(page, new RegExp(`${TITLE}.*Applied`)).click();
    await button(page, 'Delete application').click();
    await button(page, 'Delete').click();
    await expect(heading(page, 'Deleted · 1')).toBeVisible();
    await expect(button(page, new RegExp(`${TITLE}.*Applied`))).toBeHidden();

    const { token } = (await recruiter.post('/invites', { email: nurse.email })).body;
    await page.goto(`/app/invite/${token}`);
    await expect(composer(page)).toBeVisible();
  });

  test('a switch admits doubt, then shows the truth', async ({ page, server, openAs }) => {
    const nurse = await server.candidate({ visibility: { resume: false } });
    await loseAnswer(page, `${server.url}/profile`, () => cutOffApi(page));
    await openAs(page, nurse, '/profile');
    await toggle(page, 'Resume').click();
    await expect(shown(page, 'may or may not be saved')).toBeVisible();
    await screenshot(page, 'unconfirmed-save');
    await expect(shown(page, "You're offline")).toBeVisible();

    await page.unrouteAll({ behavior: 'wait' });
    await expect(toggle(page, 'Resume')).toBeChecked();
  });
});

test.describe('errors out of sight', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('onboarding scrolls to its error', async ({ page, signIn }) => {
    await signIn(page, 'new.nurse@example.com');
    await textbox(page, 'Your name').fill('Dana Reyes');
    await chooseRole(page, 'Registered nurse');
    await button(page, 'Continue').click();
    await button(page, /^License states/).click();
    await checkbox(page, 'Alaska').click();
    await button(page, 'Done').click();
    await doubleTap(button(page, 'Continue'));
    const error = shown(page, 'Choose at least one specialty.');
    await expect(heading(page, 'What you do')).toBeVisible();
    await expect(error).toBeHidden();

    await button(page, 'Continue').click();
    await expect(error).toBeInViewport({ ratio: 1 });
    await screenshot(page, 'onboarding-error');
    await checkbox(page, 'ICU').click();
    await expect(error).toBeHidden();
  });

  test('Preferences does, and a role that returns has its specialties', async ({
    page,
    server,
    openAs,
  }) => {
    await openAs(page, await server.candidate(), '/preferences');
    await chooseRole(page, 'Physical therapist');
    await checkbox(page, 'Days').click();
    await button(page, 'Save').click();
    const error = shown(page, 'Choose at least one specialty.');
    await expect(error).toBeInViewport({ ratio: 1 });

    await chooseRole(page, 'Registered nurse');
    await expect(checkbox(page, 'ICU')).toBeChecked();
    await expect(error).toBeHidden();
  });

  test('a range is corrected at either end', async ({ page, server, openAs }) => {
    const { recruiter, job } = await setUp(server);
    await openAs(page, recruiter, `/recruiter/jobs/${job.id}/edit`);
    await textbox(page, /^Minimum pay/).fill('200');
    await textbox(page, 'Job title').fill('Charge Nurse');
    await button(page, 'Save').click();
    const error = shown(page, 'The maximum cannot be below the minimum.');
    await expect(error).toBeInViewport({ ratio: 1 });
    await textbox(page, /^Minimum pay/).fill('20');
    await expect(error).toBeHidden();
  });
});

test.describe('double taps', () => {
  test('one bookmark goes, and Undo brings it back', async ({ page, server, openAs }) => {
    const { recruiter, nurse, job } = await setUp(server);
    const other = await server.postJob(recruiter, { title: 'NICU Nurse' });
    for (const { id } of [job, other]) await nurse.put(`/saved-jobs/${id}`).expect(204);
    await openAs(page, nurse, '/saved');
    await doubleTap(button(page, 'Unsave NICU Nurse'));
    await expect(card(page, 'NICU Nurse')).toBeHidden();
    expect((await nurse.get('/saved-jobs')).body.items).toMatchObject([{ job: { id: job.id } }]);

    await button(page, 'Undo').click();
    await expect(card(page, 'NICU Nurse')).toBeVisible();
  });

  test('Apply opens its sheet and nothing more', async ({ page, server, openAs }) => {
    const { nurse } = await setUp(server);
    await openAs(page, nurse, '/feed');
    for (const next of [card(page), button(page, 'Back')]) {
      await doubleTap(button(page, `Apply to ${TITLE}`));
      await button(page, 'Send application').click({ trial: true });
      await button(page, 'Close').click();
      await next.click();
    }
    expect(await applicationsOf(nurse)).toEqual([]);
  });
});

test('an offline start shows what was last seen, and no secret is stored', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse, job, path } = await acquaintances(server);
  const credentialIds = [await giveCredential(nurse)];
  const { id } = await applyTo(nurse, job.id, { sharedCredentialIds: credentialIds });
  const startsAt = new Date(Date.now() + DAY_MS).toISOString();
  await nurse.post(`/applications/${id}/interviews`, { startsAt, type: 'onsite' }).expect(201);
  await nurse.patch(`/applications/${id}`, { notes: 'Park on level 3' }).expect(200);
  await nurse.put(`/saved-jobs/${job.id}`).expect(204);
  const { url } = (await nurse.post('/share-links', { credentialIds })).body;

  await openAs(page, nurse, `/credentials/${credentialIds[0]}/edit`);
  await expect(textbox(page, /^Number/)).toHaveValue('00224471');
  await expect.poll(() => stored(page)).toContain('Park on level 3');
  await page.goto('/app/saved');
  await expect.poll(() => stored(page)).toContain('["saved-jobs","list"]');
  await page.goto(`/app${path}`);
  await composer(page).fill(`My card: ${url}`);
  await button(page, 'Send').click();
  await expect.poll(() => stored(page)).toContain('My card: ');
  expect(await stored(page)).not.toMatch(new RegExp(`00224471|${url.slice(-22)}|${nurse.token}`));

  await cutOffApi(page);
  await page.goto('/app/tracker');
  await page.getByRole('region', { name: 'Upcoming' }).getByText(TITLE).click();
  await expect(shown(page, 'Park on level 3')).toBeVisible();
  await page.goto('/app/saved');
  await card(page).click();
  await expect(heading(page, 'About the role')).toBeVisible();
  await page.goto(`/app${path}`);
  await expect(shown(page, 'My card: [link hidden offline]')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await expect(page.getByRole('link', { name: url })).toBeVisible();
});

test.describe('silent loss', () => {
  test('a resume upload finishes after Profile is left', async ({ page, server, openAs }) => {
    const nurse = await server.candidate();
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route(`${server.url}/files`, (route) => held.then(() => route.continue()));
    await openAs(page, nurse, '/profile');
    await choosePdf(page, 'Choose file', 'resume.pdf', pdfOf());
    await expect(button(page, 'Cancel upload')).toBeVisible();
    await button(page, 'Back').click();
    await expect(tab(page, 'Feed')).toBeVisible();

    release();
    await expect(shown(page, 'resume.pdf uploaded')).toBeVisible();
    expect((await profileOf(nurse)).resumeFileId).not.toBeNull();
  });

  test('a look at month and year keeps the day', async ({ page, server, openAs }) => {
    const nurse = await server.candidate();
    const id = await giveCredential(nurse, { expiresOn: '2099-07-14' });
    await openAs(page, nurse, `/credentials/${id}/edit`);
    await button(page, 'Month and year only').click();
    await expect(shown(page, 'Stays Jul 14, 2099')).toBeVisible();
    await button(page, 'Exact day').click();
    await expect(page.getByLabel('Expiry date')).toHaveValue('2099-07-14');
  });
});

test('a device registers where the browser has no randomUUID, as on plain HTTP', async ({
  page,
  server,
  openAs,
}) => {
  await page.addInitScript(() => delete Crypto.prototype.randomUUID);
  const registered = page.waitForResponse('**/device-tokens');
  await openAs(page, await server.candidate());
  expect((await registered).ok()).toBe(true);
});
