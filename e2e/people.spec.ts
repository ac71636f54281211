import { introduce } from '../server/src/testing/chat-socket';
import { uniqueEmail } from '../server/src/testing/test-server';
import { expect, test } from './support/fixtures';
import { button, heading, review, shown, textbox } from './support/screens';

test('a nurse reports and blocks from a job and a conversation, and unblocks in Profile', async ({
  page,
  server,
  openAs,
}) => {
  const [nurse, recruiter] = [await server.candidate(), await server.recruiter()];
  const job = await server.postJob(recruiter);
  const conversationId = await introduce(recruiter, nurse, job.id);
  async function reportAndBlock(thing, opener) {
    await button(page, opener).click();
    await button(page, new RegExp(`Report this ${thing}`)).click();
    await textbox(page, 'What is wrong?').fill(`A bad ${thing}`);
    await review(page, `report-${thing}`);
    await button(page, 'Send report').click();
    await expect(shown(page, 'Report sent')).toBeVisible();
    await button(page, opener).click();
    await button(page, 'Block recruiter').click();
    await review(page, `block-${thing}`);
    await button(page, 'Block').click();
    await expect(shown(page, /^Blocked\. /)).toBeVisible();
  }

  await openAs(page, nurse, '/feed');
  await shown(page, job.title).click();
  await reportAndBlock('job', 'Report or block');
  await expect(shown(page, /No open RN jobs/)).toBeVisible();

  await page.goto(`${server.url}/app/profile`);
  await button(page, /Blocked recruiters/).click();
  await expect(shown(page, 'Sam Okafor')).toBeVisible();
  await review(page, 'blocked');
  await button(page, 'Unblock').click();
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();

  await page.goto(`${server.url}/app/conversations/${conversationId}`);
  await reportAndBlock('conversation', 'Conversation options');
  const reasons = await server.ctx.db('reports').pluck('reason');
  expect(reasons.sort()).toEqual(['A bad conversation', 'A bad job']);
  expect((await nurse.get('/conversations')).body.items).toEqual([]);
});

test('the code step survives closing the app, and takes a long code', async ({ page, server }) => {
  const email = uniqueEmail();
  for (let count = 0; count < 10; count++) await server.anonymous.post('/auth/code', { email });
  await page.goto(`${server.url}/app/`);
  const opened = page.waitForEvent('popup');
  await button(page, 'Privacy').click();
  const privacy = await opened;
  await expect(heading(privacy, 'Who sees it')).toBeVisible();
  await review(privacy, 'privacy');
  await privacy.close();

  await textbox(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await textbox(page, '18-digit code').waitFor();
  await page.reload();
  await textbox(page, '18-digit code').fill(server.codeFor(email));
  await review(page, 'long-code');
  await button(page, 'Sign in').click();
  await expect(textbox(page, '18-digit code')).toBeHidden();
  expect(await page.evaluate(() => localStorage.getItem('pending-code'))).toBeNull();
});

test('signing out of other devices signs the other one out, and clears it', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  await openAs(otherPage, await server.sessionFor(nurse.email), '/feed');
  await expect(shown(otherPage, /No open RN jobs/)).toBeVisible();
  await openAs(page, nurse, '/profile');
  await button(page, /Sign out of other devices/).scrollIntoViewIfNeeded();
  await review(page, 'account');
  await button(page, /Sign out of other devices/).click();
  await button(page, 'Sign them out').click();

  await expect(button(otherPage, 'Send code')).toBeVisible();
  await expect.poll(() => otherPage.evaluate(() => localStorage.getItem('owner'))).toBeNull();
  await nurse.get('/me').expect(200);
});
