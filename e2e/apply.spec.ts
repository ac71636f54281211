import {
  applicantsOf,
  applicationsOf,
  applyTo,
  giveCredential,
  giveResume,
  ICU_POSITION,
} from '../server/src/testing/applying';
import { pdfOf } from '../server/src/testing/files';
import type { TestServer } from '../server/src/testing/test-server';
import { expectAccessible } from './support/accessibility';
import { choosePdf, openApplySheet, sendApplication } from './support/applying';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';
import { button, heading, toggle } from './support/screens';
import { screenshot } from './support/screenshot';

test.use({ serverOptions: { now: '2027-01-06T17:00:00Z' } });

const RN_LICENSE = {
  kind: 'license',
  name: 'RN license',
  state: 'CA',
  expiresOn: '2028-08-31',
} as const;

async function setUp(server: TestServer, terms = {}) {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, terms);
  const other = await server.postJob(recruiter, { title: 'Critical Care Nurse' });
  return { recruiter, job, other, nurse: await server.candidate() };
}

for (const [asks, requirements] of Object.entries({
  'no requirements': undefined,
  requirements: { required: ['ACLS', 'PALS', 'NIHSS'], experienceMonths: 120 },
})) {
  test(`two taps from the Feed apply to a job with ${asks}, awaiting no read`, async ({
    page,
    server,
    openAs,
  }) => {
    const { recruiter, job, nurse } = await setUp(server, { requirements });
    await nurse.post('/experiences', ICU_POSITION);
    await giveResume(nurse, 'resume-2027.pdf');
    await giveCredential(nurse, RN_LICENSE);
    await giveCredential(nurse, { name: 'ACLS', expiresOn: '2027-01-31' });
    await giveCredential(nurse, { name: 'PALS', expiresOn: '2026-11-30' });
    await openAs(page, nurse, '/feed');
    await page.waitForFunction(() =>
      ['apply-preferences', 'Summit Health', 'resume-2027', 'PALS', 'Critical Care'].every((part) =>
        localStorage.getItem('query-cache')?.includes(part),
      ),
    );
    // From here no read is ever answered, so all that shows comes from the cache.
    await page.route(/^(?!.*\/app\/)/, (route) =>
      route.request().method() === 'GET' ? undefined : route.continue(),
    );
    await page.evaluate(() =>
      addEventListener(
        'pointerdown',
        () => (sessionStorage.taps = `${sessionStorage.taps ?? ''}.`),
        true,
      ),
    );

    await openApplySheet(page);
    await expect(toggle(page, 'PALS')).not.toBeChecked();
    await expect(heading(page, 'Asked for')).toHaveCount(requirements ? 1 : 0);
    await screenshot(page, `apply-sheet-${asks}`);
    await sendApplication(page);

    await expect(heading(page, 'Applied · 1')).toBeVisible();
    expect(await page.evaluate(() => sessionStorage.taps.length)).toBe(2);
    expect(await applicantsOf(recruiter, job.id)).toMatchObject([
      {
        resume: { name: 'resume-2027.pdf' },
        experience: [ICU_POSITION],
        credentials: [{ name: 'RN license' }, { name: 'ACLS' }],
      },
    ]);
    await screenshot(page, 'apply-sent');
    await button(page, 'Back to your brief').click();
    await expect(button(page, 'Apply to Critical Care Nurse')).toBeVisible();
    await expect(button(page, /^Appl(y|ied) to ICU/)).toBeHidden();
  });
}

test('check 4: an application shows as Applied, and a second try says Already applied', async ({
  page,
  server,
  openAs,
}) => {
  const { job, nurse } = await setUp(server);
  await openAs(page, nurse, `/jobs/${job.id}`);
  await openApplySheet(page);
  await sendApplication(page);
  await expect(heading(page, 'Applied · 1')).toBeVisible();

  await button(page, /ICU Registered Nurse.*Applied/).click();
  await button(page, 'View job').click();
  await button(page, 'Applied to ICU Registered Nurse').click();
  await expect(heading(page, 'Already applied')).toBeVisible();
  await screenshot(page, 'apply-again');
  await button(page, 'View application').click();
  await expect(heading(page, 'What was sent')).toBeVisible();
  expect(await applicationsOf(nurse)).toHaveLength(1);
});

test('check 11: a 12 MB resume is refused for its size, and another is added in the sheet', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, job, nurse } = await setUp(server);
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await choosePdf(page, 'Add resume', 'huge.pdf', pdfOf(12 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText(/too large.*10 MB/);
  await screenshot(page, 'apply-too-large');

  await choosePdf(page, 'Add resume', 'draft.pdf', pdfOf());
  await expect(toggle(page, 'draft.pdf')).toBeChecked();
  await choosePdf(page, 'Replace resume', 'final.pdf', pdfOf());
  await expect(toggle(page, 'final.pdf')).toBeChecked();
  await sendApplication(page);
  await expect(heading(page, 'Applied · 1')).toBeVisible();
  expect(await applicantsOf(recruiter, job.id)).toMatchObject([{ resume: { name: 'final.pdf' } }]);
});

test('the next sheet starts as the last, except for a DEA registration', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse } = await setUp(server);
  await giveResume(nurse);
  for (const name of ['BLS', 'ACLS', 'DEA registration']) await giveCredential(nurse, { name });
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  for (const name of ['resume.pdf', 'BLS', 'DEA']) await toggle(page, name).click();
  await expect(toggle(page, 'DEA')).toBeChecked();
  await sendApplication(page);
  await expect(heading(page, 'Applied · 1')).toBeVisible();

  await giveCredential(nurse, { name: 'CCRN' });
  await openAs(page, nurse, '/feed');
  await openApplySheet(page, 'Critical Care Nurse');
  await expect(toggle(page, 'CCRN')).toBeChecked();
  await expect(page.getByRole('switch', { checked: true })).toHaveText([/ACLS/, /CCRN/]);
});

