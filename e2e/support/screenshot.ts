import { join } from 'node:path';
import type { Page } from '@playwright/test';

/** Writes NAME.png into SCREENSHOT_DIR. Without that setting it does nothing. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  // Sheets and screens are animated from JavaScript, which Playwright cannot fast-forward.
  await page.waitForTimeout(600);
  await page.screenshot({ path: join(folder, `${name}.png`), animations: 'disabled' });
}
