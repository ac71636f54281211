import { DAY_MS } from '@hjs/domain/rules/calendar';
import { applyTo } from '../server/src/testing/applying';
import { uniqueEmail } from '../server/src/testing/test-server';
import { expectAccessible } from './support/accessibility';
import { composer, write } from './support/chat';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { button, heading, review, shown, textbox } from './support/screens';
import { watchNotifications } from './support/notifications';
import { screenshot } from './support/screenshot';

test('check 8: an invite leads through sign-up to the conversation, and only once', async ({
  page,
  otherPage,
  server,
  openAs,
  signIn,
}) => {
  const email = uniqueEmail('invited');
  await otherPage.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(otherPage, await server.recruiter(), '/inbox');
  await expect(otherPage.getByText('Candidates who accept your invite appear here.')).toBeVisible();
  await screenshot(otherPage, 'inbox-recruiter');
  await otherPage.getByRole('button', { name: 'Invite candidate' }).click();
  await otherPage.getByRole('textbox', { name: "Candidate's email" }).fill(email);
  await expectAccessible(otherPage);
  await screenshot(otherPage, 'invite-form');
  await otherPage.getByRole('button', { name: 'Create invite' }).click();
  await expect(otherPage.getByText(`Emailed to ${email}`)).toBeVisible();
  await screenshot(otherPage, 'invite-ready');
  await expectNothingCutOff(otherPage);
  await otherPage.getByRole('button', { name: 'Copy link' }).click();
  await expect(otherPage.getByText('Link copied')).toBeVisible();
  const link = await otherPage.evaluate(() => navigator.clipboard.readText());
  expect(server.mails(email)[0]?.text).toContain(link);
  await otherPage.getByRole('button', { name: 'Done' }).click();

  const { pathname } = new URL(link);
  await page.goto(pathname);
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    /^healthcarejobs:\/\/invite\//,
  );
  await expectAccessible(page);
  await screenshot(page, 'invite-landing');
  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await expect(page.getByText('Your invite opens once you have signed in.')).toBeVisible();
  await signIn(page, email);

  const tap = (role, name) => page.getByRole(role, { name, exact: true }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Alex Kim');
  await tap('button', /^Role/);
  await tap('radio', 'Registered nurse');
  await tap('button', 'Continue');
  await tap('button', /^License states/);
  await tap('checkbox', 'California');
  await tap('button', 'Done');
  await tap('button', 'Continue');
  await tap('checkbox', 'ICU');
  await tap('button', 'Continue');
  await tap('checkbox', 'Nights');
  await tap('button', 'Finish');

  await expect(page.getByRole('heading', { name: 'Sam Okafor' })).toBeVisible();
  await expect(otherPage.getByRole('button', { name: /^Alex Kim/ })).toBeVisible();
  await write(page, 'Hello!');
  await expect(otherPage.getByRole('button', { name: /Alex Kim, 1 unread.*Hello!/ })).toBeVisible();

  await page.goto(pathname);
  await expect(page.getByText('This invite has already been used.')).toBeVisible();
  await page.goto(pathname.replace('/i/', '/app/invite/'));
  await expect(
    page.getByRole('heading', { name: 'This invite has already been used' }),
  ).toBeVisible();
  await screenshot(page, 'invite-used');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('another account must confirm, and an expired invite says so', async ({
  page,
  server,
  openAs,
}) => {
  const [recruiter, nurse, email] = [
    await server.recruiter(),
    await server.candidate(),
    uniqueEmail(),
  ];
  const invite = async () => (await recruiter.post('/invites', { email }).expect(201)).body.token;
  const [first, second] = [await invite(), await invite()];
  await openAs(page, nurse, '/inbox');
  await expect(page.getByText('Recruiters who invite you appear here.')).toBeVisible();
  await screenshot(page, 'inbox-empty');

  await page.goto(`/app/invite/${first}`);
  await expect(page.getByText(`You are signed in as ${nurse.email}`)).toBeVisible();
  expect(await page.content()).not.toContain(email);
  await screenshot(page, 'invite-confirm');
  await expectNothingCutOff(page);
  await page.getByRole('button', { name: 'Accept with this account' }).click();
  await expect(composer(page)).toBeVisible();

  server.clock.advance(14 * DAY_MS);
  await page.goto(`/app/invite/${second}`);
  await expect(page.getByRole('heading', { name: 'This invite has expired' })).toBeVisible();
});

test('an invited applicant accepts on the application, and the address stays hidden', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  const { id } = (await nurse.post('/applications', { jobId: job.id }).expect(201)).body;
  await openAs(otherPage, recruiter, `/recruiter/jobs/${job.id}/applicants`);
  await otherPage.getByRole('button', { name: /Invite to chat/ }).click();
  await expect(otherPage.getByText('Invited to chat').last()).toBeVisible();
  await screenshot(otherPage, 'applicant-invited');

  await openAs(page, nurse, `/applications/${id}`);
  await expect(page.getByText('Sam Okafor of Harbor Staffing invited you to chat.')).toBeVisible();
  await screenshot(page, 'application-invite');
  await page.getByRole('button', { name: 'Accept' }).click();
  await write(page, 'Happy to talk.');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Message recruiter' })).toBeVisible();

  await otherPage.getByRole('button', { name: 'Message Dana Reyes' }).click();
  await expect(otherPage.getByText('Happy to talk.')).toBeVisible();
  expect(await otherPage.content()).not.toContain(nurse.email);
});

test('an invite shows in her Inbox; accepting tells the recruiter; the chat leads to the application', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const [recruiter, other, nurse] = [
    await server.recruiter(),
    await server.recruiter('Lee Park'),
    await server.candidate(),
  ];
  const job = await server.postJob(recruiter);
  const { id } = await applyTo(nurse, job.id);
  await applyTo(await server.candidate(), job.id);
  const second = await applyTo(nurse, (await server.postJob(other)).id);
  const notifications = await watchNotifications(otherPage);
  await notifications.allow();
  await openAs(otherPage, recruiter, '/inbox');
  await openAs(page, nurse, '/inbox');
  await expect(heading(page, 'No conversations yet')).toBeVisible();

  await recruiter.post(`/applications/${id}/invite`).expect(201);
  await other.post(`/applications/${second.id}/invite`).expect(201);
  await expect(page.getByRole('tab', { name: 'Inbox, 2' })).toBeVisible();
  await expect(heading(page, 'No conversations yet')).toBeHidden();
  await review(page, 'inbox-invites');
  await button(page, /^Dismiss the invite from Lee Park/).click();
  await expect(page.getByRole('tab', { name: 'Inbox, 1' })).toBeVisible();

  await expect.poll(() => server.ctx.db('devices').where({ userId: recruiter.id })).toHaveLength(1);
  await button(page, /^Accept the invite from Sam Okafor/).click();
  await expect(composer(page)).toBeVisible();
  await review(page, 'conversation-application');
  await button(page, 'View application').click();
  await expect(page).toHaveURL(new RegExp(`/applications/${id}$`));
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();

  await expect.poll(notifications.titles).toContain('Invite accepted');
  await notifications.clickLatest();
  await expect(heading(otherPage, 'Dana Reyes')).toBeVisible();
  await button(otherPage, 'View application').click();
  await expect(button(otherPage, 'Message Dana Reyes')).toBeVisible();
  await expect(button(otherPage, /^Invite to chat/)).toBeHidden();
});

