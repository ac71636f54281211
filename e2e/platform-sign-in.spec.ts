import { startIssuer, type TestIssuer } from '../server/src/testing/issuer';
import { expect, test as base } from './support/fixtures';
import { review } from './support/screens';
import { screenshot } from './support/screenshot';

const test = base.extend<{ issuer: TestIssuer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  issuer: async ({}, use) => {
    const issuer = await startIssuer();
    await use(issuer);
    await issuer.stop();
  },
  serverOptions: ({ issuer }, use) =>
    use({ env: { OIDC_ISSUERS: JSON.stringify([issuer.setting]) } }),
});

const BUTTON = { name: 'Continue with Harbor ID' };

test('a new nurse signs in at the issuer and starts onboarding', async ({ page, issuer }) => {
  issuer.signsIn({ email: 'dana@example.com', email_verified: true });
  await page.goto('/app/');
  await expect(page.getByRole('button', BUTTON)).toBeVisible();
  await review(page, 'sign-in-platform');

  await page.getByRole('button', BUTTON).click();
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await expect.poll(() => page.context().pages()).toHaveLength(1);
});

test('a verified email opens its account at the waiting link', async ({ page, server, issuer }) => {
  const job = await server.postJob(await server.recruiter());
  issuer.signsIn({ email: (await server.candidate()).email, email_verified: true });
  await page.goto(`/app/jobs/${job.id}`);
  await page.getByRole('button', BUTTON).click();
  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});

test('an unverified email is refused with a way forward', async ({ page, issuer }) => {
  issuer.signsIn({ email: 'dana@example.com', email_verified: 'false' });
  await page.goto('/app/');
  await page.getByRole('button', BUTTON).click();
  await expect(page.getByText(/Harbor ID has not verified your email/).first()).toBeVisible();
  await screenshot(page, 'sign-in-platform-refused');
});
