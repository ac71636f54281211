import { expect, test } from './fixtures';

const NOW = '2031-03-04T17:00:00Z';

test.use({ serverOptions: { now: NOW } });

test('two people get phones of their own, at the time of the server', async ({
  page,
  otherPage,
  server,
  openAs,
  signIn,
}) => {
  await openAs(page, await server.sessionFor('first@example.com'));
  await signIn(otherPage, 'second@example.com');

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await expect(otherPage.getByText('Step 1 of 4')).toBeVisible();
  expect(otherPage.viewportSize()).toEqual({ width: 390, height: 844 });
  expect(await otherPage.evaluate(() => new Date().getFullYear())).toBe(2031);
});
