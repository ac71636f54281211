import type { Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

export const openApplySheet = (page: Page, title = 'ICU Registered Nurse') =>
  button(page, `Apply to ${title}`).click();

export const sendApplication = (page: Page) => button(page, 'Send application').click();

export async function choosePdf(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

export async function chooseStatus(page: Page, status: string) {
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: status }).click();
}
