import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './accessibility';
import { expectNothingCutOff } from './cut-off';
import { screenshot } from './screenshot';

export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const textbox = (page: Page, name: string | RegExp) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the top screen: those under it stay in the page. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** What every screen goes through: a screenshot, axe and the narrowest phone. */
export async function review(page: Page, name: string) {
  await screenshot(page, name);
  await expectAccessible(page);
  await expectNothingCutOff(page);
}
