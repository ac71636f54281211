import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { button, heading, review } from './support/screens';

const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

async function addState(page: Page, search: string, name: string) {
  await button(page, /^License states/).click();
  await page.getByRole('searchbox').fill(search);
  await checkbox(page, name).click();
  await button(page, 'Done').click();
}

test('check 1: a new RN onboards with CA, ICU and nights, and gets only CA RN jobs', async ({
  page,
  server,
  signIn,
}) => {
  const recruiter = await server.recruiter();
  await server.postJob(recruiter, { title: 'Night ICU nurse in Berkeley' });
  await server.postJob(recruiter, { title: 'Night ICU nurse in Reno', city: 'Reno', state: 'NV' });
  await server.postJob(recruiter, { title: 'Night ICU LVN', profession: 'lpn' });

  await signIn(page, 'new.nurse@example.com');
  await button(page, 'Continue').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await review(page, 'onboarding-role');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Reyes');
  await button(page, 'Role').click();
  await page.getByRole('searchbox').fill('rn');
  await review(page, 'onboarding-picker');
  await page.getByRole('radio', { name: 'Registered nurse' }).click();
  await button(page, 'Continue').click();

  await addState(page, 'ca', 'California');
  await button(page, 'Continue').click();
  await checkbox(page, 'ICU').click();
  await review(page, 'onboarding-specialties');
  await button(page, 'Back').click();
  await expect(button(page, 'License states: California')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(checkbox(page, 'ICU')).toBeChecked();
  await button(page, 'Continue').click();

  await checkbox(page, 'Nights').press('Space');
  await button(page, /^Home city/).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('Portland');
  await expect(button(page, 'Portland, OR')).toBeVisible();
  await expect(button(page, 'Portland, ME')).toBeVisible();
  await page.getByRole('searchbox').fill('94607');
  await button(page, 'Oakland, CA').click();
  await review(page, 'onboarding-work');
  await button(page, 'Finish').click();

  await expect(page.getByText('Night ICU nurse in Berkeley')).toBeVisible();
  await expect(page.getByText(/^Night ICU/)).toHaveCount(1);
  await expect(page).toHaveURL(/\/app\/feed$/);

  const me = await (await server.sessionFor('new.nurse@example.com')).get('/me').expect(200);
  expect(me.body).toMatchObject({
    user: { timeZone: 'America/Los_Angeles' },
    profile: { displayName: 'Dana Reyes', homeCity: 'Oakland, CA', shifts: ['night'] },
  });
});

test('a wrong code is refused with its reason, and a resent one signs in', async ({
  page,
  server,
}) => {
  const { email } = await server.candidate();
  await page.goto('/app/preferences');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await review(page, 'sign-in');
  await page.getByRole('textbox', { name: 'Email' }).press('Enter');

  const code = page.getByRole('textbox', { name: 'Six-digit code' });
  await code.waitFor();
  await code.fill(server.codeFor(email) === '000000' ? '111111' : '000000');
  await code.press('Enter');
  await expect(page.getByRole('alert')).toContainText('code');
  await review(page, 'sign-in-code');

  await button(page, 'Resend code').click();
  await expect(page.getByText('We sent a new code')).toBeVisible();
  await code.fill(server.codeFor(email));
  await button(page, 'Sign in').click();
  // The address that was asked for outlasts signing in.
  await expect(heading(page, 'Preferences')).toBeVisible();
});

test('the Feed follows a multistate license at once', async ({ page, server, openAs }) => {
  const job = { title: 'ICU nurse in Tucson', city: 'Tucson', state: 'AZ' } as const;
  await server.postJob(await server.recruiter(), job);
  await openAs(page, await server.candidate(), '/preferences');

  await addState(page, 'tex', 'Texas');
  await page.getByRole('switch', { name: 'Multistate license' }).click();
  await review(page, 'preferences');

  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("Can't reach the server");
  await expect(page.getByText("You're offline", { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(page.getByText(job.title)).toBeVisible();
  await expect(page.getByText("You're offline", { exact: true })).toBeHidden();
});

test("the browser's Back asks before a change is lost", async ({ page, server, openAs }) => {
  await server.postJob(await server.recruiter(), { specialty: 'nicu', shift: 'day' });
  await openAs(page, await server.candidate());
  await page.getByRole('button', { name: /Widen preferences/ }).click();
  await checkbox(page, 'Days').click();

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(checkbox(page, 'Days')).toBeChecked();
  await expect(page).toHaveURL(/\/app\/preferences$/);

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/feed$/);
});

test('Escape and the scrim close a sheet and drop its draft', async ({ page, server, openAs }) => {
  await openAs(page, await server.candidate(), '/preferences');
  for (const dismiss of [() => page.keyboard.press('Escape'), () => page.mouse.click(195, 8)]) {
    await button(page, /^License states/).click();
    await checkbox(page, 'Alaska').click();
    await dismiss();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, 'License states: California')).toBeFocused();
  }
});

test('a session that the server has ended leads back to sign-in', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.candidate();
  await openAs(page, user);
  await expect(page.getByRole('tab', { name: 'Feed' })).toBeVisible();
  // With the app still open, a request under way could be the one to learn of it.
  await page.goto('/health');
  await user.post('/auth/sign-out').expect(204);
  await page.goto('/app/');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
});

test("the browser's Back steps back through onboarding, and no step outlasts it", async ({
  page,
  signIn,
}) => {
  await signIn(page, 'new.nurse@example.com');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Dana Reyes');
  await button(page, 'Role').click();
  await page.getByRole('radio', { name: 'Registered nurse' }).click();
  await button(page, 'Continue').click();
  await addState(page, 'ca', 'California');
  await button(page, 'Continue').click();
  await checkbox(page, 'ICU').click();

  await page.goBack();
  await expect(button(page, 'License states: California')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Dana Reyes');

  for (const next of ['Where you work', 'What you do', 'How you work']) {
    await button(page, 'Continue').click();
    await expect(heading(page, next)).toBeVisible();
  }
  await checkbox(page, 'Nights').click();
  await button(page, 'Finish').click();
  await expect(heading(page, 'Your brief')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('about:blank');
});

test('on a small phone, signing in needs no scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto('/app/');
  await page.getByRole('textbox', { name: 'Email' }).fill('a.nurse@example.com');
  await button(page, 'Send code').click();
  await expect(button(page, 'Resend code')).toBeInViewport({ ratio: 1 });
});