test('warnings do not block, and the Preview follows a visibility toggle', async ({
  page,
  server,
  openAs,
}) => {
  const { job } = await setUp(server);
  const nurse = await server.candidate({
    licenseStates: ['NV'],
    visibility: { credentials: false },
  });
  await giveCredential(nurse, { ...RN_LICENSE, expiresOn: '2026-12-31' });
  await giveCredential(nurse, { number: '0099123' });
  await openAs(page, nurse, `/jobs/${job.id}`);
  await openApplySheet(page);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Your profile lists no California RN license');
  await expect(sheet).toContainText('Your RN license · CA expired Dec 31, 2026');
  await expect(sheet).toContainText('Your profile hides your credentials');
  await screenshot(page, 'apply-warnings');

  await button(page, 'Preview').click();
  await expect(sheet).toContainText('No resume, experience or credentials are shared.');
  await button(page, 'Back to choices').click();
  await button(page, 'Change').click();
  await button(page, 'Show').click();
  await expect(button(page, 'Change')).toBeHidden();
  await button(page, 'Preview').click();
  await expect(sheet).toContainText('No. 0099123');
  await expectAccessible(page);
  await screenshot(page, 'apply-preview');
  await sendApplication(page);
  await expect(heading(page, 'Applied · 1')).toBeVisible();
});

test('offline, nothing is queued and the choices are kept', async ({
  page,
  context,
  server,
  openAs,
}) => {
  const { nurse } = await setUp(server);
  await giveCredential(nurse);
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await toggle(page, 'BLS').click();
  await context.setOffline(true);
  await sendApplication(page);
  await expect(page.getByRole('dialog')).toContainText("You're offline. Your choices are kept");
  await screenshot(page, 'apply-offline');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await context.setOffline(false);
  await openApplySheet(page);
  await expect(toggle(page, 'BLS')).not.toBeChecked();
  expect(await applicationsOf(nurse)).toEqual([]);
  await sendApplication(page);
  await expect(heading(page, 'Applied · 1')).toBeVisible();
});

test('a timeout after which the application did arrive ends as a success', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse } = await setUp(server);
  await openAs(page, nurse, '/feed');
  await page.route('**/applications', async (route) => {
    await (route.request().method() === 'POST' ? route.fetch() : route.continue());
  });
  await openApplySheet(page);
  await sendApplication(page);
  await expect(button(page, 'Back to your brief')).toBeVisible({ timeout: 90_000 });
  expect(await applicationsOf(nurse)).toHaveLength(1);
});

test('when the connection drops after it arrived, the sheet finishes on reconnecting', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse } = await setUp(server);
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await page.route('**/applications', async (route) => {
    if (route.request().method() === 'POST') await route.fetch();
    await route.abort();
  });
  await sendApplication(page);
  await expect(page.getByRole('dialog')).toContainText('Your choices are kept');
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await expect(button(page, 'Back to your brief')).toBeVisible();
  expect(await applicationsOf(nurse)).toHaveLength(1);
});

test('a job that closed meanwhile says so, loses Apply and leaves the next sheet as it was', async ({
  page,
  server,
  openAs,
}) => {
  const { recruiter, job, nurse } = await setUp(server);
  await giveCredential(nurse);
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await toggle(page, 'BLS').click();
  await recruiter.patch(`/jobs/${job.id}`, { status: 'closed' }).expect(200);
  await sendApplication(page);
  await expect(page.getByRole('alert')).toContainText('no longer taking applications');
  await button(page, 'Keep looking').click();
  await expect(button(page, 'Apply to ICU Registered Nurse')).toBeHidden();
  await openApplySheet(page, 'Critical Care Nurse');
  await expect(toggle(page, 'BLS')).toBeChecked();
});

test('an application made and deleted on another phone is offered for restoring', async ({
  page,
  server,
  openAs,
}) => {
  const { job, nurse } = await setUp(server);
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await expect(button(page, 'Send application')).toBeEnabled();
  await page.route('**/applications', async (route) => {
    if (route.request().method() === 'POST') {
      await nurse.delete(`/applications/${(await applyTo(nurse, job.id)).id}`).expect(204);
    }
    await route.continue();
  });
  await sendApplication(page);
  await expect(heading(page, 'Already applied')).toBeVisible();
  await button(page, 'Restore application').click();
  await expect(heading(page, 'What was sent')).toBeVisible();
  expect(await applicationsOf(nurse)).toMatchObject([{ status: 'applied' }]);
});

test('the sheet with 12 credentials is accessible, also at 320 wide and by keyboard', async ({
  page,
  server,
  openAs,
}) => {
  const { nurse } = await setUp(server);
  await nurse.post('/experiences', ICU_POSITION);
  await giveResume(nurse, 'Dana_Reyes_Registered_Nurse_Resume_January_2027.pdf');
  for (let count = 10; count < 22; count += 1) {
    await giveCredential(nurse, { name: `Advanced Cardiovascular Life Support ${count}` });
  }
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  await expect(page.getByRole('switch')).toHaveCount(14);
  await expectAccessible(page);
  await expectNothingCutOff(page);

  await page.setViewportSize({ width: 320, height: 568 });
  await screenshot(page, 'apply-narrow');
  await toggle(page, 'Support 21').press('Space');
  await expect(toggle(page, 'Support 21')).toBeInViewport();
  await expect(button(page, 'Send application')).toBeInViewport({ ratio: 1 });
  await button(page, 'Send application').press('Enter');
  await expect(heading(page, 'Applied · 1')).toBeVisible();
  expect((await applicationsOf(nurse))[0].sharedCredentialIds).toHaveLength(11);
});
