import type { Page } from '@playwright/test';
import { sendMessage } from '../server/src/features/conversations/service';
import { connectChat } from '../server/src/testing/chat-socket';
import { acquaintances, composer, storedTexts, unreliableLine, write } from './support/chat';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { button, review } from './support/screens';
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

const unreadOf = async (user) => (await user.get('/unread-messages')).body.count;

test('replies that arrive while she is scrolled up get a cue, and stay unread until in view', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, nurse, id, path } = await acquaintances(server);
  const say = (text) =>
    sendMessage(server.ctx, recruiter.id, { conversationId: id, clientId: text, text });
  for (let n = 1; n <= 30; n++) await say(`Note ${n}`);
  await openAs(page, nurse, path);
  await expect.poll(() => unreadOf(nurse)).toBe(0);
  const oldest = page.getByText('Note 1', { exact: true });
  async function scrollTo(target, by) {
    await page.mouse.move(200, 400);
    await expect(async () => {
      await page.mouse.wheel(0, by);
      await expect(target).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
  }

  await scrollTo(oldest, -2000);
  for (const text of ['First', 'Second']) await say(text);
  await expect(button(page, '2 new messages')).toBeVisible();
  await expect(oldest).toBeInViewport();
  await screenshot(page, 'conversation-cue');
  expect(await unreadOf(nurse)).toBe(2);
  await button(page, '2 new messages').click();
  await expect(page.getByText('Second', { exact: true })).toBeInViewport();
  await expect.poll(() => unreadOf(nurse)).toBe(0);

  await scrollTo(oldest, -2000);
  await say('Third');
  await expect(button(page, '1 new message')).toBeVisible();
  expect(await unreadOf(nurse)).toBe(1);
  await scrollTo(page.getByText('Third', { exact: true }), 2000);
  await expect(button(page, '1 new message')).toBeHidden();
  await expect.poll(() => unreadOf(nurse)).toBe(0);
});

test('what she read offline is read after reconnecting, also after a restart', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, nurse, id, path } = await acquaintances(server);
  const desk = await connectChat(server.url, recruiter);
  await openAs(page, nurse, path);
  await composer(page).waitFor();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Inbox' }).click();

  async function readOffline(text) {
    await desk.say(id, text);
    const card = button(page, /^Sam Okafor, 1 unread/);
    await card.waitFor();
    await page.context().setOffline(true);
    await expect(page.getByText("You're offline").first()).toBeVisible();
    await card.click();
    await expect(page.getByText(text, { exact: true }).last()).toBeInViewport();
    await button(page, 'Back').click();
    expect(await unreadOf(nurse)).toBe(1);
  }

  await readOffline('#1');
  await page.context().setOffline(false);
  expect(await desk.next('message.read')).toMatchObject({ seq: 1 });
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await readOffline('#2');
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/app/feed');
  expect(await desk.next('message.read')).toMatchObject({ seq: 2 });
});

test('a network that refuses sockets gets a notice and Retry, and replies still arrive', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, nurse, id, path } = await acquaintances(server);
  const line = await unreliableLine(page);
  line.blocked = true;
  await openAs(page, nurse, path);
  await write(page, '#2');
  const notice = page.getByText("Chat can't connect");
  await expect(notice).toBeVisible();
  await expect(pending(page)).toBeVisible();
  await review(page, 'conversation-no-socket');

  await (await connectChat(server.url, recruiter)).say(id, '#1');
  await expect(page.getByText('#1')).toBeVisible({ timeout: 40_000 });
  await button(page, 'Retry').click();
  await expect(page.getByText('Connecting…')).toBeVisible();
  await expect(notice).toBeVisible();

  // The page's own next try may come first, so the network opens with the press.
  await page.exposeFunction('openLine', () => (line.blocked = false));
  await button(page, 'Retry').evaluate(async (retry) => {
    await window.openLine();
    retry.click();
  });
  await expect(delivered(page)).toHaveCount(1);
  await expect(notice).toBeHidden();
  expect(await storedTexts(nurse, path)).toEqual(['#1', '#2']);
});
