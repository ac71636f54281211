import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { pdfOf, uploaded } from '../server/src/testing/files';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { watchNotifications } from './support/notifications';
import { button, chooseFile, review, shown } from './support/screens';
import { screenshot } from './support/screenshot';

// 8 PM on January 6 in Los Angeles: past any reminder hour, and already January 7 in UTC.
test.use({ serverOptions: { now: '2027-01-07T04:00:00Z' } });

const CARD = { kind: 'certification', issuer: 'American Heart Association' };
const ACLS = { ...CARD, name: 'ACLS', number: '007705530', expiresOn: '2027-01-31' };
const WALLET = [
  {
    kind: 'license',
    name: 'RN license',
    number: '95104471',
    issuer: 'Board of Registered Nursing',
    state: 'CA',
    expiresOn: '2028-08-31',
  },
  { ...CARD, name: 'BLS', number: '88012218', expiresOn: '2027-07-31' },
  ACLS,
  { ...CARD, name: 'PALS', number: '66409012', expiresOn: '2026-11-30' },
];

const add = async (user, credential) =>
  (await user.post('/credentials', credential).expect(201)).body;
const saved = async (user) => (await user.get('/credentials')).body.items;

const attach = (page: Page, label: string, name: string, mimeType: string, buffer: Buffer) =>
  chooseFile(page, label, { name, mimeType, buffer });

