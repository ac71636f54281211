import { applyTo, giveCredential, giveResume } from '../server/src/testing/applying';
import { expectNothingCutOff } from './support/cut-off';
import { expect, test } from './support/fixtures';

test('several applicants are listed folded, and each opens by itself', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const job = await server.postJob(recruiter);
  const [dana, li] = [await server.candidate(), await server.candidate({ displayName: 'Li Wu' })];
  await giveResume(dana);
  await applyTo(dana, job.id, { includeResume: true });
  await applyTo(li, job.id, {
    sharedCredentialIds: [await giveCredential(li, { number: '0042' })],
  });
  await openAs(page, recruiter, `/recruiter/jobs/${job.id}/applicants`);

  await expect(page.getByRole('button', { name: 'Change status of Li Wu' })).toBeVisible();
  await expect(page.getByText('No. 0042')).toBeHidden();
  await page.getByRole('button', { name: 'Show 1 credential' }).click();
  await expect(page.getByText('No. 0042')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show resume' })).toBeVisible();
  await expectNothingCutOff(page);
});