test('a recruiter cancels a mistyped invite, and an applicant’s', async ({
  page,
  otherPage,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  await applyTo(nurse, job.id);
  const mistyped = 'alexandria.montgomery.rn@gmial.example';
  await openAs(otherPage, nurse, '/inbox');
  await openAs(page, recruiter, '/recruiter/applicants');
  await button(page, /^Invite to chat/).click();
  await expect(otherPage.getByRole('tab', { name: 'Inbox, 1' })).toBeVisible();
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await page.getByRole('radio', { name: 'Waiting invites' }).click();
  await button(page, 'Invite candidate').click();
  await textbox(page, "Candidate's email").fill(mistyped);
  await button(page, 'Create invite').click();
  await button(page, 'Done').click();
  await expect(shown(page, mistyped)).toBeVisible();
  await review(page, 'inbox-sent-invites');
  expect(await page.content()).not.toContain(nurse.email);

  for (const to of [mistyped, 'Dana Reyes']) {
    await button(page, `Cancel invite: ${to}`).click();
    await button(page, 'Cancel invite').click();
    await expect(button(page, `Cancel invite: ${to}`)).toBeHidden();
  }
  await expect(heading(page, 'No invites are waiting')).toBeVisible();
  await expect(heading(otherPage, 'No conversations yet')).toBeVisible();
  await otherPage.goto(server.mails(mistyped)[0].text.match(/\/i\/\S+/)[0]);
  await expect(otherPage.getByText('This invite has expired.')).toBeVisible();
  await page.getByRole('tab', { name: 'Applicants' }).click();
  await expect(button(page, /^Invite to chat/)).toBeVisible();
});

for (const [who, signedIn] of [
  ['another candidate', (server) => server.candidate()],
  ['a recruiter', (server) => server.recruiter('Lee Park')],
  ['an account that is not set up', (server) => server.signIn(uniqueEmail())],
] as const) {
  test(`an invite opened as ${who} waits through a change of account`, async ({
    page,
    server,
    openAs,
    signIn,
  }) => {
    const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
    const { token } = (await recruiter.post('/invites', { email: nurse.email })).body;
    await openAs(page, await signedIn(server), `/invite/${token}`);
    await button(page, 'Use another account').click();
    if (!who.includes('not set up')) await button(page, 'Sign out').click();
    await expect(page.getByText('Your invite opens once you have signed in.')).toBeVisible();
    await signIn(page, nurse.email);
    await expect(heading(page, 'Sam Okafor')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
  });
}
