import {
  applicantsOf,
  applicationsOf,
  applyTo,
  giveCredential,
  giveResume,
  ICU_POSITION,
} from '../server/src/testing/applying';
import { pdfOf } from '../server/src/testing/files';
import { choosePdf, openApplySheet, sendApplication } from './support/applying';
import { expect, test } from './support/fixtures';
import { button, chooseFile, heading, review, shown, textbox, toggle } from './support/screens';

test.use({ permissions: ['notifications'], serverOptions: { now: '2027-01-06T17:00:00Z' } });

const TRAVEL_JOB = {
  jobType: 'travel',
  description:
    'A 13-week assignment on a cardiac ICU.\n\nRequirements:\n• BLS and ACLS required\n• NIHSS required\n• At least 2 years of ICU experience\n• CCRN preferred',
} as const;

test('Job Detail holds a job against the wallet, and Add and Renew return to it', async ({
  page,
  server,
  openAs,
}) => {
  const job = await server.postJob(await server.recruiter(), TRAVEL_JOB);
  const nurse = await server.candidate();
  await nurse.post('/experiences', ICU_POSITION);
  await giveCredential(nurse, { name: 'CPR', expiresOn: '2027-07-30' });
  await giveCredential(nurse, { name: 'ACLS', expiresOn: '2027-01-31' });
  await openAs(page, nurse, `/jobs/${job.id}`);
  for (const text of [
    'Yours is valid to Jul 30',
    'Yours expires in 25 days, within the 13 weeks',
    'CCRN (preferred)',
    'Your profile lists 6 years',
    'Applications go to Sam Okafor, Harbor Staffing',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, /certifications, experience\. Show where/).click();
  await expect(shown(page, /“.*BLS and ACLS required”/)).toBeVisible();
  await review(page, 'asks-for');

  await button(page, 'Renew ACLS').click();
  await page.getByLabel('New expiry date').fill('2029-01-31');
  await button(page, 'Save renewal').click();
  await expect(shown(page, 'Yours is valid to Jan 31, 2029')).toBeVisible();
  await button(page, 'Add CCRN').click();
  await expect(page.getByLabel('Name')).toHaveValue('CCRN');
});

test('the sheet warns of what is switched off, comes back from Add, and sends a note', async ({
  page,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter, TRAVEL_JOB);
  const agency = await server.recruiter('Lee Tran', 'Vista Travel');
  await applyTo(nurse, (await server.postJob(agency, TRAVEL_JOB)).id);
  for (const name of ['BLS', 'ACLS']) await giveCredential(nurse, { name });
  await openAs(page, nurse, `/jobs/${job.id}`);
  await openApplySheet(page);
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Goes to Sam Okafor, Harbor Staffing');
  await expect(sheet).toContainText('$78–$96/hr · Nights · Travel');
  await expect(sheet).toContainText('the same job on Jan 6, through Lee Tran, Vista Travel.');
  await toggle(page, 'ACLS').click();
  await expect(sheet).toContainText('This job asks for ACLS, and yours is switched off.');
  await button(page, /Add a note/).click();
  await textbox(page, /Note to the recruiter/).fill('I can start in February.');
  await review(page, 'apply-asked-for');

  await button(sheet, 'Add NIHSS').click();
  await page.getByLabel('Expiry date').fill('2027-12-01');
  await button(page, 'Save').click();
  await expect(toggle(page, 'NIHSS')).toBeChecked();
  await sendApplication(page);
  await expect(heading(page, 'Applied · 2')).toBeVisible();
  expect(await applicantsOf(recruiter, job.id)).toMatchObject([
    { coverNote: 'I can start in February.', credentials: [{ name: 'BLS' }, { name: 'NIHSS' }] },
  ]);
});

test('pay that changed since the card showed it is shown, and asked about once', async ({
  page,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  const job = await server.postJob(recruiter);
  await openAs(page, nurse, '/feed');
  await expect(shown(page, '$78–$96/hr')).toBeVisible();
  await recruiter.patch(`/jobs/${job.id}`, { payMin: 40, payMax: 45 }).expect(200);
  await openApplySheet(page);
  await sendApplication(page);
  await expect(page.getByRole('alert')).toContainText('Pay: was $78–$96/hr, now $40–$45/hr');
  expect(await applicationsOf(nurse)).toEqual([]);
  await review(page, 'apply-changed');
  await button(page, 'Send with the new terms').click();
  await expect(heading(page, 'Applied · 1')).toBeVisible();
  expect(await applicationsOf(nurse)).toMatchObject([{ terms: { payMin: 40 } }]);
});

test('a resume uploaded in the sheet is for that job alone, unless it is kept', async ({
  page,
  server,
  openAs,
}) => {
  const [recruiter, nurse] = [await server.recruiter(), await server.candidate()];
  for (const title of ['ICU Registered Nurse', 'Critical Care Nurse'])
    await server.postJob(recruiter, { title });
  const usualId = await giveResume(nurse, 'usual.pdf');
  const profileResume = async () => (await nurse.get('/me')).body.profile.resumeFileId;
  await openAs(page, nurse, '/feed');
  await openApplySheet(page);
  const word = {
    name: 'cv.docx',
    mimeType: 'application/msword',
    buffer: Buffer.from('PK\x03\x04'),
  };
  await chooseFile(page, 'Replace resume', word);
  await expect(page.getByRole('alert')).toContainText(/A resume must be a PDF.*Save As/);
  await choosePdf(page, 'Replace resume', 'Résumé O’Neil.pdf', pdfOf());
  await expect(toggle(page, 'Résumé O’Neil.pdf')).toBeChecked();
  await review(page, 'apply-own-resume');
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await openApplySheet(page, 'Critical Care Nurse');
  await expect(toggle(page, 'usual.pdf')).toBeChecked();
  expect(await profileResume()).toBe(usualId);
  await choosePdf(page, 'Replace resume', 'better.pdf', pdfOf());
  await button(page, 'Keep in profile').click();
  await expect.poll(profileResume).not.toBe(usualId);
});
