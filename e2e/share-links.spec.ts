import sharp from 'sharp';
import { uploaded } from '../server/src/testing/files';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { review } from './support/screens';
import { screenshot } from './support/screenshot';

test.use({
  serverOptions: { now: '2027-01-06T18:00:00Z' },
  permissions: ['clipboard-read', 'clipboard-write'],
});

const LICENSE = {
  kind: 'license',
  name: 'RN license',
  number: '95104471',
  issuer: 'Board of Registered Nursing',
  state: 'CA',
  expiresOn: '2028-08-31',
};
const PALS = {
  kind: 'certification',
  name: 'PALS',
  number: '66409012',
  issuer: 'American Heart Association',
  expiresOn: '2026-11-30',
};

const add = async (user, credential) =>
  (await user.post('/credentials', credential).expect(201)).body.id;

test('check 7: a link shows one credential and no contact details, until it is revoked', async ({
  page,
  otherPage: viewer,
  server,
  openAs,
}) => {
  const user = await server.candidate();
  await user.patch('/me', { phone: '555-010-0199' }).expect(200);
  await add(user, LICENSE);
  await add(user, PALS);
  // Like a desktop browser with no share sheet, on every system.
  await page.addInitScript(() => Reflect.deleteProperty(Navigator.prototype, 'share'));
  await openAs(page, user, '/credentials');
  await page.getByRole('button', { name: /Share links/ }).click();
  await page.getByRole('button', { name: 'New link' }).click();
  await page.getByRole('checkbox', { name: /RN license/ }).click();
  await page.getByRole('radio', { name: 'In 7 days' }).click();
  await screenshot(page, 'share-sheet');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create link' }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await expect(page.getByText(/0 views\sExpires Jan 13, 2027/)).toBeVisible();

  await viewer.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(viewer.getByRole('article')).toHaveText([/RN license.*95104471/s]);
  for (const hidden of [user.email, '0199', 'PALS']) {
    expect(await viewer.content()).not.toContain(hidden);
  }

  await page.reload();
  await expect(page.getByText('1 view')).toBeVisible();
  await review(page, 'share-links');
  const revoke = async () => {
    await page.getByRole('button', { name: /^Revoke the link/ }).click();
    await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  };
  await page.route('**/revoke', (route) => route.abort(), { times: 1 });
  await revoke();
  await expect(page.getByText('The link may still work')).toBeVisible();
  await revoke();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();

  await viewer.reload();
  await expect(viewer.getByText('This link is no longer active.')).toBeVisible();
  await expect(viewer.getByRole('article')).toHaveCount(0);
  await screenshot(viewer, 'share-page-inactive');
});

test('the public page shows text as text, loads only its own, and fits a phone and paper', async ({
  page,
  server,
}) => {
  const user = await server.candidate();
  const card = sharp({ create: { width: 900, height: 560, channels: 3, background: 'steelblue' } });
  const photo = await uploaded(user, await card.jpeg().toBuffer());
  const name = '<script>alert("expired")</script>';
  const credentialIds = [
    await add(user, { ...LICENSE, fileId: photo.id }),
    await add(user, { ...PALS, fileId: (await uploaded(user)).id }),
    await add(user, { ...PALS, name, issuer: null, expiresOn: '2027-01-31' }),
  ];
  const { url } = (await user.post('/share-links', { credentialIds }).expect(201)).body;
  const requested: string[] = [];
  page.on('request', (request) => requested.push(request.url()));

  await page.goto(url);
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['PALS', name, 'RN license']);
  await expect(page.getByRole('article').first()).toContainText('Expired');
  await expect(page.getByRole('img', { name: /RN license/ })).toHaveJSProperty('naturalWidth', 900);
  await expect(page.getByRole('banner')).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect(requested).toEqual([url, `${url}/files/${photo.id}`]);
  await review(page, 'share-page');

  await page.setViewportSize({ width: 720, height: 960 });
  await page.emulateMedia({ media: 'print' });
  await expect(page.getByRole('banner')).not.toHaveCSS('color', 'rgb(255, 255, 255)');
  await screenshot(page, 'share-page-print');
});

test('with a long wallet the expiry and the notice are in view, and an emptied link ends', async ({
  page,
  server,
  openAs,
}) => {
  const user = await server.candidate();
  const ids = [];
  for (let count = 1; count <= 11; count++)
    ids.push(await add(user, { ...PALS, name: `Card ${count}` }));
  await openAs(page, user, `/credentials/${ids[0]}`);
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'In 30 days' })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('Anyone with the link')).toBeInViewport({ ratio: 1 });
  await review(page, 'share-sheet-long');
  for (const name of ['Create link', 'Delete credential', 'Delete']) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await page.getByRole('tab', { name: /Credentials/ }).click();
  await page.getByRole('button', { name: /Share links/ }).click();
  await expect(page.getByText('Ended', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Send the link/ })).toHaveCount(0);
});

test('a whole wallet is shared with one choice', async ({ page, server, openAs }) => {
  const user = await server.candidate();
  for (const credential of [LICENSE, PALS, { ...PALS, name: 'BLS' }]) await add(user, credential);
  await openAs(page, user, '/share-links');
  for (const name of ['New link', 'Select all', 'Create link'])
    await page.getByRole('button', { name }).click();
  await expect(page.getByText('Link copied')).toBeVisible();
  expect((await user.get('/share-links')).body.items[0].credentialIds).toHaveLength(3);
});
