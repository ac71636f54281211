import { expect, type Page } from '@playwright/test';
import type { TestServer, TestUser } from '../../server/src/testing/test-server';

/** Signs in as a user does. A page that is already in the app, say at an invite, stays there. */
export async function signInThroughScreens(page: Page, server: TestServer, email: string) {
  if (!page.url().startsWith(`${server.url}/app`)) await page.goto(`${server.url}/app/`);
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();

  const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
  await codeField.waitFor();
  await codeField.fill(server.codeFor(email.toLowerCase()));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(codeField).toBeHidden();
}

/** Writes what the app stores at sign-in: once, so that signing out and reloading behave. */
export async function openSignedIn(page: Page, server: TestServer, user: TestUser, path = '/') {
  const { role } = (await user.get('/me').expect(200)).body.user;
  // Storage belongs to an origin, and this is its lightest page.
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (session) => {
      localStorage.clear();
      localStorage.setItem('owner', session.userId);
      localStorage.setItem('secret:session', JSON.stringify(session));
      // Or the sheet that explains notifications could cover the screen after any save.
      localStorage.setItem('notifications-explained', 'yes');
    },
    { token: user.token, userId: user.id, role },
  );
  await page.goto(`${server.url}/app${path}`);
}
