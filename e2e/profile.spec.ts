import type { Page } from '@playwright/test';
import { giveCredential, giveResume, ICU_POSITION } from '../server/src/testing/applying';
import { pdfOf } from '../server/src/testing/files';
import { choosePdf } from './support/applying';
import { expect, test } from './support/fixtures';
import { button, review, shown, textbox } from './support/screens';

const toggle = (page: Page, name: string) => page.getByRole('switch', { name, exact: true });
const accountOf = async (user) => (await user.get('/me').expect(200)).body;

const chooseResume = (page: Page, buffer: Buffer) =>
  choosePdf(page, 'Choose file', 'resume.pdf', buffer);

test('a position is added, edited and deleted', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  await openAs(page, nurse);
  await button(page, 'Profile').click();
  await expect(shown(page, 'Add where you have worked')).toBeVisible();
  await review(page, 'profile-new');

  await button(page, 'Add experience').click();
  await textbox(page, 'Job title').fill('Staff Nurse');
  await textbox(page, 'Employer').fill('Summit Health');
  await page.getByLabel('Start date').fill('2020-03-01');
  await textbox(page, 'End date').fill('2019-01-01');
  await button(page, 'Save').click();
  await expect(shown(page, 'The end cannot be before the start.')).toBeVisible();
  await review(page, 'experience-form');
  await textbox(page, 'End date').fill('2022-06-30');
  await button(page, 'Save').click();

  await button(page, /Summit Health Mar 2020 – Jun 2022/).click();
  await button(page, 'Clear End date').click();
  await textbox(page, /^Unit/).fill('MICU');
  await button(page, 'Save').click();

  await button(page, /Summit Health · MICU Mar 2020 – present/).click();
  await textbox(page, 'Employer').fill('An edit that goes with it');
  await button(page, 'Delete position').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Add where you have worked')).toBeVisible();
  expect((await nurse.get('/experiences')).body.items).toEqual([]);
});

test('saving one part of the profile resets no other', async ({ page, server, openAs }) => {
  const nurse = await server.candidate();
  const before = await accountOf(nurse);
  await nurse.post('/experiences', ICU_POSITION).expect(201);
  await giveCredential(nurse);
  await openAs(page, nurse, '/profile');

  await chooseResume(page, pdfOf(12 * 1024 * 1024));
  await expect(page.getByRole('alert')).toContainText('10 MB');
  await chooseResume(page, pdfOf());
  await expect(shown(page, 'resume.pdf')).toBeVisible();
  for (const name of ['Experience', 'Resume', 'Credentials', 'Resume']) {
    await toggle(page, name).click();
  }

  await button(page, /^Phone/).click();
  await textbox(page, /^Phone number/).fill('call me');
  await button(page, 'Save').click();
  await expect(shown(page, 'Enter a phone number')).toBeVisible();
  await review(page, 'phone-form');
  await textbox(page, /^Phone number/).fill('(555) 010-0199');
  await button(page, 'Save').click();
  await expect(button(page, 'Phone (555) 010-0199')).toBeVisible();
  await review(page, 'profile-account');

  await button(page, /^Specialties and preferences/).click();
  await page.getByRole('checkbox', { name: 'Days' }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Nights, Days/)).toBeVisible();
  await review(page, 'profile');
  expect(await accountOf(nurse)).toEqual({
    user: { ...before.user, phone: '(555) 010-0199' },
    profile: {
      ...before.profile,
      shifts: ['night', 'day'],
      resumeFileId: expect.any(String),
      visibility: { experience: false, credentials: false, resume: true },
    },
  });

  await button(page, 'Licenses and certifications 1 valid').click();
  await expect(page).toHaveURL(/\/app\/credentials$/);
});

test('offline, a switch moves back and signing out works', async ({ page, server, openAs }) => {
  await openAs(page, await server.candidate(), '/profile');
  await expect(toggle(page, 'Resume')).toBeChecked();
  await page.context().setOffline(true);
  await toggle(page, 'Resume').click();
  await expect(shown(page, "Can't reach the server").last()).toBeVisible();
  await expect(toggle(page, 'Resume')).toBeChecked();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Send code')).toBeVisible();
});

test("a recruiter's profile has their name and account only", async ({ page, server, openAs }) => {
  await openAs(page, await server.recruiter('Sam Okafor', 'Harbor Staffing'));
  await button(page, 'Profile').click();
  await expect(shown(page, 'Sam Okafor')).toBeVisible();
  await expect(shown(page, 'Harbor Staffing')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await review(page, 'profile-recruiter');
  await button(page, 'Notifications').click();
  await expect(page.getByRole('heading', { name: 'Notify me about' })).toBeVisible();
});

test('check 12: deleting the account signs out, and the same email starts empty', async ({
  page,
  server,
  openAs,
  signIn,
}) => {
  const nurse = await server.candidate();
  await nurse.post('/experiences', ICU_POSITION).expect(201);
  await giveCredential(nurse);
  await giveResume(nurse);
  await openAs(page, nurse, '/profile');
  await expect(shown(page, 'Staff Nurse')).toBeVisible();

  await button(page, 'Delete account').click();
  await review(page, 'delete-account');
  await button(page, 'Cancel').click();
  await page.context().setOffline(true);
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(shown(page, "Can't reach the server")).toBeVisible();
  await page.context().setOffline(false);
  await nurse.get('/me').expect(200);

  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(shown(page, 'Your account is deleted')).toBeVisible();
  await expect(shown(page, 'Your session has ended.')).toBeHidden();
  await nurse.get('/me').expect(401);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${nurse.id}|${nurse.token}|Dana Reyes|Summit Health`));

  await signIn(page, nurse.email);
  await expect(textbox(page, 'Your name')).toHaveValue('');
  const again = await server.sessionFor(nurse.email);
  expect((await accountOf(again)).profile).toBeNull();
  for (const path of ['/experiences', '/credentials']) {
    expect((await again.get(path).expect(200)).body.items).toEqual([]);
  }
});
