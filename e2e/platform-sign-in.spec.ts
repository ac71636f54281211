import { newAttempt, startIssuer, type TestIssuer } from '../server/src/testing/issuer';
import { appleRules, googleRules, plainRules } from '../server/src/testing/issuer-rules';
import { expect, test as base } from './support/fixtures';
import { review } from './support/screens';
import { screenshot } from './support/screenshot';

const NAMES = ['Apple', 'Google', 'Harbor ID'] as const;

const test = base.extend<{ issuers: Record<(typeof NAMES)[number], TestIssuer> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  issuers: async ({}, use) => {
    const issuers = {
      Apple: await startIssuer(appleRules()),
      Google: await startIssuer(googleRules()),
      'Harbor ID': await startIssuer(plainRules()),
    };
    await use(issuers);
    for (const issuer of Object.values(issuers)) await issuer.stop();
  },
  // The server sends the popup back to its public address, where the app must be too.
  baseURL: ({ server }, use) => use(server.ctx.settings.publicUrl),
  serverOptions: ({ issuers }, use) => {
    const settings = Object.values(issuers).map(({ setting }) => setting);
    return use({ env: { OIDC_ISSUERS: JSON.stringify(settings) } });
  },
});

test.beforeEach(({ server, issuers }) => {
  const { publicUrl } = server.ctx.settings;
  issuers.Apple.allow(`${publicUrl}/sign-in/callback`);
  issuers.Google.allow(`${publicUrl}/sign-in/callback`);
  issuers['Harbor ID'].allow(`${publicUrl}/app/sign-in-return`);
});

const button = (name: string) => ({ name: `Continue with ${name}` });

for (const name of NAMES) {
  test(`a new nurse signs in with ${name} and starts onboarding`, async ({ page, issuers }) => {
    issuers[name].signsIn({ email: 'dana@example.com' });
    await page.goto('/app/');
    await page.getByRole('button', button(name)).click();
    await expect(page.getByText('Step 1 of 4')).toBeVisible();
    await expect.poll(() => page.context().pages()).toHaveLength(1);
  });
}

test('a verified email opens its account at the waiting link', async ({
  page,
  server,
  issuers,
}) => {
  const job = await server.postJob(await server.recruiter());
  issuers.Google.signsIn({ email: (await server.candidate()).email });
  await page.goto(`/app/jobs/${job.id}`);
  await expect(page.getByRole('button', button('Google'))).toBeVisible();
  await review(page, 'sign-in-platform');

  await page.getByRole('button', button('Google')).click();
  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});

test('an unverified email is refused with a way forward', async ({ page, issuers }) => {
  issuers.Apple.signsIn({ email: 'dana@example.com', email_verified: 'false' });
  await page.goto('/app/');
  await page.getByRole('button', button('Apple')).click();
  await expect(page.getByText(/Apple has not verified your email/).first()).toBeVisible();
  await screenshot(page, 'sign-in-platform-refused');
});

test("a stranger's sign-in link signs nobody in", async ({ page, server, issuers }) => {
  const { issuer } = issuers.Apple.setting;
  const query = { issuer, platform: 'web', state: 'theirs', ...newAttempt().shown };
  issuers.Apple.signsIn({ email: 'dana@example.com' });
  await page.goto(`/sign-in/start?${new URLSearchParams(query)}`, { waitUntil: 'commit' });
  await expect(page.getByRole('button', button('Apple'))).toBeVisible();
  expect(await server.ctx.db('users')).toEqual([]);
});
