import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumLaunchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  retries: 0,
  forbidOnly: true,
  // A worker's server and browser mostly take turns, so each keeps about one core busy.
  workers: Math.min(availableParallelism(), 6),
  fullyParallel: true,
  // These only catch a hang: no test may depend on the speed of the machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
