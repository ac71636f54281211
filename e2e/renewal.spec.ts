import sharp from 'sharp';
import { applyTo, giveCredential } from '../server/src/testing/applying';
import { pdfOf } from '../server/src/testing/files';
import { expect, test } from './support/fixtures';
import { watchNotifications } from './support/notifications';
import { button, chooseFile, heading, review, shown, textbox } from './support/screens';

// Noon in Los Angeles.
test.use({
  serverOptions: { now: '2027-01-06T20:00:00Z' },
  permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
});

const LICENSE = {
  ...{ kind: 'license', name: 'RN license', state: 'CA', issuer: 'Board of Registered Nursing' },
  ...{ issuedOn: '2026-02-06', expiresOn: '2027-02-05', ceHoursRequired: 30 },
  ...{ renewalUrl: 'https://board.example.org/renew', notes: 'The fee is paid by the unit.' },
} as const;

const saved = async (user) => (await user.get('/credentials')).body.items;
const logCourse = (user, id, title, completedOn, hours) =>
  user.post('/courses', { title, completedOn, hours, credentialIds: [id] }).expect(201);

test('from a notification to a renewed license', async ({ page, server, openAs }) => {
  const nurse = await server.candidate({ shifts: ['day'] });
  const id = await giveCredential(nurse, LICENSE);
  await logCourse(nurse, id, 'Sepsis care update', '2026-11-12', 6);
  await logCourse(nurse, id, 'Ventilator management', '2026-06-03', 12);
  const recruiter = await server.recruiter();
  const post = (title) => server.postJob(recruiter, { title });
  const [applied] = [await post('MICU RN'), await post('SICU RN'), await post('CVICU RN')];
  await applyTo(nurse, applied.id, { sharedCredentialIds: [id] });
  await nurse.post('/share-links', { credentialIds: [id] }).expect(201);

  const notifications = await watchNotifications(page);
  await openAs(page, nurse, '/tracker');
  await expect.poll(notifications.titles).toEqual(['RN license · CA expires in 30 days']);
  await notifications.clickLatest();
  await expect(heading(page, 'Expires in 30 days')).toBeVisible();
  for (const text of [
    '2 of your matches and 1 open application need it',
    '18 of 30 hours',
    'board.example.org',
    LICENSE.notes,
    'Seen by 1 link and 1 recruiter',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await review(page, 'renewal-credential');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(LICENSE.notes);
  await button(page, /^Seen by/).click();
  await expect(button(page, /^Sam Okafor.*MICU RN/)).toBeVisible();
  await review(page, 'renewal-viewers');
  await button(page, 'Close').click();

  await button(page, 'Log a course').click();
  await page.getByLabel('Title').fill('Stroke care');
  await textbox(page, 'Hours').fill('12');
  await expect(page.getByRole('checkbox', { name: /RN license/ })).toBeChecked();
  const certificate = { name: 'stroke.pdf', mimeType: 'application/pdf', buffer: pdfOf() };
  await chooseFile(page, 'Choose file', certificate);
  await expect(button(page, 'View stroke.pdf')).toBeVisible();
  await review(page, 'renewal-course');
  await button(page, 'Save').click();
  await expect(shown(page, '30 of 30 hours')).toBeVisible();

  await button(page, 'I renewed it').click();
  await expect(shown(page, '1 link and 1 recruiter will see it')).toContainText(
    /Your link of Jan 6, 2027.*Sam Okafor \(Harbor Staffing\)/s,
  );
  await review(page, 'renewal-form');
  await button(page, 'Use Feb 5, 2028').click();
  await button(page, 'Save renewal').click();
  await expect(shown(page, '0 of 30 hours')).toHaveText('0 of 30 hours');
  await expect(shown(page, 'next reminder Dec 7')).toBeVisible();

  await button(page, 'All courses and earlier terms').click();
  await expect(shown(page, '30 of 30 hours · renewed Jan 6, 2027')).toBeVisible();
  await review(page, 'renewal-terms');
  await button(page, /^Stroke care/).click();
  await expect(shown(page, 'Counts for the earlier term')).toBeVisible();
  await button(page, 'Delete course').click();
  await button(page, 'Delete').click();
  await expect(shown(page, '18 of 30 hours · renewed Jan 6, 2027')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'I renewed it').click();
  await expect(button(page, 'Use Feb 5, 2029')).toBeVisible();
});

test('a corrected date keeps the hours, and a renewal to a past date is refused', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate();
  const id = await giveCredential(nurse, { ...LICENSE, issuedOn: null, expiresOn: '2026-02-05' });
  await logCourse(nurse, id, 'Sepsis care update', '2026-11-12', 6);
  await openAs(page, nurse, `/credentials/${id}`);
  await button(page, 'I renewed it').click();
  await page.getByLabel('New expiry date').fill('2027-01-05');
  await button(page, 'Save renewal').click();
  await expect(page.getByText('That date has passed')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await button(page, 'Edit').click();
  await expect(shown(page, 'Only you see it until you share it')).toBeVisible();
  await page.getByLabel('Expiry date').fill('2028-02-05');
  await button(page, 'Save').click();
  await button(page, 'The date was wrong').click();
  await expect(page.getByText('RN license saved')).toBeVisible();
  expect(await saved(nurse)).toMatchObject([{ ceHoursLogged: 6, earlierTerms: [] }]);
});

test('an empty wallet offers the first credentials and what the matches require', async ({
  page,
  server,
  openAs,
}) => {
  const nurse = await server.candidate({ licenseStates: ['CA', 'NV'] });
  await server.postJob(await server.recruiter(), { requirements: { required: ['NIHSS'] } });
  await openAs(page, nurse, '/credentials');
  await expect(button(page, /^Add NIHSS.*1 of your matches/)).toBeVisible();
  await review(page, 'wallet-first-minute');
  for (const offer of [/^Add RN license · NV/, /^Add BLS/]) {
    await button(page, offer).click();
    await page.getByLabel('Expiry date').fill('2028-08-31');
    await button(page, 'Save').click();
    await expect(page.getByLabel('Expiry date')).toHaveCount(0);
    await expect(button(page, offer)).toHaveCount(0);
  }
  expect(await saved(nurse)).toMatchObject([
    { name: 'BLS', kind: 'certification', issuer: 'American Heart Association' },
    { name: 'RN license', kind: 'license', state: 'NV' },
  ]);

  await button(page, /^RN license · NV/).click();
  await button(page, /^Add what its renewal needs/).click();
  await page.getByLabel('Continuing education hours').fill('30');
  await page.getByLabel('Renewal link').fill('board.example.org');
  await review(page, 'renewal-needs');
  await button(page, 'Save').click();
  await expect(shown(page, /^0 of 30 hours/)).toBeVisible();
  await expect(button(page, /^Renewal page/)).toBeVisible();
});

test('a name that is passed on the way leaves no issuer or kind', async ({
  page,
  server,
  openAs,
}) => {
  await openAs(page, await server.candidate(), '/credentials/new');
  const [name, issuer] = [page.getByLabel('Name'), page.getByLabel('Issuer (optional)')];
  const kind = page.getByRole('radio', { checked: true });
  await button(page, 'BLS').click();
  await expect(issuer).toHaveValue('American Heart Association');
  for (const typed of ['PACU competency', 'Central line insertion', 'OTR/L license']) {
    await name.clear();
    await name.pressSequentially(typed);
    await expect(issuer).toHaveValue('');
    await expect(kind).toHaveCount(0);
  }
  await button(page, 'Save').click();
  await expect(page.getByText('Choose license or certification.')).toBeVisible();
  await page.getByRole('radio', { name: 'License' }).click();
  await issuer.fill('State board');
  await name.clear();
  await name.pressSequentially('OTR/L license');
  await expect(issuer).toHaveValue('State board');
  await expect(kind).toHaveText('License');
});

test('a transparent picture is stored on white', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  await openAs(page, nurse, '/credentials/new');
  const background = { r: 0, g: 0, b: 0, alpha: 0 };
  for (const format of ['webp', 'png'] as const) {
    const clear = sharp({ create: { width: 40, height: 40, channels: 4, background } });
    const file = { name: `card.${format}`, mimeType: `image/${format}` };
    const upload = page.waitForResponse('**/files');
    await chooseFile(page, 'Choose file', { ...file, buffer: await clear[format]().toBuffer() });
    const { body } = await nurse.get(`/files/${(await (await upload).json()).id}`);
    expect(new Set(await sharp(body).raw().toBuffer())).toEqual(new Set([255]));
    await button(page, 'Remove').click();
  }
});

test('with notifications denied and email off, the credential and the settings warn', async ({
  page,
  server,
  openAs,
}) => {
  await page.context().clearPermissions();
  await (await watchNotifications(page)).deny();
  const nurse = await server.candidate();
  await nurse.patch('/notification-settings', { email: false }).expect(200);
  await openAs(page, nurse, `/credentials/${await giveCredential(nurse, LICENSE)}`);
  await expect(shown(page, 'No reminder can reach you here')).toBeVisible();
  await expect(shown(page, 'reminder today')).toHaveCount(0);
  await review(page, 'credential-unreachable');
  await button(page, 'Change').click();
  await expect(heading(page, 'Notifications')).toBeVisible();
  await expect(shown(page, 'No reminder can reach you here')).toBeVisible();
  await review(page, 'settings-unreachable');
  await page.getByRole('switch', { name: /^Email/ }).click();
  await expect(page.getByText('No reminder can reach you')).toHaveCount(0);
});

test('a calendar link is created, copied and revoked', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  await giveCredential(nurse, LICENSE);
  await openAs(page, nurse, '/credentials');
  await button(page, /^Add dates to my calendar/).click();
  await expect(page.getByText("ignore a subscription's alarms")).toBeVisible();
  await button(page, 'Create calendar link').click();
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await review(page, 'calendar-link');
  const { pathname } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  expect((await server.anonymous.get(pathname)).text).toContain('RN license · CA expires');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(pathname);
  await button(page, 'Revoke link').click();
  await button(page, 'Revoke').click();
  await expect(button(page, 'Create calendar link')).toBeVisible();
  await server.anonymous.get(pathname).expect(404);
});
