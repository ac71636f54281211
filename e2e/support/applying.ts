import type { Page } from '@playwright/test';
import { button, chooseFile } from './screens';

export const openApplySheet = (page: Page, title = 'ICU Registered Nurse') =>
  button(page, `Apply to ${title}`).click();

export const sendApplication = (page: Page) => button(page, 'Send application').click();

export const choosePdf = (page: Page, buttonName: string, name: string, buffer: Buffer) =>
  chooseFile(page, buttonName, { name, mimeType: 'application/pdf', buffer });

export async function chooseStatus(page: Page, status: string) {
  await page.getByRole('button', { name: 'Change status' }).click();
  await page.getByRole('radio', { name: status }).click();
}
