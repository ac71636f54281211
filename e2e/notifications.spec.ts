import { giveCredential } from '../server/src/testing/applying';
import { expectAccessible } from './support/accessibility';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { watchNotifications } from './support/notifications';
import { toggle } from './support/screens';
import { screenshot } from './support/screenshot';

const SETTINGS = '/profile/notifications';

test('a nurse changes her notification settings', async ({ page, server, openAs }) => {
  await (await watchNotifications(page)).allow();
  const nurse = await server.candidate();
  await openAs(page, nurse, SETTINGS);
  await expect(toggle(page, /Daily brief/)).not.toBeChecked();
  await expectAccessible(page);
  await screenshot(page, 'notification-settings');

  await toggle(page, /Daily brief/).click();
  await toggle(page, /Expiry reminders/).click();
  await expect(toggle(page, /Expiry reminders.*still get reminders by email/)).not.toBeChecked();
  await screenshot(page, 'notification-settings-email-only');
  await toggle(page, /^Email/).click();
  await expect(page.getByText('No reminder can reach you')).toBeVisible();
  await expect(page.getByText('You still get')).toHaveCount(0);
  await page.getByRole('button', { name: /Reminder time.*5:00 PM/ }).click();
  await page.getByRole('radio', { name: '7:00 AM' }).click();

  await expect
    .poll(async () => (await nurse.get('/notification-settings')).body as unknown)
    .toMatchObject({
      reminderHour: 7,
      email: false,
      kinds: { brief: true, credential_expiry: false, message: true },
    });
  await expect(page.getByRole('button', { name: /Reminder time.*7:00 AM/ })).toBeVisible();
  await expectNothingCutOff(page);
});

test('a setting that cannot be saved goes back and says why', async ({ page, server, openAs }) => {
  await openAs(page, await server.recruiter(), SETTINGS);
  await expect(page.getByRole('switch')).toHaveCount(3);
  await page.context().setOffline(true);
  await toggle(page, /Messages/).click();
  await expect(page.getByText("Can't reach the server")).toBeVisible();
  await expect(toggle(page, /Messages/)).toBeChecked();
});

test('a denied permission shows the banner', async ({ page, server, openAs }) => {
  await (await watchNotifications(page)).deny();
  await openAs(page, await server.candidate(), SETTINGS);
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'notifications-denied');
  await page.getByRole('button', { name: 'How to allow' }).click();
  await expect(page.getByText('then allow notifications')).toBeVisible();
  await expectNothingCutOff(page);
});

test('permission is explained when the first credential is saved', async ({
  page,
  server,
  openAs,
}) => {
  const notifications = await watchNotifications(page);
  await openAs(page, await server.candidate(), '/credentials');
  await page.evaluate(() => localStorage.removeItem('notifications-explained'));
  await page.getByRole('button', { name: 'Add credential' }).click();
  await page.getByLabel('Name').fill('Wound care');
  await page.getByRole('radio', { name: 'Certification' }).click();
  await page.getByLabel('Expiry date').fill('2099-02-05');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Not now' })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await screenshot(page, 'notifications-explained');
  await notifications.deny();
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await expect(page.getByRole('button', { name: 'How to allow' })).toBeVisible();
  await expect(page.getByText('next reminder Dec 7')).toBeVisible();
});

test.describe('at noon in Los Angeles', () => {
  test.use({ serverOptions: { now: '2027-01-11T20:00:00Z' }, timezoneId: 'America/Los_Angeles' });

  test('check 6: a license expiring in 30 days raises one reminder, which opens it', async ({
    page,
    server,
    openAs,
  }) => {
    const notifications = await watchNotifications(page);
    await notifications.allow();
    const nurse = await server.candidate({ shifts: ['day'] });
    const license = { kind: 'license', name: 'RN license', expiresOn: '2027-02-10' };
    const { body } = await nurse.post('/credentials', license).expect(201);
    await openAs(page, nurse, '/credentials');
    await expect.poll(notifications.titles).toEqual(['RN license expires in 30 days']);
    await notifications.clickLatest();
    await expect(page).toHaveURL(new RegExp(`/credentials/${body.id}$`));

    // The server's copy of the same reminder arrives, and is taken without a second alert.
    await expect.poll(() => server.ctx.db('devices')).toHaveLength(1);
    await server.runDueWork();
    await expect.poll(() => server.pushes()).toHaveLength(1);
    await page.reload();
    await expect.poll(() => server.ctx.db('deliveries')).toEqual([]);
    expect(await notifications.titles()).toEqual([]);
  });
});

test('a recruiter is notified of an application', async ({ page, server, openAs }) => {
  const notifications = await watchNotifications(page);
  await notifications.allow();
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter);
  await openAs(page, recruiter);
  await expect.poll(() => server.ctx.db('devices')).toHaveLength(1);

  await (await server.candidate()).post('/applications', { jobId: job.id }).expect(201);
  await expect.poll(notifications.titles).toHaveLength(1);
  await notifications.clickLatest();
  await expect(page).toHaveURL(new RegExp(`/recruiter/jobs/${job.id}/applicants$`));
});

test('with expiry reminders and email off, the wallet promises no reminder', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  await giveCredential(nurse, { name: 'ACLS', expiresOn: '2099-01-31' });
  await nurse
    .patch('/notification-settings', { email: false, kinds: { credential_expiry: false } })
    .expect(200);
  await openAs(page, nurse, '/credentials');
  await expect(page.getByText('Expiry reminders are off')).toBeVisible();
  await expect(page.getByText('days left')).not.toContainText('reminder');

  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('switch', { name: 'Email' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('next reminder Dec 2, 2098')).toBeVisible();
});
