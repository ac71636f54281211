import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { REPOSITORY } from '../../server/src/testing/server-process';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
  type TestUser,
} from '../../server/src/testing/test-server';
import { openSignedIn, signInThroughScreens } from './session';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** One per test: a brief or a search reads every job, so a shared one would couple the tests. */
  server: TestServer;
  /** A page in a second browser context, for a second person. */
  otherPage: Page;
  signIn: (page: Page, email: string) => Promise<void>;
  /** Opens the app at a path such as `/feed`, already signed in. */
  openAs: (page: Page, user: TestUser, path?: string) => Promise<void>;
}

/** Its pages start at the server's time, and an uncaught error in one of them fails the test. */
async function supervise(
  context: BrowserContext,
  { now }: TestServerOptions,
  run: () => Promise<void>,
) {
  if (now) await context.clock.setSystemTime(now);
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack ?? String(event.error())));
  // React reports an error that a boundary caught only to the console, with its stack.
  context.on('console', (message) => {
    if (message.type() === 'error' && /\n\s+at /.test(message.text())) errors.push(message.text());
  });
  await run();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, use) => {
    const env = { WEB_DIR: `${REPOSITORY}dist/web`, ...serverOptions.env };
    const server = await startTestServer({ background: true, ...serverOptions, env });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  context: ({ context, serverOptions }, use) =>
    supervise(context, serverOptions, () => use(context)),

  // It names `baseURL` so that the server outlives the page.
  otherPage: async ({ browser, baseURL, serverOptions }, use) => {
    const context = await browser.newContext({ baseURL });
    try {
      await supervise(context, serverOptions, async () => use(await context.newPage()));
    } finally {
      await context.close();
    }
  },

  signIn: ({ server }, use) => use((page, email) => signInThroughScreens(page, server, email)),

  openAs: ({ server }, use) => use((page, user, path) => openSignedIn(page, server, user, path)),
});

export { expect };
