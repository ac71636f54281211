import type { Page } from '@playwright/test';
import { giveCredential } from '../server/src/testing/applying';
import { expect, test } from './support/fixtures';

/** The next create at this address reaches the server, and no answer comes back, twice over. */
async function loseAnswer(page: Page, path: string) {
  let lost = 0;
  await page.route(
    (url) => url.pathname === path,
    async (route) => {
      if (lost === 2 || route.request().method() !== 'POST') return route.continue();
      lost++;
      await route.fetch();
      await route.abort();
    },
  );
}

async function submitInVain(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await expect(page.getByText("Can't reach the server").last()).toBeVisible();
}

test('a second try after a lost answer stores no second copy', async ({ page, server, openAs }) => {
  const recruiter = await server.recruiter();
  const { id } = await server.postJob(recruiter);
  await loseAnswer(page, '/jobs');
  await openAs(page, recruiter, `/recruiter/jobs/new?copyOf=${id}`);

  await submitInVain(page, 'Post job');
  await page.getByRole('button', { name: 'Post job', exact: true }).click();

  await expect(page.getByText('Job posted')).toBeVisible();
  expect((await recruiter.get('/recruiter/jobs')).body.items).toHaveLength(2);
});

test('a link with an expiry is made once too', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  await giveCredential(nurse, { name: 'ACLS' });
  await loseAnswer(page, '/share-links');
  await openAs(page, nurse, '/share-links');
  await page.getByRole('button', { name: 'New link' }).click();
  await page.getByRole('checkbox', { name: /ACLS/ }).click();
  await page.getByRole('radio', { name: 'In 7 days' }).click();

  await submitInVain(page, 'Create link');
  await page.getByRole('button', { name: 'Create link' }).click();

  await expect(page.getByRole('button', { name: 'Create link' })).toBeHidden();
  expect((await nurse.get('/share-links')).body.items).toHaveLength(1);
});

test('a form that was changed after a lost answer says that the first try was saved', async ({
  page,
  server,
  openAs,
}) => {
  const recruiter = await server.recruiter();
  const { id } = await server.postJob(recruiter);
  await loseAnswer(page, '/jobs');
  await openAs(page, recruiter, `/recruiter/jobs/new?copyOf=${id}`);

  await submitInVain(page, 'Post job');
  await page.getByRole('textbox', { name: 'Job title' }).fill('ICU Charge Nurse');
  await page.getByRole('button', { name: 'Post job', exact: true }).click();

  await expect(page.getByText('Your earlier try was saved after all')).toBeVisible();
  expect((await recruiter.get('/recruiter/jobs')).body.items).toHaveLength(2);
});
