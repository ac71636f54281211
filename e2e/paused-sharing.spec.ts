import { endRevocableAccess } from '../server/src/backup/end-access';
import { applicantsOf, applyTo, giveCredential } from '../server/src/testing/applying';
import { expect, test } from './support/fixtures';
import { review } from './support/screens';

test.use({ serverOptions: { now: '2027-01-06T18:00:00Z' } });

test('after a restore she signs in again, revokes one link and resumes the rest', async ({
  page,
  server,
  openAs,
  signIn,
}) => {
  const [nurse, recruiter] = [await server.candidate(), await server.recruiter()];
  const job = await server.postJob(recruiter);
  await server.postJob(recruiter, { title: 'Night CVICU Nurse' });
  const links = {};
  const ids = [];
  for (const name of ['BLS', 'ACLS']) {
    ids.push(await giveCredential(nurse, { name }));
    const body = { credentialIds: ids.slice(-1), expiresAt: '2027-02-01T18:00:00Z' };
    links[name] = (await nurse.post('/share-links', body).expect(201)).body.url;
  }
  const application = await applyTo(nurse, job.id, { sharedCredentialIds: ids });
  await openAs(page, nurse, '/feed');
  await expect(page.getByText('Night CVICU Nurse')).toBeVisible();
  const resume = page.getByRole('button', { name: 'Unpause' });
  await expect(resume).toBeHidden();

  await endRevocableAccess(server.ctx.db, server.clock.now());
  await page.clock.setSystemTime('2027-01-06T18:10:00Z');
  await page.reload();
  await signIn(page, nurse.email);
  await expect(resume).toBeVisible();
  await review(page, 'paused-feed');

  await page.goto(`/app/applications/${application.id}`);
  await page.getByText("The recruiter can't see your resume").scrollIntoViewIfNeeded();
  await review(page, 'paused-application');

  await page.goto('/app/share-links');
  await expect(page.getByText('Paused', { exact: true })).toHaveCount(2);
  await expect(page.getByRole('button', { name: /^Send the link/ })).toHaveCount(0);
  await review(page, 'paused-links');
  await page.getByRole('button', { name: 'Revoke the link to ACLS' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  await resume.click();
  await review(page, 'paused-confirm');
  await page.getByRole('button', { name: 'Resume sharing' }).click();

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(resume).toBeHidden();
  expect([(await fetch(links.BLS)).ok, (await fetch(links.ACLS)).ok]).toEqual([true, false]);
  const [applicant] = await applicantsOf(await server.sessionFor(recruiter.email), job.id);
  expect(applicant.credentials).toHaveLength(2);
});
