import { applyTo, giveCredential, ICU_POSITION } from '../server/src/testing/applying';
import { chooseStatus } from './support/applying';
import { expect, test } from './support/fixtures';
import { button, review } from './support/screens';

test.use({ serverOptions: { now: '2027-01-06T17:00:00Z' } });

test('a recruiter shortlists from compact rows, by state and by status', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter, { requirements: { required: ['BLS', 'ACLS'] } });
  await server.postJob(recruiter, { title: 'PACU RN' });
  for (let count = 1; count <= 5; count += 1) {
    await applyTo(
      await server.candidate({ displayName: `Texan ${count}`, licenseStates: ['TX'] }),
      job.id,
    );
  }
  server.clock.advance(1000);
  const li = await server.candidate({ displayName: 'Li Wu' });
  await li.post('/experiences', ICU_POSITION);
  const sharedCredentialIds = [await giveCredential(li, { number: '0042' })];
  await applyTo(li, job.id, { includeExperience: true, sharedCredentialIds });

  await openAs(page, recruiter, '/recruiter/jobs');
  await expect(page.getByText('PACU RN')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Has applicants' }).click();
  await expect(page.getByText('PACU RN')).toBeHidden();
  await expect(page.getByText(job.title)).toBeVisible();
  await review(page, 'recruiter-has-applicants');
  await page.getByText(job.title).click();

  await expect(button(page, /Li Wu.*6\syears.*Covers CA.*BLS.*ACLS not shared/)).toBeVisible();
  await expect(button(page, /CA not covered/).nth(4)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('No. 0042')).toBeHidden();
  await review(page, 'applicants-rows');
  await button(page, /^Li Wu/).click();
  await expect(page.getByText('No. 0042')).toBeVisible();
  await chooseStatus(page, 'Offer');
  await page.getByRole('radio', { name: 'Applied 5' }).click();
  await expect(button(page, /^Li Wu/)).toBeHidden();
  await page.getByRole('checkbox', { name: 'Covers this state' }).click();
  await expect(page.getByText('No applicant matches')).toBeVisible();
  await page.getByRole('radio', { name: 'Offer 1' }).click();
  await expect(button(page, /Covers CA/)).toHaveCount(1);
  await expect(button(page, /Texan/)).toHaveCount(0);
});
