import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)}\n${failureSummary}`),
    );
}

/** axe finds nothing serious or critical. It looks again while a screen is still fading in. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => seriousFindings(page), 'serious accessibility findings').toEqual([]);
}
