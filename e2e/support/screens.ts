import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expectNothingCutOff } from './cut-off';
import { screenshot } from './screenshot';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** By part of its name, since a switch's label goes on to explain it. */
export const toggle = (page: Page, name: string | RegExp) => page.getByRole('switch', { name });

export const textbox = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the top screen: those under it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** Answers the file picker that the button opens. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(file);
}

/** What every screen goes through: a screenshot, axe and the narrowest phone. */
export async function review(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
  await expectNothingCutOff(page);
}
