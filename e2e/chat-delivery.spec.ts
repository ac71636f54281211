import type { Page } from '@playwright/test';
import { connectChat } from '../server/src/testing/chat-socket';
import { acquaintances, composer, storedTexts, unreliableLine, write } from './support/chat';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { screenshot } from './support/screenshot';

const pending = (page: Page) => page.getByText('Pending', { exact: true });
const delivered = (page: Page) => page.getByText(/· (Sent|Read)$/);

/** Top to bottom. The list is inverted, so the page holds them newest first. */
const shown = async (page: Page) => (await page.getByText(/^#\d$/).allTextContents()).reverse();

test('check 10: a message written offline is pending, and goes out once', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const { recruiter, nurse, path } = await acquaintances(server);
  await openAs(otherPage, recruiter, path);
  await openAs(page, nurse, path);
  await composer(page).waitFor();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await write(page, '#1');
  await expect(pending(page)).toBeVisible();
  await write(otherPage, '#0');
  await expect.poll(() => storedTexts(nurse, path)).toEqual(['#0']);
  await screenshot(page, 'conversation-pending');

  await page.context().setOffline(false);
  await expect(delivered(page)).toHaveCount(1);
  for (const one of [page, otherPage]) await expect.poll(() => shown(one)).toEqual(['#0', '#1']);
  expect(await storedTexts(nurse, path)).toEqual(['#0', '#1']);
});

for (const [fault, directions] of [
  ['a lost ack', ['down']],
  ['a socket that dies silently', ['up', 'down']],
] as const) {
  test(`after ${fault}, every message is stored once, in order`, async ({
    page,
    server,
    openAs,
  }) => {
    const { recruiter, nurse, id, path } = await acquaintances(server);
    const line = await unreliableLine(page);
    await openAs(page, nurse, path);
    await write(page, '#1');
    await expect(delivered(page)).toHaveCount(1);

    line.lose(...directions);
    await (await connectChat(server.url, recruiter)).say(id, '#2');
    for (const text of ['#3', '#4']) await write(page, text);
    await expect(delivered(page)).toHaveCount(3);
    expect(line.sockets).toBeGreaterThan(1);
    await expect.poll(() => shown(page)).toEqual(['#1', '#2', '#3', '#4']);
    expect(await storedTexts(nurse, path)).toEqual(['#1', '#2', '#3', '#4']);
  });
}

test('queued messages survive a restart of the app', async ({ page, server, openAs }) => {
  const { nurse, path } = await acquaintances(server);
  const line = await unreliableLine(page);
  line.blocked = true;
  await openAs(page, nurse, path);
  for (const text of ['#1', '#2', '#3']) await write(page, text);
  await expect(pending(page)).toHaveCount(3);
  await page.reload();
  await write(page, '#4');
  await expect(pending(page)).toHaveCount(4);

  line.blocked = false;
  await page.reload();
  await expect(delivered(page)).toHaveCount(4);
  expect(await storedTexts(nurse, path)).toEqual(['#1', '#2', '#3', '#4']);
});

test('messages written while the server restarts arrive once, in order', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const { recruiter, nurse, path } = await acquaintances(server);
  await openAs(otherPage, recruiter, path);
  await openAs(page, nurse, path);
  await write(page, '#1');
  await expect(otherPage.getByText('#1')).toBeVisible();
  await write(page, '#2');
  await server.restart(async () => {
    for (const text of ['#3', '#4']) await write(page, text);
  });
  await expect(delivered(page)).toHaveCount(4);
  await expect.poll(() => shown(otherPage)).toEqual(['#1', '#2', '#3', '#4']);
  expect(await storedTexts(nurse, path)).toEqual(['#1', '#2', '#3', '#4']);
});

test('a refused message says why, and Retry sends it', async ({ page, server, openAs }) => {
  const { nurse, path } = await acquaintances(server);
  await openAs(page, nurse, path);
  await write(page, '#1');
  await expect(delivered(page)).toHaveCount(1);
  const { disk } = server.ctx;
  server.ctx.disk = { isLow: () => true };
  await write(page, '#2');
  await expect(page.getByRole('alert')).toHaveText(/Not sent\. The server is out of disk space/);
  await screenshot(page, 'conversation-failed');
  await expectNothingCutOff(page);

  server.ctx.disk = disk;
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(delivered(page)).toHaveCount(2);
  expect(await storedTexts(nurse, path)).toEqual(['#1', '#2']);
});
