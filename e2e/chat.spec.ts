import { LIMITS } from '@hjs/domain/limits';
import { endSessions } from '../server/src/features/auth/sessions';
import { sendMessage } from '../server/src/features/conversations/service';
import { connectChat } from '../server/src/testing/chat-socket';
import { expectAccessible } from './support/accessibility';
import { acquaintances, composer, setInFront, storedTexts, write } from './support/chat';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { watchNotifications } from './support/notifications';
import { screenshot } from './support/screenshot';

test('two people chat, with a badge, read marks and links', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const { recruiter, nurse, path, job } = await acquaintances(server);
  await openAs(page, nurse, '/inbox');
  await openAs(otherPage, recruiter, path);
  await expect(otherPage.getByRole('heading', { name: 'No messages yet' })).toBeVisible();
  await screenshot(otherPage, 'conversation-empty');
  await write(
    otherPage,
    'Benefits: https://example.org/benefits, not javascript:alert(1) or ftp://example.org <b>ok</b>',
  );
  await write(otherPage, 'Hi Dana! Nights are 7p to 7a, with every third weekend. Any questions?');
  await expect(otherPage.getByText('· Sent')).toHaveCount(2);

  await expect(page.getByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  const card = page.getByRole('button', {
    name: /Sam Okafor, 2 unread, ICU Registered Nurse.*Hi Dana/,
  });
  await expect(card).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'inbox');
  await expectNothingCutOff(page, { mayTruncate: /^Hi Dana/ });
  await card.click();
  await expect(otherPage.getByText('· Read')).toHaveCount(2);
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://example.org/benefits');
  await expect(page.getByText('<b>ok</b>')).toBeVisible();

  await write(page, 'What is the ratio?');
  await expect(otherPage.getByText('What is the ratio?')).toBeVisible();
  await expect(page.getByText('· Read')).toBeVisible();
  await composer(page).fill(
    'A draft that runs on for long enough to need a second line, and then a third',
  );
  await expectAccessible(page);
  await screenshot(page, 'conversation');
  await expectNothingCutOff(page, { mayTruncate: /^(What is|You:)/ });

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await page.getByRole('button', { name: /You: What is the ratio/ }).click();
  await expect(composer(page)).toHaveValue(/^A draft/);
  await page.getByRole('button', { name: 'Conversation options' }).click();
  await page.getByRole('button', { name: 'View job' }).click();
  await expect(page.getByRole('heading', { name: job.title })).toBeVisible();
});

test('check 9: a reply to a backgrounded app is pushed, and a tap opens it', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const { recruiter, nurse, path } = await acquaintances(server);
  const notifications = await watchNotifications(page);
  await notifications.allow();
  const pushes = () =>
    server
      .pushes()
      .map(({ payload }) => payload)
      .filter(({ kind }) => kind === 'message');
  const isOpen = async () =>
    (await server.ctx.db('openConversations').where({ userId: nurse.id })).length;
  await openAs(page, nurse, path);
  await openAs(otherPage, recruiter, path);
  await expect.poll(isOpen).toBe(1);
  await expect.poll(() => server.ctx.db('devices').where({ userId: nurse.id })).toHaveLength(1);
  await write(otherPage, 'Seen at once');
  await expect(otherPage.getByText('· Read')).toBeVisible();

  await setInFront(page, false);
  await expect.poll(isOpen).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await write(otherPage, 'Can you start in March?');
  await expect.poll(notifications.titles).toEqual(['Sam Okafor']);
  await expect.poll(pushes).toMatchObject([{ body: 'Can you start in March?', url: path }]);
  await expect(otherPage.getByText('· Sent')).toBeVisible();

  await notifications.clickLatest();
  await setInFront(page, true);
  await expect(page.getByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
  await expect(page.getByText('Can you start in March?')).toBeVisible();
  await expect(otherPage.getByText('· Read')).toHaveCount(2);
});

test('the shortcut inserts a share link that the recruiter can open', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const { recruiter, nurse, path } = await acquaintances(server);
  await nurse
    .post('/credentials', { kind: 'certification', name: 'ACLS', expiresOn: '2150-01-31' })
    .expect(201);
  await openAs(page, nurse, path);
  await openAs(otherPage, recruiter, path);
  await composer(page).fill('Here you go.');
  await page.getByRole('button', { name: 'Share credentials' }).click();
  await page.getByRole('checkbox', { name: /ACLS/ }).click();
  await page.getByRole('button', { name: 'Insert link' }).click();
  await expect(composer(page)).toHaveValue(/^Here you go\.\nMy credentials: http/);
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  const opening = otherPage.waitForEvent('popup');
  await otherPage.getByRole('link').click();
  await expect((await opening).getByRole('heading', { name: 'ACLS' })).toBeVisible();
});

test('4,000 emoji go out, and one more is held back with its text', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse, path } = await acquaintances(server);
  await openAs(page, nurse, path);
  await composer(page).fill('😀'.repeat(4001));
  await expect(page.getByRole('alert')).toHaveText(/at most 4,000 characters\. 4,001 of 4,000/);
  await expect(page.getByRole('button', { name: 'Send', exact: true })).toBeDisabled();
  await write(page, '😀'.repeat(4000));
  await expect.poll(() => storedTexts(nurse, path)).toEqual(['😀'.repeat(4000)]);
});

test('a long history opens at its end and pages back to its start', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, nurse, id, path } = await acquaintances(server);
  const total = LIMITS.messagesPageSize + 10;
  for (let n = 1; n <= total; n++) {
    await sendMessage(server.ctx, recruiter.id, {
      conversationId: id,
      clientId: `${n}`,
      text: `Note ${n}`,
    });
  }
  await openAs(page, nurse, path);
  await expect(page.getByText(`Note ${total}`, { exact: true })).toBeInViewport();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await write(page, 'Back at the end');
  await expect(page.getByText('Back at the end')).toBeInViewport();
});

test('"Message recruiter" shows only where a conversation exists', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse, job } = await acquaintances(server);
  const other = await server.postJob(await server.recruiter('Lee Park'));
  const button = page.getByRole('button', { name: 'Message recruiter' });
  const asked = page.waitForResponse(/partnerId/);
  await openAs(page, nurse, `/jobs/${other.id}`);
  await asked;
  await expect(button).toBeHidden();
  await page.goto(`/app/jobs/${job.id}`);
  await button.click();
  await expect(page.getByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
});

test('deleting an account closes its socket and ends the conversation', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, nurse, id, path } = await acquaintances(server);
  const phone = await connectChat(server.url, nurse);
  await phone.say(id, 'Goodbye');
  await openAs(page, recruiter, path);
  await expect(page.getByText('Goodbye')).toBeVisible();
  await server.ctx.db.transaction(async (trx) => {
    await trx('users').where({ id: nurse.id }).update({ deletedAt: server.clock.now() });
    await endSessions(server.ctx, trx, { userId: nurse.id });
  });
  await phone.closed;
  await expect(
    page.getByRole('heading', { name: 'This person is no longer available' }),
  ).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'No longer available', exact: true }),
  ).toBeVisible();
  await expect(composer(page)).toBeHidden();
  await screenshot(page, 'conversation-ended');
});