test('with notifications denied, a banner says so and the list still shows reminders', async ({
  page,
  server,
  openAs,
}) => {
  await (await watchNotifications(page)).deny();
  await openAs(page, await server.candidate(), '/credentials');
  await button(page, 'Add credential').click();
  await page.getByLabel('Name').fill('acls');
  await expect(page.getByRole('radio', { name: 'Certification' })).toBeChecked();
  await page.getByLabel('Expiry date').fill(ACLS.expiresOn);
  await button(page, 'Save').click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await expect(page.getByText('next reminder Jan 24')).toBeVisible();
  await review(page, 'credentials-denied');
});

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('the list is most urgent first, and stores no full number', async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.candidate();
    for (const credential of WALLET) await add(user, credential);
    await openAs(page, user, '/credentials');

    await expect(page.getByText('1 expired · 1 expiring · 2 valid')).toBeVisible();
    await expect(page.getByRole('button', { name: /••••/ })).toContainText([
      /PALS.*Expired.*••••9012/,
      /ACLS.*Expiring.*••••5530 · American Heart Association/,
      /BLS.*Valid/,
      /RN license · CA.*Valid.*••••4471/,
    ]);
    await expect(page.getByText('25 days left · next reminder Jan 24')).toBeVisible();
    await expect(page.getByRole('img', { name: /^ACLS expires in 25 days; BLS/ })).toBeVisible();
    await expect(page.getByRole('tab', { name: /Credentials/ })).toContainText('2');
    await review(page, 'credentials');

    await button(page, /^ACLS/).click();
    await expect(page.getByText(ACLS.number)).toBeVisible();
    await review(page, 'credential');
    const stored = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(stored).toContain('••••5530');
    for (const { number } of WALLET) expect(await stored()).not.toContain(number);
  });

  test('check 6: a license expiring in 30 days shows Expiring, and its reminder goes out', async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.candidate();
    const notifications = await watchNotifications(page);
    await openAs(page, user, '/credentials');
    await expect(page.getByText('No credentials yet')).toBeVisible();
    await review(page, 'credentials-empty');
    await button(page, 'Add credential').click();
    await expect(button(page, 'RN license')).toBeVisible();
    await review(page, 'credential-form');

    await button(page, 'RN license').click();
    await button(page, 'Save').click();
    await expect(page.getByText('Enter the expiry date.')).toBeVisible();
    await page.getByLabel('Expiry date').fill('2026-02-05');
    await page.getByLabel('Issue date (optional)').fill('2026-02-06');
    await button(page, 'Save').click();
    await expect(page.getByText('cannot be before the issue date')).toBeVisible();
    await page.getByLabel('Expiry date').fill('2027-02-05');
    await page.getByLabel('Issue date (optional)', { exact: true }).fill('2027-01-07');
    await button(page, 'Save').click();
    await expect(page.getByText('cannot be in the future')).toBeVisible();
    await button(page, 'Clear Issue date (optional)').click();
    await page.getByLabel('Number (optional)').fill('0012345');
    await page.getByRole('button', { name: /^State/ }).click();
    await page.getByRole('radio', { name: 'Nevada' }).click();
    await button(page, 'Save').click();

    await button(page, 'Add Nevada').click();
    await expect(page.getByText('Nevada added to your profile')).toBeVisible();
    expect((await user.get('/me')).body.profile.licenseStates).toEqual(['CA', 'NV']);
    await expect(button(page, /^RN license · NV/)).toContainText(/Expiring.*••••2345/);
    await expect(page.getByText('30 days left · reminder today')).toBeVisible();
    expect(await saved(user)).toMatchObject([{ number: '0012345', expiresOn: '2027-02-05' }]);

    await expect.poll(notifications.titles).toEqual(['RN license · NV expires in 30 days']);
    await server.runDueWork();
    const subjects = () => server.mails(user.email).map(({ subject }) => subject);
    await expect.poll(subjects).toEqual([expect.stringContaining('30 days')]);
  });

  test('a card is added by typeahead, month and year, with a photo', async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.candidate();
    await openAs(page, user, '/credentials/new');
    await page.getByLabel('Name').fill('advanced card');
    await button(page, 'ACLS').click();
    await expect(page.getByLabel('Issuer (optional)')).toHaveValue(CARD.issuer);
    await expect(page.getByText('Usually lasts 2 years')).toBeVisible();
    await button(page, 'Month and year only').click();
    await page.getByLabel('Expiry date (month and year)').fill('02/2028');
    await expect(page.getByText('Saved as Feb 29, 2028')).toBeVisible();
    await screenshot(page, 'credential-form-month');

    await attach(page, 'Choose file', 'big.pdf', 'application/pdf', pdfOf(10 * 1024 * 1024 + 1));
    await expect(page.getByText('This file is too large')).toBeVisible();
    await attach(page, 'Choose file', 'page.pdf', 'application/pdf', Buffer.from('<html>'));
    await expect(page.getByText('Choose a PDF, JPEG or PNG')).toBeVisible();
    const background = 'steelblue';
    const sideways = sharp({ create: { width: 3000, height: 1500, channels: 3, background } });
    const photo = await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer();
    await attach(page, 'Choose file', 'card.jpeg', 'image/jpeg', photo);
    await expect(button(page, 'View card.jpg')).toBeVisible();
    await review(page, 'credential-form-attached');

    await button(page, 'View card.jpg').click();
    await expect(page.getByRole('img', { name: 'card.jpg' })).toHaveJSProperty(
      'naturalWidth',
      1280,
    );
    await review(page, 'photo');
    await button(page, 'Close').click();
    await button(page, 'Save').click();
    await expect(page.getByText('ACLS added')).toBeVisible();
    expect(await saved(user)).toMatchObject([
      { ...CARD, name: 'ACLS', expiresOn: '2028-02-29', fileId: expect.any(String) },
    ]);
  });

  test('renewing suggests a date, saves it only once taken, and replaces the scan', async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.candidate();
    const old = await add(user, { ...ACLS, fileId: (await uploaded(user)).id });
    await openAs(page, user, '/credentials');
    await button(page, 'Renew ACLS').click();
    await expect(page.getByLabel('New expiry date')).toHaveValue('');
    await review(page, 'credential-renew');
    await button(page, 'Save renewal').click();
    await expect(page.getByText('Enter the expiry date.')).toBeVisible();
    await button(page, 'Use Jan 31, 2029').click();

    // The upload waits here, so the form is seen while it is under way.
    let release;
    const held = new Promise((resolve) => (release = resolve));
    await page.route('**/files', (route) => held.then(() => route.continue()));
    await attach(page, 'Choose file', 'new card.pdf', 'application/pdf', pdfOf(300));
    await expect(page.getByRole('progressbar', { name: 'Upload' })).toBeVisible();
    await button(page, 'Save renewal').click();
    await expect(page.getByText('Wait for the upload to finish')).toBeVisible();
    release();
    await expect(button(page, 'View new card.pdf')).toBeVisible();
    await expect(page.getByText('Wait for the upload to finish')).toHaveCount(0);
    await button(page, 'Save renewal').click();

    await expect(button(page, /^ACLS/)).toContainText('Valid');
    await expect(page.getByText('next reminder Dec 2, 2028')).toBeVisible();
    expect(await saved(user)).toMatchObject([{ ...ACLS, id: old.id, expiresOn: '2029-01-31' }]);
    await button(page, /^ACLS/).click();
    const download = page.waitForEvent('download');
    await button(page, 'View new card.pdf').click();
    expect(await readFile(await (await download).path())).toEqual(pdfOf(300));
  });

  test('an edit keeps the number and survives a failed save; a delete asks first', async ({
    page,
    server,
    openAs,
  }) => {
    const user = await server.candidate();
    const { id } = await add(user, { ...ACLS, fileId: (await uploaded(user)).id });
    await openAs(page, user, `/credentials/${id}`);
    await button(page, 'Edit').click();
    await expect(page.getByLabel('Number (optional)')).toHaveValue(ACLS.number);
    await page.getByLabel('Issuer (optional)').fill('Red Cross');
    await button(page, 'Remove').click();
    await page.route(`**/credentials/${id}`, (route) => route.abort(), { times: 2 });
    await button(page, 'Save').click();
    await expect(page.getByText("Can't reach the server")).toBeVisible();
    await button(page, 'Save').click();
    await expect(shown(page, /^Red Cross$/).first()).toBeVisible();
    expect(await saved(user)).toMatchObject([{ ...ACLS, issuer: 'Red Cross', fileId: null }]);

    await button(page, 'Delete credential').click();
    await button(page, 'Cancel').click();
    expect(await saved(user)).toHaveLength(1);
    await button(page, 'Delete credential').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('ACLS deleted')).toBeVisible();
    expect(await saved(user)).toEqual([]);
    await page.goto(`/app/credentials/${id}`);
    await expect(page.getByText('This credential is not in your wallet')).toBeVisible();
  });

  test('long names and crowded dates fit the narrowest phone', async ({ page, server, openAs }) => {
    const user = await server.candidate();
    const name = 'Wound, Ostomy and Continence Advanced Practice Nurse Certification';
    const issuer = 'Wound, Ostomy and Continence Nursing Certification Board';
    await add(user, { ...ACLS, name, issuer, number: '7'.repeat(60), expiresOn: '2027-01-06' });
    for (const expiresOn of ['2027-01-20', '2027-05-01', '2028-01-06']) {
      await add(user, { ...ACLS, expiresOn });
    }
    await openAs(page, user, '/credentials');
    await expect(page.getByText('Expires today · reminder today')).toBeVisible();
    await screenshot(page, 'credentials-crowded');
    // Only the label over the 12-month bar and the header are shortened.
    await expectNothingCutOff(page, { mayTruncate: /^Wound.*Certification$/ });
    await button(page, /^Wound/).click();
    await expect(page.getByText('7'.repeat(60))).toBeVisible();
    await expectNothingCutOff(page, { mayTruncate: /^Wound.*Certification( Board)?$/ });
  });
});
